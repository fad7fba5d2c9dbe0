import { expect } from './support/fixtures';
import {
  addItem,
  applyCoupon,
  fillCart,
  getButton,
  getVisibleText,
  openCart,
  openCheckout,
  openItemSheet,
  openMenu,
} from './support/shopping';
import { test } from './support/traveler';

function getBillRow(page, label: string) {
  return page.getByRole('listitem').filter({ hasText: label });
}

test("check 2: confirming the replace prompt leaves only the second restaurant's item", async ({
  page,
}) => {
  await fillCart(page, 'Runway Burger', ['Classic Burger']);
  await openMenu(page, 'Red-Eye Noodles');
  await openItemSheet(page, 'Pork Dumplings');

  await getButton(page, 'Add to cart').click();
  await expect(
    page.getByRole('heading', { name: 'Replace your cart?' }),
  ).toBeVisible();
  await getButton(page, 'Replace cart').click();

  await openCart(page);
  await expect(getButton(page, 'Remove')).toHaveAccessibleName(
    'Remove Pork Dumplings',
  );
});

test('check 3: Add to cart stays disabled until the required group is filled', async ({
  page,
}) => {
  await openMenu(page);
  await openItemSheet(page, 'Build Your Own Burger');
  const addButton = getButton(page, 'Add to cart');

  await addButton.click({ force: true });
  await expect(addButton).toBeDisabled();

  await page.getByRole('radio', { name: 'Beef' }).click();
  await expect(addButton).toBeEnabled();
});

test('check 4: a first-order 10% coupon takes $1.20 off $12.00', async ({
  page,
  traveler,
}) => {
  expect((await traveler.get('/account')).body.firstOrderUsed).toBe(false);
  await fillCart(page, 'Runway Burger', ['Classic Burger']);
  await expect(getBillRow(page, 'Subtotal')).toContainText('$12.00');

  await applyCoupon(page, 'WELCOME10');

  await expect(getBillRow(page, 'Discount')).toContainText('-$1.20');
});

test('check 5: the coupon is refused on $8.00 with its minimum spend', async ({
  page,
  traveler,
}) => {
  expect((await traveler.get('/account')).body.firstOrderUsed).toBe(false);
  await fillCart(page, 'Runway Burger', ['Hot Dog']);
  await expect(getBillRow(page, 'Subtotal')).toContainText('$8.00');

  await applyCoupon(page, 'WELCOME10');

  await expect(page.getByRole('alert')).toContainText(
    'minimum spend of $10.00',
  );
  await expect(getBillRow(page, 'Discount')).toBeHidden();
});

test('check 6: a coupon with a past expiry is refused as expired', async ({
  page,
}) => {
  await fillCart(page);

  await applyCoupon(page, 'EXPIRED5');

  await expect(page.getByRole('alert')).toHaveText('EXPIRED5 has expired.');
  await expect(getBillRow(page, 'Discount')).toBeHidden();
});

test('check 7: a closed restaurant has no ASAP, and its first slot is opening plus prep time', async ({
  page,
  server,
}) => {
  // First Flight Diner opens at 05:00 and needs 15 minutes.
  await server.setTime('2027-01-11T23:00:00-05:00');
  await fillCart(page, 'First Flight Diner', ['Buttermilk Pancakes']);

  await expect(page.getByRole('radio', { name: 'ASAP' })).toBeDisabled();

  await getButton(page, 'Choose a pickup time').click();
  await expect(page.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
  await expect(
    page.getByRole('radio', { name: /[AP]M EST/ }).first(),
  ).toHaveAccessibleName('5:15 AM EST');
});

test('check 12: offline, the Cart shows the banner, stays editable and disables paying', async ({
  page,
}) => {
  await fillCart(page);
  const payButton = getButton(page, 'Review and pay');

  await page.context().setOffline(true);

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(payButton).toBeDisabled();
  await getButton(page, 'Increase quantity').click();
  await expect(getBillRow(page, 'Subtotal')).toContainText('$24.00');

  await page.context().setOffline(false);
  await expect(payButton).toBeEnabled();
});

test("check 12: offline, Checkout's Pay button is disabled", async ({
  page,
  traveler,
}) => {
  await fillCart(page);
  await openCheckout(page);
  const payButton = getButton(page, 'Pay $');
  await expect(payButton).toBeEnabled();

  await page.context().setOffline(true);

  await expect(payButton).toBeDisabled();
  await payButton.click({ force: true });
  expect((await traveler.get('/orders')).body.orders).toEqual([]);
});

test('lines, notes, pickup time and coupon survive a restart', async ({
  page,
}) => {
  await openMenu(page);
  await addItem(page, 'Build Your Own Burger', ['Beef']);
  await openCart(page);
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Item note' }).fill('Well done');
  await getButton(page, 'Update item').click();
  await page.getByRole('textbox', { name: 'Order note' }).fill('Extra napkins');
  await applyCoupon(page, 'welcome10');
  await expect(getBillRow(page, 'Discount')).toBeVisible();
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await page.getByRole('radio', { name: '3:00 PM EST' }).click();
  await getButton(page, 'Confirm').click();
  await expect(page).toHaveURL(/cart$/);

  await page.reload();

  await expect(getVisibleText(page, 'Note: Well done')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Order note' })).toHaveValue(
    'Extra napkins',
  );
  await expect(
    page.getByRole('radio', { name: 'Mon, Jan 11, 3:00 PM EST' }),
  ).toBeChecked();
  await expect(getBillRow(page, 'Discount')).toContainText('WELCOME10');
});

test('Escape closes a sheet and returns the focus to its row', async ({
  page,
}) => {
  await openMenu(page);
  const sheet = await openItemSheet(page, 'Classic Burger');

  await page.keyboard.press('Escape');

  await expect(sheet).toBeHidden();
  await expect(getButton(page, 'Classic Burger')).toBeFocused();
});
