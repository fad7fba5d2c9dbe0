import { randomBytes } from 'node:crypto';
import { createDevSettings } from '../../dev/devSettings';
import {
  buildDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/localDatabase';
import { createAdjustableClock } from '../../dev/standIns/adjustableClock';
import { createPaymentStandIn } from '../../dev/standIns/paymentStandIn';
import { startSmtpInbox } from '../../dev/standIns/smtpInbox';
import { createLogger } from '../../server/logger';
import { startServer } from '../../server/startServer';
import { createApiClient } from './apiClient';

/** A Monday, noon at JFK. */
export const DEFAULT_TEST_TIME = '2027-01-11T17:00:00Z';

export function buildTestDatabaseUrl() {
  return buildDatabaseUrl(`preboard_test_${randomBytes(6).toString('hex')}`);
}

export async function createTestDatabase() {
  const databaseUrl = buildTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/**
 * The real server on a free port, with an SMTP inbox and the payment stand-in.
 * It has an empty database of its own unless `overrides.settings` names one.
 */
export async function startTestServer(overrides: any = {}) {
  const sharedDatabaseUrl = overrides.settings?.databaseUrl;
  const databaseUrl = sharedDatabaseUrl ?? (await createTestDatabase());
  const inbox = await startSmtpInbox();
  const clock = createAdjustableClock(Date.parse(DEFAULT_TEST_TIME));
  const paymentProcessor = overrides.paymentProcessor ?? createPaymentStandIn();
  const settings = createDevSettings({
    databaseUrl,
    smtpUrl: inbox.url,
    ...overrides.settings,
  });

  async function releaseResources() {
    await inbox.stop();
    if (!sharedDatabaseUrl) {
      await dropDatabase(databaseUrl);
    }
  }

  const server = await startServer({
    settings,
    clock,
    paymentProcessor,
    logger: overrides.logger ?? createLogger(settings.logLevel),
  }).catch(async error => {
    // An open listener would keep Jest from exiting.
    await releaseResources();
    throw error;
  });

  return {
    url: server.url,
    databaseUrl,
    context: server.context,
    db: server.context.db,
    guest: createApiClient(server.url),
    inbox,
    clock,
    paymentProcessor,
    setTime: (time: string | number) =>
      clock.setTime(server.context.db, new Date(time).getTime()),
    async stop() {
      await server.stop();
      await releaseResources();
    },
  };
}
