import { createHash } from 'node:crypto';
import type { User } from '../../core/api/account';
import type { Order } from '../../core/api/orders';
import type { ServerContext } from '../context';
import { isUniqueViolation } from '../database/database';
import { HttpError } from '../http/httpError';
import { resolvePaymentSource } from '../paymentMethods/resolvePaymentSource';
import type { PaymentSource } from '../payments/processor';
import { settleOrder, settleOrderAndWait } from '../payments/settleOrder';
import { enforceCheckoutLimits } from './checkoutLimits';
import { findCheckoutRecord, mapRecordToOutcome } from './checkoutOutcome';
import { type Checkout, insertOrder } from './insertOrder';
import type { OrderRecord } from './orderRecords';
import { type OrderRequest, quoteOrder } from './quoteOrder';

const MAX_INSERT_ATTEMPTS = 5;

async function resolveSource(
  context: ServerContext,
  userId: string,
  amountCents: number,
  payment: OrderRequest['payment'],
): Promise<PaymentSource | null> {
  if (amountCents === 0) {
    return null;
  }
  if (!payment) {
    throw new HttpError(422, 'payment_required', 'Choose a payment method.');
  }
  return resolvePaymentSource(context, { userId, amountCents, payment });
}

async function createOrder(
  context: ServerContext,
  checkout: Checkout,
  request: OrderRequest,
  attemptNumber = 1,
): Promise<OrderRecord> {
  const { user } = checkout;
  const quote = await quoteOrder(context, user, request);
  const { totalCents } = quote.totals;
  const source = await resolveSource(
    context,
    user.id,
    totalCents,
    request.payment,
  );
  try {
    return await insertOrder(context, checkout, quote, source);
  } catch (error) {
    if (isUniqueViolation(error, 'payments_processor_reference')) {
      throw new HttpError(
        422,
        'payment_token_invalid',
        'That payment approval was already used. Choose your payment method again.',
      );
    }
    // The next attempt draws another pickup code, or reports the coupon as reserved.
    const isRetryable =
      isUniqueViolation(error, 'orders_open_pickup_code') ||
      isUniqueViolation(error, 'orders_first_order_coupon');
    if (isRetryable && attemptNumber < MAX_INSERT_ATTEMPTS) {
      return createOrder(context, checkout, request, attemptNumber + 1);
    }
    throw error;
  }
}

async function replayCheckout(
  context: ServerContext,
  { user, idempotencyKey, requestHash }: Checkout,
): Promise<OrderRecord | undefined> {
  const record = await findCheckoutRecord(context.db, user.id, idempotencyKey);
  if (record && record.order.requestHash !== requestHash) {
    throw new HttpError(
      409,
      'idempotency_key_reused',
      'This checkout was already sent with different details. Check your orders before you pay again.',
    );
  }
  return record && settleOrderAndWait(context, record);
}

async function runCheckout(
  context: ServerContext,
  checkout: Checkout,
  request: OrderRequest,
): Promise<OrderRecord> {
  const history = await context.readCheckoutHistory({
    userId: checkout.user.id,
    idempotencyKey: checkout.idempotencyKey,
  });
  const replayed =
    history.isKeyUsed && (await replayCheckout(context, checkout));
  if (replayed) {
    return replayed;
  }
  enforceCheckoutLimits(history);

  let created: OrderRecord;
  try {
    created = await createOrder(context, checkout, request);
  } catch (error) {
    // A concurrent request with the same key may have taken the key, the token, the coupon or the slot.
    const concurrent = await replayCheckout(context, checkout);
    if (!concurrent) {
      throw error;
    }
    return concurrent;
  }
  const { leaseId } = created.payment;
  return leaseId ? settleOrder(context, created, leaseId) : created;
}

/** Places an order once per idempotency key. A repeated request gets the first outcome, without revalidation. */
export async function placeOrder(
  context: ServerContext,
  user: User,
  idempotencyKey: string,
  request: OrderRequest,
): Promise<Order> {
  const requestHash = createHash('sha256')
    .update(JSON.stringify(request))
    .digest('base64url');
  const checkout = { user, idempotencyKey, requestHash };
  const record = await runCheckout(context, checkout, request);

  const outcome = mapRecordToOutcome(record);
  if (outcome.state === 'placed') {
    return outcome.order;
  }
  if (outcome.state === 'failed') {
    throw new HttpError(402, outcome.error.code, outcome.error.message);
  }
  throw new HttpError(
    409,
    'payment_pending',
    'We are still confirming your payment. Please wait, and do not pay again.',
  );
}
