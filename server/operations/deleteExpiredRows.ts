import type { Database } from '../database/database';

const EXPIRING_TABLES = [
  'signInCodes',
  'passkeyChallenges',
  'sessions',
  'rateLimitCounters',
] as const;

export async function deleteExpiredRows(
  db: Database,
  now: number,
): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db
      .deleteFrom(table)
      .where('expiresAt', '<=', new Date(now))
      .execute();
  }
}
