import { type ExpressionBuilder, sql } from 'kysely';
import * as z from 'zod';
import { idSchema } from '../../core/api/common';
import type { ListOrdersQuery, Order, OrderPage } from '../../core/api/orders';
import { OPEN_STATUSES, UNCOLLECTED_TIMEOUT_MS } from '../../core/orderStatus';
import type { Database, Tables } from '../database/database';
import { splitPage } from '../database/paging';
import { HttpError } from '../http/httpError';
import {
  mapRowToOrder,
  selectOrderRows,
  selectVisibleOrderRows,
} from './orderRecords';

const PAGE_SIZE = 20;
const KITCHEN_STATUSES = OPEN_STATUSES.filter(status => status !== 'ready');
const cursorSchema = z.tuple([z.string().regex(/^\d{1,14}$/), idSchema]);

/** The SQL form of isOrderActive. */
function matchActiveOrders(now: number) {
  return (where: ExpressionBuilder<Tables, 'orders' | 'payments'>) =>
    where.or([
      where('status', 'in', KITCHEN_STATUSES),
      where.and([
        where('status', '=', 'ready'),
        where('pickupAt', '>', new Date(now - UNCOLLECTED_TIMEOUT_MS)),
      ]),
    ]);
}

function matchOrdersAfterCursor(cursor: string) {
  const parts = cursorSchema.safeParse(cursor.split('_')).data;
  if (!parts) {
    throw new HttpError(400, 'invalid_request', 'That cursor is not valid.');
  }
  const createdAt = new Date(Number(parts[0]));
  return sql<boolean>`(orders.created_at, orders.id) < (${createdAt}, ${parts[1]})`;
}

async function readOrderPage(
  query: ReturnType<typeof selectVisibleOrderRows>,
  cursor: string | undefined,
): Promise<OrderPage> {
  const remaining = cursor
    ? query.where(matchOrdersAfterCursor(cursor))
    : query;
  const rows = await remaining
    .orderBy('orders.createdAt', 'desc')
    .orderBy('orders.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = splitPage(
    rows,
    PAGE_SIZE,
    row => `${row.createdAt.getTime()}_${row.orderId}`,
  );
  return { orders: page.rows.map(mapRowToOrder), nextCursor: page.nextCursor };
}

export function listUserOrders(
  db: Database,
  userId: string,
  { scope, cursor }: ListOrdersQuery,
  now: number,
): Promise<OrderPage> {
  const isActive = matchActiveOrders(now);
  let query = selectVisibleOrderRows(db).where('userId', '=', userId);
  if (scope === 'active') {
    query = query.where(isActive);
  } else if (scope === 'past') {
    query = query.where(where => where.not(isActive(where)));
  }
  return readOrderPage(query, cursor);
}

export async function listBoardOrders(
  db: Database,
  restaurantId: string,
  now: number,
): Promise<Order[]> {
  const rows = await selectOrderRows(db)
    .where('restaurantId', '=', restaurantId)
    .where(matchActiveOrders(now))
    .orderBy('pickupAt')
    .orderBy('orders.createdAt')
    .execute();
  return rows.map(mapRowToOrder);
}
