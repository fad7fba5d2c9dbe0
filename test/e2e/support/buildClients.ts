import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const VITE_CONFIGS = {
  app: 'dev/app/vite.config.mts',
  console: 'vite.console.config.mts',
  pay: 'vite.payment.config.mts',
  releaseApp: 'vite.app.config.mts',
};

function buildClient(name: string, clientsDirectory: string) {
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
