import { APP_BASE_PATH } from '../../core/links';
import { MINUTE_MS } from '../../core/time';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { registerPeriodicTask } from '../periodicTask';
import { listWebClients } from './clientPolicies';
import { deleteExpiredRows } from './deleteExpiredRows';
import { registerHealthRoutes } from './healthRoutes';
import { registerMonitoring } from './monitoring';
import { registerWebClients } from './webClients';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

export async function registerOperationsModule(
  app: HttpApp,
  context: ServerContext,
): Promise<void> {
  const { db, clock, settings } = context;
  registerHealthRoutes(app, context);
  registerMonitoring(app);
  registerPeriodicTask(app, 'delete-expired-rows', CLEANUP_INTERVAL_MS, () =>
    deleteExpiredRows(db, clock.now()),
  );

  if (settings.clientsDirectory) {
    const clients = listWebClients(settings);
    await registerWebClients(app, clients, settings.clientsDirectory);
    app.get(
      '/',
      { config: { access: 'public' }, schema: { hide: true } },
      (_request, reply) => reply.redirect(`${APP_BASE_PATH}/`),
    );
  }
}
