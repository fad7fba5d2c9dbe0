/* eslint no-empty-pattern: off -- Playwright reads a fixture's dependencies from its destructuring pattern. */
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { BrowserContext, Page } from '@playwright/test';
import { cloneDatabase, dropDatabase } from '../../../dev/localDatabase';
import { findFreePort } from '../../../dev/ports';
import { startPayPalMock } from '../../support/paypalMock';
import { createMockedPayPalProcessor } from '../../support/paypalProcessor';
import {
  buildTestDatabaseUrl,
  startTestServer,
} from '../../support/testServer';
import { getPayButton } from './checkout';
import { test as travelerTest } from './traveler';

export const SDK_URL_PATTERN = 'https://www.sandbox.paypal.com/sdk/js?*';
export const CARD_NUMBERS = {
  approved: '4111111111111111',
  failsThreeDSecure: '4000000000003063',
};

/** Answers or blocks every request that is not for the test's own server. */
async function interceptExternalRequests(context: BrowserContext) {
  await context.route(
    url => url.hostname !== 'localhost',
    route => route.abort(),
  );
  await context.route(SDK_URL_PATTERN, route =>
    route.fulfill({ path: path.join(__dirname, 'paypalSdkDouble.js') }),
  );
  await context.route(
    /^https:\/\/(pay\.google|applepay\.cdn-apple)\.com\//,
    route => route.fulfill({ contentType: 'text/javascript', body: '' }),
  );
}

/** The release browser app and the real PayPal adapter, against the wire mock and a double of the SDK. */
export const test = travelerTest.extend<
  { paypal: Awaited<ReturnType<typeof startPayPalMock>> },
  { releaseClientsDirectory: string }
>({
  releaseClientsDirectory: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'preboard-pay-'));
      const builtDirectory = process.env.E2E_CLIENTS_DIRECTORY;
      await cp(`${builtDirectory}/pay`, `${directory}/pay`, {
        recursive: true,
      });
      await cp(`${builtDirectory}/releaseApp`, `${directory}/app`, {
        recursive: true,
      });
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  // Requests from a service worker would escape interception.
  serviceWorkers: 'block',

  paypal: async ({}, provide) => {
    const mock = await startPayPalMock();
    await provide(mock);
    await mock.stop();
  },

  server: async (
    { paypal, releaseClientsDirectory, templateDatabaseUrl },
    provide,
  ) => {
    const databaseUrl = buildTestDatabaseUrl();
    await cloneDatabase(templateDatabaseUrl, databaseUrl);
    const server = await startTestServer({
      paymentProcessor: createMockedPayPalProcessor(paypal),
      settings: {
        databaseUrl,
        port: await findFreePort(),
        clientsDirectory: releaseClientsDirectory,
      },
    });
    await provide({ ...server, url: server.context.settings.publicUrl });
    await server.stop();
    await dropDatabase(databaseUrl);
  },

  context: async ({ context, paypal }, provide) => {
    await interceptExternalRequests(context);
    await context.exposeFunction('approveAtPayPal', (orderId, cardNumber) => {
      const hasFailed = cardNumber === CARD_NUMBERS.failsThreeDSecure;
      paypal.approveOrder(orderId, {
        authenticationResult: {
          liability_shift: hasFailed ? 'NO' : 'POSSIBLE',
          three_d_secure: { enrollment_status: 'Y' },
        },
      });
    });
    await provide(context);
  },
});

/** Gives Chromium Safari's ApplePaySession, with a user who approves at once. */
export function addApplePaySession(context: BrowserContext) {
  return context.addInitScript(`
    window.ApplePaySession = class {
      static canMakePayments() { return true; }
      begin() { this.onvalidatemerchant({}); }
      completeMerchantValidation() { this.onpaymentauthorized({ payment: {} }); }
      completePayment() {}
    };
  `);
}

export async function openPaymentPage(page: Page) {
  const popupEvent = page.waitForEvent('popup');
  await getPayButton(page).click();
  const paymentPage = await popupEvent;
  await paymentPage.waitForURL(/\/pay\//);
  return paymentPage;
}

/** Clicks a button that closes its page. The click can reject if the page closes first. */
export async function clickAndWaitForClose(
  paymentPage: Page,
  name: string | RegExp,
) {
  await Promise.all([
    paymentPage.waitForEvent('close'),
    paymentPage
      .getByRole('button', { name })
      .click()
      .catch(() => {}),
  ]);
}

export async function fillCardFields(
  paymentPage: Page,
  cardNumber = CARD_NUMBERS.approved,
) {
  await paymentPage
    .getByRole('textbox', { name: 'Card number' })
    .fill(cardNumber);
  await paymentPage
    .getByRole('textbox', { name: 'Expiration date' })
    .fill('12/40');
  await paymentPage.getByRole('textbox', { name: 'Security code' }).fill('123');
}
