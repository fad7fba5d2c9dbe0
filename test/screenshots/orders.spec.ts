import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getSampleItem } from '../../dev/sampleData';
import { captureScreen, expect } from '../e2e/support/fixtures';
import { getVisibleText } from '../e2e/support/shopping';
import {
  BURGER_MENU,
  clickButton,
  openHome,
  openTab,
  openTracking,
  placeBurgerOrder,
  test,
} from '../e2e/support/traveler';
import { buildDailyHours } from '../support/fixtures';
import { setOrderStatus } from '../support/orders';
import { captureScrolledTo } from './captureScrolledTo';
import { captureWithText } from './captureWithText';

const MEAL = ['Classic Burger', 'Hot Dog'];

/** Chromium's PDF viewer signals nothing to the page. The orange logo is the only color that it paints. */
async function waitForPdfPaint(page: Page) {
  await expect(async () => {
    const screenshot = await page.getByTitle('Receipt PDF').screenshot();
    const [red, , blue] = (await sharp(screenshot).stats()).channels;
    expect(red.sum).toBeGreaterThan(blue.sum);
  }).toPass({ timeout: 15_000 });
}

test('tracking from Placed to Collected', async ({
  page,
  context,
  traveler,
  operator,
}) => {
  const order = await placeBurgerOrder(traveler, MEAL, {
    note: 'Extra napkins, please',
  });
  await openTracking(page, order);
  await captureScreen(page, 'tracking-placed');
  await clickButton(page, 'Cancel order');
  await captureWithText(page, 'tracking-cancel-prompt', 'Cancel this order?');
  await clickButton(page, 'Keep order');
  await captureScrolledTo(
    getVisibleText(page, 'A passkey signs you in'),
    'tracking-passkey-offer',
  );
  await setOrderStatus(operator, order, 'accepted');
  await page.reload();
  await captureWithText(page, 'tracking-accepted', 'Order confirmed');
  await setOrderStatus(operator, order, 'preparing');
  await operator.post(`/partner/orders/${order.id}/delay`, { minutes: 5 });
  await captureWithText(page, 'tracking-delayed', 'later than planned');
  await context.setOffline(true);
  await captureWithText(page, 'tracking-offline', "You're offline");
  await context.setOffline(false);

  await setOrderStatus(operator, order, 'ready');
  await captureWithText(page, 'tracking-ready', 'Ready for pickup');
  await page.reload();
  await captureScrolledTo(
    getVisibleText(page, 'View receipt'),
    'tracking-bill',
  );
  await setOrderStatus(operator, order, 'collected');
  await page.reload();
  await captureWithText(page, 'tracking-collected', 'Enjoy your meal');
});

test('tracking of orders that wait or end early', async ({
  page,
  traveler,
  operator,
}) => {
  const rejectedOrder = await placeBurgerOrder(traveler);
  await setOrderStatus(
    operator,
    rejectedOrder,
    'rejected',
    'The grill is out of service.',
  );
  await page.goto(`/app/order/${rejectedOrder.id}`);
  await captureWithText(page, 'tracking-rejected', 'hold was released');

  const refundedOrder = await placeBurgerOrder(traveler);
  await setOrderStatus(operator, refundedOrder, 'accepted');
  await setOrderStatus(
    operator,
    refundedOrder,
    'cancelled',
    'We ran out of buns.',
  );
  await page.goto(`/app/order/${refundedOrder.id}`);
  await captureWithText(page, 'tracking-refunded', 'refunded in full');

  await operator.patch(`/partner/restaurants/${rejectedOrder.restaurantId}`, {
    hours: buildDailyHours('05:00', '11:00'),
  });
  const scheduledOrder = await placeBurgerOrder(traveler, MEAL, {
    pickupType: 'scheduled',
    pickupAt: '2027-01-12T05:30:00-05:00',
  });
  await openTracking(page, scheduledOrder);
  await captureWithText(page, 'tracking-closed', 'when it opens');

  await page.goto(`/app/order/${rejectedOrder.restaurantId}`);
  await captureWithText(page, 'tracking-not-found', 'See my orders');
});

test('orders and receipt', async ({ page, traveler, operator }) => {
  await openHome(page);
  await openTab(page, 'Orders');
  await captureWithText(page, 'orders-empty', 'No orders yet');

  await setOrderStatus(operator, await placeBurgerOrder(traveler), 'collected');
  await setOrderStatus(
    operator,
    await placeBurgerOrder(traveler, MEAL, { note: 'No onions' }),
    'collected',
  );
  const cancelledOrder = await placeBurgerOrder(traveler);
  await traveler.post(`/orders/${cancelledOrder.id}/cancel`, {});
  await setOrderStatus(operator, await placeBurgerOrder(traveler), 'preparing');
  await captureWithText(page, 'orders', 'Preparing');
  await openTab(page, 'Eat');
  await captureWithText(page, 'home-order-again', 'Order again');

  await openTab(page, 'Orders');
  await clickButton(page, /Collected.*Hot Dog/);
  await captureWithText(page, 'receipt', 'PDF receipt');
  await clickButton(page, 'PDF receipt');
  await waitForPdfPaint(page);
  await captureScreen(page, 'receipt-pdf');
});

test('changing the pickup time', async ({ page, traveler }) => {
  const order = await placeBurgerOrder(traveler, MEAL, {
    pickupType: 'scheduled',
    pickupAt: '2027-01-12T14:30:00-05:00',
  });
  await openTracking(page, order);
  await clickButton(page, 'Change pickup time');
  await expect(page.getByRole('radio', { name: /^2:30\sPM/ })).toBeInViewport();
  await captureScreen(page, 'pickup-time-reschedule');
});

test('an order that was never collected, and its reorder', async ({
  page,
  context,
  server,
  traveler,
  operator,
}) => {
  const order = await placeBurgerOrder(traveler, MEAL);
  await setOrderStatus(operator, order, 'ready');
  await server.setTime('2027-01-11T18:00:00-05:00');
  await operator.patch(
    `/partner/items/${getSampleItem(BURGER_MENU, 'Hot Dog').id}`,
    { soldOut: true },
  );
  await page.goto(`/app/order/${order.id}`);
  await captureWithText(page, 'tracking-uncollected', 'Order not collected');
  await clickButton(page, 'Reorder');
  await captureWithText(page, 'cart-reorder-notice', 'Dismiss');

  await page.goto('/app/orders');
  await expect(getVisibleText(page, 'Not collected')).toBeVisible();
  await context.setOffline(true);
  await captureWithText(page, 'orders-offline', "You're offline");
});

test('the PDF receipt while loading, failing and offline', async ({
  page,
  context,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler);
  await page.route('**/receipt.pdf', () => {});
  await page.goto(`/app/order/${order.id}/receipt/pdf`);
  await captureWithText(page, 'receipt-pdf-loading', 'Runway Burger');
  await page.route('**/receipt.pdf', route => route.fulfill({ status: 500 }));
  await page.reload();
  await captureWithText(page, 'receipt-pdf-error', "That didn't load");
  await context.setOffline(true);
  await clickButton(page, 'Try again');
  await captureWithText(page, 'receipt-pdf-no-connection', 'No connection');
});

test("a guest follows an order's link", async ({ page }) => {
  await page.goto(`/app/order/${BURGER_MENU.restaurant.id}`);
  await captureWithText(page, 'tracking-guest', 'Sign in to see this order');
});
