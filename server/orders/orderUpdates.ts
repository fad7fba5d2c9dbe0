import { sql } from 'kysely';
import { createBatchQueue } from '../batchQueue';
import type { Database } from '../database/database';
import { buildColumnList, type JsonRow } from '../database/jsonRows';
import { ORDER_CHANGED_CHANNEL, type OrderChangedEvent } from './orderEvents';

const MAX_BATCH_SIZE = 100;

export interface OrderUpdate {
  orderId: string;
  expectedVersion: number;
  orderColumns: JsonRow;
  paymentColumns: JsonRow;
  /** Published when the update commits. */
  event: OrderChangedEvent | null;
}

/** Writes orders, payments and events in one statement. Returns the updates that were applied, at most one per order. */
async function applyUpdates(
  db: Database,
  updates: OrderUpdate[],
  { skipLocked }: { skipLocked: boolean },
): Promise<OrderUpdate[]> {
  const orderIds = updates.map(update => update.orderId);
  const orderColumns = buildColumnList(
    updates.map(update => update.orderColumns),
  );
  const paymentColumns = buildColumnList(
    updates.map(update => update.paymentColumns),
  );
  const updatesJson = JSON.stringify(
    updates.map((update, index) => ({ ...update, index })),
  );
  const { rows } = await sql<{ index: number }>`
    WITH locked_orders AS (
      SELECT id FROM orders WHERE id = ANY(${orderIds})
      FOR NO KEY UPDATE ${sql.raw(skipLocked ? 'SKIP LOCKED' : '')}
    ), applied AS (
      UPDATE orders SET (${orderColumns}) = (
        SELECT ${orderColumns} FROM jsonb_populate_record(orders, "orderColumns")
      )
      FROM locked_orders JOIN jsonb_to_recordset(${updatesJson}) AS updates (
        index int, "orderId" uuid, "expectedVersion" int,
        "orderColumns" jsonb, "paymentColumns" jsonb, event text
      ) ON "orderId" = locked_orders.id
      WHERE orders.id = locked_orders.id AND version = "expectedVersion"
      RETURNING updates.*
    ), updated_payments AS (
      UPDATE payments SET (${paymentColumns}) = (
        SELECT ${paymentColumns} FROM jsonb_populate_record(payments, "paymentColumns")
      )
      FROM applied WHERE order_id = "orderId"
    )
    SELECT index,
      CASE WHEN event IS NOT NULL THEN pg_notify(${
        ORDER_CHANGED_CHANNEL.name
      }, event) END
    FROM applied`.execute(db);
  return rows.flatMap(({ index }) => updates[index] ?? []);
}

/** Resolves to false when the order is no longer at `update.expectedVersion`. */
export type OrderUpdater = (
  db: Database,
  update: OrderUpdate,
) => Promise<boolean>;

/** PostgreSQL commits transactions that notify one at a time, so concurrent updates outside a transaction share a commit. */
export function createOrderUpdater(pool: Database): OrderUpdater {
  // A batch skips locked orders, so it can neither stall the queue nor deadlock.
  const enqueueUpdate = createBatchQueue(
    MAX_BATCH_SIZE,
    (updates: OrderUpdate[]) =>
      applyUpdates(pool, updates, { skipLocked: true }),
  );

  return async (db, update) => {
    if (!db.isTransaction && (await enqueueUpdate(update)).includes(update)) {
      return true;
    }
    const applied = await applyUpdates(db, [update], { skipLocked: false });
    return applied.includes(update);
  };
}
