import jsQR from 'jsqr';
import sharp from 'sharp';
import { setOrderStatus } from '../support/orders';
import { expect } from './support/fixtures';
import { getVisibleText } from './support/shopping';
import {
  clickButton,
  getCurrentStep,
  openHome,
  openTracking,
  placeBurgerOrder,
  placeScheduledOrder,
  test,
} from './support/traveler';

test('check 9: marking a Placed order Ready sends a push and updates the stepper within 5 s', async ({
  page,
  traveler,
  operator,
}) => {
  const order = await placeBurgerOrder(traveler);
  await openTracking(page, order);
  await expect(getCurrentStep(page)).toContainText('Placed');
  await clickButton(page, 'Enable notifications');

  await setOrderStatus(operator, order, 'ready');

  await Promise.all([
    expect(getCurrentStep(page)).toContainText('Ready', { timeout: 5_000 }),
    // The dev entry's PushService shows its notification in the page.
    expect(
      page.getByText('Your order from Runway Burger is ready'),
    ).toBeVisible({ timeout: 5_000 }),
  ]);
});

test('check 10: an Accepted order has no Cancel button', async ({
  page,
  traveler,
  operator,
}) => {
  const order = await placeBurgerOrder(traveler);
  await openTracking(page, order);
  const cancelButton = page.getByRole('button', { name: /cancel/i });
  await expect(cancelButton).toBeVisible();

  await setOrderStatus(operator, order, 'accepted');

  await expect(getCurrentStep(page)).toContainText('Accepted');
  await expect(cancelButton).toHaveCount(0);
});

test('Ready is announced on Home and confirmed to the server', async ({
  page,
  traveler,
  operator,
}) => {
  const order = await placeBurgerOrder(traveler);
  await openHome(page);
  const confirmation = page.waitForResponse(`**/orders/${order.id}/notified`);

  await setOrderStatus(operator, order, 'ready');

  expect((await confirmation).ok()).toBe(true);
  await expect(
    page.getByRole('button', { name: /^Track order/ }),
  ).toContainText(order.pickupCode);
});

test('tracking polls every 20 s while the live channel is down', async ({
  page,
  traveler,
  operator,
}) => {
  const order = await placeBurgerOrder(traveler);
  await page.clock.install();
  await page.routeWebSocket('**/live', socket => socket.close());
  await openTracking(page, order);
  await setOrderStatus(operator, order, 'ready');

  await page.clock.fastForward(20_000);

  await expect(getCurrentStep(page)).toContainText('Ready');
});

test('the QR code scans as the pickup code', async ({ page, traveler }) => {
  const order = await placeBurgerOrder(traveler);
  await openTracking(page, order);

  const screenshot = await page
    .getByRole('img', { name: 'QR code' })
    .screenshot();

  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(
    order.pickupCode,
  );
});

test('cancelling says that the hold was released', async ({
  page,
  traveler,
}) => {
  await openTracking(page, await placeBurgerOrder(traveler));

  await clickButton(page, 'Cancel order');
  await clickButton(page, 'Yes, cancel it');

  await expect(
    page
      .getByRole('status')
      .filter({ hasText: 'The $13.07 hold was released.' }),
  ).toBeVisible();
});

test.describe('on a phone set to Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('the pickup time is in airport time', async ({
    page,
    server,
    traveler,
  }) => {
    await server.setTime('2027-01-09T02:00:00Z');
    const order = await placeScheduledOrder(traveler, '2027-01-09T04:30:00Z');

    await openTracking(page, order);

    await expect(
      getVisibleText(page, 'Fri, Jan 8, 11:30 PM EST'),
    ).toBeVisible();
  });
});
