import { captureScreen, expect } from '../e2e/support/fixtures';
import { getVisibleText } from '../e2e/support/shopping';
import {
  BURGER_MENU,
  clickButton,
  openHome,
  placeBurgerOrder,
  test,
} from '../e2e/support/traveler';
import { captureScrolledTo } from './captureScrolledTo';

const RESTAURANT_ID = BURGER_MENU.restaurant.id;

/** In `appPath`, ":id" stands for an order's id. `apiPath` is a prefix of the requests that fail. */
const SCREENS = [
  { name: 'airport', appPath: '', apiPath: '/airports' },
  { name: 'home', appPath: '', apiPath: '/restaurants', needsAirport: true },
  { name: 'map', appPath: 'map', apiPath: '/restaurants', needsAirport: true },
  { name: 'menu', appPath: `menu/${RESTAURANT_ID}`, apiPath: '/restaurants' },
  {
    name: 'pickup-time',
    appPath: `pickup-time/${RESTAURANT_ID}`,
    apiPath: '/restaurants',
  },
  { name: 'tracking', appPath: 'order/:id', apiPath: '/orders' },
  { name: 'orders', appPath: 'orders', apiPath: '/orders' },
  { name: 'offers', appPath: 'offers', apiPath: '/coupons' },
  { name: 'account', appPath: 'account', apiPath: '/account' },
  { name: 'receipt', appPath: 'order/:id/receipt', apiPath: '/orders' },
  {
    name: 'favorites',
    appPath: 'account/favorites',
    apiPath: '/account/favorites',
  },
  {
    name: 'passkeys',
    appPath: 'account/passkeys',
    apiPath: '/account/passkeys',
  },
  {
    name: 'payment-methods',
    appPath: 'account/payment-methods',
    apiPath: '/payment-methods',
  },
];

for (const { name, appPath, apiPath, needsAirport } of SCREENS) {
  test(`${name} while loading, failing and offline`, async ({
    page,
    context,
    traveler,
  }) => {
    const orderId = appPath.includes(':id')
      ? (await placeBurgerOrder(traveler)).id
      : '';
    const isApiUrl = (url: URL) => url.pathname.startsWith(apiPath);

    await context.route(isApiUrl, () => {});
    if (needsAirport) {
      await openHome(page);
    }
    await page.goto(`/app/${appPath.replace(':id', orderId)}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await context.route(isApiUrl, async route =>
      route.fulfill({ response: await route.fetch(), status: 500, json: {} }),
    );
    await page.reload();
    await captureScrolledTo(
      getVisibleText(page, "That didn't load"),
      `${name}-error`,
    );

    await context.unroute(isApiUrl);
    await context.setOffline(true);
    await clickButton(page, 'Try again');
    await captureScrolledTo(
      getVisibleText(page, 'No connection'),
      `${name}-no-connection`,
    );
  });
}
