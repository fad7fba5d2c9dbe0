import { expect } from './support/fixtures';
import { pauseClock } from './support/pauseClock';
import { test } from './support/traveler';
import {
  getButton,
  openItemSheet,
  openMenu,
  waitForSlideIn,
} from './support/shopping';

test.beforeEach(async ({ page }) => {
  await openMenu(page);
  // The preloaded item and hours sheets are the only inert elements.
  await expect(page.locator('[inert]')).toHaveCount(2);
});

test('a tap on the backdrop closes the sheet', async ({ page }) => {
  const sheet = await openItemSheet(page, 'Classic Burger');

  await page.mouse.click(195, 10);

  await expect(sheet).toBeHidden();
});

test('a tap during the slide-in does not close the sheet', async ({ page }) => {
  await pauseClock(page);
  await getButton(page, 'Classic Burger').click();
  await page.clock.runFor(100);

  await page.mouse.click(195, 10);
  await page.clock.resume();

  await expect(getButton(page, 'Add to cart')).toBeInViewport({ ratio: 1 });
});

test('the sheet opens again after it was dragged down', async ({ page }) => {
  const sheet = await openItemSheet(page, 'Classic Burger');
  await page.mouse.move(150, 320);
  await page.mouse.down();
  await page.mouse.move(150, 830, { steps: 10 });
  await page.mouse.up();
  await expect(sheet).toBeHidden();

  await getButton(page, 'Classic Burger').click();

  await expect(getButton(page, 'Add to cart')).toBeInViewport({ ratio: 1 });
});

test('a sheet that is opened again has an empty form', async ({ page }) => {
  const sheet = await openItemSheet(page, 'Classic Burger');
  await sheet.getByRole('textbox').fill('No onions');
  await getButton(page, 'Close').click();

  await openItemSheet(page, 'Classic Burger');

  await expect(sheet.getByRole('textbox')).toHaveValue('');
});

test('a preloaded sheet opens as tall as its content', async ({ page }) => {
  await page.getByRole('button', { name: /Hours$/ }).click();

  const sheet = page.getByRole('dialog', { name: 'Hours and pickup' });
  await waitForSlideIn(sheet);
  await expect(sheet.getByText('local time')).toBeInViewport({ ratio: 1 });
  expect((await sheet.boundingBox()).height).toBeLessThan(500);
});

test('Add to cart stays on screen when the window shrinks', async ({
  page,
}) => {
  await openItemSheet(page, 'Classic Burger');

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(getButton(page, 'Add to cart')).toBeInViewport({ ratio: 1 });
});

test('the sheet fits a window that was resized before it opened', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });

  const sheet = await openItemSheet(page, 'Classic Burger');

  await expect(sheet).toBeInViewport({ ratio: 0.99 });
});
