import type { Page } from '@playwright/test';
import { getSampleItem } from '../../dev/sampleData';
import { insertCoupon } from '../support/fixtures';
import { getPayButton, startCheckout } from './support/checkout';
import { expect } from './support/fixtures';
import {
  applyCoupon,
  fillCart,
  getVisibleText,
  openCheckout,
} from './support/shopping';
import {
  BURGER_MENU,
  clickButton,
  getPickupCode,
  openHome,
  placeBurgerOrder,
  test,
} from './support/traveler';

const RESTAURANT_PATH = `/partner/restaurants/${BURGER_MENU.restaurant.id}`;
const BURGER_PATH = `/partner/items/${
  getSampleItem(BURGER_MENU, 'Classic Burger').id
}`;

/** Runs `applyChange` after Pay is tapped, so that only the server can catch it. */
async function payDuringChange(
  page: Page,
  applyChange: () => Promise<unknown>,
) {
  await getPayButton(page).click();
  await applyChange();
  await clickButton(page, /^Approve$/);
}

async function choosePickupTime(page: Page, time: string) {
  await page.getByRole('radio', { name: time, exact: true }).click();
  await clickButton(page, /^Confirm/);
}

async function startCheckoutWithCoupon(page: Page, code: string) {
  await fillCart(page);
  await applyCoupon(page, code);
  await expect(getVisibleText(page, `Discount (${code})`)).toBeVisible();
  await openCheckout(page);
}

async function expectPayBlocked(page: Page, message: string) {
  await expect(getVisibleText(page, message)).toBeVisible();
  await expect(getPayButton(page)).toBeDisabled();
}

async function expectPayEnabled(page: Page, total: string) {
  await expect(getPayButton(page)).toHaveText(`Pay ${total}`);
  await expect(getPayButton(page)).toBeEnabled();
}

// Requesting the `traveler` fixture signs the page in.
test.beforeEach(({ traveler: _traveler }) => {});

test('a sold-out line blocks Pay until it is removed', async ({
  page,
  operator,
  server,
}) => {
  await startCheckout(page, ['Classic Burger', 'Hot Dog']);
  await payDuringChange(page, () =>
    operator.patch(BURGER_PATH, { soldOut: true }),
  );
  await expectPayBlocked(page, 'Classic Burger is sold out.');
  await clickButton(page, 'Remove Classic Burger');
  await expectPayEnabled(page, '$8.71');
  expect(await server.listPayments()).toEqual([]);
});

test('a paused restaurant blocks Pay and leads to the others', async ({
  page,
  operator,
}) => {
  await openHome(page);
  await startCheckout(page);
  await payDuringChange(page, () =>
    operator.patch(RESTAURANT_PATH, { acceptingOrders: false }),
  );
  await expectPayBlocked(page, 'Not taking orders');
  await clickButton(page, 'See other restaurants');
  await expect(getVisibleText(page, 'Open now')).toBeVisible();
});

test('a changed price is shown before any charge', async ({
  page,
  operator,
  server,
}) => {
  await startCheckout(page);
  await payDuringChange(page, () =>
    operator.patch(BURGER_PATH, { priceCents: 1400 }),
  );
  await expectPayBlocked(page, 'Classic Burger was $12.00, now $14.00.');
  await clickButton(page, 'Accept the new price');
  await expectPayEnabled(page, '$15.24');
  expect(await server.listPayments()).toEqual([]);
});

test('a changed tax rate shows the new total', async ({ page, operator }) => {
  await startCheckout(page);
  await payDuringChange(page, () =>
    operator.patch(RESTAURANT_PATH, { taxRate: 0.1 }),
  );
  await expect(getVisibleText(page, 'Your order was not placed')).toBeVisible();
  await expectPayEnabled(page, '$13.20');
});

test('a slot that has passed asks for a new time, but not for the card again', async ({
  page,
  server,
}) => {
  await startCheckout(page);
  await clickButton(page, /^ASAP/);
  await choosePickupTime(page, '12:15 PM EST');
  await payDuringChange(page, () =>
    server.setTime('2027-01-11T12:08:00-05:00'),
  );
  await expectPayBlocked(page, 'It is too late for that pickup time.');

  await clickButton(page, 'Choose a new time');
  await choosePickupTime(page, '1:00 PM EST');
  await getPayButton(page).click();
  await expect(getPickupCode(page)).toBeVisible();
});

test('a slot that filled up offers a new time', async ({
  page,
  operator,
  traveler,
}) => {
  await operator.patch(RESTAURANT_PATH, { slotOrderLimit: 1 });
  await startCheckout(page);
  await clickButton(page, /^ASAP/);
  await choosePickupTime(page, '1:00 PM EST');
  await payDuringChange(page, () =>
    placeBurgerOrder(traveler, ['Hot Dog'], {
      pickupType: 'scheduled',
      pickupAt: '2027-01-11T13:00:00-05:00',
    }),
  );
  await expect(
    page.getByRole('button', { name: 'Choose a new time' }),
  ).toBeVisible();
});

test('a withdrawn coupon is never dropped unasked', async ({
  page,
  server,
}) => {
  await startCheckoutWithCoupon(page, 'WELCOME10');
  await payDuringChange(page, () =>
    server.db.updateTable('coupons').set({ active: false }).execute(),
  );
  await expectPayBlocked(page, 'WELCOME10 is no longer active.');
  await clickButton(page, 'Remove coupon');
  await expectPayEnabled(page, '$13.07');
  expect(await server.listPayments()).toEqual([]);
});

test("an edited coupon's new value is shown", async ({ page, server }) => {
  await startCheckoutWithCoupon(page, 'WELCOME10');
  await payDuringChange(page, () =>
    server.db.updateTable('coupons').set({ value: 5 }).execute(),
  );
  await expectPayEnabled(page, '$12.41');
});

test('a zero total is placed without the processor', async ({
  page,
  server,
}) => {
  const coupon = await insertCoupon(server, { value: 100 });
  await startCheckoutWithCoupon(page, coupon.code);
  await clickButton(page, 'Place order');
  await expect(getPickupCode(page)).toBeVisible();
  expect(await server.listPayments()).toEqual([]);
});
