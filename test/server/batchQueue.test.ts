import { createBatchQueue } from '../../server/batchQueue';

test('items that arrive during a batch share the next one', async () => {
  const enqueueItem = createBatchQueue(10, async items => items.join(''));

  const results = await Promise.all(['a', 'b', 'c'].map(enqueueItem));

  expect(results).toEqual(['a', 'bc', 'bc']);
});

test('a batch holds at most maxBatchSize items', async () => {
  const enqueueItem = createBatchQueue(2, async items => items.join(''));

  const results = await Promise.all(['a', 'b', 'c', 'd'].map(enqueueItem));

  expect(results).toEqual(['a', 'bc', 'bc', 'd']);
});

test('a failed batch rejects only its own items', async () => {
  const runBatch = jest
    .fn()
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValue('saved');
  const enqueueItem = createBatchQueue(10, runBatch);

  const results = await Promise.allSettled(['a', 'b'].map(enqueueItem));

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
