import { setImmediate } from 'node:timers/promises';
import { createBatchQueue } from '../../server/batchQueue';

const joinItems = async items => items.join('');

test('items that arrive in one turn of the event loop share a batch', async () => {
  const enqueueItem = createBatchQueue(10, joinItems);

  const results = await Promise.all(['a', 'b'].map(enqueueItem));

  expect(results).toEqual(['ab', 'ab']);
});

test('items that arrive during a batch share the next one', async () => {
  let finishFirstBatch;
  const firstResult = new Promise(resolve => (finishFirstBatch = resolve));
  const enqueueItem = createBatchQueue(
    10,
    jest.fn(joinItems).mockReturnValueOnce(firstResult),
  );

  const results = [];
  for (const item of ['a', 'b', 'c']) {
    results.push(enqueueItem(item));
    await setImmediate();
  }
  finishFirstBatch('a');

  expect(await Promise.all(results)).toEqual(['a', 'bc', 'bc']);
});

test('a batch holds at most maxBatchSize items', async () => {
  const enqueueItem = createBatchQueue(2, joinItems);

  const results = await Promise.all(['a', 'b', 'c'].map(enqueueItem));

  expect(results).toEqual(['ab', 'ab', 'c']);
});

test('a failed batch rejects only its own items', async () => {
  const enqueueItem = createBatchQueue(
    1,
    jest.fn(joinItems).mockRejectedValueOnce(new Error('Connection lost')),
  );

  const results = await Promise.allSettled(['a', 'b'].map(enqueueItem));

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

test('a batch that never finishes does not block the queue', async () => {
  const enqueueItem = createBatchQueue(
    1,
    jest.fn(joinItems).mockReturnValueOnce(new Promise(() => {})),
  );

  enqueueItem('a');

  expect(await enqueueItem('b')).toBe('b');
});
