import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { type Migration, Migrator, sql } from 'kysely';
import { MIGRATIONS_DIRECTORY } from '../resourcePaths';
import type { Database } from './database';

async function readMigrations(
  directory: string,
): Promise<Record<string, Migration>> {
  const fileNames = await readdir(directory);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    const statements = await readFile(path.join(directory, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction, under Kysely's advisory lock. */
export async function migrateDatabase(
  db: Database,
  directory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => readMigrations(directory) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
}
