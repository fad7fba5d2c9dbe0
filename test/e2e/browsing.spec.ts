import { getSampleMenu } from '../../dev/sampleData';
import { expect, test } from './support/fixtures';
import { pauseClock } from './support/pauseClock';
import {
  chooseAirport,
  getButton,
  getVisibleText,
  openMenu,
  scrollToButton,
} from './support/shopping';

test('check 1: the chosen airport lists its restaurants and survives a restart', async ({
  page,
}) => {
  await page.goto('/app/');
  await page.getByRole('searchbox').fill('JFK');
  await getButton(page, 'JFK, John F. Kennedy').click();
  await scrollToButton(page, 'Runway Burger');

  await page.goto('/app/');

  await expect(
    page.getByRole('button', { name: /^JFK.*Change airport/ }),
  ).toBeVisible();
  await scrollToButton(page, 'Runway Burger');
});

test('a dietary filter keeps only restaurants with such a dish', async ({
  page,
  server,
}) => {
  const { airportId } = getSampleMenu('Runway Burger').restaurant;
  const { body } = await server.guest.get(
    `/search?airportId=${airportId}&dietary=halal`,
  );
  await chooseAirport(page);

  await page.getByRole('checkbox', { name: 'Halal' }).click();

  await expect(
    page.getByRole('heading', {
      name: new RegExp(`^${body.restaurantIds.length} restaurant`),
    }),
  ).toBeVisible();
});

test('a misspelled search finds a dish and opens its sheet', async ({
  page,
}) => {
  await chooseAirport(page);
  await getButton(page, 'Search').click();

  await page.getByRole('searchbox').pressSequentially('TONKOTZU');
  await getButton(page, 'Tonkotsu Ramen').click();

  await expect(
    page.getByRole('dialog', { name: 'Tonkotsu Ramen' }),
  ).toBeInViewport();
});

test('Home keeps its scroll position under a menu', async ({ page }) => {
  await chooseAirport(page);
  const card = await scrollToButton(page, 'Upper Deck Sushi');

  await card.click();
  await getButton(page, 'Back').click();

  await expect(card).toBeInViewport();
});

test('a category tab scrolls the menu to that category', async ({ page }) => {
  const { category } = getSampleMenu('Runway Burger').items.at(-1);
  await openMenu(page);

  await page.getByRole('tab', { name: category }).click();

  await expect(page.getByRole('heading', { name: category })).toBeInViewport();
  await expect(
    page.getByRole('tab', { name: category, selected: true }),
  ).toBeInViewport();
});

test("Back from a first visit's menu link opens that airport's Home", async ({
  page,
}) => {
  await openMenu(page);

  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'JFK · New York')).toBeVisible();
});

test('a flash message leaves Back uncovered', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-write']);
  await openMenu(page);
  await pauseClock(page);

  await getButton(page, 'Share menu').click();

  const message = await page.getByText('Link copied').boundingBox();
  const backButton = await getButton(page, 'Back').boundingBox();
  expect(message.x).toBeGreaterThan(backButton.x + backButton.width);
});

test('an airport link selects that airport', async ({ page }) => {
  await page.goto('/app/airport/lax');

  await expect(getVisibleText(page, 'LAX · Los Angeles')).toBeVisible();
});

test("the browser's Back button closes the menu and its open sheet", async ({
  page,
}) => {
  await chooseAirport(page);
  await (await scrollToButton(page, 'Runway Burger')).click();
  await getButton(page, 'Classic Burger').click();
  await expect(page.getByRole('dialog')).toBeInViewport();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Eat' })).toBeVisible();
});

test('a screen that failed to download loads on retry', async ({ page }) => {
  await page.route('**/CartScreen-*.js', route => route.abort());
  await page.goto('/app/cart');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await page.unroute('**/CartScreen-*.js');

  await getButton(page, 'Try again').click();

  await expect(getVisibleText(page, 'Your cart is empty')).toBeVisible();
});
