import { sql } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { Clock } from '../clock';
import { createDatabase, type Database } from '../database/database';
import { executePrepared } from '../database/preparedStatements';
import { buildJobInsert, type JobRow } from './jobRows';
import { runWorker } from './runWorker';

const MAINTENANCE_INTERVAL_SECONDS = 10;
/** With exponential backoff from one second, about two days. */
const MAX_RETRIES = 17;

/** Names a queue and carries its payload type. */
export interface JobType<Payload extends object> {
  name: string;
  payloadType?: Payload;
}

type JobHandler<Payload> = (payload: Payload) => Promise<void>;

export type JobQueue = ReturnType<typeof createJobQueue>;

export function createJobQueue(pool: Pool, clock: Clock, logger: Logger) {
  const db = createDatabase(pool);
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', error =>
    logger.warn({ err: error }, 'Job queue maintenance failed'),
  );

  const workers = new Map<string, () => Promise<void>>();
  const stopController = new AbortController();
  let runningWorkers: Promise<void>[] = [];

  // Of the payload only `orderId` is recorded, since other fields may identify a person.
  async function recordExhaustedJob(job: PgBoss.Job<object>): Promise<void> {
    logger.error({ job: job.name, jobId: job.id }, 'Job exhausted its retries');
    const subject =
      'orderId' in job.data ? ` for order ${job.data.orderId}` : '';
    await recordAuditEvent(db, {
      actorUserId: null,
      restaurantId: null,
      action: 'job.fail',
      summary: `Job ${job.name}${subject} still failed after ${MAX_RETRIES} retries (job id ${job.id})`,
    });
  }

  async function runJob<Payload extends object>(
    job: PgBoss.JobWithMetadata<Payload>,
    handler: JobHandler<Payload>,
    onExhausted?: JobHandler<Payload>,
  ): Promise<void> {
    try {
      await handler(job.data);
    } catch (error) {
      logger.warn({ err: error, job: job.name, jobId: job.id }, 'Job failed');
      if (job.retryCount < MAX_RETRIES) {
        await boss.fail(job.name, job.id);
        return;
      }
      await onExhausted?.(job.data);
      await recordExhaustedJob(job);
    }
    // Deleted rather than archived, since a payload may hold an e-mail address.
    await boss.deleteJob(job.name, job.id);
  }

  /** `runAt` is a time on the server's clock. */
  function buildJobRow<Payload extends object>(
    type: JobType<Payload>,
    payload: Payload,
    runAt: number,
  ): JobRow {
    if (!workers.has(type.name)) {
      throw new Error(`No handler is registered for job type "${type.name}"`);
    }
    const delayMs = Math.max(0, runAt - clock.now());
    return { name: type.name, data: payload, delayMs };
  }

  return {
    buildJobRow,

    /**
     * A job runs at least once, so `handler` must be idempotent. Throwing retries
     * it; after the last retry, `onExhausted` runs and the audit log records it.
     */
    registerHandler<Payload extends object>(
      type: JobType<Payload>,
      handler: JobHandler<Payload>,
      onExhausted?: JobHandler<Payload>,
    ): void {
      workers.set(type.name, () =>
        runWorker({
          fetchJobs: batchSize =>
            boss.fetch<Payload>(type.name, {
              batchSize,
              priority: false,
              includeMetadata: true,
            }),
          runJob: job => runJob(job, handler, onExhausted),
          // A job whose result could not be saved expires and runs again.
          reportError: error =>
            logger.warn(
              { err: error, job: type.name },
              'Job queue query failed',
            ),
          stopSignal: stopController.signal,
        }),
      );
    },

    /** Enqueues within `transaction`. */
    async enqueue<Payload extends object>(
      transaction: Database,
      type: JobType<Payload>,
      payload: Payload,
      runAt = clock.now(),
    ): Promise<void> {
      const jobJson = JSON.stringify(buildJobRow(type, payload, runAt));
      await executePrepared(
        transaction,
        buildJobInsert(sql`SELECT ${jobJson}::jsonb`),
      );
    },

    async start(): Promise<void> {
      await db.transaction().execute(async transaction => {
        // pg-boss fails when two servers install its schema at the same time.
        await sql`SELECT pg_advisory_xact_lock(hashtext('job queue installation'))`.execute(
          transaction,
        );
        await boss.start();
        for (const name of workers.keys()) {
          await boss.createQueue(name);
        }
      });
      runningWorkers = [...workers.values()].map(startWorker => startWorker());
    },

    /** Waits for the jobs in flight. */
    async stop(): Promise<void> {
      stopController.abort();
      await Promise.all(runningWorkers);
      await boss.stop({ graceful: false });
    },
  };
}
