import { sql } from 'kysely';

/** Ten minutes on the servers' clock pass in 15 seconds. */
export const CLOCK_SPEED = 40;

/** Processes that share `startedAt` agree on the time, across restarts too. */
export function createFastClock(startedAt: number) {
  return { now: () => startedAt + (Date.now() - startedAt) * CLOCK_SPEED };
}

/** The job queue follows PostgreSQL's real clock, so its times move by the difference. */
export async function advanceJobTimes(db, elapsedRealMs: number) {
  const shiftMs = elapsedRealMs * (CLOCK_SPEED - 1);
  const shift = sql`${shiftMs} * interval '1 millisecond'`;
  await sql`
    UPDATE pgboss.job SET start_after = start_after - ${shift}, started_on = started_on - ${shift}
    WHERE id IN (SELECT id FROM pgboss.job FOR UPDATE SKIP LOCKED)
  `.execute(db);
}
