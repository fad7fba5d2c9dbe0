import { dropDatabase } from '../../dev/localDatabase';
import { systemClock } from '../../server/clock';
import { createDatabase, createPool } from '../../server/database/database';
import { migrateDatabase } from '../../server/database/migrate';
import { createJobQueue } from '../../server/jobs/jobQueue';
import { createLogger } from '../../server/logger';
import { createTestDatabase } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const TEST_JOB = { name: 'test-job' };
const handleJob = jest.fn();
const handleExhaustedJob = jest.fn();
let databaseUrl, db, queues;

// Two queues start together on an empty database, as two servers would.
beforeAll(async () => {
  const logger = createLogger('silent');
  databaseUrl = await createTestDatabase();
  const pool = createPool(databaseUrl, logger);
  db = createDatabase(pool);
  await migrateDatabase(db);
  queues = [1, 2].map(() => createJobQueue(pool, systemClock, logger));
  queues.forEach(queue =>
    queue.registerHandler(TEST_JOB, handleJob, handleExhaustedJob),
  );
  await Promise.all(queues.map(queue => queue.start()));
});
afterEach(() => jest.resetAllMocks());
afterAll(async () => {
  await Promise.all(queues.map(queue => queue.stop()));
  await db.destroy();
  await dropDatabase(databaseUrl);
});

function enqueueJob(payload = {}, transaction = db) {
  return queues[0].enqueue(transaction, TEST_JOB, payload);
}

function waitForEmptyQueue() {
  return waitUntil(
    async () =>
      !(await db.selectFrom('pgboss.job').select('id').executeTakeFirst()),
  );
}

test('each job runs once across two queues', async () => {
  const indexes = [...Array(40).keys()];
  await Promise.all(indexes.map(index => enqueueJob({ index })));
  await waitForEmptyQueue();

  expect(
    handleJob.mock.calls.map(([{ index }]) => index).sort((a, b) => a - b),
  ).toEqual(indexes);
});

test('a job is rolled back with its transaction', async () => {
  const transaction = await db.startTransaction().execute();
  await enqueueJob({}, transaction);
  await transaction.rollback().execute();
  await waitForEmptyQueue();

  expect(handleJob).not.toHaveBeenCalled();
});

test('a failed job is retried', async () => {
  handleJob.mockRejectedValueOnce(new Error('SMTP is unreachable'));
  await enqueueJob();
  await waitForEmptyQueue();

  expect(handleJob).toHaveBeenCalledTimes(2);
});

test('slow jobs do not hold up later ones', async () => {
  const jobCount = queues.length + 1;
  handleJob.mockImplementation(() =>
    waitUntil(() => handleJob.mock.calls.length === jobCount),
  );

  for (let startedCount = 1; startedCount <= jobCount; startedCount++) {
    await enqueueJob();
    await waitUntil(() => handleJob.mock.calls.length === startedCount);
  }
  await waitForEmptyQueue();

  expect(handleJob).toHaveBeenCalledTimes(jobCount);
});

test('a job that exhausts its retries is recorded, without personal data', async () => {
  const payload = { orderId: 'order-1', to: 'traveler@preboard.test' };
  handleJob.mockRejectedValue(new Error('SMTP is unreachable'));
  await db.transaction().execute(async transaction => {
    await enqueueJob(payload, transaction);
    await transaction
      .updateTable('pgboss.job')
      .set({ retryCount: 17 })
      .execute();
  });
  await waitForEmptyQueue();

  expect(handleExhaustedJob).toHaveBeenCalledWith(payload);
  expect(
    await db.selectFrom('auditEvents').select('summary').execute(),
  ).toEqual([
    {
      summary: expect.stringMatching(
        /^Job test-job for order order-1 still failed[^@]*$/,
      ),
    },
  ]);
});
