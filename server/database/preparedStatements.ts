import {
  type CompiledQuery,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
  sql,
} from 'kysely';
import type { Pool, PoolClient } from 'pg';
import type { Database } from './database';

const statementNamesBySql = new Map<string, string>();

function createPreparingClient(client: PoolClient): PostgresPoolClient {
  function runQuery<Row>(
    text: string,
    values: readonly unknown[],
  ): Promise<PostgresQueryResult<Row>>;
  function runQuery<Row>(cursor: PostgresCursor<Row>): never;
  function runQuery(
    text: unknown,
    values: readonly unknown[] = [],
  ): Promise<unknown> {
    if (typeof text !== 'string') {
      throw new Error('Expected SQL text; this pool does not support cursors');
    }
    const name = statementNamesBySql.get(text);
    return client.query({ name, text, values: [...values] });
  }
  return { query: runQuery, release: destroy => client.release(destroy) };
}

/** Kysely cannot name a statement, so this adapter adds the name that makes pg prepare it. */
export function createPreparingPool(pool: Pool): PostgresPool {
  return {
    connect: () => pool.connect().then(createPreparingClient),
    end: () => pool.end(),
  };
}

/**
 * Runs a frequent `query` as a statement that each connection parses and plans once.
 * Its SQL must have few variants, and must not select `*`: a migration that
 * adds a column would make the statement fail on servers that are still running.
 */
export async function executePrepared<Row>(
  db: Database,
  query: { compile(db: Database): CompiledQuery<Row> },
): Promise<Row[]> {
  const compiledQuery = query.compile(db);
  if (!statementNamesBySql.has(compiledQuery.sql)) {
    const name = `statement_${statementNamesBySql.size}`;
    statementNamesBySql.set(compiledQuery.sql, name);
  }
  return (await db.executeQuery(compiledQuery)).rows;
}

/** `ANY(values)` for a prepared statement. The subquery hides the array's length, or PostgreSQL would plan each short array anew. */
export function buildAnyOperand<Value>(
  values: readonly Value[],
  elementType: 'uuid' | 'bytea',
) {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql<Value>`ANY(ARRAY(SELECT unnest(${values}::${arrayType})))`;
}
