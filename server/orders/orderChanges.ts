import type { PaymentState } from '../../core/api/payments';
import { getTransitionPath, type OrderStatus } from '../../core/orderStatus';
import { MINUTE_MS } from '../../core/time';
import type { Database } from '../database/database';
import { getVisibleStatus, type OrderRecord } from './orderRecords';
import type { CheckoutFailureCode, OrderRow, PaymentRow } from './tables';

/** A write that must commit together with an order change. Throwing rolls both back. */
export type OrderEffect = (transaction: Database) => Promise<unknown>;

export interface OrderChange {
  order?: Partial<Omit<OrderRow, 'restaurant' | 'lines'>>;
  payment?: Partial<PaymentRow>;
  effects?: OrderEffect[];
}

const STATES_AWAITING_PROCESSOR: readonly PaymentState[] = [
  'authorizing',
  'capturing',
  'voiding',
  'refunding',
];
const REVERSAL_STATES: Partial<Record<PaymentState, PaymentState>> = {
  authorized: 'voiding',
  captured: 'refunding',
};

/** True when the order will never be handed over, so no money may stay held or charged. */
export function isOrderEnded({ status }: OrderRow): boolean {
  return status === 'failed' || status === 'cancelled' || status === 'rejected';
}

/** Enters `state` with no lease and no attempts. A state that awaits the processor is due at `now`. */
export function buildPaymentStateFields(
  state: PaymentState,
  now: number,
): Partial<PaymentRow> {
  return {
    state,
    attemptCount: 0,
    nextAttemptAt: STATES_AWAITING_PROCESSOR.includes(state)
      ? new Date(now)
      : null,
    leaseId: null,
    attentionReason: null,
    vaultToken: null,
    ...(state === 'refunded' && { refundedAt: new Date(now) }),
  };
}

function appendStatusHistory(
  order: OrderRow,
  statuses: OrderStatus[],
  now: number,
): OrderRow['statusHistory'] {
  const at = new Date(now).toISOString();
  return [...order.statusHistory, ...statuses.map(status => ({ status, at }))];
}

export function buildPlacedChange(order: OrderRow, now: number): OrderChange {
  return {
    order: {
      status: 'placed',
      statusHistory: appendStatusHistory(order, ['placed'], now),
    },
  };
}

export function buildFailedChange(
  failureCode: CheckoutFailureCode,
  statusReason: string | null = null,
): OrderChange {
  return { order: { status: 'failed', failureCode, statusReason } };
}

/** A capture in flight keeps its state; the reversal starts once its result is known. */
export function buildEndedChange(
  { order, payment }: OrderRecord,
  status: 'cancelled' | 'rejected',
  statusReason: string | null,
  now: number,
): OrderChange {
  const reversalState = REVERSAL_STATES[payment.state];
  return {
    order: {
      status,
      statusReason,
      requestedStatus: null,
      statusHistory: appendStatusHistory(order, [status], now),
    },
    payment: reversalState && buildPaymentStateFields(reversalState, now),
  };
}

/** Lateness of under a minute leaves the estimate alone, so a prompt acceptance never reads as a delay. */
function estimateReadyTime(order: OrderRow, acceptedAt: number): Date {
  const earliestReadyAt = acceptedAt + order.prepMinutes * MINUTE_MS;
  return earliestReadyAt - order.readyEstimateAt.getTime() >= MINUTE_MS
    ? new Date(earliestReadyAt)
    : order.readyEstimateAt;
}

/** Moves a paid order forward to `status`, through each status between. */
export function buildProgressChange(
  order: OrderRow,
  status: OrderStatus,
  now: number,
): OrderChange {
  const path = getTransitionPath(getVisibleStatus(order), status, 'crew');
  if (!path) {
    throw new Error(
      `Order ${order.id} cannot move from "${order.status}" to "${status}"`,
    );
  }
  return {
    order: {
      status,
      requestedStatus: null,
      statusHistory: appendStatusHistory(order, path, now),
      ...(path.includes('accepted') && {
        acceptedAt: new Date(now),
        readyEstimateAt: estimateReadyTime(order, now),
      }),
      ...(path.includes('ready') && { readyAt: new Date(now) }),
    },
  };
}
