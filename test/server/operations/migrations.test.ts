import { cp, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase } from '../../../dev/localDatabase';
import { findOrCreateUser } from '../../../server/account/users';
import { createDatabase, createPool } from '../../../server/database/database';
import { migrateDatabase } from '../../../server/database/migrate';
import { createLogger } from '../../../server/logger';
import { MIGRATIONS_DIRECTORY } from '../../../server/resourcePaths';
import { readTablesAsText } from '../../support/databaseText';
import { createTestDatabase, startTestServer } from '../../support/testServer';

const ADD_COLUMN = "ALTER TABLE users ADD locale text DEFAULT 'en';";

let databaseUrl;
let db;

beforeEach(async () => {
  databaseUrl = await createTestDatabase();
  db = createDatabase(createPool(databaseUrl, createLogger('silent')));
});
afterEach(async () => {
  await db.destroy();
  await dropDatabase(databaseUrl);
});

test('servers that start together apply each migration once', async () => {
  const servers = await Promise.all(
    [1, 2, 3].map(() => startTestServer({ settings: { databaseUrl } })),
  );
  await Promise.all(servers.map(server => server.stop()));

  const rows = await db
    .selectFrom('kyselyMigration')
    .select('name')
    .orderBy('name')
    .execute();
  expect(rows.map(row => `${row.name}.sql`)).toEqual(
    await readdir(MIGRATIONS_DIRECTORY),
  );
});

describe('a later release', () => {
  beforeEach(async () => {
    await migrateDatabase(db);
    await findOrCreateUser(db, 'traveler@preboard.test');
  });

  async function applyNextMigration(statements) {
    const directory = await mkdtemp(
      path.join(tmpdir(), 'preboard-migrations-'),
    );
    await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
    await writeFile(path.join(directory, '999_next.sql'), statements);
    await migrateDatabase(db, directory).finally(() =>
      rm(directory, { recursive: true }),
    );
  }

  test('its migration keeps existing rows', async () => {
    await applyNextMigration(ADD_COLUMN);

    expect(
      await db.selectFrom('users').select(['email', 'locale']).execute(),
    ).toEqual([{ email: 'traveler@preboard.test', locale: 'en' }]);
  });

  test('a failed migration changes nothing', async () => {
    const tablesBefore = await readTablesAsText(db);

    await expect(
      applyNextMigration(`${ADD_COLUMN} SELECT 1 / 0;`),
    ).rejects.toThrow('Database migration failed');

    expect(await readTablesAsText(db)).toEqual(tablesBefore);
  });

  test('an older release refuses its database', async () => {
    await applyNextMigration(ADD_COLUMN);

    await expect(
      startTestServer({ settings: { databaseUrl } }),
    ).rejects.toThrow('Database migration failed');
  });
});
