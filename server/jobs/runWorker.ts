import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;
const MAX_CONCURRENT_JOBS = 16;
const FETCH_BATCH_SIZE = 8;

interface WorkerOptions<Job> {
  fetchJobs(batchSize: number): Promise<Job[]>;
  runJob(job: Job): Promise<void>;
  reportError(error: unknown): void;
  stopSignal: AbortSignal;
}

/**
 * Runs one queue's jobs until `stopSignal` aborts, then waits for those in
 * flight. It replaces boss.work(), where one slow or failing job holds up or
 * fails its whole batch.
 */
export async function runWorker<Job>({
  fetchJobs,
  runJob,
  reportError,
  stopSignal,
}: WorkerOptions<Job>): Promise<void> {
  const runningJobs = new Set<Promise<void>>();
  while (!stopSignal.aborted) {
    const jobs = (await fetchJobs(FETCH_BATCH_SIZE).catch(reportError)) ?? [];
    for (const job of jobs) {
      const runningJob = runJob(job)
        .catch(reportError)
        .finally(() => runningJobs.delete(runningJob));
      runningJobs.add(runningJob);
    }
    if (jobs.length < FETCH_BATCH_SIZE) {
      await sleep(POLL_INTERVAL_MS);
    }
    while (runningJobs.size > MAX_CONCURRENT_JOBS - FETCH_BATCH_SIZE) {
      await Promise.race(runningJobs);
    }
  }
  await Promise.all(runningJobs);
}
