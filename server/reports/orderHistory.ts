import { type Expression, sql, type SqlBool } from 'kysely';
import { idSchema } from '../../core/api/common';
import type { OrderPage } from '../../core/api/orders';
import type { OrderHistoryQuery } from '../../core/api/reports';
import type { Database } from '../database/database';
import { splitPage } from '../database/paging';
import { containsWord, splitSearchWords } from '../database/textMatching';
import { mapRowToOrder, selectOrderRows } from '../orders/orderRecords';
import type { ReportPeriod } from './reportPeriod';

const PAGE_SIZE = 50;

// A regular expression costs several times more per row than LIKE, so LIKE goes first where it can.
function buildWordConditions(word: string): Expression<SqlBool>[] {
  const codePattern = `%${word.toUpperCase()}%`;
  const digits = /^\d+$/.test(word) ? [...word] : null;
  return [
    sql`pickup_code LIKE ${codePattern}`,
    sql`coupon_code LIKE ${codePattern}`,
    digits
      ? sql`(customer_phone LIKE ${`%${digits.join(
          '%',
        )}%`} AND customer_phone ~ ${digits.join('\\D*')})`
      : containsWord(sql.ref('customerName'), word),
  ];
}

function selectMatchingOrderIds(
  db: Database,
  restaurantId: string,
  period: ReportPeriod,
  query: string,
) {
  const selection = db
    .selectFrom('orders')
    .select('id')
    .where('restaurantId', '=', restaurantId)
    .where('status', 'not in', ['pending', 'failed']);
  const orderId = idSchema.safeParse(query).data;
  if (orderId) {
    return selection.where('id', '=', orderId);
  }
  return selection
    .where('createdAt', '>=', period.startsAt)
    .where('createdAt', '<', period.endsAt)
    .where(eb =>
      eb.and(
        splitSearchWords(query).map(word => eb.or(buildWordConditions(word))),
      ),
    );
}

/** Newest first. A whole order id is found whatever its date. */
export async function searchOrderHistory(
  db: Database,
  restaurantId: string,
  period: ReportPeriod,
  { query, status, cursor }: OrderHistoryQuery,
): Promise<OrderPage> {
  // Selecting only ids keeps the scan inside the covering index.
  let pageIds = selectMatchingOrderIds(db, restaurantId, period, query)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (status) {
    pageIds = pageIds.where('status', '=', status);
  }
  if (cursor) {
    pageIds = pageIds.where(
      sql<boolean>`(created_at, id) < (SELECT created_at, id FROM orders WHERE id = ${cursor})`,
    );
  }

  const matchingRows = await selectOrderRows(db)
    .where('orders.id', 'in', pageIds)
    .orderBy('orders.createdAt', 'desc')
    .orderBy('orders.id', 'desc')
    .execute();
  const { rows, nextCursor } = splitPage(
    matchingRows,
    PAGE_SIZE,
    row => row.orderId,
  );
  return { orders: rows.map(mapRowToOrder), nextCursor };
}
