import { setOrderStatus } from '../support/orders';
import {
  followNavigationLink,
  getColumn,
  getOrderCard,
  openBoard,
  pressButton,
  test,
  trackSoundLoops,
  triggerBoardPoll,
} from './support/console';
import { expect } from './support/fixtures';
import { placeBurgerOrder } from './support/traveler';

function getAlert(page, text: string) {
  return page.getByRole('alert').filter({ hasText: text });
}

/** Browsers allow audio only after a user gesture. */
function allowAudio(page) {
  return page.getByRole('heading', { name: /^Ready/ }).click();
}

test('an order placed while the console was off rings until it is answered', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const countSoundLoops = await trackSoundLoops(page);
  await placeBurgerOrder(traveler);

  await openBoard(page, server);
  await allowAudio(page);
  await expect.poll(countSoundLoops).toBe(1);

  await pressButton(page, 'Accept');
  await expect.poll(countSoundLoops).toBe(0);
});

test('a new order also rings on another page, which links to the board', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const countSoundLoops = await trackSoundLoops(page);
  await openBoard(page, server);
  await followNavigationLink(page, 'History');

  const order = await placeBurgerOrder(traveler);

  await expect.poll(countSoundLoops).toBe(1);
  await pressButton(getAlert(page, '1 new order'), 'Open the board');
  await expect(getOrderCard(page, order)).toBeVisible();
});

test('muting stops the alarm and shows a banner until sound is back on', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const countSoundLoops = await trackSoundLoops(page);
  await placeBurgerOrder(traveler);
  await openBoard(page, server);
  await allowAudio(page);

  await pressButton(page, 'Mute');
  await expect.poll(countSoundLoops).toBe(0);

  await pressButton(getAlert(page, 'Sound is off'), 'Turn sound on');
  await expect(getAlert(page, 'Sound is off')).toBeHidden();
  await expect.poll(countSoundLoops).toBe(1);
});

test('a cancellation is announced until it is dismissed', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler);
  await openBoard(page, server);

  await traveler.post(`/orders/${order.id}/cancel`);

  const announcement = getAlert(
    page,
    `Order ${order.pickupCode} was cancelled`,
  );
  await expect(getOrderCard(page, order)).toBeHidden();
  await pressButton(announcement, 'Got it');
  await expect(announcement).toBeHidden();
});

test('an order that times out is announced as missed', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler);
  await openBoard(page, server);

  await server.setTime(order.acceptDeadlineAt);

  await expect(
    getAlert(page, `Order ${order.pickupCode} was missed`),
  ).toBeVisible();
});

test('a lost connection is shown, and reconnecting misses nothing', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const cancelledOrder = await placeBurgerOrder(traveler);
  await openBoard(page, server);

  await page.context().setOffline(true);
  await expect(getAlert(page, 'Connection lost')).toBeVisible();
  await traveler.post(`/orders/${cancelledOrder.id}/cancel`);
  const newOrder = await placeBurgerOrder(traveler);
  await expect(getOrderCard(page, newOrder)).toBeHidden();
  await page.context().setOffline(false);

  await expect(getOrderCard(page, newOrder)).toBeVisible();
  await expect(
    getAlert(page, `Order ${cancelledOrder.pickupCode} was cancelled`),
  ).toBeVisible();
  await expect(getAlert(page, 'Connection lost')).toBeHidden();
});

test('a slow poll response does not undo newer live changes', async ({
  consolePage: page,
  server,
  traveler,
  operator,
}) => {
  const readyOrder = await placeBurgerOrder(traveler);
  await openBoard(page, server);
  const staleBoard = await operator.get(
    `/partner/restaurants/${readyOrder.restaurantId}/board`,
  );
  const pendingRoutes = [];
  await page.route('**/partner/restaurants/*/board', route =>
    pendingRoutes.push(route),
  );
  await triggerBoardPoll(page);
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await setOrderStatus(operator, readyOrder, 'ready');
  const newOrder = await placeBurgerOrder(traveler);
  await expect(getOrderCard(page, newOrder)).toBeVisible();

  // The marker's card shows that the stale response has been applied.
  const markerOrder = { ...readyOrder, id: 'marker', pickupCode: 'MARKER' };
  await pendingRoutes[0].fulfill({
    json: { orders: [...staleBoard.body.orders, markerOrder] },
    headers: { 'x-server-time': staleBoard.headers.get('x-server-time') },
  });

  await expect(getOrderCard(page, markerOrder)).toBeVisible();
  await expect(getOrderCard(getColumn(page, 'New'), newOrder)).toBeVisible();
  await expect(
    getOrderCard(getColumn(page, 'Ready'), readyOrder),
  ).toBeVisible();
});
