import { setOrderStatus } from '../support/orders';
import { expect } from './support/fixtures';
import { test } from './support/paypalCheckout';
import {
  getPickupCode,
  openTracking,
  placeBurgerOrder,
} from './support/traveler';

// Only the release build has the service worker. These tests load no external script.
test.use({ serviceWorkers: 'allow', permissions: ['notifications'] });

let order;

test.beforeEach(async ({ page, traveler, paypal }) => {
  const token = paypal.createApprovedOrder({
    userId: traveler.user.id,
    amountCents: 1307,
  });
  order = await placeBurgerOrder(traveler, ['Classic Burger'], {
    payment: { type: 'card', token },
  });
  await openTracking(page, order);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
});

test('the pickup code shows after a reload with no connection', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await page.reload();

  await expect(getPickupCode(page)).toHaveText(order.pickupCode);
});

test('Ready shows a system notification', async ({ page, operator }) => {
  await setOrderStatus(operator, order, 'ready');

  const listNotificationTitles = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      return (await registration.getNotifications()).map(
        notification => notification.title,
      );
    });
  await expect
    .poll(listNotificationTitles)
    .toEqual(['Your order from Runway Burger is ready']);
});
