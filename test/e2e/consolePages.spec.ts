import { readFile } from 'node:fs/promises';
import { STAFF_EMAILS } from '../../dev/sampleData';
import { flagPayment } from '../../server/payments/paymentAttention';
import {
  fillFields,
  followNavigationLink,
  getDialog,
  openOperatorPage,
  openRestaurantPage,
  pressButton,
  test,
} from './support/console';
import { expect } from './support/fixtures';
import { BURGER_MENU, placeBurgerOrder } from './support/traveler';

test('History finds an order by its code', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler, ['Hot Dog']);
  await placeBurgerOrder(traveler);
  await openRestaurantPage(page, server, 'history', STAFF_EMAILS.crew);

  await page.getByRole('searchbox').fill(order.pickupCode.toLowerCase());

  await expect(page.locator('tbody tr')).toHaveText([/Hot Dog/]);
});

test('the report and its CSV show the same total', async ({
  consolePage: page,
  server,
  createOrder,
}) => {
  await createOrder('collected');
  await openRestaurantPage(page, server, 'reports');
  await expect(page.getByRole('row', { name: 'Mon, Jan 11' })).toContainText(
    '$13.07',
  );

  const download = page.waitForEvent('download');
  await pressButton(page, 'Download CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    ',12.00,0.00,1.07,13.07,',
  );
});

test('an operator adds a coupon with every field', async ({
  consolePage: page,
  server,
  operator,
}) => {
  await openOperatorPage(page, server, 'coupons');
  await pressButton(page, 'Add coupon');
  const dialog = getDialog(page);

  await dialog.getByLabel('Kind').selectOption('Amount off');
  await fillFields(dialog, {
    Code: ' gate3 ',
    Description: '$3.50 off a first burger',
    'Discount ($)': '$3.50',
    'Minimum spend ($)': '10',
    Expires: '2027-02-01T09:00',
  });
  await dialog.getByLabel('First order only').check();
  await dialog.getByLabel('Chosen restaurants').check();
  await pressButton(dialog, 'Add coupon');
  await expect(dialog.getByRole('alert')).toHaveText(
    'Choose at least one restaurant.',
  );
  await pressButton(dialog, 'Choose a restaurant');
  await page.keyboard.type('runway');
  await dialog.getByRole('button', { name: /Runway Burger JFK/ }).click();
  await pressButton(dialog, 'Add coupon');

  await expect(page.getByRole('row', { name: 'GATE3' })).toBeVisible();
  expect(
    (await operator.get('/operator/coupons?query=gate3')).body.coupons,
  ).toMatchObject([
    {
      kind: 'fixed',
      value: 350,
      minSubtotalCents: 1000,
      firstOrderOnly: true,
      restaurantIds: [BURGER_MENU.restaurant.id],
      expiresAt: '2027-02-01T00:00:00.000Z',
      active: true,
    },
  ]);
});

test('switching a coupon off withdraws it', async ({
  consolePage: page,
  server,
}) => {
  const cart = {
    code: 'WELCOME10',
    restaurantId: BURGER_MENU.restaurant.id,
    subtotalCents: 1200,
  };
  await openOperatorPage(page, server, 'coupons');

  await page.getByRole('switch', { name: 'WELCOME10 active' }).click();

  await expect
    .poll(() => server.guest.post('/coupons/validate', cart))
    .toMatchObject({ body: { code: 'coupon_inactive' } });
});

test('resolving a payment clears it and records the note', async ({
  consolePage: page,
  server,
  createOrder,
}) => {
  const order = await createOrder('collected');
  await flagPayment(server.context, order.id, 'The capture was reversed.');
  await openOperatorPage(page, server, 'payments');

  await pressButton(page, 'Mark resolved');
  await page.keyboard.type('Checked in PayPal');
  await pressButton(getDialog(page), 'Mark resolved');

  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await followNavigationLink(page, 'Activity');
  await expect(
    page.getByRole('row', { name: 'Checked in PayPal' }),
  ).toContainText(STAFF_EMAILS.operator);
});
