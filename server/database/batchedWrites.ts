import { type RawBuilder, sql } from 'kysely';
import { createBatchQueue } from '../batchQueue';
import type { Database } from './database';
import { isRowSpecificError } from './databaseErrors';

const MAX_BATCH_SIZE = 100;

/** Runs one statement, whose locking clause ends with `lockWaitPolicy`. Returns the writes that it applied. */
type ApplyWrites<Write> = (
  db: Database,
  writes: Write[],
  lockWaitPolicy: RawBuilder<unknown>,
) => Promise<Write[]>;

/** Resolves to whether `write` was applied; outside a transaction, only after its commit. */
export type BatchedWriter<Write> = (
  db: Database,
  write: Write,
) => Promise<boolean>;

/**
 * Concurrent writes outside a transaction share one statement and one commit.
 * A write that its batch did not apply is repeated alone, and gets its own result or error.
 */
export function createBatchedWriter<Write>(
  pool: Database,
  applyWrites: ApplyWrites<Write>,
): BatchedWriter<Write> {
  async function applyBatch(writes: Write[]): Promise<Write[]> {
    try {
      // Waiting for one locked row would stall the whole queue.
      return await applyWrites(pool, writes, sql`SKIP LOCKED`);
    } catch (error) {
      if (isRowSpecificError(error)) {
        return [];
      }
      throw error;
    }
  }

  const enqueueWrite = createBatchQueue(MAX_BATCH_SIZE, applyBatch);

  return async (db, write) => {
    if (!db.isTransaction && (await enqueueWrite(write)).includes(write)) {
      return true;
    }
    return (await applyWrites(db, [write], sql``)).includes(write);
  };
}
