import { idSchema } from '../../core/api/common';
import type { PaymentType } from '../../core/api/payments';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import type { PaymentSource } from '../payments/processor';
import { INVALID_TOKEN_REFUSAL } from './paymentApprovals';
import { unwrapProcessorResult } from './unwrapProcessorResult';

interface PaymentSourceRequest {
  userId: string;
  amountCents: number;
  payment: { type: PaymentType; token: string };
}

async function resolveSavedMethod(
  { db, paymentProcessor }: ServerContext,
  { userId, amountCents, payment }: PaymentSourceRequest,
): Promise<PaymentSource> {
  const method = await db
    .selectFrom('paymentMethods')
    .select(['type', 'label', 'last4', 'vaultToken'])
    .where('id', '=', payment.token)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!method) {
    throw new HttpError(
      422,
      INVALID_TOKEN_REFUSAL.code,
      'That payment method is no longer saved. Choose another.',
    );
  }
  const { processorReference } = unwrapProcessorResult(
    await paymentProcessor.createPayment(
      { userId, amountCents, type: method.type },
      null,
    ),
  );
  return { ...method, processorReference };
}

async function resolveApprovedToken(
  { paymentProcessor }: ServerContext,
  { userId, amountCents, payment }: PaymentSourceRequest,
): Promise<PaymentSource> {
  const source = unwrapProcessorResult(
    await paymentProcessor.verifyApproval(
      { userId, amountCents, type: payment.type },
      payment.token,
    ),
  );
  if (!source) {
    throw new HttpError(
      422,
      INVALID_TOKEN_REFUSAL.code,
      'That payment was not approved, and you were not charged. Please pay again.',
    );
  }
  return source;
}

/**
 * `payment.token` is a saved method's id or an approval's token. This calls
 * the processor, so it must run outside any transaction.
 */
export function resolvePaymentSource(
  context: ServerContext,
  request: PaymentSourceRequest,
): Promise<PaymentSource> {
  const isSavedMethodId = idSchema.safeParse(request.payment.token).success;
  return isSavedMethodId
    ? resolveSavedMethod(context, request)
    : resolveApprovedToken(context, request);
}
