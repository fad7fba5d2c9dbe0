import type { ChangeOrderStatusRequest, Order } from '../../core/api/orders';
import {
  getTransitionPath,
  OPEN_STATUSES,
  ORDER_STATUS_LABELS,
  type OrderStatus,
} from '../../core/orderStatus';
import { formatDayAndTime, MINUTE_MS } from '../../core/time';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { settleOrder, settleOrderAndWait } from '../payments/settleOrder';
import { changeOrder } from './changeOrder';
import { createAuditEffect } from './createAuditEffect';
import { resetMissedOrderCount } from './missedOrders';
import {
  buildEndedChange,
  buildPaymentStateFields,
  buildProgressChange,
  isOrderEnded,
  type OrderChange,
} from './orderChanges';
import {
  getVisibleStatus,
  mapRecordToOrder,
  type OrderRecord,
} from './orderRecords';
import type { OrderRow } from './tables';

const DEFAULT_REJECTION_REASON = 'The restaurant could not take your order.';

interface StatusCommand extends ChangeOrderStatusRequest {
  staffUserId: string;
  isManager: boolean;
}

function createTransitionError(order: OrderRow): HttpError {
  const status = getVisibleStatus(order);
  return new HttpError(
    409,
    OPEN_STATUSES.includes(status) ? 'invalid_transition' : 'order_closed',
    `Order ${order.pickupCode} is already ${status}.`,
  );
}

function checkCommand({ status, reason, isManager }: StatusCommand): void {
  if (status === 'placed') {
    throw new HttpError(
      409,
      'invalid_transition',
      'An order cannot be moved to Placed.',
    );
  }
  if (status === 'cancelled' && !isManager) {
    throw new HttpError(
      403,
      'forbidden',
      'Only a manager can cancel an order.',
    );
  }
  if (status === 'cancelled' && !reason) {
    throw new HttpError(
      422,
      'reason_required',
      'Give the traveler a reason for the cancellation.',
    );
  }
}

function checkPickupUnchanged(order: OrderRow, command: StatusCommand): void {
  const { expectedPickupAt } = command;
  const pickupAt = order.pickupAt.getTime();
  if (expectedPickupAt && Date.parse(expectedPickupAt) !== pickupAt) {
    const time = formatDayAndTime(pickupAt, order.restaurant.timezone);
    throw new HttpError(
      409,
      'order_rescheduled',
      `The traveler has moved order ${order.pickupCode} to ${time}.`,
    );
  }
}

/** An unpaid order only records the request; settleOrder applies it once the capture succeeds. */
function buildForwardChange(
  { order, payment }: OrderRecord,
  status: OrderStatus,
  now: number,
): OrderChange | null {
  if (payment.state === 'authorized') {
    return {
      order: { requestedStatus: status },
      payment: buildPaymentStateFields('capturing', now),
    };
  }
  if (order.requestedStatus) {
    const isFurther = getTransitionPath(order.requestedStatus, status, 'crew');
    return isFurther ? { order: { requestedStatus: status } } : null;
  }
  return buildProgressChange(order, status, now);
}

function decideStatusChange(
  record: OrderRecord,
  command: StatusCommand,
  now: number,
): OrderChange | null {
  const { order } = record;
  const { status, reason, isManager } = command;
  const currentStatus = getVisibleStatus(order);
  // A repeated request, or a second tablet, finds the work done.
  if (currentStatus === status) {
    return null;
  }
  if (
    !getTransitionPath(currentStatus, status, isManager ? 'manager' : 'crew')
  ) {
    throw createTransitionError(order);
  }
  checkPickupUnchanged(order, command);

  const change =
    status === 'cancelled' || status === 'rejected'
      ? buildEndedChange(
          record,
          status,
          reason || DEFAULT_REJECTION_REASON,
          now,
        )
      : buildForwardChange(record, status, now);
  const effects = [
    createAuditEffect(order, command.staffUserId, {
      action: 'order.status',
      detail: `${ORDER_STATUS_LABELS[currentStatus]} to ${ORDER_STATUS_LABELS[status]}`,
    }),
  ];
  if (currentStatus === 'placed') {
    effects.push(transaction =>
      resetMissedOrderCount(transaction, order.restaurantId),
    );
  }
  return change && { ...change, effects };
}

export async function changeOrderStatus(
  context: ServerContext,
  record: OrderRecord,
  command: StatusCommand,
): Promise<Order> {
  checkCommand(command);
  // Settling first rejects an overdue order whose job has not run yet.
  const changed = await changeOrder(
    context,
    await settleOrder(context, record),
    (current, now) => decideStatusChange(current, command, now),
  );
  const settled = await settleOrderAndWait(context, changed);
  const { order } = settled;
  if (order.status === 'placed') {
    throw new HttpError(
      409,
      'payment_pending',
      `The payment for order ${order.pickupCode} is not confirmed yet. Wait to start it; the board will update by itself.`,
    );
  }
  if (isOrderEnded(order) && order.status !== command.status) {
    throw new HttpError(
      409,
      'order_closed',
      `Order ${order.pickupCode} was ${order.status} before its payment went through. Do not prepare it.`,
    );
  }
  return mapRecordToOrder(settled);
}

/** Moves the ready estimate later, counting from now if it has already passed. */
export async function delayOrder(
  context: ServerContext,
  record: OrderRecord,
  staffUserId: string,
  minutes: number,
): Promise<Order> {
  const delayed = await changeOrder(context, record, ({ order }, now) => {
    if (order.readyAt || isOrderEnded(order)) {
      throw createTransitionError(order);
    }
    const baseTime = Math.max(order.readyEstimateAt.getTime(), now);
    return {
      order: { readyEstimateAt: new Date(baseTime + minutes * MINUTE_MS) },
      effects: [
        createAuditEffect(order, staffUserId, {
          action: 'order.delay',
          detail: `delayed by ${minutes} min`,
        }),
      ],
    };
  });
  return mapRecordToOrder(delayed);
}
