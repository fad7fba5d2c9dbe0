import { getSampleItem } from '../../dev/sampleData';
import {
  blockOutcomeRequests,
  dropNextOrderRequest,
  getPayButton,
  openMethodSheet,
  payWithTestCard,
  saveTestMethod,
  startCheckout,
} from '../e2e/support/checkout';
import { captureScreen, expect } from '../e2e/support/fixtures';
import {
  applyCoupon,
  fillCart,
  getVisibleText,
  openCheckout,
} from '../e2e/support/shopping';
import { BURGER_MENU, clickButton, test } from '../e2e/support/traveler';
import { buildDailyHours, insertCoupon } from '../support/fixtures';
import { captureWithText } from './captureWithText';

const MEAL = ['Classic Burger', 'Hot Dog'];
const RESTAURANT_PATH = `/partner/restaurants/${BURGER_MENU.restaurant.id}`;

function getItemPath(name: string) {
  return `/partner/items/${getSampleItem(BURGER_MENU, name).id}`;
}

test('checkout while paying', async ({
  page,
  context,
  traveler: _traveler,
}) => {
  await startCheckout(page, MEAL);
  await captureScreen(page, 'checkout');
  await payWithTestCard(page, 'Decline');
  await captureWithText(page, 'checkout-declined', 'insufficient funds');

  await dropNextOrderRequest(page);
  await payWithTestCard(page, 'Time out');
  await expect(getPayButton(page)).toBeEnabled();
  await captureWithText(page, 'checkout-not-received', 'safe to pay again');

  await blockOutcomeRequests(page);
  await getPayButton(page).click();
  await captureWithText(page, 'checkout-resolving', 'Checking your payment');
  await context.setOffline(true);
  await captureWithText(
    page,
    'checkout-resolving-offline',
    'connection dropped',
  );
});

test('checkout with saved methods', async ({ page, context, traveler }) => {
  await saveTestMethod(traveler, 'paypal');
  await saveTestMethod(traveler, 'card');
  await page.goto('/app/account/payment-methods');
  await captureWithText(page, 'payment-methods', 'Ending in 4242');
  await clickButton(page, 'Remove Visa');
  await captureWithText(page, 'payment-methods-remove', 'not affected');
  await startCheckout(page, MEAL);
  await openMethodSheet(page);
  await captureScreen(page, 'checkout-method-sheet');
  await clickButton(page, 'Close');
  await context.setOffline(true);
  await captureWithText(page, 'checkout-offline', "You're offline");
});

test('checkout guards', async ({ page, operator, traveler: _traveler }) => {
  await startCheckout(page, MEAL);
  await operator.patch(getItemPath('Hot Dog'), { soldOut: true });
  await operator.patch(getItemPath('Classic Burger'), { priceCents: 1400 });
  await page.reload();
  await captureWithText(page, 'checkout-menu-changed', 'The price changed');
  await clickButton(page, 'Remove Hot Dog');
  await clickButton(page, 'Accept the new price');

  await operator.patch(RESTAURANT_PATH, { acceptingOrders: false });
  await page.reload();
  await captureWithText(page, 'checkout-paused', 'Not taking orders');

  await operator.patch(RESTAURANT_PATH, {
    acceptingOrders: true,
    hours: buildDailyHours('05:00', '11:00'),
  });
  await page.reload();
  await captureWithText(page, 'checkout-closed', 'closed right now');
  await clickButton(page, 'Choose a new time');
  await page.getByRole('radio', { name: '5:30 AM' }).click();
  await clickButton(page, 'Confirm pickup time');
  await captureWithText(page, 'checkout-scheduled', 'will confirm your order');
});

test('checkout with a coupon', async ({
  page,
  server,
  traveler: _traveler,
}) => {
  await insertCoupon(server, { code: 'ONUS', value: 100 });
  await fillCart(page);
  await applyCoupon(page, 'ONUS');
  await expect(getVisibleText(page, 'Discount (ONUS)')).toBeVisible();
  await openCheckout(page);
  await captureWithText(page, 'checkout-free', 'nothing to pay');
  await server.db.updateTable('coupons').set({ active: false }).execute();
  await page.reload();
  await captureWithText(page, 'checkout-coupon-withdrawn', 'no longer active');
});

test('empty, loading and error states', async ({
  page,
  traveler: _traveler,
}) => {
  await page.goto('/app/checkout');
  await captureWithText(page, 'checkout-empty', 'Your cart is empty');

  await page.route('/payment-methods', () => {});
  await fillCart(page);
  await openCheckout(page);
  await captureWithText(page, 'checkout-loading', 'Pick up in');
  await page.route('/payment-methods', async route =>
    route.fulfill({ response: await route.fetch(), status: 500 }),
  );
  await page.reload();
  await captureWithText(page, 'checkout-methods-error', "didn't load");
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/app/account/payment-methods');
  await captureWithText(
    page,
    'payment-methods-empty',
    'No saved payment methods',
  );
});

test('checkout as a guest', async ({ page }) => {
  await fillCart(page);
  await page.goto('/app/checkout');
  await captureWithText(page, 'checkout-guest', 'Sign in to pay');
});

test('checkout while the order is sent', async ({
  page,
  traveler: _traveler,
}) => {
  await startCheckout(page);
  await page.route('/orders', () => {});
  await payWithTestCard(page);
  await captureWithText(page, 'checkout-submitting', 'Placing your order');
});
