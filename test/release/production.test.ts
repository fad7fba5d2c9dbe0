import path from 'node:path';
import { dropDatabase } from '../../dev/localDatabase';
import { startSmtpInbox } from '../../dev/standIns/smtpInbox';
import { createDatabase, createPool } from '../../server/database/database';
import { createLogger } from '../../server/logger';
import { createApiClient } from '../support/apiClient';
import { readTablesAsText } from '../support/databaseText';
import { connectLiveClient } from '../support/liveClient';
import {
  buildOrderRequest,
  placeOrder,
  setOrderStatus,
  submitOrder,
} from '../support/orders';
import { startPayPalMock } from '../support/paypalMock';
import { signInByEmailCode } from '../support/signIn';
import { createTestDatabase } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { collectPageErrors } from './support/collectPageErrors';
import { openRestaurant } from './support/openRestaurant';
import { createReleaseBuild, runProgram } from './support/releaseBuild';

const BUILD_TIMEOUT_MS = 600_000;
const OPERATOR_EMAIL = 'owner@example.com';

jest.setTimeout(120_000);

let release;
let inbox;
let paypal;
let environment;
let servers: any[] = [];
const databaseUrls: string[] = [];
let operator;
let traveler;
let item;

const connectTraveler = index =>
  createApiClient(servers[index].url, traveler.token);
const connectOperator = index =>
  createApiClient(servers[index].url, operator.token);
const stopServers = () => Promise.all(servers.map(server => server.stop()));

async function switchToNewDatabase() {
  environment.DATABASE_URL = await createTestDatabase();
  databaseUrls.push(environment.DATABASE_URL);
}

async function startServers() {
  servers = await Promise.all(
    [0, 1].map(() => release.startServer(environment)),
  );
}

async function placePaidOrder(serverIndex) {
  const token = paypal.createApprovedOrder({
    userId: traveler.user.id,
    amountCents: buildOrderRequest(item).expectedTotalCents,
  });
  const order = await placeOrder(connectTraveler(serverIndex), item, {
    payment: { type: 'card', token },
  });
  const getPaymentState = () =>
    paypal.listLedger().find(entry => entry.processorReference === token).state;
  return { order, getPaymentState };
}

async function readDatabaseText() {
  const db = createDatabase(
    createPool(environment.DATABASE_URL, createLogger('silent')),
  );
  return readTablesAsText(db).finally(() => db.destroy());
}

beforeAll(async () => {
  inbox = await startSmtpInbox();
  paypal = await startPayPalMock();
  release = await createReleaseBuild();
  environment = {
    PGPASSWORD: process.env.PGPASSWORD,
    PUBLIC_URL: 'https://order.example.com',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Preboard <orders@example.com>',
    SIGN_IN_CODE_SECRET: 's'.repeat(32),
    ...paypal.environment,
  };
  await switchToNewDatabase();
  await startServers();
  await release.createOperator(environment, OPERATOR_EMAIL);
  operator = await signInByEmailCode({ ...servers[0], inbox }, OPERATOR_EMAIL);
  traveler = await signInByEmailCode(
    { ...servers[1], inbox },
    'traveler@example.com',
  );
  [item] = (await openRestaurant(operator)).items;
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await stopServers();
  await Promise.all([
    inbox.stop(),
    paypal.stop(),
    release?.removeDirectory(),
    ...databaseUrls.map(dropDatabase),
  ]);
});

describe('two servers on one database', () => {
  test('an order placed on one and accepted on the other reaches the traveler live', async () => {
    const liveClient = await connectLiveClient(servers[0].url, traveler.token);
    const { order, getPaymentState } = await placePaidOrder(0);

    await setOrderStatus(connectOperator(1), order, 'accepted');

    await liveClient.waitForOrderStatus(order.id, 'accepted');
    expect(getPaymentState()).toBe('captured');
  });

  test.each([
    { serverIndex: 0, signal: 'SIGTERM', expectedExitCode: 0 },
    { serverIndex: 1, signal: 'SIGKILL', expectedExitCode: null },
  ])(
    'a restart of server $serverIndex by $signal loses nothing',
    async ({ serverIndex, signal, expectedExitCode }) => {
      const { order, getPaymentState } = await placePaidOrder(serverIndex);

      expect(await servers[serverIndex].stop(signal)).toBe(expectedExitCode);
      servers[serverIndex] = await release.startServer(environment);

      expect(
        (await connectTraveler(serverIndex).get(`/orders/${order.id}`)).body,
      ).toEqual(order);
      await setOrderStatus(connectOperator(serverIndex), order, 'accepted');
      expect(getPaymentState()).toBe('captured');
    },
  );
});

describe('the build', () => {
  async function fetchEntryScript(clientName: string, headers?) {
    const guest = createApiClient(servers[0].url);
    const html = String((await guest.get(`/${clientName}/`)).body);
    return guest.get(html.match(/src="([^"]+\.js)"/)![1], headers);
  }

  test.each(['app', 'console', 'pay'])(
    'serves /%s with a precompressed script',
    async name => {
      const script = await fetchEntryScript(name, {
        'accept-encoding': 'br',
      });

      expect(script.status).toBe(200);
      expect(script.headers.get('content-encoding')).toBe('br');
    },
  );

  test("starts the app's script with V8's compile hint", async () => {
    const script = await fetchEntryScript('app');

    expect(String(script.body)).toMatch(/^\/\/# allFunctionsCalledOnLoad\n/);
  });

  test('runs the app in Chromium under its security policy', async () => {
    const menuUrl = `${servers[0].url}/app/menu/${item.restaurantId}`;

    expect(await collectPageErrors(menuUrl, item.name)).toEqual([]);
  });

  test('runs the console in Chromium under its security policy', async () => {
    const consoleUrl = `${servers[0].url}/console/`;

    expect(await collectPageErrors(consoleUrl, 'Sign in')).toEqual([]);
  });

  test('renders a receipt with its own copy of the fonts', async () => {
    const { order } = await placePaidOrder(0);

    const { body } = await connectTraveler(0).get(
      `/orders/${order.id}/receipt.pdf`,
    );

    expect(String(body)).toMatch(/^%PDF/);
  });

  test('names a missing setting and exits', async () => {
    await expect(
      release.startServer({ ...environment, SMTP_URL: undefined }),
    ).rejects.toThrow(/exited with 1.*SMTP_URL is not set/s);
  });
});

describe('dev tooling is absent', () => {
  test('a dev payment token is refused', async () => {
    const { status } = await submitOrder(connectTraveler(0), item, {
      payment: { type: 'card', token: 'test-approve' },
    });

    expect(status).toBe(422);
  });

  test('the dev operator address has no role', async () => {
    const user = await signInByEmailCode(
      { ...servers[0], inbox },
      'operator@preboard.test',
    );

    expect((await user.get('/operator/payments')).status).toBe(403);
  });

  test.each([
    ['GET', '/mail'],
    ['GET', '/payments'],
    ['POST', '/clock'],
    ['POST', '/faults'],
  ])('%s %s is a 404', async (method, url) => {
    expect((await connectOperator(0).sendRequest(method, url)).status).toBe(
      404,
    );
  });
});

describe('a dump restored into a new database', () => {
  let placedOrder;
  let dumpedTables;
  let restoredTables;

  beforeAll(async () => {
    const dumpPath = path.join(release.directory, 'preboard.dump');
    placedOrder = await placePaidOrder(0);
    await stopServers();
    dumpedTables = await readDatabaseText();
    await runProgram('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      environment.DATABASE_URL,
    ]);

    await switchToNewDatabase();
    await runProgram('pg_restore', [
      '--single-transaction',
      '--no-owner',
      `--dbname=${environment.DATABASE_URL}`,
      dumpPath,
    ]);
    restoredTables = await readDatabaseText();
    await startServers();
  });

  test('has every row', () => {
    expect(restoredTables.orders).toContain(placedOrder.order.id);
    expect(restoredTables).toEqual(dumpedTables);
  });

  test('settles an order placed before the dump', async () => {
    const { order, getPaymentState } = placedOrder;

    await connectTraveler(1).post(`/orders/${order.id}/cancel`);

    await waitUntil(() => getPaymentState() !== 'authorized');
    expect(getPaymentState()).toBe('voided');
  });

  test('takes new orders', async () => {
    expect((await placePaidOrder(0)).order.status).toBe('placed');
  });
});
