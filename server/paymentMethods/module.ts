import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { registerSavedMethodRoutes } from './savedMethodRoutes';
import { DELETE_VAULT_TOKEN_JOB } from './savedMethods';

export function registerPaymentMethodsModule(
  app: HttpApp,
  context: ServerContext,
): void {
  const { jobs, paymentProcessor } = context;
  registerSavedMethodRoutes(app, context);

  jobs.registerHandler(DELETE_VAULT_TOKEN_JOB, async ({ vaultToken }) => {
    const { outcome } = await paymentProcessor.deleteVaultToken(vaultToken);
    if (outcome !== 'done') {
      throw new Error(`Vault token deletion had outcome "${outcome}"`);
    }
  });
}
