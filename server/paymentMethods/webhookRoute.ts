import * as z from 'zod';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { flagPayment } from '../payments/paymentAttention';
import { retryPaymentNow } from '../payments/settleOrder';
import type { ProcessorEvent } from './paymentApprovals';
import { removeVaultToken, savePaymentMethod } from './savedMethods';
import { unwrapProcessorResult } from './unwrapProcessorResult';

function findPayment(
  { db }: ServerContext,
  column: 'processorReference' | 'captureId',
  value: string,
) {
  return db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'payments.orderId')
    .select(['orderId', 'userId', 'type', 'label', 'last4', 'state'])
    .where(column, '=', value)
    .executeTakeFirst();
}

function handleMethodRemoved(context: ServerContext, vaultToken: string) {
  return context.db
    .transaction()
    .execute(transaction => removeVaultToken(context, transaction, vaultToken));
}

async function handleMethodSaved(
  context: ServerContext,
  processorReference: string,
  vaultToken: string,
) {
  const payment = await findPayment(
    context,
    'processorReference',
    processorReference,
  );
  if (!payment) {
    return;
  }
  const { userId, type, label, last4 } = payment;
  if (userId) {
    const method = { userId, type, label, last4, vaultToken };
    await savePaymentMethod(context.db, method);
  } else {
    // The account was deleted before the processor finished saving.
    await handleMethodRemoved(context, vaultToken);
  }
}

async function handlePaymentChanged(
  context: ServerContext,
  processorReference: string,
) {
  const payment = await findPayment(
    context,
    'processorReference',
    processorReference,
  );
  if (payment) {
    await retryPaymentNow(context, payment.orderId);
  }
}

async function handleCaptureReturned(
  context: ServerContext,
  captureId: string,
) {
  const payment = await findPayment(context, 'captureId', captureId);
  if (payment?.state === 'captured') {
    await flagPayment(
      context,
      payment.orderId,
      'The processor reports a refund or chargeback that Preboard did not make.',
    );
  } else if (payment) {
    await retryPaymentNow(context, payment.orderId);
  }
}

/** Idempotent, since the processor may deliver an event twice or out of order. */
async function handleEvent(context: ServerContext, event: ProcessorEvent) {
  switch (event.type) {
    case 'payment_changed':
      return handlePaymentChanged(context, event.processorReference);
    case 'capture_returned':
      return handleCaptureReturned(context, event.captureId);
    case 'method_saved':
      return handleMethodSaved(
        context,
        event.processorReference,
        event.vaultToken,
      );
    case 'method_removed':
      return handleMethodRemoved(context, event.vaultToken);
  }
}

/** `scope` must be an encapsulated plugin, since this replaces its JSON parser. */
export function registerWebhookRoute(
  scope: HttpApp,
  context: ServerContext,
): void {
  // The signature covers the exact bytes, so the body stays a string.
  scope.removeContentTypeParser('application/json');
  scope.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  scope.post(
    '/payment-webhook',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Receive a signed event from the payment processor',
        body: z.string('Send the event as JSON.'),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ headers, body }, reply) => {
      const event = unwrapProcessorResult(
        await context.paymentProcessor.verifyWebhook(headers, body),
      );
      await handleEvent(context, event);
      return reply.status(204).send();
    },
  );
}
