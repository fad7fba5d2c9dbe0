import { createDatabase, createPool } from '../server/database/database';
import { migrateDatabase } from '../server/database/migrate';
import { createLogger } from '../server/logger';
import { SERVER_MODULES } from '../server/modules';
import { startServer } from '../server/startServer';
import { createFaultInjector } from './desk/faultInjector';
import { startDesk } from './desk/startDesk';
import { createDevSettings, type DevSettingsOverrides } from './devSettings';
import { createDatabaseIfMissing } from './localDatabase';
import { seedDatabase } from './sampleData/seedDatabase';
import { createAdjustableClock } from './standIns/adjustableClock';
import { createPaymentStandIn } from './standIns/paymentStandIn';
import { startSmtpInbox } from './standIns/smtpInbox';

interface DevServerOptions {
  settings: DevSettingsOverrides;
  deskPort: number;
  initialTime?: number;
  /** Without it, the payment stand-in keeps its ledger in memory. */
  paymentStatePath?: string;
}

/** Creates and migrates the database, and seeds it if it has no airport. */
export async function prepareDevDatabase(databaseUrl: string) {
  await createDatabaseIfMissing(databaseUrl);
  const db = createDatabase(createPool(databaseUrl, createLogger('warn')));
  try {
    await migrateDatabase(db);
    const airport = await db
      .selectFrom('airports')
      .select('id')
      .executeTakeFirst();
    if (!airport) {
      await seedDatabase(db);
    }
    return { wasEmpty: !airport };
  } finally {
    await db.destroy();
  }
}

/** Starts the real server with stand-ins for SMTP, payments and the clock, and the dev desk. */
export async function startDevServer(options: DevServerOptions) {
  const inbox = await startSmtpInbox();
  const clock = createAdjustableClock(options.initialTime);
  const paymentProcessor = createPaymentStandIn({
    stateFilePath: options.paymentStatePath,
  });
  const faultInjector = createFaultInjector();
  const settings = createDevSettings({
    smtpUrl: inbox.url,
    ...options.settings,
  });
  const logger = createLogger(settings.logLevel);

  const server = await startServer(
    { settings, clock, paymentProcessor, logger },
    [faultInjector.registerModule, ...SERVER_MODULES],
  );
  const desk = await startDesk({
    port: options.deskPort,
    context: server.context,
    clock,
    inbox,
    faultInjector,
    listPayments: () => paymentProcessor.listLedger(),
  });

  return {
    context: server.context,
    deskUrl: desk.url,
    inbox,
    clock,
    paymentProcessor,
    async stop(): Promise<void> {
      await desk.stop();
      await server.stop();
      await inbox.stop();
    },
  };
}
