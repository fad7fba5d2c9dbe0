import { idParamsSchema } from '../../core/api/common';
import { paymentOptionsSchema } from '../../core/api/payments';
import { requireUser } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { createNotFoundError } from '../http/httpError';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { listPaymentMethods, removeVaultToken } from './savedMethods';

export function registerSavedMethodRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { db, paymentProcessor } = context;

  app.get(
    '/payment-methods',
    {
      config: { access: 'user' },
      schema: {
        summary: 'List saved payment methods and the available payment types',
        response: { 200: paymentOptionsSchema },
      },
    },
    async request => ({
      savedMethods: await listPaymentMethods(db, requireUser(request).id),
      availableTypes: paymentProcessor.publicConfig.availableTypes,
    }),
  );

  app.delete(
    '/payment-methods/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Remove a saved payment method, at the processor too',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const { vaultToken } = await db
        .selectFrom('paymentMethods')
        .select('vaultToken')
        .where('id', '=', request.params.id)
        .where('userId', '=', requireUser(request).id)
        .executeTakeFirstOrThrow(() => createNotFoundError('payment method'));
      await db
        .transaction()
        .execute(transaction =>
          removeVaultToken(context, transaction, vaultToken),
        );
      return reply.status(204).send();
    },
  );
}
