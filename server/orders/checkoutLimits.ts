import { sql } from 'kysely';
import { MINUTE_MS } from '../../core/time';
import type { Database } from '../database/database';
import { executePrepared } from '../database/preparedStatements';
import { HttpError } from '../http/httpError';

const MAX_UNCONFIRMED_ORDERS = 100;
const MAX_RECENT_DECLINES = 10;
const DECLINE_WINDOW_MINUTES = 15;

interface CheckoutHistory {
  isKeyUsed: boolean;
  unconfirmedCount: number;
  declineCount: number;
}

/** One round trip for everything that a checkout needs to know about the user's earlier ones. */
export async function readCheckoutHistory(
  db: Database,
  userId: string,
  idempotencyKey: string,
  now: number,
): Promise<CheckoutHistory> {
  const windowStart = new Date(now - DECLINE_WINDOW_MINUTES * MINUTE_MS);
  const userOrders = sql`FROM orders WHERE user_id = ${userId}`;
  const [history] = await executePrepared(
    db,
    sql<CheckoutHistory>`
      SELECT EXISTS (
        SELECT ${userOrders} AND idempotency_key = ${idempotencyKey}
      ) AS is_key_used, (
        SELECT count(*)::int ${userOrders} AND status IN ('pending', 'placed')
      ) AS unconfirmed_count, (
        SELECT count(*)::int ${userOrders} AND status = 'failed'
          AND created_at > ${windowStart} AND failure_code = 'payment_declined'
      ) AS decline_count`,
  );
  if (!history) {
    throw new Error(`The checkout history of user ${userId} returned no row`);
  }
  return history;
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
