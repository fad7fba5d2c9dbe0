import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../../core/time';
import { deleteExpiredRows } from '../../../server/operations/deleteExpiredRows';
import { createApiClient } from '../../support/apiClient';
import { readTablesAsText } from '../../support/databaseText';
import { createSignedInUser, insertRestaurant } from '../../support/fixtures';
import { DEFAULT_TEST_TIME, startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const rateLimits = { requestsPerIp: 6, requestsPerUser: 3, signInsPerIp: 2 };

let directServer;
let proxiedServer;
let windowStart = Date.parse(DEFAULT_TEST_TIME);

async function startNextWindow() {
  windowStart += MINUTE_MS;
  await directServer.setTime(windowStart);
  await proxiedServer.setTime(windowStart);
}

beforeAll(async () => {
  directServer = await startTestServer({ settings: { rateLimits } });
  proxiedServer = await startTestServer({
    settings: {
      rateLimits,
      databaseUrl: directServer.databaseUrl,
      trustedProxies: ['127.0.0.1'],
    },
  });
});
beforeEach(startNextWindow);
afterAll(async () => {
  await proxiedServer.stop();
  await directServer.stop();
});

async function countSuccesses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.filter(response => response.status === 200).length;
}

describe('request limits', () => {
  test('a user over the limit is told when to retry', async () => {
    const traveler = await createSignedInUser(directServer);
    expect(await countSuccesses(3, () => traveler.get('/account'))).toBe(3);

    const { status, headers } = await traveler.get('/account');

    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('the next minute starts a new count', async () => {
    const traveler = await createSignedInUser(directServer);
    await countSuccesses(4, () => traveler.get('/account'));

    await startNextWindow();

    expect((await traveler.get('/account')).status).toBe(200);
  });

  test('requests to one server count on another', async () => {
    const traveler = await createSignedInUser(directServer);
    const secondClient = createApiClient(proxiedServer.url, traveler.token);
    const waitForStoredCount = hitCount =>
      waitUntil(() =>
        proxiedServer.db
          .selectFrom('rateLimitCounters')
          .select('key')
          .where('key', '=', `user:${traveler.user.id}`)
          .where('hitCount', '=', hitCount)
          .executeTakeFirst(),
      );
    await countSuccesses(2, () => traveler.get('/account'));
    await waitForStoredCount(2);
    await secondClient.get('/account');
    await waitForStoredCount(3);

    expect((await secondClient.get('/account')).status).toBe(429);
  });

  test('cached menu reads are not counted', async () => {
    const { id } = await insertRestaurant(directServer);
    const readMenu = () => directServer.guest.get(`/restaurants/${id}/menu`);

    expect(await countSuccesses(10, readMenu)).toBe(10);
  });

  test('sign-ins from one IP address are limited across servers', async () => {
    const requestCode = index =>
      [directServer, proxiedServer][index % 2].guest.post('/auth/email-code', {
        email: `${randomUUID()}@preboard.test`,
      });

    expect(await countSuccesses(4, requestCode)).toBe(2);
  });
});

describe('X-Forwarded-For', () => {
  const sendFromDistinctIps = server =>
    countSuccesses(10, index =>
      server.guest.get('/health', { 'x-forwarded-for': `192.0.2.${index}` }),
    );

  test('it is used when the peer is a trusted proxy', async () => {
    expect(await sendFromDistinctIps(proxiedServer)).toBe(10);
  });

  test('it is ignored otherwise', async () => {
    expect(await sendFromDistinctIps(directServer)).toBe(6);
  });
});

test('clean-up deletes expired rows only', async () => {
  const { db, clock, guest } = directServer;
  const expiredSession = await createSignedInUser(directServer);
  await guest.post('/auth/email-code', { email: 'traveler@preboard.test' });
  await guest.post('/auth/passkey', {});
  await directServer.setTime(clock.now() + 91 * DAY_MS);
  const currentSession = await createSignedInUser(directServer);

  await deleteExpiredRows(db, clock.now());

  const tables = await readTablesAsText(db);
  expect(tables).toMatchObject({ sign_in_codes: '', passkey_challenges: '' });
  expect(tables.rate_limit_counters).not.toContain('sign-ins:');
  expect(tables.sessions).not.toContain(expiredSession.user.id);
  expect(tables.sessions).toContain(currentSession.user.id);
});
