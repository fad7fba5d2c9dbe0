import { sql } from 'kysely';
import { dropDatabase } from '../../../dev/localDatabase';
import { findFreePort } from '../../../dev/ports';
import { startSmtpInbox } from '../../../dev/standIns/smtpInbox';
import { SEND_MAIL_JOB } from '../../../server/mail/sendMailJob';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { createSignedInUser } from '../../support/fixtures';
import { createTestDatabase, startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const MAIL = { to: 'traveler@preboard.test', subject: 'Ready', text: 'Ready' };

describe('PostgreSQL outage', () => {
  let databaseUrl;
  let proxy;
  let server;
  let traveler;

  beforeAll(async () => {
    databaseUrl = await createTestDatabase();
    proxy = await startDatabaseProxy(databaseUrl);
    server = await startTestServer({
      settings: { databaseUrl: proxy.databaseUrl, logLevel: 'silent' },
    });
    traveler = await createSignedInUser(server);
  });
  afterAll(async () => {
    await server.stop();
    await proxy.stop();
    await dropDatabase(databaseUrl);
  });

  async function getStatusDuringOutage(url) {
    await proxy.stop();
    const { status } = await traveler.get(url);
    await proxy.restart();
    await waitUntil(async () => (await traveler.get('/health')).status === 200);
    return status;
  }

  test.each([
    ['/account', 503],
    ['/health', 503],
    ['/ping', 204],
  ])('%s answers %i during it', async (url, expectedStatus) => {
    expect(await getStatusDuringOutage(url)).toBe(expectedStatus);
  });

  test('jobs run again after it', async () => {
    await getStatusDuringOutage('/account');

    await server.context.jobs.enqueue(server.db, SEND_MAIL_JOB, MAIL);

    const mail = await waitUntil(() => server.inbox.listMessages(MAIL.to)[0]);
    expect(mail.subject).toBe(MAIL.subject);
  });
});

describe('SMTP outage', () => {
  let server;
  let smtpPort;
  let inbox;

  beforeAll(async () => {
    smtpPort = await findFreePort();
    server = await startTestServer({
      settings: { smtpUrl: `smtp://127.0.0.1:${smtpPort}`, logLevel: 'silent' },
    });
  });
  afterEach(async () => {
    await inbox?.stop();
    inbox = undefined;
  });
  afterAll(() => server.stop());

  const requestCode = () =>
    server.guest.post('/auth/email-code', { email: MAIL.to });

  test('a sign-in reports that no code was sent', async () => {
    expect(await requestCode()).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  test('failed sends do not use up the send limit', async () => {
    await Promise.all(Array.from({ length: 5 }, requestCode));

    inbox = await startSmtpInbox(smtpPort);

    expect((await requestCode()).status).toBe(200);
  });

  test('queued mail is delivered after it', async () => {
    await server.context.jobs.enqueue(server.db, SEND_MAIL_JOB, MAIL);
    const failedJobsQuery = sql`SELECT id FROM pgboss.job WHERE state = 'retry'`;
    await waitUntil(
      async () => (await failedJobsQuery.execute(server.db)).rows[0],
    );

    inbox = await startSmtpInbox(smtpPort);

    const mail = await waitUntil(() => inbox.listMessages(MAIL.to)[0]);
    expect(mail.subject).toBe(MAIL.subject);
  });
});

test('shutdown finishes a request in flight', async () => {
  const server = await startTestServer();
  const traveler = await createSignedInUser(server);
  const lockHolder = await server.db.startTransaction().execute();
  await lockHolder.selectFrom('users').select('id').forUpdate().execute();
  const pendingResponse = traveler.patch('/account', { name: 'In flight' });
  const blockedSessionsQuery = sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'update "users"%'
  `;
  await waitUntil(
    async () => (await blockedSessionsQuery.execute(server.db)).rows[0],
  );

  const shutdown = server.stop();
  await waitUntil(() =>
    server.guest.get('/ping').then(
      () => false,
      () => true,
    ),
  );
  await lockHolder.commit().execute();

  expect((await pendingResponse).body.name).toBe('In flight');
  await shutdown;
});
