import { type RawBuilder, sql } from 'kysely';

// Above the queue's MAX_RETRIES, so that pg-boss never discards a job before its failure is recorded.
const QUEUE_RETRY_LIMIT = 1_000;

export interface JobRow {
  name: string;
  data: object;
  delayMs: number;
}

/** pg-boss's SQL interface, so that jobs can be part of a larger statement. `jobRowsQuery` selects each JobRow as jsonb. */
export function buildJobInsert(jobRowsQuery: RawBuilder<unknown>) {
  return sql`
    INSERT INTO pgboss.job (
      name, data, start_after, retry_limit, retry_delay, retry_backoff, expire_in, keep_until
    )
    SELECT job ->> 'name', job -> 'data',
      now() + (job -> 'delayMs')::float * interval '1 millisecond',
      ${QUEUE_RETRY_LIMIT}, 1, true, interval '1 minute', now() + interval '1 year'
    FROM (${jobRowsQuery}) AS job_rows (job)`;
}
