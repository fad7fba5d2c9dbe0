import { existsSync } from 'node:fs';
import { createLogger } from './logger';

/** A usage or configuration error. Its message is printed without a stack. */
export class CommandError extends Error {}

function exitWithError(error: unknown): never {
  if (error instanceof CommandError) {
    console.error(error.message);
  } else {
    // Node's own report would print every property of the error, unredacted.
    createLogger('fatal').fatal({ err: error }, 'Exiting after a fatal error');
  }
  process.exit(1);
}

/** Runs a production entry point. Variables that are already set take precedence over the .env file. */
export function runCommand(command: () => Promise<void>): void {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  process.on('uncaughtException', exitWithError);
  command().catch(exitWithError);
}
