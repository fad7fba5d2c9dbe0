import { once } from 'node:events';
import { sql } from 'kysely';
import { WebSocket } from 'ws';
import { connectLiveClient } from '../../support/liveClient';
import { startTestServer } from '../../support/testServer';
import { insertCoupon } from '../../support/fixtures';
import {
  createOrderFixture,
  placeOrder,
  setOrderStatus,
  submitOrder,
} from '../../support/orders';
import { waitUntil } from '../../support/waitUntil';
import {
  crew,
  DECLINED_PAYMENT,
  expectError,
  item,
  restaurant,
  server,
  setUpOrderTests,
  traveler,
  updateRow,
} from './orderTestContext';

setUpOrderTests();

const connectTraveler = () => connectLiveClient(server.url, traveler.token);
const connectBoard = () =>
  connectLiveClient(server.url, crew.token, restaurant.id);

function listMessages(liveClient, type) {
  return liveClient.messages.filter(message => message.type === type);
}

test('the board receives a new order', async () => {
  const board = await connectBoard();

  const order = await placeOrder(traveler, item);

  expect(await board.waitForOrderStatus(order.id, 'placed')).toEqual(order);
});

test('the board receives an order that needed no payment', async () => {
  const board = await connectBoard();
  const { code } = await insertCoupon(server, { value: 100 });

  const order = await placeOrder(traveler, item, {
    couponCode: code,
    expectedTotalCents: 0,
  });

  expect(await board.waitForOrderStatus(order.id, 'placed')).toEqual(order);
});

test('a change on one server reaches the traveler on another', async () => {
  const otherServer = await startTestServer({
    settings: { databaseUrl: server.databaseUrl },
    paymentProcessor: server.paymentProcessor,
  });
  try {
    const app = await connectLiveClient(otherServer.url, traveler.token);

    const order = await setOrderStatus(
      crew,
      await placeOrder(traveler, item),
      'ready',
    );

    expect(await app.waitForOrderStatus(order.id, 'ready')).toEqual(order);
  } finally {
    await otherServer.stop();
  }
});

test("neither another person's order nor a declined checkout is sent", async () => {
  const other = await createOrderFixture(server);
  const liveClients = [await connectTraveler(), await connectBoard()];

  await placeOrder(other.traveler, other.item);
  await submitOrder(traveler, item, DECLINED_PAYMENT);
  const order = await placeOrder(traveler, item);

  for (const liveClient of liveClients) {
    await liveClient.waitForOrderStatus(order.id, 'placed');
    expect(listMessages(liveClient, 'order')).toEqual([
      { type: 'order', order },
    ]);
  }
});

test('the board is told when its restaurant changes', async () => {
  const board = await connectBoard();

  await updateRow('restaurants', restaurant.id, { acceptingOrders: false });

  expect(await waitUntil(() => listMessages(board, 'restaurant')[0])).toEqual({
    type: 'restaurant',
    restaurantId: restaurant.id,
  });
});

test('clients are told to refetch after the server lost its LISTEN connection', async () => {
  const app = await connectTraveler();

  // The listener's last statement is a LISTEN or its periodic probe.
  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND (query LIKE 'LISTEN %' OR query = 'SELECT 1')
  `.execute(server.db);
  await waitUntil(() => listMessages(app, 'subscribed').length === 2);

  const order = await placeOrder(traveler, item);
  expect(await app.waitForOrderStatus(order.id, 'placed')).toEqual(order);
});

test.each([
  ['is not JSON', 'hello', 1008],
  ['has no token', '{"type":"subscribe"}', 1008],
  ['is too long', 'a'.repeat(2_000), 1009],
])(
  'a first message that %s closes the connection',
  async (_name, message, expectedCode) => {
    const socket = new WebSocket(`${server.url}/live`);
    await once(socket, 'open');

    socket.send(message);

    expect((await once(socket, 'close'))[0]).toBe(expectedCode);
  },
);

test('a plain HTTP request is told to upgrade', async () => {
  expectError(await server.guest.get('/live'), 426, 'upgrade_required');
});
