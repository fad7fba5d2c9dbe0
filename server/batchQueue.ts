import { setImmediate } from 'node:timers/promises';

// After this the next batch starts anyway, so that one unresponsive connection cannot block a queue.
const MAX_BATCH_WAIT_MS = 1_000;

interface QueueEntry<Item, Result> {
  item: Item;
  resolve(result: Promise<Result>): void;
}

function waitForBatch(result: Promise<unknown>): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, MAX_BATCH_WAIT_MS);
    void Promise.allSettled([result]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Returns a function that enqueues an item and resolves to its batch's result.
 * One batch runs at a time, and none waits to fill: it takes the items that
 * arrived during the previous batch or the current turn of the event loop.
 */
export function createBatchQueue<Item, Result>(
  maxBatchSize: number,
  runBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  const entries: QueueEntry<Item, Result>[] = [];
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (entries.length > 0) {
      await setImmediate();
      const batch = entries.splice(0, maxBatchSize);
      const result = runBatch(batch.map(entry => entry.item));
      batch.forEach(entry => entry.resolve(result));
      await waitForBatch(result);
    }
    isDraining = false;
  }

  return item =>
    new Promise(resolve => {
      entries.push({ item, resolve });
      if (!isDraining) {
        void drainQueue();
      }
    });
}
