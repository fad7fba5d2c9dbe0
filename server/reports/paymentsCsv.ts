import { sql } from 'kysely';
import type { Restaurant } from '../../core/api/restaurants';
import { formatDecimalAmount } from '../../core/money';
import { PAYMENT_TYPE_LABELS } from '../../core/paymentSummary';
import { convertToWallTime } from '../../core/time';
import type { Database } from '../database/database';
import { countAcceptedOrders, selectLedgerEntries } from './ledgerEntries';
import { type ReportPeriod, splitPeriod, type TimeRange } from './reportPeriod';

const ORDERS_PER_BATCH = 1_000;
// The predicate of the index payments_report_charged. Among ledger entries, only a zero total fails it.
const IS_CHARGED = sql<boolean>`(capture_id IS NOT NULL OR state = 'refunded')`;

export const PAYMENTS_CSV_HEADER = [
  'Date',
  'Time',
  'Time zone',
  'Restaurant',
  'Type',
  'Pickup code',
  'Subtotal',
  'Discount',
  'Tax',
  'Total',
  'Coupon',
  'Method',
  'Refund reason',
  'Order ID',
  'Capture ID',
];

async function listCsvRows(
  db: Database,
  restaurant: Restaurant,
  timeRange: TimeRange,
): Promise<(string | null)[][]> {
  const entries = await db
    .selectFrom(selectLedgerEntries(restaurant.id, timeRange).as('entries'))
    .leftJoin('payments', join =>
      join.onRef('payments.orderId', '=', 'entries.orderId').on(IS_CHARGED),
    )
    .select([
      'kind',
      'occurredAt',
      'entries.orderId',
      'pickupCode',
      'subtotalCents',
      'discountCents',
      'taxCents',
      'totalCents',
      'couponCode',
      'refundReason',
      'payments.type',
      'captureId',
    ])
    .orderBy('occurredAt')
    .orderBy('kind', 'desc')
    .execute();

  return entries.map(entry => {
    const isRefund = entry.kind === 'refund';
    const wallTime = new Date(
      convertToWallTime(entry.occurredAt.getTime(), restaurant.timezone),
    ).toISOString();
    const amounts = [
      entry.subtotalCents,
      entry.discountCents,
      entry.taxCents,
      entry.totalCents,
    ];
    return [
      wallTime.slice(0, 10),
      wallTime.slice(11, 19),
      restaurant.timezone,
      restaurant.name,
      isRefund ? 'Refund' : 'Sale',
      entry.pickupCode,
      ...amounts.map(cents => formatDecimalAmount(isRefund ? -cents : cents)),
      entry.couponCode,
      entry.type && PAYMENT_TYPE_LABELS[entry.type],
      entry.refundReason,
      entry.orderId,
      entry.captureId,
    ];
  });
}

/**
 * Yields one row per charge and per refund, in batches that keep memory use and
 * event loop pauses small. Refunds are negative, so Total sums to the money kept.
 */
export async function* generatePaymentsCsvBatches(
  db: Database,
  restaurant: Restaurant,
  period: ReportPeriod,
) {
  const orderCount = await countAcceptedOrders(db, restaurant.id, period);
  const batchCount = Math.floor(orderCount / ORDERS_PER_BATCH) + 1;
  for (const timeRange of splitPeriod(period, batchCount)) {
    yield await listCsvRows(db, restaurant, timeRange);
  }
}
