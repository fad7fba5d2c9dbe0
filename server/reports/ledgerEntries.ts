import { sql } from 'kysely';
import { ACCEPT_TIMEOUT_MS } from '../../core/pickup';
import type { OrderTotals } from '../../core/pricing';
import type { Database } from '../database/database';
import type { TimeRange } from './reportPeriod';

interface LedgerEntry extends OrderTotals {
  kind: 'sale' | 'refund';
  occurredAt: Date;
  orderId: string;
  pickupCode: string;
  couponCode: string | null;
  refundReason: string | null;
}

const ORDER_COLUMNS = sql`
  orders.id AS order_id, pickup_code, coupon_code, subtotal_cents, discount_cents, tax_cents, total_cents`;
const ACCEPT_TIMEOUT = sql`interval ${sql.lit(
  `${ACCEPT_TIMEOUT_MS} milliseconds`,
)}`;

function buildAcceptedCondition(
  restaurantId: string,
  { startsAt, endsAt }: TimeRange,
) {
  return sql<boolean>`restaurant_id = ${restaurantId} AND accepted_at >= ${startsAt} AND accepted_at < ${endsAt}`;
}

export async function countAcceptedOrders(
  db: Database,
  restaurantId: string,
  timeRange: TimeRange,
): Promise<number> {
  const { orderCount } = await db
    .selectFrom('orders')
    .select(sql<number>`count(*)::int`.as('orderCount'))
    .where(buildAcceptedCondition(restaurantId, timeRange))
    .executeTakeFirstOrThrow();
  return orderCount;
}

/**
 * A subquery with one row per charge and per refund in a time range. The daily
 * figures and the CSV both read it, so their totals agree.
 */
export function selectLedgerEntries(
  restaurantId: string,
  timeRange: TimeRange,
) {
  const { startsAt, endsAt } = timeRange;
  // An order placed while the restaurant is closed starts waiting at the next opening.
  const acceptedOrders = sql`
    SELECT 'sale' AS kind, accepted_at AS occurred_at, ${ORDER_COLUMNS}, NULL AS refund_reason,
      accepted_at - least(accepted_at, accept_deadline_at - ${ACCEPT_TIMEOUT}) AS accept_duration,
      CASE WHEN pickup_type = 'asap' THEN ready_at - accepted_at END AS ready_duration
    FROM orders
    WHERE ${buildAcceptedCondition(restaurantId, timeRange)}`;

  // A capture can succeed after its order was cancelled. That charge has no acceptance, so it is listed here.
  const refundedOrders = sql`
    SELECT kind, occurred_at, ${ORDER_COLUMNS}, refund_reason, NULL::interval, NULL::interval
    FROM orders
    JOIN payments ON payments.order_id = orders.id
    CROSS JOIN LATERAL (VALUES
      ('sale', CASE WHEN accepted_at IS NULL THEN coalesce(captured_at, refunded_at) END, NULL),
      ('refund', refunded_at, status_reason)
    ) AS entry (kind, occurred_at, refund_reason)
    WHERE restaurant_id = ${restaurantId} AND status IN ('cancelled', 'rejected', 'failed')
      AND state IN ('refunding', 'refunded') AND coalesce(refunded_at, 'infinity') >= ${startsAt}
      AND occurred_at >= ${startsAt} AND occurred_at < ${endsAt}`;

  return sql<LedgerEntry>`(${acceptedOrders} UNION ALL ${refundedOrders})`;
}
