import { expect } from './support/fixtures';
import { getButton, getVisibleText } from './support/shopping';
import { BURGER_MENU, test } from './support/traveler';
import {
  getMap,
  getMapLabel,
  getPin,
  openAirport,
  openMap,
  selectOption,
} from './support/wayfinding';

const { lat: latitude, lng: longitude } = BURGER_MENU.restaurant;

async function openTerminal4(page) {
  await openAirport(page);
  await selectOption(page, 'Terminal 4');
  await openMap(page);
  await expect(getPin(page, 'Runway Burger')).toBeVisible();
}

test("the floor switcher shows another level's halls and pins", async ({
  page,
}) => {
  await openTerminal4(page);
  await selectOption(page, 'Level 3');

  await expect(getPin(page, 'Curbside Coffee')).toBeVisible();
  await expect(getPin(page, 'Runway Burger')).toBeHidden();
  await expect(getMapLabel(page, 'B47')).toBeHidden();
});

test('a pin opens a sheet whose card leads to the menu', async ({ page }) => {
  await openTerminal4(page);
  await getPin(page, 'Runway Burger').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Runway Burger/ })
    .click();

  await expect(page).toHaveURL(`/app/menu/${BURGER_MENU.restaurant.id}`);
});

test("pins follow Home's Open now filter", async ({ page, server }) => {
  await server.setTime('2027-01-11T15:00-05:00');
  await openTerminal4(page);
  await expect(getPin(page, 'First Flight Diner, closed')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Open now' }).click();

  await expect(getPin(page, 'First Flight Diner')).toBeHidden();
  await expect(getPin(page, 'Runway Burger')).toBeVisible();
});

test('dragging pans the plan', async ({ page }) => {
  await openTerminal4(page);
  const pin = getPin(page, 'Runway Burger');
  const { x, y } = await pin.boundingBox();
  await page.mouse.move(x, y + 150);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 150);
  await page.mouse.up();

  await expect
    .poll(async () => (await pin.boundingBox()).x)
    .toBeCloseTo(x + 60, 0);
});

test('an airport without a plan gets the terminal diagram list', async ({
  page,
  server,
}) => {
  await server.db
    .updateTable('airports')
    .set({ indoorMapAvailable: false })
    .execute();
  await openAirport(page);
  await selectOption(page, 'Terminal 4');
  await openMap(page);

  const stops = [
    getButton(page, 'Curbside Coffee'),
    getVisibleText(page, /^After security$/),
    getButton(page, 'Upper Deck Sushi'),
    getButton(page, 'Runway Burger'),
  ];
  await expect(async () => {
    const tops = await Promise.all(
      stops.map(async stop => (await stop.boundingBox()).y),
    );
    expect(tops).toEqual([...new Set(tops)].sort((a, b) => a - b));
  }).toPass();
  await expect(getMap(page)).toBeHidden();
});

test.describe('with location granted', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude, longitude },
  });

  test('the blue dot is at the counter where the traveler stands', async ({
    page,
  }) => {
    await openTerminal4(page);
    const dot = await page
      .getByRole('img', { name: 'Your position' })
      .boundingBox();
    const pin = await getPin(page, 'Runway Burger').boundingBox();

    expect(dot.x + dot.width / 2).toBeCloseTo(pin.x + pin.width / 2, 0);
    expect(dot.y + dot.height / 2).toBeCloseTo(pin.y + pin.height, -1);
  });

  test('Near me puts the nearest airport first without sending the position', async ({
    page,
  }) => {
    const requestTexts = [];
    page.on('request', request =>
      requestTexts.push(request.url() + request.postData()),
    );
    await page.goto('/app/');
    await page.getByRole('checkbox', { name: 'Near me' }).click();

    await expect(async () => {
      const nearest = await getButton(page, 'JFK,').boundingBox();
      const second = await getButton(page, 'BOS,').boundingBox();
      expect(nearest.y).toBeLessThan(second.y);
    }).toPass();
    expect(requestTexts.join()).not.toContain(String(latitude).slice(0, 5));
  });
});

test.describe('with location denied', () => {
  test.beforeEach(({ context }) => context.grantPermissions([]));

  test('the map works without the blue dot', async ({ page }) => {
    await openTerminal4(page);

    await expect(getButton(page, 'Show my position')).toBeHidden();
    await expect(page.getByRole('img', { name: 'Your position' })).toBeHidden();
  });

  test('Near me is hidden', async ({ page }) => {
    await page.goto('/app/');

    await expect(getButton(page, 'ATL,')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Near me' })).toBeHidden();
  });
});
