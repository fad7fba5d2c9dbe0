interface QueueEntry<Item, Result> {
  item: Item;
  resolve(result: Promise<Result>): void;
}

/**
 * Returns a function that enqueues an item and resolves to its batch's result.
 * One batch runs at a time: an item starts at once when the queue is idle, and
 * the items that arrive during a batch share the next one.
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
      const batch = entries.splice(0, maxBatchSize);
      const result = runBatch(batch.map(entry => entry.item));
      batch.forEach(entry => entry.resolve(result));
      await Promise.allSettled([result]);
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
