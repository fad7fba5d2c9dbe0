import type { Page } from '@playwright/test';
import { calculateTotals } from '../../../core/pricing';
import { getSampleItem, getSampleMenu } from '../../../dev/sampleData';
import { createSignedInUser } from '../../support/fixtures';
import { buildScheduledPickup, placeOrder } from '../../support/orders';
import { expect, test as baseTest } from './fixtures';
import { getVisibleText } from './shopping';

export const TRAVELER_EMAIL = 'traveler@preboard.test';
export const BURGER_MENU = getSampleMenu('Runway Burger');

export const test = baseTest.extend<{
  /** An API client whose session is also stored in `page`'s browser. */
  traveler: Awaited<ReturnType<typeof createSignedInUser>>;
}>({
  traveler: async ({ page, server }, provide) => {
    const traveler = await createSignedInUser(server, TRAVELER_EMAIL);
    // Any page of the app's origin can write its localStorage.
    await page.goto('/health');
    await page.evaluate(
      token => localStorage.setItem('preboard.sessionToken', token),
      traveler.token,
    );
    await provide(traveler);
  },
});

/** Orders one of each named item from Runway Burger. */
export function placeBurgerOrder(
  traveler,
  itemNames = ['Classic Burger'],
  overrides = {},
) {
  const items = itemNames.map(name => getSampleItem(BURGER_MENU, name));
  const lines = items.map(item => ({
    itemId: item.id,
    optionIds: [],
    quantity: 1,
    unitCents: item.priceCents,
  }));
  const totals = calculateTotals(lines, BURGER_MENU.restaurant.taxRate, null);
  return placeOrder(traveler, items[0], {
    lines,
    expectedTotalCents: totals.totalCents,
    ...overrides,
  });
}

export function placeScheduledOrder(traveler, pickupAt: string) {
  return placeBurgerOrder(traveler, undefined, buildScheduledPickup(pickupAt));
}

export async function openHome(page: Page) {
  await page.goto('/app/airport/JFK');
  await expect(getVisibleText(page, 'Open now')).toBeVisible();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

export function getCurrentStep(page: Page) {
  return page.getByRole('listitem', { name: /current step/ });
}

export function getPickupCode(page: Page) {
  return page.getByRole('heading', { name: /^Pickup code/ });
}

export async function openTracking(page: Page, order) {
  await page.goto(`/app/order/${order.id}`);
  await expect(getPickupCode(page)).toHaveText(order.pickupCode);
}

export async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
