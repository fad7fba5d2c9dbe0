import { randomUUID } from 'node:crypto';
import type { User } from '../../core/api/account';
import { orderRestaurantSchema } from '../../core/api/orders';
import {
  ACCEPT_TIMEOUT_MS,
  calculateAcceptDeadline,
  getPrepMinutes,
} from '../../core/pickup';
import { convertToMillionths } from '../../core/pricing';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { buildJsonRow } from '../database/jsonRows';
import { publishEvent } from '../events/eventBus';
import { createUnauthorizedError } from '../http/httpError';
import type { PaymentSource } from '../payments/processor';
import { buildLeaseFields } from '../payments/settleOrder';
import { SETTLE_ORDER_JOB } from '../payments/settleOrderJob';
import { buildPlacedChange } from './orderChanges';
import { buildOrderChangedEvent, ORDER_CHANGED_CHANNEL } from './orderEvents';
import type { OrderRecord } from './orderRecords';
import { generatePickupCode } from './pickupCode';
import type { OrderQuote } from './quoteOrder';
import { reserveSlot } from './slotCapacity';
import type { OrderRow, PaymentRow } from './tables';

/** Identifies one attempt to pay, across any number of repeated requests. */
export interface Checkout {
  user: User;
  idempotencyKey: string;
  requestHash: string;
}

const NO_PAYMENT = {
  type: 'card',
  label: 'No payment needed',
  last4: null,
  processorReference: null,
  vaultToken: null,
  state: 'not_required',
  attemptCount: 0,
  nextAttemptAt: null,
  leaseId: null,
} as const;

function buildOrderRow(
  { user, idempotencyKey, requestHash }: Checkout,
  quote: OrderQuote,
): OrderRow {
  const { restaurant, coupon, quotedAt } = quote;
  return {
    id: randomUUID(),
    userId: user.id,
    idempotencyKey,
    requestHash,
    customerName: user.name || null,
    customerPhone: user.phone,
    restaurantId: restaurant.id,
    restaurant: orderRestaurantSchema.parse(restaurant),
    lines: quote.lines,
    note: quote.note,
    pickupType: quote.pickupType,
    pickupAt: new Date(quote.pickupAt),
    prepMinutes: getPrepMinutes(restaurant),
    readyEstimateAt: new Date(quote.pickupAt),
    acceptDeadlineAt: new Date(calculateAcceptDeadline(restaurant, quotedAt)),
    status: 'pending',
    requestedStatus: null,
    statusReason: null,
    failureCode: null,
    statusHistory: [],
    ...quote.totals,
    taxRateMillionths: convertToMillionths(restaurant.taxRate),
    couponCode: coupon?.code ?? null,
    hasFirstOrderCoupon: coupon?.firstOrderOnly ?? false,
    pickupCode: generatePickupCode(),
    createdAt: new Date(quotedAt),
    acceptedAt: null,
    readyAt: null,
    readyNotifiedAt: null,
    version: 1,
  };
}

function buildPaymentRow(
  order: OrderRow,
  source: PaymentSource | null,
  now: number,
): PaymentRow {
  return {
    id: randomUUID(),
    orderId: order.id,
    amountCents: order.totalCents,
    authorizationId: null,
    captureId: null,
    capturedAt: null,
    refundedAt: null,
    attentionReason: null,
    ...(source
      ? {
          type: source.type,
          label: source.label,
          last4: source.last4,
          processorReference: source.processorReference,
          vaultToken: source.vaultToken,
          state: 'authorizing',
          ...buildLeaseFields(randomUUID(), 1, now),
        }
      : NO_PAYMENT),
  };
}

function listSettlementTimes(order: OrderRow): number[] {
  const deadlineAt = order.acceptDeadlineAt.getTime();
  // The deadline job also recovers from a crash while authorizing, so a distant deadline needs an earlier job too.
  const recoveryAt = order.createdAt.getTime() + ACCEPT_TIMEOUT_MS;
  return recoveryAt < deadlineAt ? [recoveryAt, deadlineAt] : [deadlineAt];
}

async function insertRows(
  { jobs, insertOrderRows }: ServerContext,
  db: Database,
  userId: string,
  { order, payment }: OrderRecord,
): Promise<void> {
  const isInserted = await insertOrderRows(db, {
    userId,
    orderColumns: buildJsonRow(order),
    paymentColumns: buildJsonRow(payment),
    jobRows: listSettlementTimes(order).map(dueAt =>
      jobs.buildJobRow(SETTLE_ORDER_JOB, { orderId: order.id, dueAt }, dueAt),
    ),
  });
  // The account was deleted during the checkout.
  if (!isInserted) {
    throw createUnauthorizedError();
  }
}

/**
 * Commits a pending order, the intent to authorize it (already leased to the
 * caller) and its deadline job. With no `source`, the order is placed at once.
 */
export async function insertOrder(
  context: ServerContext,
  checkout: Checkout,
  quote: OrderQuote,
  source: PaymentSource | null,
): Promise<OrderRecord> {
  const { db, clock } = context;
  const pendingOrder = buildOrderRow(checkout, quote);
  const order = source
    ? pendingOrder
    : {
        ...pendingOrder,
        ...buildPlacedChange(pendingOrder, quote.quotedAt).order,
      };
  const record = {
    order,
    payment: buildPaymentRow(order, source, clock.now()),
  };

  // A single statement is atomic without the two round trips of a transaction.
  if (quote.restaurant.slotOrderLimit === null && order.status === 'pending') {
    await insertRows(context, db, checkout.user.id, record);
    return record;
  }
  await db.transaction().execute(async transaction => {
    await reserveSlot(transaction, quote.restaurant, order);
    await insertRows(context, transaction, checkout.user.id, record);
    if (order.status === 'placed') {
      const event = buildOrderChangedEvent(order);
      await publishEvent(transaction, ORDER_CHANGED_CHANNEL, event);
    }
  });
  return record;
}
