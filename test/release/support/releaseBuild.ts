import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from '../../../scripts/releaseModules';
import { waitUntil } from '../../support/waitUntil';

const START_TIMEOUT_MS = 50_000;

export const runProgram = promisify(execFile);

async function startServerProcess(directory: string, environment) {
  const child = spawn(process.execPath, ['dist/server/main.js'], {
    cwd: directory,
    env: { ...environment, PORT: '0' },
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exitEvent = once(child, 'close');

  const url = await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with ${child.exitCode}: ${output}`);
    }
    return output.match(/listening at (http[^"]+)/)?.[1];
  }, START_TIMEOUT_MS).catch(error => {
    child.kill('SIGKILL');
    throw error;
  });

  return {
    url,
    /** Returns the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}

/** Runs `npm run build` into a temporary directory that holds no source files. */
export async function createReleaseBuild() {
  const directory = await mkdtemp(path.join(tmpdir(), 'preboard-release-'));
  const removeDirectory = () => rm(directory, { recursive: true });
  await runProgram('npm', ['run', 'build', '--', directory], {
    cwd: PROJECT_DIRECTORY,
  }).catch(async error => {
    await removeDirectory();
    throw error;
  });
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
  );

  return {
    directory,
    startServer: environment => startServerProcess(directory, environment),
    createOperator: (environment, email: string) =>
      runProgram(process.execPath, ['dist/server/createOperator.js', email], {
        cwd: directory,
        env: environment,
      }),
    removeDirectory,
  };
}
