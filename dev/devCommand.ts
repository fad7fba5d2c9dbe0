import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { prepareDevDatabase } from './devServer';
import { buildDatabaseUrl } from './localDatabase';

const DEFAULT_PORT = 4000;
const CACHE_DIRECTORY = path.join(__dirname, '../.cache');

/** Reads HOST, PORT and DATABASE_URL. */
export function readDevEnvironment() {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 1 || port > 65_532) {
    throw new Error(
      `PORT must be an integer from 1 to 65532, not "${process.env.PORT}".`,
    );
  }
  return {
    host: process.env.HOST || '127.0.0.1',
    port,
    databaseUrl: process.env.DATABASE_URL || buildDatabaseUrl('preboard_dev'),
    logLevel: process.env.LOG_LEVEL || 'warn',
  };
}

/** Prepares the database, and returns the path of the payment stand-in's ledger for it. */
export async function prepareDevState(databaseUrl: string): Promise<string> {
  console.log(
    'Preparing the database. The first run also draws the sample pictures.',
  );
  const { wasEmpty } = await prepareDevDatabase(databaseUrl);
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const paymentStatePath = path.join(
    CACHE_DIRECTORY,
    `payments-${databaseName}.jsonl`,
  );
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  if (wasEmpty) {
    await rm(paymentStatePath, { force: true });
  }
  return paymentStatePath;
}

/** Runs `start`, then the function it returns on SIGINT or SIGTERM. A start-up error is printed without its stack. */
export async function runDevCommand(
  start: () => Promise<() => Promise<unknown>>,
): Promise<void> {
  try {
    const stop = await start();
    await new Promise(resolve =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );
    await stop();
    process.exit(0);
  } catch (error) {
    const { message, cause } = error as Error;
    console.error(`\n${message}${cause ? `: ${cause}` : ''}\n`);
    process.exit(1);
  }
}
