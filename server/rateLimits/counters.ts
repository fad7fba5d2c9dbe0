import { sql } from 'kysely';
import { MINUTE_MS } from '../../core/time';
import type { Database } from '../database/database';
import { HttpError } from '../http/httpError';

/** A fixed-window limit. Windows are aligned to the epoch, so all servers agree on them. */
export interface RateLimit {
  key: string;
  maxHitCount: number;
  windowMs: number;
}

export function getWindowEnd(now: number, windowMs: number): number {
  return (Math.floor(now / windowMs) + 1) * windowMs;
}

function formatRetryDelay(delayMs: number): string {
  const minutes = Math.ceil(delayMs / MINUTE_MS);
  if (minutes > 90) {
    return `${Math.ceil(minutes / 60)} hours`;
  }
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}

/** `pluralNoun` names what was counted, as in "requests". */
export function createRateLimitError(
  pluralNoun: string,
  retryDelayMs: number,
): HttpError {
  return new HttpError(
    429,
    'rate_limited',
    `Too many ${pluralNoun}. Try again in ${formatRetryDelay(retryDelayMs)}.`,
    { 'retry-after': String(Math.ceil(retryDelayMs / 1000)) },
  );
}

/** Adds `hitCounts` to the window ending at `windowEnd`, and returns each key's total. */
export async function incrementCounters(
  db: Database,
  hitCounts: Map<string, number>,
  windowEnd: number,
): Promise<Map<string, number>> {
  // Rows are locked in key order, so two servers cannot deadlock.
  const { rows } = await sql<{ key: string; hitCount: number }>`
    INSERT INTO rate_limit_counters AS counters (key, expires_at, hit_count)
    SELECT key, ${new Date(windowEnd)}, hit_count
    FROM unnest(
      ${[...hitCounts.keys()]}::text[],
      ${[...hitCounts.values()]}::integer[]
    ) AS hits (key, hit_count)
    ORDER BY key
    ON CONFLICT (key, expires_at)
      DO UPDATE SET hit_count = counters.hit_count + excluded.hit_count
    RETURNING key, hit_count
  `.execute(db);
  return new Map(rows.map(row => [row.key, row.hitCount]));
}

function incrementCounter(
  db: Database,
  limit: RateLimit,
  hitCount: number,
  now: number,
) {
  return incrementCounters(
    db,
    new Map([[limit.key, hitCount]]),
    getWindowEnd(now, limit.windowMs),
  );
}

/** Counts one hit, exactly and across servers. Throws a 429 once `limit` is exceeded. */
export async function consumeRateLimit(
  db: Database,
  limit: RateLimit,
  pluralNoun: string,
  now: number,
): Promise<void> {
  const totals = await incrementCounter(db, limit, 1, now);
  if ((totals.get(limit.key) ?? 0) > limit.maxHitCount) {
    throw createRateLimitError(
      pluralNoun,
      getWindowEnd(now, limit.windowMs) - now,
    );
  }
}

/** Reverts one `consumeRateLimit` call made at `now`. */
export async function refundRateLimit(
  db: Database,
  limit: RateLimit,
  now: number,
): Promise<void> {
  await incrementCounter(db, limit, -1, now);
}

export async function resetRateLimits(
  db: Database,
  limits: RateLimit[],
): Promise<void> {
  const keys = limits.map(limit => limit.key);
  await db.deleteFrom('rateLimitCounters').where('key', 'in', keys).execute();
}
