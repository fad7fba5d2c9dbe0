import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { dropDatabase } from '../../../dev/localDatabase';
import { createDatabase, createPool } from '../../../server/database/database';
import { migrateDatabase } from '../../../server/database/migrate';
import { createLogger } from '../../../server/logger';
import { MIGRATIONS_DIRECTORY } from '../../../server/resourcePaths';
import { readTablesAsText } from '../../support/databaseText';
import { createSignedInUser } from '../../support/fixtures';
import { createTestDatabase, startTestServer } from '../../support/testServer';

const RELEASE_MIGRATION_COUNT = 7;
const RELEASE_ROWS_PATH = path.join(__dirname, 'release-1.0.0.sql');

let databaseUrl, rowsBefore, server, manager;

async function restoreReleaseDatabase(db) {
  const directory = await mkdtemp(path.join(tmpdir(), 'preboard-migrations-'));
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const name of fileNames.slice(0, RELEASE_MIGRATION_COUNT)) {
    await cp(path.join(MIGRATIONS_DIRECTORY, name), path.join(directory, name));
  }
  await migrateDatabase(db, directory);
  await rm(directory, { recursive: true });
  await sql.raw(await readFile(RELEASE_ROWS_PATH, 'utf8')).execute(db);
}

/** Omits the empty tables. */
async function readRowsByTable(db) {
  return Object.fromEntries(
    Object.entries(await readTablesAsText(db))
      .filter(([, text]) => text)
      .map(([name, text]) => [
        name,
        text.split('\n').map(line => JSON.parse(line)),
      ]),
  );
}

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  const db = createDatabase(createPool(databaseUrl, createLogger('silent')));
  await restoreReleaseDatabase(db);
  rowsBefore = await readRowsByTable(db);
  await db.destroy();

  server = await startTestServer({ settings: { databaseUrl } });
  manager = await createSignedInUser(server, 'manager@preboard.test');
});
afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

describe('after an upgrade from 1.0.0', () => {
  test('every row keeps its values', async () => {
    expect(rowsBefore.orders).toHaveLength(1);
    expect(await readRowsByTable(server.db)).toMatchObject(rowsBefore);
  });

  test('staff find an existing restaurant', async () => {
    const { body } = await manager.get('/partner/restaurants?query=zoes+cafe');

    expect(body.restaurants).toMatchObject([{ name: "Zoë's Café" }]);
  });

  test('the payments CSV lists an existing charge and its refund', async () => {
    const [{ id }] = rowsBefore.restaurants;
    const { body } = await manager.get(
      `/partner/restaurants/${id}/reports/payments.csv?from=2027-01-11&to=2027-01-11`,
    );

    const captureId = rowsBefore.payments[0].capture_id;
    const payment = { Method: 'Card', 'Capture ID': captureId };
    expect(
      Papa.parse(String(body), { header: true, skipEmptyLines: true }).data,
    ).toMatchObject([
      { ...payment, Type: 'Sale', Total: '13.07', 'Refund reason': '' },
      {
        ...payment,
        Type: 'Refund',
        Total: '-13.07',
        'Refund reason': 'Out of stock',
      },
    ]);
  });
});
