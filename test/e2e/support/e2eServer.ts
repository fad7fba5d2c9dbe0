import { prepareDevDatabase, startDevServer } from '../../../dev/devServer';
import {
  cloneDatabase,
  createDatabaseIfMissing,
  dropDatabase,
} from '../../../dev/localDatabase';
import { findFreePort } from '../../../dev/ports';
import { createApiClient } from '../../support/apiClient';
import { signInByEmailCode } from '../../support/signIn';
import {
  buildTestDatabaseUrl,
  DEFAULT_TEST_TIME,
} from '../../support/testServer';

export type E2eServer = Awaited<ReturnType<typeof startE2eServer>>;

/** A seeded database, with the job queue installed, for each test to clone. */
export async function createTemplateDatabase() {
  const databaseUrl = buildTestDatabaseUrl();
  await prepareDevDatabase(databaseUrl);
  const server = await startDevServer({
    settings: { databaseUrl },
    deskPort: 0,
  });
  await server.stop();
  return databaseUrl;
}

/** The dev server on a clone of `templateUrl`, or on an empty database. It also fits test/support's helpers. */
export async function startE2eServer(templateUrl: string | null) {
  const databaseUrl = buildTestDatabaseUrl();
  await (templateUrl
    ? cloneDatabase(templateUrl, databaseUrl)
    : createDatabaseIfMissing(databaseUrl));
  const server = await startDevServer({
    settings: {
      databaseUrl,
      port: await findFreePort(),
      clientsDirectory: process.env.E2E_CLIENTS_DIRECTORY,
    },
    deskPort: 0,
    initialTime: Date.parse(DEFAULT_TEST_TIME),
  });
  const url = server.context.settings.publicUrl;
  const desk = createApiClient(server.deskUrl);

  return {
    ...server,
    url,
    desk,
    databaseUrl,
    db: server.context.db,
    guest: createApiClient(url),
    signIn: (email: string) =>
      signInByEmailCode({ url, inbox: server.inbox }, email),
    /** Newest first. */
    listMail: (to?: string) => server.inbox.listMessages(to),
    listPayments: async () => (await desk.get('/payments')).body,
    setTime: (time: string | number) =>
      desk.post('/clock', { now: new Date(time).getTime() }),
    setFaults: (faults: { delayMs?: number; fail?: boolean }) =>
      desk.post('/faults', faults),
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
