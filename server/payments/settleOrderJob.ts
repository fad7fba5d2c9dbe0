import type { Database } from '../database/database';
import type { JobQueue, JobType } from '../jobs/jobQueue';

/** `dueAt` is in epoch milliseconds on the server's clock. */
export const SETTLE_ORDER_JOB: JobType<{ orderId: string; dueAt: number }> = {
  name: 'settle-order',
};

export function enqueueSettlement(
  jobs: JobQueue,
  transaction: Database,
  orderId: string,
  dueAt: number,
): Promise<void> {
  return jobs.enqueue(transaction, SETTLE_ORDER_JOB, { orderId, dueAt }, dueAt);
}
