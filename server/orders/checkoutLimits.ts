import { sql } from 'kysely';
import { MINUTE_MS } from '../../core/time';
import { createBatchQueue } from '../batchQueue';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { executePrepared } from '../database/preparedStatements';
import { HttpError } from '../http/httpError';

const MAX_UNCONFIRMED_ORDERS = 100;
const MAX_RECENT_DECLINES = 10;
const DECLINE_WINDOW_MINUTES = 15;
const MAX_BATCH_SIZE = 100;

interface HistoryQuery {
  userId: string;
  idempotencyKey: string;
}

interface CheckoutHistory {
  isKeyUsed: boolean;
  unconfirmedCount: number;
  declineCount: number;
}

/** Returns one row for each of `queries`. */
function listCheckoutHistories(
  db: Database,
  queries: HistoryQuery[],
  now: number,
): Promise<(HistoryQuery & CheckoutHistory)[]> {
  const windowStart = new Date(now - DECLINE_WINDOW_MINUTES * MINUTE_MS);
  return executePrepared(
    db,
    sql<HistoryQuery & CheckoutHistory>`
      SELECT "userId", "idempotencyKey", (
        SELECT count(*) > 0 FROM orders WHERE user_id = "userId" AND idempotency_key = "idempotencyKey"
      ) AS is_key_used, (
        SELECT count(*)::int FROM orders WHERE user_id = "userId" AND status IN ('pending', 'placed')
      ) AS unconfirmed_count, (
        SELECT count(*)::int FROM orders WHERE user_id = "userId" AND status = 'failed'
          AND created_at > ${windowStart} AND failure_code = 'payment_declined'
      ) AS decline_count
      FROM json_to_recordset(${JSON.stringify(
        queries,
      )}) AS queries ("userId" uuid, "idempotencyKey" text)`,
  );
}

/** Reads everything that a checkout needs to know about the user's earlier ones. */
export type CheckoutHistoryReader = (
  query: HistoryQuery,
) => Promise<CheckoutHistory>;

/** Concurrent checkouts share one round trip. */
export function createCheckoutHistoryReader(
  db: Database,
  clock: Clock,
): CheckoutHistoryReader {
  const enqueueQuery = createBatchQueue(
    MAX_BATCH_SIZE,
    (queries: HistoryQuery[]) =>
      listCheckoutHistories(db, queries, clock.now()),
  );
  return async ({ userId, idempotencyKey }) => {
    const rows = await enqueueQuery({ userId, idempotencyKey });
    const history = rows.find(
      row => row.userId === userId && row.idempotencyKey === idempotencyKey,
    );
    if (!history) {
      throw new Error(`The checkout history of user ${userId} returned no row`);
    }
    return history;
  };
}

/** Bounds the holds that one account can open, and the cards that it can try. */
export function enforceCheckoutLimits(history: CheckoutHistory): void {
  if (history.declineCount >= MAX_RECENT_DECLINES) {
    throw new HttpError(
      429,
      'too_many_declines',
      `Too many payments were declined. Try again in ${DECLINE_WINDOW_MINUTES} minutes.`,
    );
  }
  if (history.unconfirmedCount >= MAX_UNCONFIRMED_ORDERS) {
    throw new HttpError(
      429,
      'too_many_open_orders',
      `You have ${MAX_UNCONFIRMED_ORDERS} orders waiting to be confirmed. Cancel one, or wait for a restaurant to accept.`,
    );
  }
}
