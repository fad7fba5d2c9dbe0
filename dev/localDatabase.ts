import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const INVALID_CATALOG_NAME = '3D000';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** The URL of `databaseName` on DATABASE_URL's server, or else on the local one. */
export function buildDatabaseUrl(databaseName: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return replaceDatabaseName(
    process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432`,
    databaseName,
  );
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function runQuery(databaseUrl: string, text: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(text);
  } finally {
    await client.end();
  }
}

function createSetupError(databaseUrl: string, error: NodeJS.ErrnoException) {
  const { host, username } = new URL(databaseUrl);
  const reason = error.message || error.code;
  return new Error(
    `Cannot use PostgreSQL at ${host} as "${username}": ${reason}\n` +
      'Start PostgreSQL, or set DATABASE_URL to a server and a role that may create databases, ' +
      'such as postgres://user:password@127.0.0.1:5432/preboard_dev',
  );
}

function runMaintenanceQuery(databaseUrl: string, text: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  return runQuery(maintenanceUrl, text).catch(error => {
    throw createSetupError(databaseUrl, error);
  });
}

/** `templateUrl` must be on the same server and have no open connections. */
export function cloneDatabase(
  templateUrl: string,
  databaseUrl: string,
): Promise<void> {
  const name = getQuotedName(databaseUrl);
  const templateName = getQuotedName(templateUrl);
  return runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`,
  );
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runQuery(databaseUrl, 'SELECT 1').catch(error => {
    if (error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME) {
      const templateUrl = replaceDatabaseName(databaseUrl, 'template0');
      return cloneDatabase(templateUrl, databaseUrl);
    }
    throw createSetupError(databaseUrl, error);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
