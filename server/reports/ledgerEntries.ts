import { sql } from 'kysely';
import { ACCEPT_TIMEOUT_MS } from '../../core/pickup';
import type { ReportPeriod } from './reportPeriod';

interface LedgerEntry {
  kind: 'sale' | 'refund';
  occurredAt: Date;
  orderId: string;
}

const ORDER_COLUMNS = sql`orders.id AS order_id, subtotal_cents, discount_cents, tax_cents, total_cents`;
const ACCEPT_TIMEOUT = sql`interval ${sql.lit(
  `${ACCEPT_TIMEOUT_MS} milliseconds`,
)}`;

/**
 * A subquery with one row per charge and per refund in `period`. The daily
 * figures and the CSV both read it, so their totals agree.
 */
export function selectLedgerEntries(
  restaurantId: string,
  period: ReportPeriod,
) {
  function isInScope(timeColumn: string) {
    const time = sql.ref(timeColumn);
    return sql`restaurant_id = ${restaurantId} AND ${time} >= ${period.startsAt} AND ${time} < ${period.endsAt}`;
  }

  // An order placed while the restaurant is closed starts waiting at the next opening.
  const acceptedOrders = sql`
    SELECT 'sale' AS kind, accepted_at AS occurred_at, ${ORDER_COLUMNS},
      greatest(accepted_at - accept_deadline_at + ${ACCEPT_TIMEOUT}, interval '0') AS accept_duration,
      CASE WHEN pickup_type = 'asap' THEN ready_at - accepted_at END AS ready_duration
    FROM orders
    WHERE ${isInScope('accepted_at')}`;

  // A capture can succeed after its order was cancelled; the refund then needs this charge to offset.
  const chargesWithoutAcceptance = sql`
    SELECT 'sale', captured_at, ${ORDER_COLUMNS}, NULL::interval, NULL::interval
    FROM payments JOIN orders ON orders.id = payments.order_id
    WHERE ${isInScope(
      'captured_at',
    )} AND state IN ('refunding', 'refunded') AND accepted_at IS NULL`;

  const refunds = sql`
    SELECT 'refund', refunded_at, ${ORDER_COLUMNS}, NULL::interval, NULL::interval
    FROM payments JOIN orders ON orders.id = payments.order_id
    WHERE ${isInScope('refunded_at')}`;

  return sql<LedgerEntry>`(${acceptedOrders} UNION ALL ${chargesWithoutAcceptance} UNION ALL ${refunds})`;
}
