import type { Page } from '@playwright/test';
import { captureScreen, expect } from '../e2e/support/fixtures';
import { getVisibleText } from '../e2e/support/shopping';

/** Captures the screen once it shows `text`. */
export async function captureWithText(
  page: Page,
  name: string,
  text: string | RegExp,
) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}
