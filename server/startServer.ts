import { createSessionUserFinder } from './auth/sessions';
import { createCatalog } from './catalog/catalog';
import type { ServerContext, ServerDependencies } from './context';
import { createBatchedWriter } from './database/batchedWrites';
import { createDatabase, createPool } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createEventBus } from './events/eventBus';
import { createHttpApp, type HttpApp } from './http/httpApp';
import { createJobQueue } from './jobs/jobQueue';
import { createMailer } from './mail/mailer';
import { SEND_MAIL_JOB } from './mail/sendMailJob';
import { SERVER_MODULES, type ServerModule } from './modules';
import { createCheckoutHistoryReader } from './orders/checkoutLimits';
import { applyOrderInserts } from './orders/orderInserts';
import { applyOrderUpdates } from './orders/orderUpdates';

const IDLE_CONNECTION_SWEEP_INTERVAL_MS = 50;

interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests and jobs in flight, then closes every connection. */
  stop(): Promise<void>;
}

async function closeHttpApp(app: HttpApp): Promise<void> {
  // A keep-alive connection whose request finishes after close() would stay open until its timeout.
  const sweepTimer = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CONNECTION_SWEEP_INTERVAL_MS,
  );
  try {
    await app.close();
  } finally {
    clearInterval(sweepTimer);
  }
}

export async function startServer(
  dependencies: ServerDependencies,
  modules: ServerModule[] = SERVER_MODULES,
): Promise<RunningServer> {
  const { settings, logger, clock } = dependencies;
  const pool = createPool(settings.databaseUrl, logger);
  const db = createDatabase(pool);
  const events = createEventBus(settings.databaseUrl, logger);
  const jobs = createJobQueue(pool, clock, logger);
  const mailer = createMailer(settings);
  const context: ServerContext = {
    ...dependencies,
    db,
    events,
    jobs,
    mailer,
    catalog: createCatalog(db, events),
    findSessionUser: createSessionUserFinder(db, clock),
    readCheckoutHistory: createCheckoutHistoryReader(db, clock),
    insertOrderRows: createBatchedWriter(db, applyOrderInserts),
    updateOrder: createBatchedWriter(db, applyOrderUpdates),
  };

  const app = await createHttpApp(context);

  async function stopServer(): Promise<void> {
    await closeHttpApp(app);
    await jobs.stop();
    await events.stop();
    await db.destroy();
  }

  try {
    await migrateDatabase(db);
    jobs.registerHandler(SEND_MAIL_JOB, mailer.sendMail);
    for (const registerModule of modules) {
      await registerModule(app, context);
    }
    await events.start();
    await jobs.start();
    const url = await app.listen({ host: settings.host, port: settings.port });
    return { url, context, stop: stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
