import { expect, type Page } from '@playwright/test';
import { buildOrderLine } from '../../../core/orderLines';
import { getSampleItem } from '../../../dev/sampleData';
import { encodeStoredValue } from '../../../src/storage/storedValue';
import { waitForSlideIn } from './shopping';
import { BURGER_MENU, placeBurgerOrder } from './traveler';

export function getPayButton(page: Page) {
  return page.getByRole('button', { name: /^Pay \$/ });
}

/** Stores a Runway Burger cart on the device and loads Checkout. The page must be signed in. */
export async function startCheckout(
  page: Page,
  itemNames = ['Classic Burger'],
) {
  const lines = itemNames.map(name => {
    const item = getSampleItem(BURGER_MENU, name);
    return {
      ...buildOrderLine(item, { optionIds: [], quantity: 1 }).value,
      id: name,
    };
  });
  const state = { restaurant: BURGER_MENU.restaurant, lines };
  await page.evaluate(
    storedCart => localStorage.setItem('preboard.store.cart', storedCart),
    encodeStoredValue({ state, version: 1 }),
  );
  await page.goto('/app/checkout');
  await expect(getPayButton(page)).toBeEnabled();
}

/** Taps Pay and answers the dev entry's prompt. */
export async function payWithTestCard(
  page: Page,
  choice: 'Approve' | 'Decline' | 'Time out' = 'Approve',
) {
  await getPayButton(page).click();
  await page.getByRole('button', { name: choice, exact: true }).click();
}

export async function openMethodSheet(page: Page) {
  await page.getByRole('button', { name: /^Change payment method/ }).click();
  await waitForSlideIn(page.getByRole('dialog'));
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
}

export async function choosePaymentMethod(page: Page, name: RegExp) {
  await openMethodSheet(page);
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Places an order that saves the method, since that is the only way to save one. */
export function saveTestMethod(traveler, type = 'card') {
  return placeBurgerOrder(traveler, ['Hot Dog'], {
    payment: { type, token: 'test-approve-save' },
  });
}

function isOrdersUrl(url: URL) {
  return url.pathname === '/orders' && url.search === '';
}

/** The next `POST /orders` never reaches the server. */
export function dropNextOrderRequest(page: Page) {
  return page.route(isOrdersUrl, route => route.abort(), { times: 1 });
}

/** The server handles the next `POST /orders`, but its response is lost. */
export function dropNextOrderResponse(page: Page) {
  return page.route(
    isOrdersUrl,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Keeps the app from learning a payment's outcome, until the returned function is called. */
export async function blockOutcomeRequests(page: Page) {
  let isBlocked = true;
  await page.route('**/checkouts/*', route =>
    isBlocked ? undefined : route.continue(),
  );
  return () => {
    isBlocked = false;
  };
}
