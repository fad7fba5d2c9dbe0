import { HOUR_MS } from '../../core/time';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { registerPeriodicTask } from '../periodicTask';
import { registerPaymentSessionRoutes } from './paymentSessionRoutes';
import { registerSavedMethodRoutes } from './savedMethodRoutes';
import { DELETE_VAULT_TOKEN_JOB } from './savedMethods';
import { registerWebhookRoute } from './webhookRoute';

export async function registerPaymentMethodsModule(
  app: HttpApp,
  context: ServerContext,
): Promise<void> {
  const { db, clock, jobs, paymentProcessor } = context;
  registerSavedMethodRoutes(app, context);
  registerPaymentSessionRoutes(app, context);
  await app.register(async (scope: HttpApp) =>
    registerWebhookRoute(scope, context),
  );

  jobs.registerHandler(DELETE_VAULT_TOKEN_JOB, async ({ vaultToken }) => {
    const { outcome } = await paymentProcessor.deleteVaultToken(vaultToken);
    if (outcome !== 'done') {
      throw new Error(`Vault token deletion had the outcome "${outcome}"`);
    }
  });

  registerPeriodicTask(app, 'delete-payment-sessions', HOUR_MS, async () => {
    await db
      .deleteFrom('paymentSessions')
      .where('expiresAt', '<=', new Date(clock.now()))
      .execute();
  });
}
