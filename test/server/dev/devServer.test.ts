import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { createDatabaseIfMissing } from '../../../dev/localDatabase';
import { findFreePort } from '../../../dev/ports';
import { PROJECT_DIRECTORY } from '../../../scripts/releaseModules';
import { startE2eServer } from '../../e2e/support/e2eServer';
import {
  createSignedInUser,
  insertMenuItem,
  insertRestaurant,
} from '../../support/fixtures';
import { connectLiveClient } from '../../support/liveClient';
import { placeOrder } from '../../support/orders';
import { waitUntil } from '../../support/waitUntil';

const ABNORMAL_CLOSURE = 1006;

let server;
let traveler;
let item;

beforeAll(async () => {
  server = await startE2eServer(null);
  traveler = await createSignedInUser(server);
  item = await insertMenuItem(server, (await insertRestaurant(server)).id);
});
afterEach(() => server.desk.post('/faults', {}));
afterAll(() => server.stop());

describe('dev desk', () => {
  test('GET /mail lists what one address received', async () => {
    await server.guest.post('/auth/email-code', { email: 'a@preboard.test' });
    await server.guest.post('/auth/email-code', { email: 'b@preboard.test' });

    expect((await server.desk.get('/mail?to=a@preboard.test')).body).toEqual([
      {
        to: 'a@preboard.test',
        subject: 'Your Preboard sign-in code',
        text: expect.stringMatching(/\d{6}/),
      },
    ]);
  });

  test("GET /payments lists the stand-in's ledger", async () => {
    const order = await placeOrder(traveler, item);

    expect((await server.desk.get('/payments')).body).toContainEqual({
      orderId: order.id,
      amountCents: order.totalCents,
      state: 'authorized',
    });
  });

  test('POST /clock moves deadlines', async () => {
    const order = await placeOrder(traveler, item);
    const getStatus = async () =>
      (await traveler.get(`/orders/${order.id}`)).body.status;

    await server.desk.post('/clock', { now: '2027-01-14T12:00:00-05:00' });

    await waitUntil(async () => (await getStatus()) !== 'placed');
    expect(await getStatus()).toBe('rejected');
  });

  test('POST /faults delays the API', async () => {
    await server.desk.post('/faults', { delayMs: 300 });

    await expect(
      fetch(`${server.url}/ping`, { signal: AbortSignal.timeout(100) }),
    ).rejects.toThrow();
    expect((await server.guest.get('/ping')).status).toBe(204);
  });

  test('POST /faults makes the API unreachable until it is reset', async () => {
    await server.desk.post('/faults', { fail: true });
    await expect(server.guest.get('/ping')).rejects.toThrow('fetch failed');

    await server.desk.post('/faults', { fail: false });
    expect((await server.guest.get('/ping')).status).toBe(204);
  });

  test('POST /faults drops open WebSockets', async () => {
    const liveClient = await connectLiveClient(server.url, traveler.token);

    await server.desk.post('/faults', { fail: true });

    expect(await liveClient.waitForClose()).toBe(ABNORMAL_CLOSURE);
  });
});

describe('start-up errors', () => {
  async function runDevServer(environment) {
    const child = spawn(
      process.execPath,
      ['--import=tsx', 'dev/startServer.ts'],
      {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, ...environment },
        timeout: 50_000,
      },
    );
    const [stderr, [exitCode]] = await Promise.all([
      readText(child.stderr),
      once(child, 'exit'),
    ]);
    return { stderr, exitCode };
  }

  test('a port in use is named', async () => {
    const { port } = new URL(server.url);

    expect(await runDevServer({ PORT: port })).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining(`port ${port}: it is already in use`),
    });
  });

  test('an unreachable PostgreSQL is named, without its password', async () => {
    const host = `127.0.0.1:${await findFreePort()}`;

    const error = await createDatabaseIfMissing(
      `postgres://dev:hunter2@${host}/preboard`,
    ).catch(cause => cause);

    expect(error.message).toContain(
      `Cannot use PostgreSQL at ${host} as "dev"`,
    );
    expect(error.message).not.toContain('hunter2');
  });
});
