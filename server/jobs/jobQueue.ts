import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { Database } from '../database/database';

const POLL_INTERVAL_MS = 500;
const BATCH_SIZE = 20;
const MAINTENANCE_INTERVAL_SECONDS = 10;
// Exponential backoff from one second; 17 retries span about three days.
const QUEUE_OPTIONS = {
  retryLimit: 17,
  retryDelay: 1,
  retryBackoff: true,
  expireInSeconds: 60,
};

/** Names a queue and carries its payload type. */
export interface JobType<Payload extends object> {
  name: string;
  payloadType?: Payload;
}

export type JobQueue = ReturnType<typeof createJobQueue>;

export function createJobQueue(pool: Pool, clock: Clock, logger: Logger) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', error =>
    logger.warn({ err: error }, 'Job queue maintenance failed'),
  );

  const workers = new Map<string, () => Promise<void>>();
  let runningWorkers: Promise<void>[] = [];
  let isStopping = false;

  async function runJob<Payload>(
    job: PgBoss.Job<Payload>,
    handler: (payload: Payload) => Promise<void>,
  ) {
    try {
      await handler(job.data);
    } catch (error) {
      logger.warn({ err: error, job: job.name, jobId: job.id }, 'Job failed');
      await boss.fail(job.name, job.id);
      return;
    }
    // Deleted rather than archived, since a payload may hold an e-mail address.
    await boss.deleteJob(job.name, job.id);
  }

  // boss.work() would fail a whole batch for one job, and rejects unhandled while PostgreSQL is down.
  async function pollQueue<Payload>(
    name: string,
    handler: (payload: Payload) => Promise<void>,
  ) {
    while (!isStopping) {
      const jobs = await boss
        .fetch<Payload>(name, { batchSize: BATCH_SIZE, priority: false })
        .catch(error => {
          logger.warn({ err: error, job: name }, 'Job fetch failed');
          return [];
        });
      // A job whose result could not be saved expires and runs again.
      await Promise.allSettled(jobs.map(job => runJob(job, handler)));
      if (jobs.length < BATCH_SIZE) {
        await sleep(POLL_INTERVAL_MS);
      }
    }
  }

  return {
    /** A job runs at least once, so `handler` must be idempotent. Throwing retries it. */
    registerHandler<Payload extends object>(
      type: JobType<Payload>,
      handler: (payload: Payload) => Promise<void>,
    ): void {
      workers.set(type.name, () => pollQueue(type.name, handler));
    },

    /** Enqueues within `transaction`. `runAt` is a time on the server's clock. */
    async enqueue<Payload extends object>(
      transaction: Database,
      type: JobType<Payload>,
      payload: Payload,
      runAt = clock.now(),
    ): Promise<void> {
      const jobId = await boss.send(type.name, payload, {
        startAfter: Math.max(0, runAt - clock.now()) / 1000,
        db: {
          executeSql: (text, values) =>
            transaction.executeQuery(CompiledQuery.raw(text, values)),
        },
      });
      if (!jobId) {
        throw new Error(`No handler is registered for job type "${type.name}"`);
      }
    },

    async start(): Promise<void> {
      await boss.start();
      for (const name of workers.keys()) {
        await boss.createQueue(name, { name, ...QUEUE_OPTIONS });
      }
      runningWorkers = [...workers.values()].map(startWorker => startWorker());
    },

    /** Waits for the jobs in flight. */
    async stop(): Promise<void> {
      isStopping = true;
      await Promise.all(runningWorkers);
      await boss.stop({ graceful: false });
    },
  };
}
