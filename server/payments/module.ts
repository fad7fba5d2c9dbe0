import { idParamsSchema } from '../../core/api/common';
import {
  attentionPaymentListSchema,
  attentionPaymentSchema,
  resolvePaymentRequestSchema,
} from '../../core/api/paymentAttention';
import { requireUser } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { loadOrderRecord } from '../orders/orderRecords';
import {
  flagPayment,
  listAttentionPayments,
  resolveAttentionPayment,
  retryAttentionPayment,
} from './paymentAttention';
import { settleOrder } from './settleOrder';
import { enqueueSettlement, SETTLE_ORDER_JOB } from './settleOrderJob';

function registerSettlementJob(context: ServerContext): void {
  const { db, jobs, clock } = context;
  jobs.registerHandler(
    SETTLE_ORDER_JOB,
    async ({ orderId, dueAt }) => {
      // The queue follows PostgreSQL's clock, which may be ahead of this server's.
      if (clock.now() < dueAt) {
        await enqueueSettlement(jobs, db, orderId, dueAt);
      } else {
        await settleOrder(context, await loadOrderRecord(db, orderId));
      }
    },
    ({ orderId }) =>
      flagPayment(
        context,
        orderId,
        'The server failed repeatedly to settle this payment. Its log has the error.',
      ),
  );
}

export function registerPaymentsModule(
  app: HttpApp,
  context: ServerContext,
): void {
  registerSettlementJob(context);

  app.get(
    '/operator/payments',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'List the payments that need attention',
        response: { 200: attentionPaymentListSchema },
      },
    },
    async () => ({ payments: await listAttentionPayments(context.db) }),
  );

  app.post(
    '/operator/payments/:id/retry',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Try a payment again now',
        params: idParamsSchema,
        response: { 200: attentionPaymentSchema },
      },
    },
    request =>
      retryAttentionPayment(
        context,
        requireUser(request).id,
        request.params.id,
      ),
  );

  app.post(
    '/operator/payments/:id/resolve',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Record that a payment was settled at the processor',
        params: idParamsSchema,
        body: resolvePaymentRequestSchema,
        response: { 200: attentionPaymentSchema },
      },
    },
    request =>
      resolveAttentionPayment(
        context,
        requireUser(request).id,
        request.params.id,
        request.body.note,
      ),
  );
}
