import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const VITE_CONFIGS = {
  app: 'dev/app/vite.config.mts',
  console: 'vite.console.config.mts',
  pay: 'vite.payment.config.mts',
  releaseApp: 'vite.app.config.mts',
};
const LOCK_RETRY_DELAY_MS = 3_000;
const LOCK_TIMEOUT_MS = 180_000;

function runViteBuild(name: string, clientsDirectory: string) {
  if (!VITE_CONFIGS[name]) {
    throw new Error(`E2E_CLIENTS names an unknown client "${name}"`);
  }
  return promisify(execFile)(
    'npx',
    [
      'vite',
      'build',
      `--config=${VITE_CONFIGS[name]}`,
      `--outDir=${path.join(clientsDirectory, name)}`,
      '--logLevel=error',
    ],
    { cwd: path.join(__dirname, '../../..') },
  );
}

/** Vite allows one build of a config at a time, so this waits for a concurrent test run's build. */
async function buildClient(name: string, clientsDirectory: string) {
  const deadline = Date.now() + LOCK_TIMEOUT_MS;
  while (true) {
    try {
      return await runViteBuild(name, clientsDirectory);
    } catch (error) {
      const isLocked = String(error).includes('Found another Vite build');
      if (!isLocked || Date.now() > deadline) {
        throw error;
      }
      await sleep(LOCK_RETRY_DELAY_MS);
    }
  }
}

/** Global setup: builds the clients listed in E2E_CLIENTS, or all of them, and returns the teardown. */
export default async function buildClients() {
  const names =
    process.env.E2E_CLIENTS?.split(',') ?? Object.keys(VITE_CONFIGS);
  const directory = await mkdtemp(path.join(tmpdir(), 'preboard-e2e-'));
  const removeDirectory = () => rm(directory, { recursive: true });
  const builds = names.map(name => buildClient(name, directory));
  await Promise.all(builds).catch(async error => {
    await Promise.allSettled(builds);
    await removeDirectory();
    throw error;
  });
  process.env.E2E_CLIENTS_DIRECTORY = directory;
  return removeDirectory;
}
