import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { type Migration, Migrator, sql } from 'kysely';
import { MIGRATIONS_DIRECTORY } from '../resourcePaths';
import type { Database } from './database';

async function readMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    const statements = await readFile(
      path.join(MIGRATIONS_DIRECTORY, fileName),
      'utf8',
    );
    migrations[path.basename(fileName, '.sql')] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction, under Kysely's advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: readMigrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
}
