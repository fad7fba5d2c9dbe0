import { getSampleItem } from '../../dev/sampleData';
import { captureScreen, expect, test } from '../e2e/support/fixtures';
import {
  addItem,
  applyCoupon,
  chooseAirport,
  fillCart,
  getButton,
  getVisibleText,
  openCart,
  openItemSheet,
  openMenu,
} from '../e2e/support/shopping';
import { BURGER_MENU } from '../e2e/support/traveler';
import { openAirport } from '../e2e/support/wayfinding';
import { captureScrolledTo } from './captureScrolledTo';
import { captureWithText } from './captureWithText';

const RESTAURANT_PATH = `/partner/restaurants/${BURGER_MENU.restaurant.id}`;

test('airport picker', async ({ page, context }) => {
  await page.goto('/app/');
  await captureWithText(page, 'airport-welcome', 'ATL');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureWithText(page, 'airport-empty', 'No airports match');
  await chooseAirport(page);
  await getButton(page, 'JFK,').click();
  await captureWithText(page, 'airport-change', 'ATL');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.75, longitude: -73.99 });
  await page.getByRole('checkbox', { name: 'Near me' }).click();
  await captureWithText(page, 'airport-near-me', /\d mi/);
});

test('home', async ({ page }) => {
  await chooseAirport(page);
  await captureScreen(page, 'home');
  await page.getByRole('radio', { name: 'Terminal 5' }).click();
  await page.getByRole('checkbox', { name: 'Kosher' }).click();
  await page.getByRole('checkbox', { name: 'Halal' }).click();
  await captureScrolledTo(
    getVisibleText(page, 'No restaurants match'),
    'home-empty',
  );
  await openMenu(page);
  await addItem(page, 'Classic Burger');
  await getButton(page, 'Back').click();
  await page.getByRole('heading', { name: /restaurants/ }).hover();
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'home-scrolled-with-cart');
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Eat' }).click();
  await captureWithText(page, 'home-offline', "You're offline");
});

test('links to nothing', async ({ page }) => {
  await page.goto('/app/map');
  await captureWithText(page, 'map-no-airport', /Choose (an|your) airport/);
  await page.goto('/app/airport/ZZZ');
  await captureWithText(page, 'airport-not-found', 'in that link');
  await page.goto('/app/menu/unknown');
  await captureWithText(page, 'menu-not-found', "can't find");
});

test('menu with no matches, and offline', async ({ page, context }) => {
  await openMenu(page);
  await addItem(page, 'Classic Burger');
  await context.setOffline(true);
  await captureWithText(page, 'menu-offline', "You're offline");
  await context.setOffline(false);
  await openAirport(page);
  await page.getByRole('checkbox', { name: 'Kosher' }).click();
  await openCart(page);
  await getButton(page, 'Add more items').click();
  await captureScrolledTo(
    getVisibleText(page, 'No dishes match'),
    'menu-empty',
  );
});

test('search', async ({ page }) => {
  await chooseAirport(page);
  await getButton(page, 'Search').click();
  await captureWithText(page, 'search-suggestions', 'hungry for');
  await page.getByRole('searchbox').fill('burgr');
  await captureWithText(page, 'search-results', 'Dishes');
  await page.getByRole('searchbox').fill('xylophone');
  await captureWithText(page, 'search-empty', 'No restaurants match');
  await page.route('**/search?*', () => {});
  await page.reload();
  await page.getByRole('searchbox').fill('dumplings');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading');
  await page.route('**/search?*', async route =>
    route.fulfill({ response: await route.fetch(), status: 500 }),
  );
  await page.getByRole('searchbox').fill('burger');
  await captureWithText(page, 'search-error', 'only match');
  await page.unroute('**/search?*');
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('coffee');
  await captureWithText(page, 'search-offline', 'only match');
});

test('menu and item sheet', async ({ page }) => {
  await openMenu(page);
  await captureScreen(page, 'menu');
  await page.getByRole('button', { name: /Hours$/ }).click();
  await captureWithText(page, 'menu-hours', 'Hours and pickup');
  await getButton(page, 'Close').click();
  await addItem(page, 'Classic Burger');
  await openItemSheet(page, 'Build Your Own Burger');
  await captureScreen(page, 'item-sheet');
  await page.getByRole('radio', { name: 'Beef' }).click();
  await page.getByRole('textbox', { name: 'Item note' }).fill('No pickles');
  await captureScreen(page, 'item-sheet-filled');
  await getButton(page, 'Add to cart').click();
  await page.getByRole('tab').nth(1).click();
  await captureScreen(page, 'menu-scrolled');
  await openMenu(page, 'Red-Eye Noodles');
  await openItemSheet(page, 'Pork Dumplings');
  await captureScreen(page, 'item-sheet-plain');
  await getButton(page, 'Add to cart').click();
  await captureWithText(page, 'menu-replace-prompt', 'Replace your cart?');
});

test('cart', async ({ page, operator }) => {
  await page.goto('/app/cart');
  await captureWithText(page, 'cart-empty', 'Your cart is empty');
  await openMenu(page);
  await addItem(page, 'Classic Burger');
  await addItem(page, 'Build Your Own Burger', ['Beef']);
  await openCart(page);
  await captureScreen(page, 'cart');
  await applyCoupon(page, 'EXPIRED5');
  await captureScrolledTo(
    getVisibleText(page, 'has expired'),
    'cart-coupon-refused',
  );
  await applyCoupon(page, 'WELCOME10');
  await captureScrolledTo(getVisibleText(page, 'Discount'), 'cart-coupon');
  await operator.patch(
    `/partner/items/${getSampleItem(BURGER_MENU, 'Classic Burger').id}`,
    { soldOut: true },
  );
  await operator.patch(
    `/partner/items/${getSampleItem(BURGER_MENU, 'Build Your Own Burger').id}`,
    { priceCents: 1900 },
  );
  await page.reload();
  await captureWithText(page, 'cart-changed-items', 'is sold out');
  await page.context().setOffline(true);
  await captureWithText(page, 'cart-offline', "You're offline");
});

test('closed restaurant and pickup time', async ({ page, server }) => {
  await server.setTime('2027-01-11T23:00:00-05:00');
  await fillCart(page, 'First Flight Diner', ['Buttermilk Pancakes']);
  await captureScreen(page, 'cart-closed');
  await getButton(page, 'Choose a pickup time').click();
  await page.getByRole('radio', { name: '5:30 AM' }).click();
  await captureScreen(page, 'pickup-time');
  await openMenu(page, 'First Flight Diner');
  await captureScreen(page, 'menu-closed');
});

test('paused restaurant', async ({ page, operator }) => {
  await operator.patch(RESTAURANT_PATH, { acceptingOrders: false });
  await openMenu(page);
  await captureWithText(page, 'menu-paused', 'Not taking orders');
  await addItem(page, 'Classic Burger');
  await openCart(page);
  await captureScreen(page, 'cart-paused');
});

test('restaurant with no opening hours', async ({ page, operator }) => {
  await operator.patch(RESTAURANT_PATH, { hours: [] });
  await page.goto(`/app/pickup-time/${BURGER_MENU.restaurant.id}`);
  await captureWithText(page, 'pickup-time-empty', 'No pickup times');
});
