import { getSampleItem } from '../../dev/sampleData';
import { setOrderStatus } from '../support/orders';
import { expect } from './support/fixtures';
import { getVisibleText } from './support/shopping';
import {
  BURGER_MENU,
  clickButton,
  getCurrentStep,
  openHome,
  openTab,
  placeBurgerOrder,
  test,
} from './support/traveler';

test('check 11: Reorder keeps the other items and names the sold-out one', async ({
  page,
  traveler,
  operator,
}) => {
  const order = await placeBurgerOrder(traveler, ['Classic Burger', 'Hot Dog']);
  await setOrderStatus(operator, order, 'collected');
  const hotDog = getSampleItem(BURGER_MENU, 'Hot Dog');
  await operator.patch(`/partner/items/${hotDog.id}`, { soldOut: true });
  await openHome(page);
  await openTab(page, 'Orders');
  await clickButton(page, /Runway Burger.*Collected/);
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();

  await clickButton(page, 'Reorder');

  await expect(page.getByRole('heading', { name: 'Cart' })).toBeVisible();
  await expect(getVisibleText(page, 'Classic Burger')).toBeVisible();
  await expect(getVisibleText(page, 'Hot Dog')).toHaveText([
    /^Hot Dog is sold out\./,
  ]);
});

test("Order again at 23:00 pays for tomorrow's 05:30 in two taps", async ({
  page,
  server,
  traveler,
  operator,
}) => {
  await server.setTime('2027-01-11T05:00:00-05:00');
  const order = await placeBurgerOrder(traveler, ['Classic Burger'], {
    pickupType: 'scheduled',
    pickupAt: '2027-01-11T05:30:00-05:00',
    note: 'No napkins',
    payment: { type: 'card', token: 'test-approve-save' },
  });
  await setOrderStatus(operator, order, 'collected');
  await server.setTime('2027-01-11T23:00:00-05:00');
  await openHome(page);

  await clickButton(page, /^Order again.*Tomorrow, 5:30 AM EST/);
  await clickButton(page, /^Pay\b/);

  await expect(getCurrentStep(page)).toContainText('Placed');
  const { body } = await traveler.get('/orders?scope=active');
  expect(body.orders).toMatchObject([
    {
      pickupAt: '2027-01-12T10:30:00.000Z',
      note: 'No napkins',
      lines: order.lines,
    },
  ]);
});
