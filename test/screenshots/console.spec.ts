import { buildOrderLine } from '../../core/orderLines';
import { calculateTotals } from '../../core/pricing';
import { MINUTE_MS } from '../../core/time';
import { getSampleItem, STAFF_EMAILS } from '../../dev/sampleData';
import { unwrapResult } from '../../server/http/httpError';
import {
  followNavigationLink,
  getDialog,
  openBoard,
  openConsole,
  openRestaurantPage,
  pressButton,
  RESTAURANT_PATH,
  test,
} from '../e2e/support/console';
import { captureScreen, expect } from '../e2e/support/fixtures';
import { BURGER_MENU, placeBurgerOrder } from '../e2e/support/traveler';
import { copyOrder } from '../support/copyOrder';
import { createSignedInUser } from '../support/fixtures';
import { setOrderStatus } from '../support/orders';
import { captureWithText } from './captureWithText';

const MINUTES_PER_DAY = 24 * 60;
const DAILY_ORDER_COUNTS = [18, 52, 31, 64, 47, 38, 41];
const RUSH_ORDER_COUNT = 30;
const LONG_RESTAURANT_NAME =
  'The Original Runway Burger, Milkshake and Breakfast Company';
const TOMORROW_BREAKFAST = {
  pickupType: 'scheduled',
  pickupAt: '2027-01-12T10:30:00Z',
};

/** Chooses the first option of each group. */
function buildLine(itemName: string, quantity = 1, note?: string) {
  const item = getSampleItem(BURGER_MENU, itemName);
  const optionIds = item.modifierGroups.map(group => group.options[0].id);
  return unwrapResult(buildOrderLine(item, { optionIds, quantity, note }));
}

async function placeNamedOrder(server, name: string, lines, overrides = {}) {
  const traveler = await createSignedInUser(server);
  await traveler.patch('/account', { name, phone: '(212) 555-0142' });
  const { totalCents } = calculateTotals(
    lines,
    BURGER_MENU.restaurant.taxRate,
    null,
  );
  const order = await placeBurgerOrder(traveler, undefined, {
    lines,
    expectedTotalCents: totalCents,
    ...overrides,
  });
  return { ...order, traveler };
}

function advanceClock(server, minutes: number) {
  return server.setTime(server.context.clock.now() + minutes * MINUTE_MS);
}

async function fillBoard(server, operator) {
  const statuses = [
    ['ready', 'Priya N.', [buildLine('Garden Burger')]],
    ['ready', 'Tom B.', [buildLine('Hot Dog', 2), buildLine('Fountain Soda')]],
    [
      'preparing',
      'José A.',
      [buildLine('Bacon Cheddar Burger', 1, 'Well done')],
    ],
  ];
  for (const [status, name, lines] of statuses) {
    await setOrderStatus(
      operator,
      await placeNamedOrder(server, name, lines),
      status,
    );
  }
  const scheduledOrder = await placeNamedOrder(
    server,
    'Dana W.',
    [buildLine('Classic Burger')],
    TOMORROW_BREAKFAST,
  );
  await setOrderStatus(operator, scheduledOrder, 'accepted');
  await advanceClock(server, 5);
  const newOrder = await placeNamedOrder(
    server,
    'Maximiliana Featherstonehaugh-Cholmondeley',
    [
      buildLine('Build Your Own Burger', 2, 'No pickles'),
      buildLine('Vanilla Shake'),
    ],
    { note: 'Peanut allergy. Boarding at 12:40.' },
  );
  await advanceClock(server, 7);
  const acceptedOrder = await placeNamedOrder(server, 'Kenji S.', [
    buildLine('Sea Salt Fries', 3),
  ]);
  await setOrderStatus(operator, acceptedOrder, 'accepted');
  const latestOrder = await placeNamedOrder(server, 'Amara O.', [
    buildLine('Classic Burger'),
  ]);
  return { newOrder, latestOrder, scheduledOrder, acceptedOrder };
}

async function captureDialog(page, name: string, text: string) {
  await expect(getDialog(page)).toContainText(text);
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
}

test('console sign-in', async ({ consolePage: page, server }) => {
  await page.goto('/console/');
  await captureWithText(page, 'console-sign-in', 'Work e-mail');
  await page.keyboard.type(`${STAFF_EMAILS.crew}\n`);
  await page.getByLabel('6-digit code').fill('123');
  await pressButton(page, 'Sign in');
  await captureWithText(page, 'console-sign-in-code', 'Enter the 6-digit code');
  await openConsole(page, server, 'traveler@preboard.test');
  await captureWithText(page, 'console-no-role', 'Ask your manager');
});

test('console board', async ({ consolePage: page, server, operator }) => {
  await openBoard(page, server, STAFF_EMAILS.manager);
  await captureScreen(page, 'console-board-empty');
  const { newOrder, latestOrder, scheduledOrder, acceptedOrder } =
    await fillBoard(server, operator);
  await page.reload();
  await page.getByRole('button', { name: 'Add 5 minutes' }).click();
  await captureWithText(page, 'console-board', 'Peanut allergy');

  await pressButton(page, `${newOrder.pickupCode} details`);
  await pressButton(getDialog(page), 'Reject');
  await pressButton(getDialog(page), 'Too busy');
  await captureDialog(page, 'console-reject', 'not charged');
  await page.emulateMedia({ media: 'print' });
  await page
    .getByRole('region', { name: 'Ticket' })
    .screenshot({ path: 'screenshots/console-ticket.png' });
  await page.emulateMedia({ media: 'screen' });
  await captureDialog(page, 'console-order', 'Subtotal');
  await page.keyboard.type(`${acceptedOrder.pickupCode}\n`);
  await captureDialog(page, 'console-hand-over', 'not marked ready');
  await pressButton(page, 'Scan with the camera');
  await captureDialog(page, 'console-camera-denied', 'not available');
  await pressButton(page, 'Sold out');
  await pressButton(page, 'Plant-based sold out');
  await captureDialog(page, 'console-sold-out', 'Classic Burger');

  await latestOrder.traveler.post(`/orders/${latestOrder.id}/cancel`);
  await scheduledOrder.traveler.post(
    `/orders/${scheduledOrder.id}/reschedule`,
    { pickupAt: '2027-01-12T12:00:00Z' },
  );
  await page.getByRole('switch', { name: 'Taking orders' }).click();
  await captureWithText(page, 'console-board-alerts', 'Orders are paused');
  await page.reload();
  await pressButton(page, 'Resume orders');
  await expect(page.getByText('Orders are paused')).toBeHidden();
  await page.context().setOffline(true);
  await captureWithText(page, 'console-board-offline', 'Connection lost');
  await followNavigationLink(page, 'Reports');
  await captureWithText(page, 'console-error', 'This did not load');
});

test('console board in a rush', async ({
  consolePage: page,
  server,
  operator,
}) => {
  await operator.patch(`/partner/restaurants/${BURGER_MENU.restaurant.id}`, {
    name: LONG_RESTAURANT_NAME,
  });
  const { latestOrder } = await fillBoard(server, operator);
  await copyOrder(server, latestOrder.id, Array(RUSH_ORDER_COUNT - 2).fill(0));
  await openBoard(page, server, STAFF_EMAILS.manager);
  await page.keyboard.press('ArrowDown');
  await captureWithText(page, 'console-board-rush', 'Arrow keys');
});

test('console reports and staff', async ({
  consolePage: page,
  server,
  operator,
}) => {
  await openRestaurantPage(page, server, 'reports', STAFF_EMAILS.operator);
  await page.getByRole('heading', { name: 'Reports' }).click();
  await captureWithText(page, 'console-reports-empty', 'No sales');
  await followNavigationLink(page, 'History');
  await captureWithText(page, 'console-history-empty', 'No orders');

  const order = await placeNamedOrder(server, 'Priya N.', [
    buildLine('Classic Burger', 2),
    buildLine('Vanilla Shake'),
  ]);
  await advanceClock(server, 0.7);
  await setOrderStatus(operator, order, 'accepted');
  await advanceClock(server, 8.5);
  await setOrderStatus(operator, order, 'collected');
  const minuteOffsets = DAILY_ORDER_COUNTS.flatMap((length, daysAgo) =>
    Array.from(
      { length },
      (_, index) => -daysAgo * MINUTES_PER_DAY - (index + 1) * 7,
    ),
  );
  await copyOrder(server, order.id, minuteOffsets);
  const refundedOrder = await placeNamedOrder(server, 'Tom B.', [
    buildLine('Hot Dog'),
  ]);
  await setOrderStatus(operator, refundedOrder, 'accepted');
  await setOrderStatus(
    operator,
    refundedOrder,
    'cancelled',
    'The grill is down.',
  );
  await pressButton(page, 'Got it');
  await expect
    .poll(() => server.listPayments())
    .toContainEqual(expect.objectContaining({ state: 'refunded' }));

  await followNavigationLink(page, 'Reports');
  await captureWithText(page, 'console-reports', 'Net total by day');
  await page.getByLabel('Period').selectOption('Last 90 days');
  await page.getByLabel('Period').selectOption('Choose dates');
  await page.getByLabel('First day').fill('2026-01-01');
  await captureWithText(page, 'console-reports-custom', 'Wed, Oct 14');
  await page
    .getByRole('heading', { name: 'Net total by day' })
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'console-reports-chart');
  await followNavigationLink(page, 'History');
  await captureWithText(page, 'console-history', 'Tom B.');
  await followNavigationLink(page, 'Staff');
  await captureWithText(page, 'console-staff', STAFF_EMAILS.crew);
  await pressButton(page, 'Invite');
  await captureDialog(page, 'console-staff-invite', 'Role');
  await pressButton(page, `Remove ${STAFF_EMAILS.crew}`);
  await captureDialog(page, 'console-staff-remove', 'at once');

  await page.route('**/partner/restaurants/*/board', () => {});
  await page.goto(`${RESTAURANT_PATH}/board`);
  await captureWithText(page, 'console-board-loading', 'Taking orders');
});

test('console operator pages', async ({
  consolePage: page,
  server,
  operator,
  traveler,
}) => {
  await openConsole(page, server, STAFF_EMAILS.operator);
  await captureWithText(page, 'console-airports', 'Los Angeles International');
  await pressButton(page, 'Add airport');
  await page.keyboard.type('sfo');
  await expect(page.getByLabel('City')).toHaveValue('San Francisco');
  await pressButton(getDialog(page), 'Add airport');
  await captureDialog(page, 'console-airport-add', 'Add at least one terminal');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Open JFK');
  await captureWithText(page, 'console-airport', 'Runway Burger');
  await followNavigationLink(page, 'Restaurants');
  await captureWithText(page, 'console-restaurants', 'Location');
  await pressButton(page, 'Add restaurant');
  await captureDialog(page, 'console-restaurant-add', 'Tax rate');
  await pressButton(page, 'Open a restaurant');
  await captureDialog(page, 'console-switcher', 'Curbside Coffee');
  await followNavigationLink(page, 'Coupons');
  await page.getByRole('switch', { name: 'LAYOVER5' }).click();
  await captureWithText(page, 'console-coupons', 'WELCOME10');
  await pressButton(page, 'Edit GREENS15');
  await captureDialog(page, 'console-coupon-edit', 'Valid at');
  await followNavigationLink(page, 'Payments');
  await captureWithText(
    page,
    'console-payments-empty',
    'Nothing needs attention',
  );
  await followNavigationLink(page, 'Operators');
  await captureWithText(page, 'console-operators', 'Has full access');

  const order = await setOrderStatus(
    operator,
    await placeBurgerOrder(traveler),
    'accepted',
  );
  server.context.paymentProcessor.refundPayment = async () => ({
    outcome: 'refused',
    code: 'insufficient_funds',
    message: 'The merchant account has insufficient funds.',
  });
  await setOrderStatus(operator, order, 'cancelled', 'The grill is down.');
  await expect
    .poll(() => operator.get('/operator/payments'))
    .toMatchObject({ body: { payments: [{ orderId: order.id }] } });
  await operator.patch(`/partner/items/${order.lines[0].itemId}`, {
    priceCents: 1250,
  });
  await followNavigationLink(page, 'Payments');
  await captureWithText(page, 'console-payments', 'Retry now');
  await pressButton(page, 'Mark resolved');
  await captureDialog(page, 'console-payment-resolve', 'What you did');
  await followNavigationLink(page, 'Activity');
  await captureWithText(page, 'console-activity', 'Classic Burger');
});
