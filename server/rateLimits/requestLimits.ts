import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import { MINUTE_MS } from '../../core/time';
import type { ServerContext } from '../context';
import type { HttpError } from '../http/httpError';
import { registerPeriodicTask } from '../periodicTask';
import {
  createRateLimitError,
  getWindowEnd,
  incrementCounters,
} from './counters';

const SYNC_INTERVAL_MS = 1_000;

function createWindow(end: number) {
  return {
    end,
    /** Every server's hits as of the last sync, plus `unsyncedHits`. */
    totalHits: new Map<string, number>(),
    unsyncedHits: new Map<string, number>(),
  };
}

function incrementEntry(counts: Map<string, number>, key: string): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

/** Counts in memory and merges with the other servers in batches, so no request waits for the database. */
function createRequestCounter({ db, clock }: ServerContext) {
  let currentWindow = createWindow(0);

  return {
    /** Returns the 429 once `key` has exceeded `maxHitCount` in this minute. */
    recordHit(key: string, maxHitCount: number): HttpError | undefined {
      const now = clock.now();
      const windowEnd = getWindowEnd(now, MINUTE_MS);
      if (windowEnd !== currentWindow.end) {
        currentWindow = createWindow(windowEnd);
      }
      incrementEntry(currentWindow.unsyncedHits, key);
      return incrementEntry(currentWindow.totalHits, key) > maxHitCount
        ? createRateLimitError('requests', windowEnd - now)
        : undefined;
    },

    async syncHits(): Promise<void> {
      const { end, totalHits, unsyncedHits } = currentWindow;
      if (unsyncedHits.size === 0) {
        return;
      }
      const batch = new Map(unsyncedHits);
      unsyncedHits.clear();
      for (const [key, total] of await incrementCounters(db, batch, end)) {
        totalHits.set(key, total + (unsyncedHits.get(key) ?? 0));
      }
    },
  };
}

/** Call after `registerAccessControl`: the IP limit runs before its hook and the user limit after it. */
export function registerRequestLimits(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const { requestsPerIp, requestsPerUser } = context.settings.rateLimits;
  const counter = createRequestCounter(context);

  const limitByIp: onRequestHookHandler = (request, _reply, done) =>
    done(counter.recordHit(`ip:${request.ip}`, requestsPerIp));
  const limitByUser: onRequestHookHandler = ({ user }, _reply, done) =>
    done(
      user ? counter.recordHit(`user:${user.id}`, requestsPerUser) : undefined,
    );

  app.addHook('onRoute', route => {
    if (!route.config?.isLightweight) {
      route.onRequest = [limitByIp, route.onRequest ?? [], limitByUser].flat();
    }
  });
  registerPeriodicTask(
    app,
    'sync-request-counters',
    SYNC_INTERVAL_MS,
    counter.syncHits,
  );
}
