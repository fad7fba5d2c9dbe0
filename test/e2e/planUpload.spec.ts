import {
  buildGate,
  buildGeoJson,
  buildRectangle,
} from '../support/planFixtures';
import { expect, test } from './support/fixtures';
import { getButton } from './support/shopping';
import { BURGER_MENU } from './support/traveler';
import {
  choosePlanFile,
  getMapLabel,
  openAirport,
  openAirportPage,
  openMap,
} from './support/wayfinding';

const GEOJSON = buildGeoJson([
  buildRectangle('hall', [0, 0], [200, 40], { name: 'Food & Shops' }),
  buildGate('Z9', [100, 40]),
]);

test('a previewed and published plan reaches the app', async ({
  page,
  consolePage,
  server,
}) => {
  await openAirportPage(consolePage, server);
  await choosePlanFile(consolePage, GEOJSON);
  await expect(
    consolePage.getByRole('group', { name: 'Plan preview' }),
  ).toContainText('Z9');
  await getButton(consolePage, 'Publish plan').click();
  await expect(getButton(consolePage, 'Remove plan')).toBeVisible();

  await openAirport(page);
  await openMap(page);
  await expect(getMapLabel(page, 'Food & Shops')).toBeVisible();
});

test('an invalid file names its faulty feature and cannot be published', async ({
  consolePage,
  server,
}) => {
  await openAirportPage(consolePage, server);
  await choosePlanFile(
    consolePage,
    buildGeoJson([buildGate('Z9', [0, 0], { level: null })]),
  );

  await expect(consolePage.getByText('Feature 1 (gate "Z9")')).toBeVisible();
  await expect(getButton(consolePage, 'Publish plan')).toBeHidden();
});

test('an uploaded plan opens after a restart with the server unreachable', async ({
  page,
  server,
  operator,
}) => {
  await operator.put(
    `/operator/airports/${BURGER_MENU.restaurant.airportId}/plan`,
    GEOJSON,
  );
  await openAirport(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('Food & Shops')),
  );
  await server.setFaults({ fail: true });
  await page.goto('/app/map');

  await expect(getMapLabel(page, 'Z9')).toBeVisible();
});
