import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { instantSchema } from '../../core/api/common';
import type { ServerContext } from '../../server/context';
import type { Database } from '../../server/database/database';
import { handleError } from '../../server/http/errorHandler';
import { compileValidator } from '../../server/http/validation';
import type { AdjustableClock } from '../standIns/adjustableClock';
import type { SmtpInbox } from '../standIns/smtpInbox';
import type { FaultInjector } from './faultInjector';

const MAX_LISTED_LOGINS = 20;
const MAX_DELAY_MS = 600_000;

const clockRequestSchema = z.object({
  now: z.union([instantSchema, z.int().min(0).max(Date.UTC(9999, 0))], {
    error: 'Give "now" as an ISO 8601 instant or as epoch milliseconds.',
  }),
});
const faultsRequestSchema = z.object({
  delayMs: z.number().min(0).max(MAX_DELAY_MS).default(0),
  fail: z.boolean().default(false),
});

interface DeskOptions {
  port: number;
  context: ServerContext;
  clock: AdjustableClock;
  inbox: SmtpInbox;
  faultInjector: FaultInjector;
  listPayments(): unknown;
}

function listStaffLogins(db: Database) {
  return db
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.id', 'staffMembers.userId')
    .leftJoin('restaurants', 'restaurants.id', 'staffMembers.restaurantId')
    .select(['email', 'role', 'restaurants.name as restaurantName'])
    .orderBy('role', 'desc')
    .orderBy('email')
    .limit(MAX_LISTED_LOGINS)
    .execute();
}

/** The dev desk: a page and routes that expose the stand-ins. */
export async function startDesk(options: DeskOptions) {
  const { clock, inbox, faultInjector } = options;
  const { db, settings } = options.context;
  const app = Fastify({
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  await app.register(fastifyStatic, {
    root: [path.join(__dirname, 'page'), path.join(__dirname, '../../assets')],
  });

  const getClockState = () => ({ now: new Date(clock.now()).toISOString() });

  app.get(
    '/mail',
    { schema: { querystring: z.object({ to: z.string().optional() }) } },
    async request =>
      inbox
        .listMessages(request.query.to)
        .map(({ to, subject, text }) => ({ to, subject, text })),
  );
  app.get('/payments', async () => options.listPayments());
  app.post(
    '/clock',
    { schema: { body: clockRequestSchema } },
    async request => {
      await clock.setTime(db, new Date(request.body.now).getTime());
      return getClockState();
    },
  );
  app.post(
    '/faults',
    { schema: { body: faultsRequestSchema } },
    async request => {
      faultInjector.setFaults(request.body);
      return request.body;
    },
  );
  app.get('/state', async () => ({
    ...getClockState(),
    faults: faultInjector.getFaults(),
    appUrl: settings.appUrl,
    consoleUrl: settings.consoleUrl,
    logins: await listStaffLogins(db),
  }));

  const url = await app.listen({ host: settings.host, port: options.port });
  return { url, stop: () => app.close() };
}
