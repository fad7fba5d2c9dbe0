import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';

// Workers inherit the id, so concurrent runs do not delete each other's results.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './test/e2e/support/buildClients.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Differs from every sample airport, which exposes a time shown in the device's zone.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
  ],
});
