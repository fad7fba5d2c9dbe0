import {
  LIVE_CLOSE_FORBIDDEN,
  LIVE_CLOSE_UNAUTHORIZED,
} from '../../../core/api/live';
import {
  createSignedInStaff,
  createSignedInUser,
  insertRestaurant,
} from '../../support/fixtures';
import { connectLiveClient } from '../../support/liveClient';
import { placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/testServer';
import { insertTargetResources } from './operations';
import { createRemovedManager, removeStaff } from './removedStaff';

let server;
let restaurant;
let item;
let owner;

beforeAll(async () => {
  server = await startTestServer();
  ({ restaurant, item, owner } = await insertTargetResources(server));
});
afterAll(() => server.stop());

const subscribeToRestaurant = ({ token }) =>
  connectLiveClient(server.url, token, restaurant.id);

test('a stranger is disconnected', async () => {
  const liveClient = await subscribeToRestaurant({ token: 'invalid' });

  expect(await liveClient.waitForClose()).toBe(LIVE_CLOSE_UNAUTHORIZED);
  expect(liveClient.messages).toEqual([]);
});

test.each([
  ['a traveler', () => createSignedInUser(server)],
  [
    "another restaurant's manager",
    async () =>
      createSignedInStaff(
        server,
        'manager',
        (await insertRestaurant(server)).id,
      ),
  ],
  ['removed staff', () => createRemovedManager(server, restaurant.id)],
])('%s cannot subscribe to the restaurant', async (_actor, createClient) => {
  const liveClient = await subscribeToRestaurant(await createClient());

  expect(await liveClient.waitForClose()).toBe(LIVE_CLOSE_FORBIDDEN);
  expect(liveClient.messages).toEqual([]);
});

test("crew receive their restaurant's orders", async () => {
  const liveClient = await subscribeToRestaurant(
    await createSignedInStaff(server, 'crew', restaurant.id),
  );

  const order = await placeOrder(owner, item);

  expect(await liveClient.waitForOrderStatus(order.id, 'placed')).toMatchObject(
    { lines: order.lines },
  );
});

test("a traveler does not receive another user's orders", async () => {
  const traveler = await createSignedInUser(server);
  const liveClient = await connectLiveClient(server.url, traveler.token);

  const otherOrder = await placeOrder(owner, item);
  const ownOrder = await placeOrder(traveler, item);

  await liveClient.waitForOrderStatus(ownOrder.id, 'placed');
  expect(JSON.stringify(liveClient.messages)).not.toContain(otherOrder.id);
});

test('removing a staff member closes their open connection', async () => {
  const crew = await createSignedInStaff(server, 'crew', restaurant.id);
  const liveClient = await subscribeToRestaurant(crew);

  await removeStaff(server, crew, restaurant.id);

  expect(await liveClient.waitForClose()).toBe(LIVE_CLOSE_FORBIDDEN);
});

test.each([
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
])("%s %s closes the user's open connection", async (method, url) => {
  const traveler = await createSignedInUser(server);
  const liveClient = await connectLiveClient(server.url, traveler.token);

  await traveler.sendRequest(method, url);

  expect(await liveClient.waitForClose()).toBe(LIVE_CLOSE_UNAUTHORIZED);
});
