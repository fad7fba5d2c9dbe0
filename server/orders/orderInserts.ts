import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/database';
import { executePrepared } from '../database/preparedStatements';
import { buildJobInsert, type JobRow } from '../jobs/jobRows';
import { type OrderWrite, serializeOrderWrites } from './orderWrites';

export interface OrderInsert extends OrderWrite {
  userId: string;
  jobRows: JobRow[];
}

/** Writes orders, payments and jobs in one statement. Returns the inserts that were applied: those whose user it could lock. */
export async function applyOrderInserts(
  db: Database,
  inserts: OrderInsert[],
  lockWaitPolicy: RawBuilder<unknown>,
): Promise<OrderInsert[]> {
  const { orderColumns, paymentColumns, writesJson } =
    serializeOrderWrites(inserts);
  const jobInsert = buildJobInsert(
    sql`SELECT jsonb_array_elements("jobRows") FROM applied`,
  );
  const rows = await executePrepared(
    db,
    sql<{ index: number }>`
      WITH applied AS (
        SELECT inserts.* FROM jsonb_to_recordset(${writesJson}) AS inserts (
          index int, "userId" uuid, "orderColumns" jsonb, "paymentColumns" jsonb, "jobRows" jsonb
        ), LATERAL (
          SELECT FROM users WHERE id = "userId" FOR KEY SHARE ${lockWaitPolicy}
        ) AS locked_user
      ), inserted_orders AS (
        INSERT INTO orders (${orderColumns})
        SELECT ${orderColumns} FROM applied, jsonb_populate_record(NULL::orders, "orderColumns")
      ), inserted_payments AS (
        INSERT INTO payments (${paymentColumns})
        SELECT ${paymentColumns} FROM applied, jsonb_populate_record(NULL::payments, "paymentColumns")
      ), inserted_jobs AS (${jobInsert})
      SELECT index FROM applied`,
  );
  return rows.flatMap(({ index }) => inserts[index] ?? []);
}
