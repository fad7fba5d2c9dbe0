import { setMaxListeners } from 'node:events';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { HttpApp } from '../../server/http/httpApp';

// The built clients stay reachable, as an installed app would.
const CLIENT_FILE_PATH = /^\/(app|console|pay)\//;

interface Faults {
  delayMs: number;
  fail: boolean;
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;

/** Makes the API slow or unreachable. */
export function createFaultInjector() {
  let faults: Faults = { delayMs: 0, fail: false };
  const upgradedSockets = new Set<Duplex>();

  return {
    getFaults: () => faults,

    setFaults(newFaults: Faults): void {
      faults = newFaults;
      if (faults.fail) {
        upgradedSockets.forEach(socket => socket.destroy());
      }
    },

    registerModule(app: HttpApp): void {
      const shutdownController = new AbortController();
      const { signal } = shutdownController;
      setMaxListeners(Infinity, signal);
      app.addHook('preClose', async () => shutdownController.abort());
      app.server.on('upgrade', (_request, socket) => {
        upgradedSockets.add(socket);
        socket.once('close', () => upgradedSockets.delete(socket));
      });

      app.addHook('onRequest', (request, reply, done) => {
        const { delayMs, fail } = faults;
        if ((!fail && delayMs === 0) || CLIENT_FILE_PATH.test(request.url)) {
          return done();
        }
        const dropConnection = () => {
          reply.hijack();
          request.socket.destroy();
        };
        if (fail) {
          return dropConnection();
        }
        sleep(delayMs, undefined, { signal }).then(done, dropConnection);
      });
    },
  };
}
