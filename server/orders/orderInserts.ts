import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/database';
import { buildColumnList, type JsonRow } from '../database/jsonRows';
import { executePrepared } from '../database/preparedStatements';
import { buildJobInsert, type JobRow } from '../jobs/jobRows';

export interface OrderInsert {
  userId: string;
  orderColumns: JsonRow;
  paymentColumns: JsonRow;
  jobRows: JobRow[];
}

/** Writes orders, payments and jobs in one statement. Returns the inserts that were applied: those whose user it could lock. */
export async function applyOrderInserts(
  db: Database,
  inserts: OrderInsert[],
  lockWaitPolicy: RawBuilder<unknown>,
): Promise<OrderInsert[]> {
  const orderColumns = buildColumnList(
    inserts.map(insert => insert.orderColumns),
  );
  const paymentColumns = buildColumnList(
    inserts.map(insert => insert.paymentColumns),
  );
  const insertsJson = JSON.stringify(
    inserts.map((insert, index) => ({ ...insert, index })),
  );
  const jobInsert = buildJobInsert(
    sql`SELECT jsonb_array_elements("jobRows") FROM applied`,
  );
  const rows = await executePrepared(
    db,
    sql<{ index: number }>`
      WITH applied AS (
        SELECT inserts.* FROM jsonb_to_recordset(${insertsJson}) AS inserts (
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
