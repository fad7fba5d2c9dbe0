import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';
import type { AccountTables } from '../account/tables';
import type { CatalogTables } from '../catalog/tables';
import type { AdministrationTables } from '../operator/tables';
import type { OrderTables } from '../orders/tables';
import type { PaymentMethodTables } from '../paymentMethods/tables';
import type { PlanTables } from '../plans/tables';
import { createPreparingPool } from './preparedStatements';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 8_000;
// Starting parallel workers or the JIT compiler takes longer than any of the server's queries.
const SESSION_SETTINGS =
  'SET max_parallel_workers_per_gather = 0; SET jit = off';
const UNIQUE_VIOLATION = '23505';

export type Tables = AccountTables &
  AdministrationTables &
  CatalogTables &
  OrderTables &
  PaymentMethodTables &
  PlanTables;

/** The pool or an open transaction. */
export type Database = Kysely<Tables>;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    onConnect: client => client.query(SESSION_SETTINGS),
  });
  // pg emits 'error' on a dropped connection, which ends the process when nothing listens.
  pool.on('error', error =>
    logger.debug({ err: error }, 'Idle database connection removed'),
  );
  pool.on('connect', client => {
    client.on('error', error =>
      logger.warn({ err: error }, 'Database connection lost'),
    );
  });
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isUniqueViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraintName
  );
}
