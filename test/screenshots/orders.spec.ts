import { captureScreen } from '../e2e/support/fixtures';
import { clickButton, openHome, openTab, openTracking, placeBurgerOrder, test } from '../e2e/support/traveler';
import { buildDailyHours } from '../support/fixtures';
import { setOrderStatus } from '../support/orders';
import { captureWithText } from './captureWithText';

const MEAL = ['Classic Burger', 'Hot Dog'];

test('tracking from Placed to Collected', async ({ page, context, traveler, operator }) => {
  const order = await placeBurgerOrder(traveler, MEAL, { note: 'Extra napkins, please' });
  await openTracking(page, order);
  await captureScreen(page, 'tracking-placed');
  await setOrderStatus(operator, order, 'preparing');
  await operator.post(`/partner/orders/${order.id}/delay`, { minutes: 5 });
  await captureWithText(page, 'tracking-delayed', 'later than planned');
  await context.setOffline(true);
  await captureWithText(page, 'tracking-offline', "You're offline");
  await context.setOffline(false);
  
  await setOrderStatus(operator, order, 'ready');
  await captureWithText(page, 'tracking-ready', 'Ready for pickup');
  await page.getByRole('button', { name: 'View receipt' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tracking-bill');
  await setOrderStatus(operator, order, 'collected');
  await page.reload();
  await captureWithText(page, 'tracking-collected', 'Enjoy your meal');
});

test('tracking of orders that wait or end early', async ({ page, traveler, operator }) => {
  const rejectedOrder = await placeBurgerOrder(traveler);
  await setOrderStatus(operator, rejectedOrder, 'rejected', 'The grill is out of service.');
  await page.goto(`/app/order/${rejectedOrder.id}`);
  await captureWithText(page, 'tracking-rejected', 'hold was released');

  const refundedOrder = await placeBurgerOrder(traveler);
  await setOrderStatus(operator, refundedOrder, 'accepted');
  await setOrderStatus(operator, refundedOrder, 'cancelled', 'We ran out of buns.');
  await page.goto(`/app/order/${refundedOrder.id}`);
  await captureWithText(page, 'tracking-refunded', 'refunded in full');

  await operator.patch(`/partner/restaurants/${rejectedOrder.restaurantId}`, { hours: buildDailyHours('05:00', '11:00') });
  const scheduledOrder = await placeBurgerOrder(traveler, MEAL, { pickupType: 'scheduled', pickupAt: '2027-01-12T05:30:00-05:00' });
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
  await setOrderStatus(operator, await placeBurgerOrder(traveler, MEAL, { note: 'No onions' }), 'collected');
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
  await captureWithText(page, 'receipt-pdf', 'Share PDF');
});
