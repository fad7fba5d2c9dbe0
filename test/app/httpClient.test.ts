import { AxiosError } from 'axios';
import { createApiState } from '../../src/api/apiState';
import { createHttpClient } from '../../src/api/httpClient';

const SERVER_HEADERS = { 'x-server-time': '1000' };

/** `buildResponse` replaces the network. */
function createTestClient(buildResponse) {
  const state = createApiState();
  const events = [];
  state.setToken('current');
  state.subscribe(event => events.push(event));
  const client = createHttpClient('https://api.preboard.test', state);
  client.defaults.adapter = async config => ({
    config,
    status: 200,
    headers: SERVER_HEADERS,
    ...buildResponse(config, state),
  });
  return { client, events };
}

test('sends the bearer token with a 10 s timeout', async () => {
  const { config } = await createTestClient(() => ({})).client.get('/account');
  expect(config).toMatchObject({
    timeout: 10_000,
    headers: { Authorization: 'Bearer current' },
  });
});

test("reduces a refusal to the server's code and message", async () => {
  const data = { code: 'coupon_expired', message: 'It has expired.' };
  const { client } = createTestClient(() => ({ status: 422, data }));
  await expect(client.get('/coupons')).rejects.toMatchObject({
    ...data,
    status: 422,
  });
});

test.each([
  ['a captive portal', () => ({ headers: {}, data: '<h1>Wi-Fi</h1>' })],
  ["a captive portal's 401", () => ({ headers: {}, status: 401 })],
  ["a proxy's 502", () => ({ headers: {}, status: 502 })],
  [
    'a timeout',
    () => {
      throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    },
  ],
])('%s counts as offline', async (_cause, buildResponse) => {
  const { client, events } = createTestClient(buildResponse);
  await expect(client.get('/orders')).rejects.toMatchObject({
    code: 'offline',
  });
  expect(events).toEqual([{ type: 'unreachable' }]);
});

test("reports the server's time", async () => {
  const { client, events } = createTestClient(() => ({}));
  await client.get('/ping');
  expect(events).toEqual([{ type: 'serverTime', epochMs: 1000 }]);
});

test('ignores the time of a response that may come from an HTTP cache', async () => {
  const { client, events } = createTestClient(() => ({
    headers: { ...SERVER_HEADERS, 'cache-control': 'max-age=3600' },
  }));
  await client.get('/plan');
  expect(events).toEqual([]);
});

test('a 401 for the current token ends the session', async () => {
  const { client, events } = createTestClient(() => ({ status: 401 }));
  await expect(client.get('/orders')).rejects.toMatchObject({ status: 401 });
  expect(events).toContainEqual({ type: 'unauthorized' });
});

test('a 401 for a replaced token leaves the session alone', async () => {
  const { client, events } = createTestClient((_config, state) => {
    state.setToken('newer');
    return { status: 401 };
  });
  await expect(client.get('/orders')).rejects.toMatchObject({ status: 401 });
  expect(events).not.toContainEqual({ type: 'unauthorized' });
});
