import type { Order } from '../../core/api/orders';
import { canReschedule, canTravelerCancel } from '../../core/orderStatus';
import { getPrepMinutes, resolveScheduledPickup } from '../../core/pickup';
import { getRestaurant } from '../catalog/restaurants';
import type { ServerContext } from '../context';
import { HttpError, unwrapResult } from '../http/httpError';
import { settleOrderAndWait } from '../payments/settleOrder';
import { changeOrder } from './changeOrder';
import { buildEndedChange } from './orderChanges';
import {
  getVisibleStatus,
  mapRecordToOrder,
  type OrderRecord,
} from './orderRecords';
import { reserveSlot } from './slotCapacity';

export async function cancelOrder(
  context: ServerContext,
  record: OrderRecord,
): Promise<Order> {
  const cancelled = await changeOrder(context, record, (current, now) => {
    const status = getVisibleStatus(current.order);
    if (status === 'cancelled') {
      return null;
    }
    if (!canTravelerCancel(status)) {
      throw new HttpError(
        409,
        'cannot_cancel',
        `This order is already ${status}, so it can no longer be cancelled.`,
      );
    }
    return buildEndedChange(current, 'cancelled', null, now);
  });
  return mapRecordToOrder(await settleOrderAndWait(context, cancelled));
}

export async function rescheduleOrder(
  context: ServerContext,
  record: OrderRecord,
  pickupAt: Date,
): Promise<Order> {
  const restaurant = await getRestaurant(context.db, record.order.restaurantId);
  const rescheduled = await changeOrder(context, record, ({ order }, now) => {
    // A start that waits only for its capture counts as started.
    const status = order.requestedStatus ?? getVisibleStatus(order);
    if (!canReschedule(status)) {
      throw new HttpError(
        409,
        'cannot_reschedule',
        status === 'preparing'
          ? 'The kitchen has started on this order, so its pickup time can no longer change.'
          : `This order is already ${status}, so its pickup time can no longer change.`,
      );
    }
    if (order.pickupAt.getTime() === pickupAt.getTime()) {
      return null;
    }
    unwrapResult(resolveScheduledPickup(restaurant, pickupAt.getTime(), now));
    return {
      order: {
        pickupType: 'scheduled',
        pickupAt,
        readyEstimateAt: pickupAt,
        prepMinutes: getPrepMinutes(restaurant),
      },
      effects: [
        transaction =>
          reserveSlot(transaction, restaurant, { id: order.id, pickupAt }),
      ],
    };
  });
  return mapRecordToOrder(rescheduled);
}

/** Records that a device told the traveler their order is ready, so no mail is needed. */
export async function confirmReadyNotification(
  context: ServerContext,
  record: OrderRecord,
): Promise<void> {
  await changeOrder(context, record, ({ order }, now) =>
    order.status === 'ready' && !order.readyNotifiedAt
      ? { order: { readyNotifiedAt: new Date(now) } }
      : null,
  );
}
