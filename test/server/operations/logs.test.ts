import { sql } from 'kysely';
import { createLogger } from '../../../server/logger';
import { insertMenuItem, insertRestaurant } from '../../support/fixtures';
import { placeOrder } from '../../support/orders';
import { listSignInCodes, signInByEmailCode } from '../../support/signIn';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const EMAIL = 'traveler@preboard.test';
const SECRET_NOTE = 'secret note';

let server;
let logLines: string[] = [];
const logger = createLogger('debug', { write: line => logLines.push(line) });

beforeAll(async () => {
  server = await startTestServer({ logger });
});
beforeEach(() => {
  logLines = [];
});
afterAll(() => server.stop());

function waitForRequestLog(route) {
  return waitUntil(() =>
    logLines.map(line => JSON.parse(line)).find(entry => entry.route === route),
  );
}

test('a request is logged by route pattern, without its query string', async () => {
  await server.guest.get('/health?token=secret');

  expect(await waitForRequestLog('/health')).toMatchObject({
    method: 'GET',
    status: 200,
  });
  expect(logLines.join()).not.toContain('secret');
});

test('signing in and ordering log no address, code, token or note', async () => {
  const item = await insertMenuItem(
    server,
    (
      await insertRestaurant(server)
    ).id,
  );
  const traveler = await signInByEmailCode(server, EMAIL);
  await placeOrder(traveler, item, { note: SECRET_NOTE });
  await waitForRequestLog('/orders');

  const [code] = listSignInCodes(server.inbox, EMAIL);
  expect(logLines.join()).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [EMAIL, traveler.token, 'test-approve', SECRET_NOTE]) {
    expect(logLines.join()).not.toContain(secret);
  }
});

test.each([
  [
    'the failing row',
    '23502',
    sql`INSERT INTO users (name) VALUES (${SECRET_NOTE})`,
  ],
  ['the refused value', '22P02', sql`SELECT ${SECRET_NOTE}::uuid`],
])('a database error is logged without %s', async (_part, sqlState, query) => {
  const error = await query.execute(server.db).catch(queryError => queryError);
  expect(`${error.message} ${error.detail}`).toContain(SECRET_NOTE);

  logger.error({ err: new Error('Query failed', { cause: error }) }, 'Failed');

  expect(logLines.join()).toContain(`"code":"${sqlState}"`);
  expect(logLines.join()).not.toContain(SECRET_NOTE);
});

test("an address in an error's message is redacted", () => {
  logger.warn({ err: new Error(`550 <${EMAIL}>: no such mailbox`) }, 'Failed');

  expect(logLines.join()).toContain('550 <[Redacted]>: no such mailbox');
  expect(logLines.join()).not.toContain(EMAIL);
});
