import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** The URL of `databaseName` on DATABASE_URL's server, or else on the local one. */
export function buildDatabaseUrl(databaseName: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(
    process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432`,
  );
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
) {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${url.host} as "${url.username}": ${String(
        error,
      )}\n` +
        'Start PostgreSQL, or set DATABASE_URL to a server and a role that may create databases, ' +
        'such as postgres://user:password@127.0.0.1:5432/preboard_dev',
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `CREATE DATABASE ${escapeIdentifier(
        name,
      )} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(
      getDatabaseName(databaseUrl),
    )} WITH (FORCE)`,
  );
}
