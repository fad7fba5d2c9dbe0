import { sql } from 'kysely';
import type { SalesFigures, SalesReport } from '../../core/api/reports';
import type { Database } from '../database/database';
import { selectLedgerEntries } from './ledgerEntries';
import type { ReportPeriod } from './reportPeriod';

/** `dayIndex` is null on the row of totals. */
type FiguresRow = SalesFigures & { dayIndex: number | null };

const EMPTY_FIGURES: SalesFigures = {
  orderCount: 0,
  subtotalCents: 0,
  discountCents: 0,
  taxCents: 0,
  refundCents: 0,
  refundedTaxCents: 0,
  netCents: 0,
  averageAcceptSeconds: null,
  averageReadySeconds: null,
};

export async function buildSalesReport(
  db: Database,
  restaurantId: string,
  period: ReportPeriod,
): Promise<SalesReport> {
  const dayStarts = period.days.map(day => day.startsAt);
  const entries = selectLedgerEntries(restaurantId, period);
  // The sums are cast to float8, which is exact below 2^53, because pg returns numeric as a string.
  const { rows } = await sql<FiguresRow>`
    WITH sums AS (
      SELECT width_bucket(occurred_at, ${dayStarts}::timestamptz[]) - 1 AS day_index,
        kind = 'sale' AS is_sale, count(*) AS entry_count,
        sum(subtotal_cents) AS subtotal, sum(discount_cents) AS discount,
        sum(tax_cents) AS tax, sum(total_cents) AS total,
        sum(accept_duration) AS accept_duration, count(accept_duration) AS accept_count,
        sum(ready_duration) AS ready_duration, count(ready_duration) AS ready_count
      FROM ${entries} AS entries
      GROUP BY day_index, is_sale
    )
    SELECT day_index,
      coalesce(sum(entry_count) FILTER (WHERE is_sale), 0)::float8 AS order_count,
      coalesce(sum(subtotal) FILTER (WHERE is_sale), 0)::float8 AS subtotal_cents,
      coalesce(sum(discount) FILTER (WHERE is_sale), 0)::float8 AS discount_cents,
      coalesce(sum(tax) FILTER (WHERE is_sale), 0)::float8 AS tax_cents,
      coalesce(sum(total) FILTER (WHERE NOT is_sale), 0)::float8 AS refund_cents,
      coalesce(sum(tax) FILTER (WHERE NOT is_sale), 0)::float8 AS refunded_tax_cents,
      coalesce(sum(CASE WHEN is_sale THEN total ELSE -total END), 0)::float8 AS net_cents,
      round(date_part('epoch', sum(accept_duration)) / sum(accept_count)) AS average_accept_seconds,
      round(date_part('epoch', sum(ready_duration)) / sum(ready_count)) AS average_ready_seconds
    FROM sums
    GROUP BY ROLLUP (day_index)
  `.execute(db);

  const figuresByDayIndex = new Map(
    rows.map(({ dayIndex, ...figures }) => [dayIndex, figures]),
  );
  return {
    days: period.days.map(({ date }, dayIndex) => ({
      date,
      ...(figuresByDayIndex.get(dayIndex) ?? EMPTY_FIGURES),
    })),
    totals: figuresByDayIndex.get(null) ?? EMPTY_FIGURES,
  };
}
