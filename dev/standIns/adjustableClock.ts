import { sql } from 'kysely';
import type { Clock } from '../../server/clock';
import type { Database } from '../../server/database/database';

export interface AdjustableClock extends Clock {
  /** The clock runs on from `now`. Waiting jobs move with it, so deadlines follow. */
  setTime(db: Database, now: number): Promise<void>;
}

export function createAdjustableClock(
  initialTime = Date.now(),
): AdjustableClock {
  let offsetMs = initialTime - Date.now();
  return {
    now: () => Date.now() + offsetMs,
    async setTime(db, now) {
      const shiftMs = now - (Date.now() + offsetMs);
      offsetMs += shiftMs;
      await sql`
        UPDATE pgboss.job SET start_after = start_after - ${shiftMs} * interval '1 millisecond',
          keep_until = greatest(keep_until, keep_until - ${shiftMs} * interval '1 millisecond')
        WHERE state < 'active' AND start_after > now()
      `.execute(db);
    },
  };
}
