import { MINUTE_MS } from '../../core/time';
import { STAFF_EMAILS } from '../../dev/sampleData';
import { getDialog, openBoard, pressButton, test } from './support/console';
import { expect } from './support/fixtures';
import { fetchPublicMenu } from './support/menuEditor';
import { BURGER_MENU, placeBurgerOrder } from './support/traveler';

async function listSoldOutNames(server) {
  const { items } = await fetchPublicMenu(server);
  return items
    .flatMap(item => [
      item,
      ...item.modifierGroups.flatMap(group => group.options),
    ])
    .filter(entry => entry.soldOut)
    .map(entry => entry.name);
}

test('one tap pauses orders, and one resumes them', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  await openBoard(page, server);

  await page.getByRole('switch', { name: 'Taking orders' }).click();
  await expect(page.getByText('Orders are paused')).toBeVisible();
  await expect(placeBurgerOrder(traveler)).rejects.toThrow('not_taking_orders');

  await pressButton(page, 'Resume orders');
  await expect(page.getByText('Orders are paused')).toBeHidden();
  expect((await placeBurgerOrder(traveler)).status).toBe('placed');
});

test('a pause made elsewhere shows on the board', async ({
  consolePage: page,
  server,
  operator,
}) => {
  await openBoard(page, server);

  await operator.patch(`/partner/restaurants/${BURGER_MENU.restaurant.id}`, {
    acceptingOrders: false,
  });

  await expect(
    page.getByRole('switch', { name: 'Taking orders' }),
  ).not.toBeChecked();
});

test('two quick taps add ten minutes of prep time', async ({
  consolePage: page,
  server,
}) => {
  await openBoard(page, server);

  await page.getByRole('button', { name: 'Add 5 minutes' }).dblclick();

  await expect
    .poll(() => fetchPublicMenu(server))
    .toMatchObject({ restaurant: { extraPrepMinutes: 10 } });
  await expect(page.getByRole('group', { name: 'Prep time' })).toContainText(
    'Prep 20 min',
  );
});

test('an item and a single option are marked sold out', async ({
  consolePage: page,
  server,
}) => {
  await openBoard(page, server);
  await pressButton(page, 'Sold out');

  await pressButton(page, 'Plant-based sold out');
  await page.getByRole('switch', { name: 'Hot Dog' }).click();

  await expect
    .poll(() => listSoldOutNames(server))
    .toEqual(['Plant-based', 'Hot Dog', 'Truffle Fries']);
});

test('a second sold-out mark does not wait for the menu to reload', async ({
  consolePage: page,
  server,
}) => {
  await openBoard(page, server);
  await pressButton(page, 'Sold out');
  const burgerSwitch = page.getByRole('switch', { name: 'Classic Burger' });
  await burgerSwitch.waitFor();
  await page.route('**/partner/restaurants/*/menu', () => {});

  await burgerSwitch.click();
  await pressButton(page, 'Plant-based sold out');

  await expect.poll(() => listSoldOutNames(server)).toContain('Plant-based');
  await expect(burgerSwitch).not.toBeChecked();
});

test("a delay moves the traveler's ready estimate", async ({
  consolePage: page,
  server,
  traveler,
  createOrder,
}) => {
  const order = await createOrder('preparing');
  await openBoard(page, server);

  await pressButton(page, 'Delay +5 min');

  await expect(page.getByText('The traveler now expects')).toBeVisible();
  const { readyEstimateAt } = (await traveler.get(`/orders/${order.id}`)).body;
  expect(Date.parse(readyEstimateAt) - Date.parse(order.readyEstimateAt)).toBe(
    5 * MINUTE_MS,
  );
});

test('a manager cancels and refunds an accepted order', async ({
  consolePage: page,
  server,
  createOrder,
}) => {
  const order = await createOrder('accepted');
  await openBoard(page, server, STAFF_EMAILS.manager);

  await pressButton(page, `${order.pickupCode} details`);
  await pressButton(getDialog(page), 'Cancel and refund');
  await getDialog(page).getByLabel('Reason').fill('The grill is down.');
  await pressButton(getDialog(page), 'Cancel and refund');

  await expect(getDialog(page)).toContainText('Refunded · Card');
  expect(await server.listPayments()).toMatchObject([{ state: 'refunded' }]);
});

test('crew are not offered a refund', async ({
  consolePage: page,
  server,
  createOrder,
}) => {
  const order = await createOrder('ready');
  await openBoard(page, server);

  await pressButton(page, `${order.pickupCode} details`);

  await expect(getDialog(page).getByRole('button')).toHaveText([
    '',
    'Print ticket',
    'Hand over',
  ]);
});
