import { MINUTE_MS } from '../../core/time';
import type { ServerContext } from '../context';
import { recordMissedOrder } from './missedOrders';
import {
  buildEndedChange,
  buildFailedChange,
  type OrderChange,
} from './orderChanges';
import type { OrderRecord } from './orderRecords';

/** How long a live order waits for the processor to confirm an authorization, or a capture beyond the deadline. */
const PROCESSOR_GRACE_PERIOD_MS = 2 * MINUTE_MS;
const MISSED_REASON = 'The restaurant did not confirm your order in time.';
const UNCONFIRMED_CAPTURE_REASON = 'Your payment was not confirmed in time.';

/** Abandons a checkout, or rejects a placed order, whose time has run out. */
export function decideTimeoutChange(
  context: ServerContext,
  record: OrderRecord,
  now: number,
): OrderChange | null {
  const { order } = record;
  if (order.status === 'pending') {
    return now >= order.createdAt.getTime() + PROCESSOR_GRACE_PERIOD_MS
      ? buildFailedChange('payment_abandoned')
      : null;
  }
  const overdueMs = now - order.acceptDeadlineAt.getTime();
  if (order.status !== 'placed' || overdueMs < 0) {
    return null;
  }
  if (order.requestedStatus) {
    return overdueMs >= PROCESSOR_GRACE_PERIOD_MS
      ? buildEndedChange(record, 'rejected', UNCONFIRMED_CAPTURE_REASON, now)
      : null;
  }
  return {
    ...buildEndedChange(record, 'rejected', MISSED_REASON, now),
    effects: [
      transaction =>
        recordMissedOrder(context, transaction, order.restaurantId),
    ],
  };
}
