import { createSignedInUser } from '../../support/fixtures';
import {
  buildScheduledPickup,
  placeOrder,
  setOrderStatus,
} from '../../support/orders';
import { runConcurrently } from '../../support/runConcurrently';
import {
  advanceMinutes,
  crew,
  expectError,
  fetchBoardOrders,
  item,
  openRestaurant,
  server,
  setUpOrderTests,
  traveler,
} from './orderTestContext';

setUpOrderTests();

async function listStatuses(scope) {
  const { body } = await traveler.get(`/orders?scope=${scope}`);
  return body.orders.map(order => order.status);
}

test('Active and Past split the orders by status, newest first', async () => {
  for (const status of ['collected', 'ready', 'rejected']) {
    await setOrderStatus(crew, await placeOrder(traveler, item), status);
  }
  await placeOrder(traveler, item);

  expect(await listStatuses('active')).toEqual(['placed', 'ready']);
  expect(await listStatuses('past')).toEqual(['rejected', 'collected']);
});

test('a ready order leaves Active and the board four hours after its pickup time', async () => {
  await setOrderStatus(crew, await placeOrder(traveler, item), 'ready');
  await advanceMinutes(15 + 4 * 60);

  expect(await listStatuses('active')).toEqual([]);
  expect(await listStatuses('past')).toEqual(['ready']);
  expect(await fetchBoardOrders()).toEqual([]);
});

test('pages hold each order once, even with equal creation times', async () => {
  jest.spyOn(server.clock, 'now').mockReturnValue(server.clock.now());
  const orders = await runConcurrently(25, () => placeOrder(traveler, item));

  const { body: firstPage } = await traveler.get('/orders');
  const { body: lastPage } = await traveler.get(
    `/orders?cursor=${firstPage.nextCursor}`,
  );

  const listIds = list => list.map(order => order.id).sort();
  expect(listIds([...firstPage.orders, ...lastPage.orders])).toEqual(
    listIds(orders),
  );
  expect(lastPage.nextCursor).toBeNull();
});

test('a malformed cursor is refused', async () => {
  expectError(await traveler.get('/orders?cursor=1_2'), 400, 'invalid_request');
});

test("a list holds no other traveler's orders", async () => {
  await placeOrder(await createSignedInUser(server), item);

  expect((await traveler.get('/orders')).body).toEqual({
    orders: [],
    nextCursor: null,
  });
});

test("the board holds its own restaurant's active orders, earliest pickup first", async () => {
  await placeOrder(traveler, item);
  await openRestaurant();
  const scheduled = await placeOrder(
    traveler,
    item,
    buildScheduledPickup('2027-01-12T17:00:00Z'),
  );
  const asap = await placeOrder(traveler, item);
  await setOrderStatus(crew, await placeOrder(traveler, item), 'collected');

  expect(await fetchBoardOrders()).toEqual([asap, scheduled]);
});
