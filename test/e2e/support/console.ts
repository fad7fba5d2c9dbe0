import type { Locator, Page } from '@playwright/test';
import type { Order } from '../../../core/api/orders';
import { STAFF_EMAILS } from '../../../dev/sampleData';
import { createSignedInUser } from '../../support/fixtures';
import { setOrderStatus } from '../../support/orders';
import { expect, test as baseTest } from './fixtures';
import { BURGER_MENU, placeBurgerOrder } from './traveler';

export const RESTAURANT_PATH = `/console/restaurants/${BURGER_MENU.restaurant.id}`;

export const test = baseTest.extend<{
  /** An API client with no browser page. */
  traveler: Awaited<ReturnType<typeof createSignedInUser>>;
  /** Places a burger order as `traveler`, and advances it to `status`. */
  createOrder: (status: Order['status']) => Promise<Order>;
}>({
  traveler: async ({ server }, provide) =>
    provide(await createSignedInUser(server)),

  createOrder: ({ traveler, operator }, provide) =>
    provide(async status => {
      const order = await placeBurgerOrder(traveler);
      return status === 'placed'
        ? order
        : setOrderStatus(operator, order, status);
    }),
});

/** Opens `path` with a stored session for `email`. */
export async function openConsole(
  page: Page,
  server,
  email: string,
  path = '/console/',
) {
  const { token } = await createSignedInUser(server, email);
  const storedState = JSON.stringify({
    state: { session: { token, email } },
    version: 1,
  });
  await page.addInitScript(state => {
    localStorage['preboard.console.session'] ??= state;
  }, storedState);
  await page.goto(path);
}

export function openRestaurantPage(
  page: Page,
  server,
  pageName: string,
  email = STAFF_EMAILS.manager,
) {
  return openConsole(page, server, email, `${RESTAURANT_PATH}/${pageName}`);
}

export function openOperatorPage(page: Page, server, pagePath: string) {
  const path = `/console/operator/${pagePath}`;
  return openConsole(page, server, STAFF_EMAILS.operator, path);
}

export function getColumn(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}

export function getOrderCard(scope: Page | Locator, order) {
  return scope.getByRole('article', { name: `Order ${order.pickupCode}` });
}

export function pressButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** The topmost one. */
export function getDialog(page: Page) {
  return page.getByRole('dialog').last();
}

export function followNavigationLink(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

export async function fillFields(
  scope: Locator,
  valuesByLabel: Record<string, string>,
) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByLabel(label, { exact: true }).fill(value);
  }
}

export async function openBoard(page: Page, server, email = STAFF_EMAILS.crew) {
  await openRestaurantPage(page, server, 'board', email);
  await expect(getColumn(page, 'New').locator('h2')).toHaveText(/\d/);
}

export function triggerBoardPoll(page: Page) {
  return page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

/** Sets the server's clock, and makes the board read it now rather than at its next poll. */
export async function setBoardTime(page: Page, server, time: string | number) {
  await server.setTime(time);
  const response = page.waitForResponse('**/partner/restaurants/*/board');
  await triggerBoardPoll(page);
  await response;
}

/** Call before opening the page. Returns a function that counts the sounds looping audibly. */
export async function trackSoundLoops(page: Page) {
  await page.addInitScript(() => {
    const sources = new Set<AudioBufferSourceNode>();
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...args) {
      sources.add(this);
      this.addEventListener('ended', () => sources.delete(this));
      start.apply(this, args);
    };
    (window as any).playingSources = sources;
  });
  return () =>
    page.evaluate(
      () =>
        [...(window as any).playingSources].filter(
          ({ loop, context, buffer }) =>
            loop &&
            context.state === 'running' &&
            buffer.getChannelData(0).some(sample => sample > 0.5),
        ).length,
    );
}
