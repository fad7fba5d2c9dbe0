import type { PaymentState } from '../../core/api/payments';
import { HOUR_MS } from '../../core/time';
import type { ServerContext } from '../context';
import {
  buildEndedChange,
  buildFailedChange,
  buildPaymentStateFields,
  buildPlacedChange,
  buildProgressChange,
  isOrderEnded,
  type OrderChange,
  type OrderEffect,
} from '../orders/orderChanges';
import type { OrderRecord } from '../orders/orderRecords';
import {
  removeVaultToken,
  savePaymentMethod,
} from '../paymentMethods/savedMethods';
import type { AttemptResult } from './callProcessor';
import type { Authorization } from './processor';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_LIVE_RETRY_DELAY_MS = 15_000;
const MAX_ENDED_RETRY_DELAY_MS = HOUR_MS;
/** With the backoff above, about four minutes. */
const ATTEMPTS_BEFORE_ATTENTION = 9;
/** How long an abandoned checkout is looked up, in case its authorization arrives late. */
const LATE_AUTHORIZATION_WINDOW_MS = HOUR_MS;
const CAPTURE_FAILED_REASON = 'Your payment could not be completed.';

const OPERATION_NAMES: Partial<Record<PaymentState, string>> = {
  authorizing: 'hold of an abandoned checkout',
  capturing: 'charge for an order that has ended',
  voiding: 'release of the hold',
  refunding: 'refund',
};

function findAttentionReason(
  { order, payment }: OrderRecord,
  result: AttemptResult,
): string | null {
  const isNothingHeld =
    result.outcome === 'done' &&
    result.value.state === 'not_authorized' &&
    payment.state === 'authorizing';
  // A live order is left to its own timeout, which ends it.
  if (!isOrderEnded(order) || isNothingHeld) {
    return null;
  }
  const operationName = OPERATION_NAMES[payment.state];
  if (result.outcome === 'refused') {
    return `The processor refused the ${operationName} (${result.code}).`;
  }
  return payment.attemptCount >= ATTEMPTS_BEFORE_ATTENTION
    ? `The processor has not confirmed the ${operationName}.`
    : payment.attentionReason;
}

/** Retries never stop by themselves; only a result or the operator ends them. */
function buildRetryChange(
  record: OrderRecord,
  result: AttemptResult,
  now: number,
): OrderChange {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (record.payment.attemptCount - 1),
    isOrderEnded(record.order)
      ? MAX_ENDED_RETRY_DELAY_MS
      : MAX_LIVE_RETRY_DELAY_MS,
  );
  return {
    payment: {
      leaseId: null,
      nextAttemptAt: new Date(now + delayMs),
      attentionReason: findAttentionReason(record, result),
    },
  };
}

/** Ends a live order whose payment fell through. */
function buildUnpaidChange(
  record: OrderRecord,
  now: number,
  declineMessage?: string,
): OrderChange {
  if (record.order.status === 'placed') {
    return buildEndedChange(record, 'rejected', CAPTURE_FAILED_REASON, now);
  }
  if (record.order.status !== 'pending') {
    return {};
  }
  return declineMessage
    ? buildFailedChange('payment_declined', declineMessage)
    : buildFailedChange('payment_abandoned');
}

function createSaveMethodEffect(
  context: ServerContext,
  { order: { userId }, payment: { type, label, last4 } }: OrderRecord,
  vaultToken: string,
): OrderEffect {
  return async transaction => {
    // The account may have been deleted during the processor call.
    const user = await transaction
      .selectFrom('users')
      .select('id as userId')
      .where('id', '=', userId)
      .forKeyShare()
      .executeTakeFirst();
    await (user
      ? savePaymentMethod(transaction, {
          ...user,
          type,
          label,
          last4,
          vaultToken,
        })
      : removeVaultToken(context, transaction, vaultToken));
  };
}

function buildAuthorizedChange(
  context: ServerContext,
  record: OrderRecord,
  { authorizationId, newVaultToken }: Authorization,
  now: number,
): OrderChange {
  const isEnded = isOrderEnded(record.order);
  const state = isEnded ? 'voiding' : 'authorized';
  return {
    ...(!isEnded && buildPlacedChange(record.order, now)),
    payment: { ...buildPaymentStateFields(state, now), authorizationId },
    effects:
      newVaultToken && record.payment.state === 'authorizing'
        ? [createSaveMethodEffect(context, record, newVaultToken)]
        : [],
  };
}

function buildCapturedChange(
  record: OrderRecord,
  {
    authorizationId,
    captureId,
  }: { authorizationId: string; captureId: string },
  now: number,
): OrderChange {
  const { requestedStatus } = record.order;
  return {
    ...(requestedStatus
      ? buildProgressChange(record.order, requestedStatus, now)
      : buildUnpaidChange(record, now)),
    payment: {
      ...buildPaymentStateFields(
        requestedStatus ? 'captured' : 'refunding',
        now,
      ),
      authorizationId,
      captureId,
      capturedAt: new Date(now),
    },
  };
}

/** The change that one processor attempt makes to an order and its payment. */
export function decideAttemptChange(
  context: ServerContext,
  record: OrderRecord,
  result: AttemptResult,
  now: number,
): OrderChange {
  if (result.outcome !== 'done') {
    return buildRetryChange(record, result, now);
  }
  const status = result.value;
  switch (status.state) {
    case 'authorized':
      return buildAuthorizedChange(context, record, status, now);
    case 'captured':
      return buildCapturedChange(record, status, now);
    case 'declined':
      return {
        ...buildUnpaidChange(record, now, status.message),
        payment: buildPaymentStateFields('declined', now),
      };
    case 'capture_declined':
      return {
        ...buildUnpaidChange(record, now),
        payment: {
          ...buildPaymentStateFields('voiding', now),
          authorizationId: status.authorizationId,
        },
      };
    case 'voided':
    case 'refunded':
      return {
        ...buildUnpaidChange(record, now),
        payment: buildPaymentStateFields(status.state, now),
      };
    case 'not_authorized':
      return record.order.status === 'failed' &&
        now >= record.order.createdAt.getTime() + LATE_AUTHORIZATION_WINDOW_MS
        ? { payment: buildPaymentStateFields('declined', now) }
        : buildRetryChange(record, result, now);
    case 'authorization_pending':
    case 'capture_pending':
    case 'refund_pending':
      return buildRetryChange(record, result, now);
  }
}
