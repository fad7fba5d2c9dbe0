import { setOrderStatus } from '../support/orders';
import { expect } from './support/fixtures';
import {
  fillCart,
  getButton,
  getVisibleText,
  openCheckout,
  openMenu,
} from './support/shopping';
import { openTracking, placeScheduledOrder, test } from './support/traveler';
import {
  fillFlightForm,
  getPin,
  openAirport,
  openMap,
  saveFlight,
  selectOption,
} from './support/wayfinding';

// It is noon. Runway Burger needs 10 minutes, and is 227 m (4 minutes) from gate B31.
for (const [boardingTime, verdict] of [
  ['1:20 pm', 'Comfortable'],
  ['12:23', 'Tight'],
  ['1212', 'Too late'],
]) {
  test(`boarding at ${boardingTime} is "${verdict}"`, async ({ page }) => {
    await openAirport(page);
    await saveFlight(page, 'gate b31', boardingTime);
    await openMenu(page);

    await expect(
      getVisibleText(page, `${verdict} · 4 min to gate B31`),
    ).toBeVisible();
  });
}

test('a gate name that several terminals share needs a terminal', async ({
  page,
}) => {
  await openAirport(page);
  await fillFlightForm(page, '5', '1:20 pm');
  await getButton(page, 'Save flight').click();
  await expect(getVisibleText(page, 'Choose your terminal.')).toBeVisible();
  await selectOption(page, 'Terminal 5');
  await getButton(page, 'Save flight').click();

  await expect(getButton(page, 'Gate 5 · Terminal 5')).toBeVisible();
});

test('the map draws the way from a counter to the gate', async ({ page }) => {
  await openAirport(page);
  await saveFlight(page, 'B41', '1:20 pm');
  await openMap(page);
  await getPin(page, 'Runway Burger').click();
  await getButton(page, 'Show the way to my gate').click();

  await expect(
    page.getByRole('img', { name: 'Route to your gate' }),
  ).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: 'Your gate, B41' })).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(({ page, traveler: _traveler }) => openAirport(page));

  test('Checkout warns when the counter is in another terminal', async ({
    page,
  }) => {
    await saveFlight(page, '40', '1:20 pm');
    await fillCart(page);
    await openCheckout(page);

    await expect(
      page.getByRole('alert').filter({ hasText: 'another terminal' }),
    ).toContainText(
      'The counter is in Terminal 4 and your flight leaves from Terminal 8.',
    );
  });

  test('tracking says when to start walking', async ({ page, traveler }) => {
    await saveFlight(page, 'B31', '2 pm');
    await openTracking(page, await placeScheduledOrder(traveler, PICKUP_TIME));

    await expect(
      getVisibleText(page, 'Start walking at 12:56 PM EST'),
    ).toBeVisible();
  });
});

const PICKUP_TIME = '2027-01-11T13:00:00-05:00';

test.describe("a reschedule racing the kitchen's start", () => {
  async function confirmLaterSlot(page, order) {
    await openTracking(page, order);
    await getButton(page, 'Change pickup time').click();
    await selectOption(page, /^1:30 PM EST/);
    await getButton(page, 'Confirm').click();
  }

  test('is refused when the kitchen starts while the request is on its way', async ({
    page,
    traveler,
    operator,
  }) => {
    const order = await placeScheduledOrder(traveler, PICKUP_TIME);
    await page.route('**/reschedule', async route => {
      await setOrderStatus(operator, order, 'preparing');
      await route.continue();
    });
    const response = page.waitForResponse('**/reschedule');
    await confirmLaterSlot(page, order);

    await expect(
      getVisibleText(page, (await (await response).json()).message),
    ).toBeVisible();
    expect((await traveler.get(`/orders/${order.id}`)).body.pickupAt).toBe(
      order.pickupAt,
    );
  });

  test('keeps both changes when the kitchen starts while the reply is on its way', async ({
    page,
    traveler,
    operator,
  }) => {
    const order = await placeScheduledOrder(traveler, PICKUP_TIME);
    await page.route('**/reschedule', async route => {
      const response = await route.fetch();
      await setOrderStatus(operator, order, 'preparing');
      await route.fulfill({ response });
    });
    await confirmLaterSlot(page, order);

    await expect(
      page.getByRole('listitem', { name: /^Preparing, current step/ }),
    ).toBeVisible();
    expect((await traveler.get(`/orders/${order.id}`)).body.pickupAt).toBe(
      '2027-01-11T18:30:00.000Z',
    );
  });
});
