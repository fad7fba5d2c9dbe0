import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../support/chromium';

/** Loads `url` in Chromium until `expectedText` shows, and returns its uncaught errors and policy violations. */
export async function collectPageErrors(url: string, expectedText: string) {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    await page.goto(url);
    await page
      .getByText(expectedText)
      .filter({ visible: true })
      .first()
      .waitFor();
    return errors;
  } finally {
    await browser.close();
  }
}
