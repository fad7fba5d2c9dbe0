import { readFileSync } from 'node:fs';
import { captureScreen, expect } from '../e2e/support/fixtures';
import {
  fillCart,
  getButton,
  getVisibleText,
  openCheckout,
} from '../e2e/support/shopping';
import {
  BURGER_MENU,
  openTracking,
  placeBurgerOrder,
  test,
} from '../e2e/support/traveler';
import {
  choosePlanFile,
  openAirportPage,
  fillFlightForm,
  getMap,
  getPin,
  openAirport,
  openMap,
  saveFlight,
  selectOption,
} from '../e2e/support/wayfinding';
import { captureScrolledTo } from './captureScrolledTo';
import { captureWithText } from './captureWithText';

const BUNDLED_PLANS = [
  { code: 'JFK', terminal: 'Terminal 4', levels: [1, 2, 3] },
  { code: 'LAX', terminal: 'Terminal B', levels: [1, 2] },
  { code: 'ORD', terminal: 'Terminal 1', levels: [1, 2] },
];

for (const { code, terminal, levels } of BUNDLED_PLANS) {
  test(`every level of ${code}`, async ({ page }) => {
    await openAirport(page, code);
    await openMap(page);
    await expect(getMap(page)).toBeVisible();
    await captureScreen(page, `map-${code}`);
    await selectOption(page, terminal);
    for (const level of levels) {
      await selectOption(page, `Level ${level}`);
      await captureScreen(page, `map-${code}-level-${level}`);
    }
  });
}

test('the flight form', async ({ page }) => {
  await openAirport(page);
  await fillFlightForm(page, '5', '1:20 pm');
  await captureScreen(page, 'flight-form');
  await page.getByRole('textbox', { name: 'Boarding time' }).fill('soon');
  await getButton(page, 'Save flight').click();
  await captureScreen(page, 'flight-form-errors');
});

test('the way to the gate', async ({ page }) => {
  await openAirport(page);
  await saveFlight(page, 'B31', '1:20 pm');
  await captureScreen(page, 'flight-home');
  await openMap(page);
  await selectOption(page, 'Level 3');
  await getPin(page, 'Curbside Coffee').click();
  await captureScreen(page, 'map-pin-sheet');
  await getButton(page, 'Show the way').click();
  await captureScreen(page, 'map-route-start');
  await selectOption(page, 'Level 2');
  await captureScreen(page, 'map-route-end');
});

test('the pickup map', async ({ page, traveler }) => {
  await openAirport(page);
  await saveFlight(page, 'B31', '1:20 pm');
  await openTracking(page, await placeBurgerOrder(traveler));
  await captureWithText(page, 'tracking-with-flight', 'Start walking');
  await captureScrolledTo(getVisibleText(page, 'Schematic'), 'map-pickup-card');
  await getButton(page, 'Open the map').click();
  await expect(getMap(page)).toBeVisible();
  await captureScreen(page, 'map-pickup');
});

test('an order that is tight for the flight', async ({
  page,
  traveler: _traveler,
}) => {
  await openAirport(page);
  await saveFlight(page, 'B31', '12:20 pm');
  await fillCart(page);
  await captureWithText(page, 'cart-flight-warning', 'for your flight');
  await openCheckout(page);
  await captureWithText(page, 'checkout-flight-warning', 'Pay with');
  await getButton(page, 'ASAP').click();
  await selectOption(page, /^12:30\sPM/);
  await captureWithText(page, 'pickup-time-too-late', 'This time is too late');
});

test("the traveler's position and the map's notes", async ({
  page,
  context,
}) => {
  const { lat, lng } = BURGER_MENU.restaurant;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat + 0.0004, longitude: lng });
  await openAirport(page);
  await openMap(page);
  await getButton(page, 'Show my position').click();
  await captureScreen(page, 'map-position');
  await getButton(page, 'About this map').click();
  await captureWithText(page, 'map-about', 'This is a schematic');
});

test('the terminal diagram list', async ({ page }) => {
  await openAirport(page, 'ATL');
  await openMap(page);
  await captureScreen(page, 'map-diagram-list');
});

test('the map with no matches, offline', async ({ page, context }) => {
  await openAirport(page, 'LAX');
  await openMap(page);
  await expect(getMap(page)).toBeVisible();
  await context.setOffline(true);
  await selectOption(page, 'Terminal 2');
  await captureScreen(page, 'map-empty-offline');
});

test('the plan upload', async ({ consolePage: page, server }) => {
  await openAirportPage(page, server);
  await choosePlanFile(page, readFileSync('assets/plans/LAX.geojson', 'utf8'));
  await page.getByText('cannot be used').scrollIntoViewIfNeeded();
  await captureScreen(page, 'console-plan-refused');
  await choosePlanFile(page, readFileSync('assets/plans/JFK.geojson', 'utf8'));
  await page
    .getByRole('group', { name: 'Plan preview' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'console-plan-preview');
});
