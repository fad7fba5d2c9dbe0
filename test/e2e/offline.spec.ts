import { setOrderStatus } from '../support/orders';
import { expect } from './support/fixtures';
import { getVisibleText } from './support/shopping';
import {
  BURGER_MENU,
  clickButton,
  getCurrentStep,
  getPickupCode,
  openHome,
  openTab,
  openTracking,
  placeBurgerOrder,
  test,
} from './support/traveler';

const MENU_PATH = `/app/menu/${BURGER_MENU.restaurant.id}`;

function getOfflineBanner(page) {
  return page.getByRole('alert').filter({ hasText: "You're offline" });
}

function isApiUrl(url: URL) {
  return !url.pathname.startsWith('/app');
}

test('a cold start offline shows the pickup code, the history and a menu', async ({
  page,
  traveler,
  operator,
}) => {
  await setOrderStatus(
    operator,
    await placeBurgerOrder(traveler, ['Hot Dog']),
    'collected',
  );
  const activeOrder = await placeBurgerOrder(traveler);
  await page.goto(MENU_PATH);
  await expect(getVisibleText(page, 'Classic Burger')).toBeVisible();
  await openHome(page);
  await expect(
    page.getByRole('button', { name: /^Order again/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Track order/ }),
  ).toBeVisible();

  // The app's own files still load, as they do from a phone's bundle.
  await page.context().route(isApiUrl, route => route.abort());
  await page.reload();

  await openTab(page, 'Orders');
  await clickButton(page, /Runway Burger.*Collected/);
  await expect(getVisibleText(page, 'You paid $8.71.')).toBeVisible();
  await openTracking(page, activeOrder);
  await expect(
    getVisibleText(page, /Last updated 12:\d\d PM EST/),
  ).toBeVisible();
  await page.goto(MENU_PATH);
  await expect(getVisibleText(page, 'Classic Burger')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
});

test('a captive portal counts as offline and replaces no cached data', async ({
  page,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler);
  await openTracking(page, order);

  await page.context().route(isApiUrl, route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<h1>Airport Wi-Fi</h1>',
    }),
  );
  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getPickupCode(page)).toHaveText(order.pickupCode);
});

test('tracking catches up by itself when the server is reachable again', async ({
  page,
  traveler,
  operator,
}) => {
  const order = await placeBurgerOrder(traveler);
  await page.routeWebSocket('**/live', socket => socket.close());
  await openTracking(page, order);
  await page.context().route(isApiUrl, route => route.abort());
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await setOrderStatus(operator, order, 'preparing');
  await expect(getCurrentStep(page)).toContainText('Placed');

  await page.context().unroute(isApiUrl);

  await expect(getCurrentStep(page)).toContainText('Preparing');
  await expect(getOfflineBanner(page)).toHaveCount(0);
});

const DAMAGE_CASES = {
  truncated: (text: string) => text.slice(0, text.length / 2),
  'valid JSON of the wrong shape': (text: string) =>
    JSON.stringify(JSON.parse(text), (key, value) =>
      ['data', 'airport', 'lines'].includes(key) ? 7 : value,
    ),
};

for (const [description, damageText] of Object.entries(DAMAGE_CASES)) {
  test(`the app starts when every stored entry is ${description}`, async ({
    page,
    traveler,
  }) => {
    await placeBurgerOrder(traveler);
    await openHome(page);
    await page.goto('/health');
    const entries = await page.evaluate(() => Object.entries(localStorage));
    const damagedEntries = entries
      .filter(([key]) => /store|cache/.test(key))
      .map(([key, text]) => [key, damageText(text)]);
    expect(damagedEntries).not.toEqual([]);
    await page.evaluate(
      pairs => pairs.forEach(([key, text]) => localStorage.setItem(key, text)),
      damagedEntries,
    );

    await page.goto('/app/');
    await clickButton(page, /JFK/);

    await expect(
      page.getByRole('button', { name: /^Track order/ }),
    ).toBeVisible();
  });
}
