import { randomBytes } from 'node:crypto';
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

export async function createTestDatabase() {
  const databaseUrl = buildDatabaseUrl(
    `preboard_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** The real server on a free port, with an empty database of its own, an SMTP inbox and the payment stand-in. */
export async function startTestServer(overrides: any = {}) {
  const databaseUrl = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const clock = createAdjustableClock(Date.parse(DEFAULT_TEST_TIME));
  const paymentProcessor = overrides.paymentProcessor ?? createPaymentStandIn();
  const settings = {
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'http://localhost',
    appUrl: 'http://localhost/app',
    consoleUrl: 'http://localhost/console',
    smtpUrl: inbox.url,
    mailFrom: 'Preboard <orders@preboard.test>',
    logLevel: process.env.LOG_LEVEL ?? 'error',
    ...overrides.settings,
  };
  const server = await startServer({
    settings,
    clock,
    paymentProcessor,
    logger: createLogger(settings.logLevel),
  });

  return {
    url: server.url,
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
      await inbox.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
