import jsQR from 'jsqr';
import sharp from 'sharp';
import {
  fillFields,
  followNavigationLink,
  openRestaurantPage,
  pressButton,
} from './support/console';
import { expect, test } from './support/fixtures';
import { fetchPublicMenu } from './support/menuEditor';
import { BURGER_MENU } from './support/traveler';

const { restaurant } = BURGER_MENU;

test.beforeEach(({ consolePage, server }) =>
  openRestaurantPage(consolePage, server, 'settings'),
);

async function saveSettings(page, server) {
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeHidden();
  return (await fetchPublicMenu(server)).restaurant;
}

test('saves split and overnight hours with a closed date', async ({
  consolePage: page,
  server,
}) => {
  await pressButton(page, 'Add a period on Monday');
  await pressButton(page, 'Add a date');
  await fillFields(page.locator('form'), {
    'Monday period 1 opens': '06:00',
    'Monday period 1 closes': '14:00',
    'Monday period 2 opens': '18:00',
    'Monday period 2 closes': '02:00',
    'Closed date 1': '2027-12-25',
  });
  await pressButton(page, 'Copy Monday to all days');
  await page.getByRole('switch', { name: 'Open on Sunday' }).click();

  expect(await saveSettings(page, server)).toMatchObject({
    closedDates: ['2027-12-25'],
    hours: [1, 2, 3, 4, 5, 6].flatMap(day => [
      { day, open: '06:00', close: '14:00' },
      { day, open: '18:00', close: '02:00' },
    ]),
  });
});

test('saves only the edited fields', async ({
  consolePage: page,
  server,
  operator,
}) => {
  await fillFields(page.locator('form'), {
    'Tax rate (%)': '9.125',
    'Orders per 15 minutes': '6',
  });
  await page.getByLabel('Pickup zone').selectOption('Before security');
  await operator.patch(`/partner/restaurants/${restaurant.id}`, {
    prepMinutes: 25,
  });

  expect(await saveSettings(page, server)).toEqual({
    ...restaurant,
    taxRate: 0.09125,
    slotOrderLimit: 6,
    pickupZone: 'before_security',
    prepMinutes: 25,
  });
});

test('places the pin on the plan', async ({ consolePage: page, server }) => {
  await page.getByRole('button', { name: /Level 3/ }).click();
  await page.getByLabel('Pickup counter position').click();
  const savedRestaurant = await saveSettings(page, server);
  expect(savedRestaurant.floor).toBe(3);
  expect(savedRestaurant.lat).not.toBe(restaurant.lat);
});

test('shows each error beside its field', async ({ consolePage: page }) => {
  await page.getByLabel('Tax rate').fill('88.75');
  await pressButton(page, 'Add a period on Friday');
  await pressButton(page, 'Save changes');
  await expect(page.getByLabel('Tax rate')).toHaveAccessibleDescription(
    /0% to 50%/,
  );
  await expect(
    page.getByLabel('Friday period 2 opens'),
  ).toHaveAccessibleDescription('Enter a time.');
});

test('asks before leaving with unsaved changes', async ({
  consolePage: page,
}) => {
  await page.getByLabel('Cuisine').fill('Diner');
  await page.getByText('You have unsaved changes').waitFor();
  await followNavigationLink(page, 'Menu');
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Cuisine')).toHaveValue('Diner');
});

test("the printed sign's QR code holds the menu link", async ({
  consolePage: page,
  server,
}) => {
  await page.emulateMedia({ media: 'print' });
  const screenshot = await page
    .getByRole('img', { name: /Counter sign/ })
    .screenshot();
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = jsQR(new Uint8ClampedArray(data), info.width, info.height);
  expect(code?.data).toBe(`${server.url}/app/menu/${restaurant.id}`);
});
