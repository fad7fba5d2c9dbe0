import { captureScreen, expect } from '../e2e/support/fixtures';
import { placeBurgerOrder, test } from '../e2e/support/traveler';
import { captureWithText } from './captureWithText';

/** In a path, ":id" stands for an order's id. */
const SCREENS = [
  { name: 'orders', appPath: 'orders', apiPath: '/orders' },
  { name: 'offers', appPath: 'offers', apiPath: '/coupons' },
  { name: 'account', appPath: 'account', apiPath: '/account' },
  { name: 'receipt', appPath: 'order/:id/receipt', apiPath: '/orders' },
  { name: 'favorites', appPath: 'account/favorites', apiPath: '/account/favorites' },
  { name: 'passkeys', appPath: 'account/passkeys', apiPath: '/account/passkeys' },
];

for (const { name, appPath, apiPath } of SCREENS) {
  test(`${name} while loading, failing and offline`, async ({ page, context, traveler }) => {
    const order = await placeBurgerOrder(traveler);
    const isApiUrl = (url: URL) => url.pathname.startsWith(apiPath);

    await context.route(isApiUrl, () => {});
    await page.goto(`/app/${appPath.replace(':id', order.id)}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await context.route(isApiUrl, async route =>
      route.fulfill({ response: await route.fetch(), status: 500, json: {} }),
    );
    await page.reload();
    await captureWithText(page, `${name}-error`, "That didn't load");

    await context.unroute(isApiUrl);
    await context.setOffline(true);
    await page.getByRole('button', { name: 'Try again' }).click();
    await captureWithText(page, `${name}-offline`, 'No connection');
  });
}
