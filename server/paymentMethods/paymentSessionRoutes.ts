import { randomUUID } from 'node:crypto';
import { idParamsSchema } from '../../core/api/common';
import {
  createPaymentSessionRequestSchema,
  paymentApprovalSchema,
  paymentPageDetailsSchema,
  paymentSessionSchema,
  type CreatePaymentSessionRequest,
  type PaymentApproval,
  type PaymentSession,
} from '../../core/api/payments';
import { buildPaymentPageUrl } from '../../core/paymentLinks';
import { canSavePaymentType } from '../../core/paymentTypes';
import { MINUTE_MS } from '../../core/time';
import { requireUser } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { createNotFoundError, HttpError } from '../http/httpError';
import { consumeRateLimit } from '../rateLimits/counters';
import { UNAVAILABLE_TYPE_REFUSAL } from './paymentApprovals';
import { unwrapProcessorResult } from './unwrapProcessorResult';

const SESSION_LIFETIME_MS = 30 * MINUTE_MS;
// Bounds how many stolen cards one account can test.
const SESSION_RATE_LIMIT = { maxHitCount: 15, windowMs: 15 * MINUTE_MS };

async function createPaymentSession(
  { db, clock, paymentProcessor, settings }: ServerContext,
  userId: string,
  request: CreatePaymentSessionRequest,
): Promise<PaymentSession> {
  const { type, amountCents } = request;
  if (!paymentProcessor.publicConfig.availableTypes.includes(type)) {
    const { code, message } = UNAVAILABLE_TYPE_REFUSAL;
    throw new HttpError(422, code, message);
  }
  await consumeRateLimit(
    db,
    { key: `payment-sessions:${userId}`, ...SESSION_RATE_LIMIT },
    'payment attempts',
    clock.now(),
  );

  const id = randomUUID();
  const saveMethod = request.saveMethod && canSavePaymentType(type);
  const { processorReference } = unwrapProcessorResult(
    await paymentProcessor.createPayment(
      { userId, type, amountCents },
      {
        saveMethod,
        returnUrl: buildPaymentPageUrl(settings.publicUrl, id, 'approved'),
        cancelUrl: buildPaymentPageUrl(settings.publicUrl, id, 'cancelled'),
      },
    ),
  );
  await db
    .insertInto('paymentSessions')
    .values({
      id,
      userId,
      type,
      amountCents,
      saveMethod,
      processorReference,
      expiresAt: new Date(clock.now() + SESSION_LIFETIME_MS),
    })
    .execute();
  return { id, pageUrl: buildPaymentPageUrl(settings.publicUrl, id) };
}

/** Throws a 404 for an expired session, and for one that `userId`, if given, does not own. */
async function loadPaymentSession(
  { db, clock }: ServerContext,
  sessionId: string,
  userId?: string,
) {
  const session = await db
    .selectFrom('paymentSessions')
    .selectAll()
    .where('id', '=', sessionId)
    .where('expiresAt', '>', new Date(clock.now()))
    .executeTakeFirst();
  if (!session || (userId && session.userId !== userId)) {
    throw new HttpError(
      404,
      'payment_session_expired',
      'The payment page expired, and you were not charged. Please pay again.',
    );
  }
  return session;
}

async function getPaymentApproval(
  context: ServerContext,
  userId: string,
  sessionId: string,
): Promise<PaymentApproval> {
  const session = await loadPaymentSession(context, sessionId, userId);
  const token = session.processorReference;
  const result = await context.paymentProcessor.verifyApproval(session, token);
  if (result.outcome === 'refused') {
    return { state: 'failed', message: result.message };
  }
  return unwrapProcessorResult(result)
    ? { state: 'approved', token }
    : { state: 'not_approved' };
}

export function registerPaymentSessionRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { clientId, environment, applePayDomainAssociation } =
    context.paymentProcessor.publicConfig;

  app.post(
    '/payment-sessions',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Start a payment that the user approves on the payment page',
        body: createPaymentSessionRequestSchema,
        response: { 200: paymentSessionSchema },
      },
    },
    request =>
      createPaymentSession(context, requireUser(request).id, request.body),
  );

  // Public, as the payment page has only the session's random id. Only the owner can spend the approval.
  app.get(
    '/payment-sessions/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get what the payment page needs to show a session',
        params: idParamsSchema,
        response: { 200: paymentPageDetailsSchema },
      },
    },
    async (request, reply) => {
      const session = await loadPaymentSession(context, request.params.id);
      reply.header('cache-control', 'no-store');
      return { ...session, clientId, environment };
    },
  );

  app.get(
    '/payment-sessions/:id/approval',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Ask the processor whether the user approved a session',
        params: idParamsSchema,
        response: { 200: paymentApprovalSchema },
      },
    },
    request =>
      getPaymentApproval(context, requireUser(request).id, request.params.id),
  );

  app.get(
    '/.well-known/apple-developer-merchantid-domain-association',
    {
      config: { access: 'public' },
      schema: { summary: 'Prove this domain to Apple Pay' },
    },
    async (_request, reply) => {
      if (!applePayDomainAssociation) {
        throw createNotFoundError('page');
      }
      reply.type('application/octet-stream');
      return applePayDomainAssociation;
    },
  );
}
