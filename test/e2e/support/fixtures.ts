import { expect, type Page, test as baseTest } from '@playwright/test';
import { dropDatabase } from '../../../dev/localDatabase';
import { STAFF_EMAILS } from '../../../dev/sampleData/staff';
import { createSignedInUser } from '../../support/fixtures';
import { TABLET_VIEWPORT } from './captureScreen';
import {
  createTemplateDatabase,
  type E2eServer,
  startE2eServer,
} from './e2eServer';

export { expect };
export { captureScreen, expectNoAxeViolations } from './captureScreen';
export { submitSignInForm } from './signInForm';

interface TestFixtures {
  /** Set it to false with `test.use` to start from an empty database. */
  isSeeded: boolean;
  /** A server and database for this test alone, at Monday noon at JFK. */
  server: E2eServer;
  /** An API client signed in as the operator. */
  operator: Awaited<ReturnType<typeof createSignedInUser>>;
  /** A tablet-sized page in its own browser context. */
  consolePage: Page;
}

interface WorkerFixtures {
  templateDatabaseUrl: string;
  /** Servers stop while the next test runs; the worker awaits them before it exits. */
  pendingShutdowns: Promise<void>[];
}

/* eslint no-empty-pattern: off -- Playwright reads a fixture's dependencies from its destructuring pattern. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [true, { option: true }],

  templateDatabaseUrl: [
    async ({}, provide) => {
      const databaseUrl = await createTemplateDatabase();
      await provide(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  pendingShutdowns: [
    async ({}, provide) => {
      const shutdowns: Promise<void>[] = [];
      await provide(shutdowns);
      await Promise.all(shutdowns);
    },
    { scope: 'worker' },
  ],

  server: async (
    { isSeeded, templateDatabaseUrl, pendingShutdowns },
    provide,
  ) => {
    const server = await startE2eServer(isSeeded ? templateDatabaseUrl : null);
    await provide(server);
    await Promise.all(pendingShutdowns);
    pendingShutdowns.push(server.stop());
  },

  baseURL: ({ server }, provide) => provide(server.url),

  operator: async ({ server }, provide) =>
    provide(await createSignedInUser(server, STAFF_EMAILS.operator)),

  consolePage: async ({ browser, baseURL }, provide) => {
    const context = await browser.newContext({
      baseURL,
      viewport: TABLET_VIEWPORT,
    });
    await provide(await context.newPage());
    await context.close();
  },
});
