import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/database';
import {
  buildAnyOperand,
  executePrepared,
} from '../database/preparedStatements';
import { ORDER_CHANGED_CHANNEL, type OrderChangedEvent } from './orderEvents';
import { type OrderWrite, serializeOrderWrites } from './orderWrites';

export interface OrderUpdate extends OrderWrite {
  orderId: string;
  expectedVersion: number;
  /** Published when the update commits. */
  event: OrderChangedEvent | null;
}

/**
 * Writes orders, payments and events in one statement. Returns the updates that
 * were applied: at most one per order, and only at its `expectedVersion`.
 */
export async function applyOrderUpdates(
  db: Database,
  updates: OrderUpdate[],
  lockWaitPolicy: RawBuilder<unknown>,
): Promise<OrderUpdate[]> {
  const orderIds = updates.map(update => update.orderId);
  const { orderColumns, paymentColumns, writesJson } =
    serializeOrderWrites(updates);
  const channelName = ORDER_CHANGED_CHANNEL.name;
  const rows = await executePrepared(
    db,
    sql<{ index: number }>`
      WITH locked_orders AS (
        SELECT id FROM orders WHERE id = ${buildAnyOperand(orderIds, 'uuid')}
        FOR NO KEY UPDATE ${lockWaitPolicy}
      ), applied AS (
        UPDATE orders SET (${orderColumns}) = (
          SELECT ${orderColumns} FROM jsonb_populate_record(orders, "orderColumns")
        )
        FROM locked_orders JOIN jsonb_to_recordset(${writesJson}) AS updates (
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
      SELECT index, CASE WHEN event IS NOT NULL THEN pg_notify(${channelName}, event) END
      FROM applied`,
  );
  return rows.flatMap(({ index }) => updates[index] ?? []);
}
