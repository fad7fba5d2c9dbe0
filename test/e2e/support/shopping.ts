import { expect, type Locator, type Page } from '@playwright/test';
import { getSampleMenu } from '../../../dev/sampleData';

/** The button whose name starts with `text`. */
export function getButton(page: Page, text: string) {
  const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return page.getByRole('button', { name: new RegExp(`^${escapedText}`) });
}

/** Covered screens stay in the DOM, so a plain text locator can match them too. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Starts as a fresh install and ends on Home. */
export async function chooseAirport(page: Page, code = 'JFK') {
  await page.goto('/app/');
  await page.getByRole('searchbox').fill(code);
  await getButton(page, `${code},`).click();
  await expect(
    page.getByRole('heading', { name: /^\d+ restaurant/ }),
  ).toBeVisible();
}

/** Loads a sample restaurant's menu link. */
export async function openMenu(
  page: Page,
  restaurantName = 'Runway Burger',
  airportCode = 'JFK',
) {
  await page.goto(
    `/app/menu/${getSampleMenu(restaurantName, airportCode).restaurant.id}`,
  );
  await expect(
    page.getByRole('heading', { name: restaurantName }),
  ).toBeVisible();
}

/** Lists render only the rows near the viewport, so this scrolls down until the button exists. */
export async function scrollToButton(page: Page, text: string) {
  const button = getButton(page, text);
  await expect(async () => {
    if ((await button.count()) === 0) {
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 300);
    }
    await expect(button).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  return button;
}

/** Waits until the sheet's bottom edge is on screen and receives pointer events. */
export async function waitForSlideIn(sheet: Locator) {
  await sheet.page().waitForFunction(element => {
    const { left, bottom } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left, bottom - 1));
  }, await sheet.elementHandle());
}

export async function openItemSheet(page: Page, itemName: string) {
  await (await scrollToButton(page, itemName)).click();
  const sheet = page.getByRole('dialog', { name: itemName });
  await waitForSlideIn(sheet);
  await expect(sheet.getByRole('button').last()).toBeInViewport({ ratio: 1 });
  return sheet;
}

/** Adds an item from the open menu. */
export async function addItem(
  page: Page,
  itemName: string,
  optionNames: string[] = [],
) {
  const sheet = await openItemSheet(page, itemName);
  for (const optionName of optionNames) {
    await sheet.getByText(optionName, { exact: true }).click();
  }
  await getButton(page, 'Add to cart').click();
  await expect(sheet).toBeHidden();
}

export async function openCart(page: Page) {
  await getButton(page, 'View cart').click();
  await expect(page.getByRole('heading', { name: 'Your cart' })).toBeVisible();
}

/** Loads the menu, adds the items and ends on the Cart. */
export async function fillCart(
  page: Page,
  restaurantName = 'Runway Burger',
  itemNames = ['Classic Burger'],
) {
  await openMenu(page, restaurantName);
  for (const itemName of itemNames) {
    await addItem(page, itemName);
  }
  await openCart(page);
}

export async function applyCoupon(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Coupon code' }).fill(code);
  await getButton(page, 'Apply').click();
}

/** From the Cart. A guest gets Sign-in first. */
export function openCheckout(page: Page) {
  return getButton(page, 'Review and pay').click();
}
