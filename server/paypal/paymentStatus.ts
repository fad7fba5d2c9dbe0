import type { ProcessorPaymentStatus } from '../payments/processor';
import { describeDecline } from './declines';
import type { PayPalOrder, PayPalTransaction } from './paypalOrder';

export function readCaptureStatus(
  authorizationId: string,
  capture: PayPalTransaction,
  refund?: PayPalTransaction,
): ProcessorPaymentStatus {
  const ids = { authorizationId, captureId: capture.id };
  if (refund?.status === 'PENDING') {
    return { state: 'refund_pending', ...ids };
  }
  switch (capture.status) {
    case 'COMPLETED':
    case 'PARTIALLY_REFUNDED':
      return { state: 'captured', ...ids };
    case 'REFUNDED':
      return { state: 'refunded', ...ids };
    case 'DECLINED':
    case 'FAILED':
      return {
        state: 'capture_declined',
        authorizationId,
        ...describeDecline(capture.processor_response?.response_code),
      };
    default:
      return { state: 'capture_pending', authorizationId };
  }
}

/** A status that this adapter does not know counts as pending, so it is looked up again. */
export function readPaymentStatus(order: PayPalOrder): ProcessorPaymentStatus {
  const payments = order.purchase_units[0]?.payments;
  const authorization = payments?.authorizations?.at(-1);
  if (!authorization) {
    return order.status === 'PAYER_ACTION_REQUIRED'
      ? { state: 'declined', ...describeDecline(order.status) }
      : { state: 'not_authorized' };
  }

  const capture = payments?.captures?.at(-1);
  if (capture) {
    const status = readCaptureStatus(
      authorization.id,
      capture,
      payments?.refunds?.at(-1),
    );
    const isVoidedAfterDecline =
      status.state === 'capture_declined' && authorization.status === 'VOIDED';
    return isVoidedAfterDecline ? { state: 'voided' } : status;
  }

  const { card, paypal } = order.payment_source;
  switch (authorization.status) {
    case 'CREATED':
      return {
        state: 'authorized',
        authorizationId: authorization.id,
        newVaultToken: (card ?? paypal)?.attributes?.vault?.id ?? null,
      };
    case 'DENIED':
      return {
        state: 'declined',
        ...describeDecline(authorization.processor_response?.response_code),
      };
    case 'VOIDED':
    case 'EXPIRED':
      return { state: 'voided' };
    case 'CAPTURED':
      return { state: 'capture_pending', authorizationId: authorization.id };
    default:
      return { state: 'authorization_pending' };
  }
}
