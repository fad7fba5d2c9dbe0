import { setTimeout as sleep } from 'node:timers/promises';
import { dropDatabase } from '../../dev/localDatabase';
import { startSmtpInbox } from '../../dev/standIns/smtpInbox';
import { createDatabase, createPool } from '../../server/database/database';
import { createLogger } from '../../server/logger';
import { insertCoupon } from '../support/fixtures';
import { createOrderFixture } from '../support/orders';
import { startPayPalMock } from '../support/paypalMock';
import { createTestDatabase } from '../support/testServer';
import { SERVER_APPLICATION_NAME } from './faultInjection';
import { createServerProcess } from './serverProcess';
import { advanceJobTimes, createFastClock } from './simulatedTime';

const PROCESSOR_TIMEOUT_MS = 500;
const JOB_ADVANCE_INTERVAL_MS = 250;

async function keepJobTimesCurrent(db, signal) {
  let advancedAt = Date.now();
  while (!signal.aborted) {
    await sleep(JOB_ADVANCE_INTERVAL_MS);
    const now = Date.now();
    await advanceJobTimes(db, now - advancedAt);
    advancedAt = now;
  }
}

/** Calls `run` with two server processes on a new database, an SMTP inbox and the PayPal mock, then removes them. */
export async function runInFaultEnvironment(run) {
  const databaseUrl = await createTestDatabase();
  const db = createDatabase(createPool(databaseUrl, createLogger('silent')));
  const inbox = await startSmtpInbox();
  const paypal = await startPayPalMock();
  const serverDatabaseUrl = new URL(databaseUrl);
  serverDatabaseUrl.searchParams.set(
    'application_name',
    SERVER_APPLICATION_NAME,
  );
  const serverOptions = {
    settings: { databaseUrl: serverDatabaseUrl.href, smtpUrl: inbox.url },
    paypalSettings: { ...paypal.settings, timeoutMs: PROCESSOR_TIMEOUT_MS },
    startedAt: Date.now(),
  };
  const clock = createFastClock(serverOptions.startedAt);
  const servers = [
    createServerProcess(serverOptions),
    createServerProcess(serverOptions),
  ];
  const stopController = new AbortController();

  try {
    await Promise.all(servers.map(server => server.start()));
    const { item, manager } = await createOrderFixture({ db, clock });
    const coupon = await insertCoupon({ db }, { firstOrderOnly: true });
    const [result] = await Promise.all([
      run({ db, clock, paypal, servers, item, manager, coupon }).finally(() =>
        stopController.abort(),
      ),
      keepJobTimesCurrent(db, stopController.signal),
    ]);
    return result;
  } finally {
    await Promise.all(servers.map(server => server.kill()));
    await Promise.all([paypal.stop(), inbox.stop(), db.destroy()]);
    await dropDatabase(databaseUrl);
  }
}
