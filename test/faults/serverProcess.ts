import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ENTRY_PATH = path.join(__dirname, 'serverEntry.ts');

/** A server in a child process that can be killed and started again. */
export function createServerProcess(options: object) {
  let child: ChildProcess | undefined;
  let url: string | null = null;
  let crashCount = 0;

  return {
    /** Null while the server is down. */
    getUrl: () => url,
    /** Exits that `kill` did not cause. */
    getCrashCount: () => crashCount,

    start() {
      return new Promise<void>((resolve, reject) => {
        child = fork(ENTRY_PATH, [JSON.stringify(options)], {
          execArgv: ['--import', 'tsx'],
        });
        child.once('message', serverUrl => {
          url = String(serverUrl);
          resolve();
        });
        child.once('exit', (exitCode, signal) => {
          url = null;
          crashCount += signal === 'SIGKILL' ? 0 : 1;
          reject(new Error(`The server exited with ${signal ?? exitCode}`));
        });
      });
    },

    async kill() {
      url = null;
      if (child?.kill('SIGKILL')) {
        await once(child, 'exit');
      }
    },
  };
}
