import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import type { HttpApp } from '../http/httpApp';
import { createUnavailableError } from '../http/httpError';
import { NO_CONTENT_RESPONSE } from '../http/responses';

const DATABASE_PROBE_TIMEOUT_MS = 3_000;

function probeDatabase(db: Database): Promise<boolean> {
  return Promise.race([
    sql`SELECT 1`.execute(db).then(
      () => true,
      () => false,
    ),
    sleep(DATABASE_PROBE_TIMEOUT_MS, false, { ref: false }),
  ]);
}

export function registerHealthRoutes(
  app: HttpApp,
  { db, events }: ServerContext,
): void {
  app.get(
    '/ping',
    {
      config: { access: 'public', isLightweight: true },
      schema: {
        summary: 'Liveness: answer without using the database',
        response: NO_CONTENT_RESPONSE,
      },
    },
    (_request, reply) =>
      reply.header('cache-control', 'no-store').status(204).send(),
  );

  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Readiness: answer 503 while the database is unreachable',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (_request, reply) => {
      if (!events.isListening() || !(await probeDatabase(db))) {
        throw createUnavailableError();
      }
      return reply.header('cache-control', 'no-store').send({ status: 'ok' });
    },
  );
}
