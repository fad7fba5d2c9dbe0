import type { AttentionPayment } from '../../core/api/paymentAttention';
import { formatCents } from '../../core/money';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { createNotFoundError, HttpError } from '../http/httpError';
import { changeOrder } from '../orders/changeOrder';
import { createAuditEffect } from '../orders/createAuditEffect';
import { buildPaymentStateFields, isOrderEnded } from '../orders/orderChanges';
import {
  loadOrderRecord,
  mapRowToRecord,
  type OrderRecord,
  selectOrderRows,
} from '../orders/orderRecords';
import { retryPaymentNow } from './settleOrder';

const MAX_LISTED_PAYMENTS = 500;

function mapAttentionPayment({
  order,
  payment,
}: OrderRecord): AttentionPayment {
  return {
    id: payment.id,
    orderId: order.id,
    pickupCode: order.pickupCode,
    restaurantName: order.restaurant.name,
    airportCode: order.restaurant.airportCode,
    timezone: order.restaurant.timezone,
    createdAt: order.createdAt.toISOString(),
    amountCents: payment.amountCents,
    type: payment.type,
    label: payment.label,
    last4: payment.last4,
    state: payment.state,
    processorReference: payment.processorReference,
    authorizationId: payment.authorizationId,
    captureId: payment.captureId,
    attentionReason: payment.attentionReason,
    attemptCount: payment.attemptCount,
    nextAttemptAt: payment.nextAttemptAt?.toISOString() ?? null,
  };
}

async function loadRecordByPaymentId(
  db: Database,
  paymentId: string,
): Promise<OrderRecord> {
  return mapRowToRecord(
    await selectOrderRows(db)
      .where('payments.id', '=', paymentId)
      .executeTakeFirstOrThrow(() => createNotFoundError('payment')),
  );
}

export async function listAttentionPayments(
  db: Database,
): Promise<AttentionPayment[]> {
  const rows = await selectOrderRows(db)
    .where('attentionReason', 'is not', null)
    .orderBy('orders.createdAt')
    .limit(MAX_LISTED_PAYMENTS)
    .execute();
  return rows.map(mapRowToRecord).map(mapAttentionPayment);
}

/** Puts an order's payment on the operator's list. */
export async function flagPayment(
  context: ServerContext,
  orderId: string,
  attentionReason: string,
): Promise<void> {
  const record = await loadOrderRecord(context.db, orderId);
  await changeOrder(context, record, () => ({ payment: { attentionReason } }));
}

export async function retryAttentionPayment(
  context: ServerContext,
  operatorUserId: string,
  paymentId: string,
): Promise<AttentionPayment> {
  const { order } = await loadRecordByPaymentId(context.db, paymentId);
  const recordRetry = createAuditEffect(order, operatorUserId, {
    action: 'payment.retry',
    detail: 'payment retried',
  });
  await recordRetry(context.db);
  return mapAttentionPayment(await retryPaymentNow(context, order.id));
}

/** Records that the operator settled the payment at the processor, and stops its retries. */
export async function resolveAttentionPayment(
  context: ServerContext,
  operatorUserId: string,
  paymentId: string,
  note: string,
): Promise<AttentionPayment> {
  const record = await loadRecordByPaymentId(context.db, paymentId);
  const resolved = await changeOrder(context, record, (current, now) => {
    const { order, payment } = current;
    if (!payment.attentionReason) {
      throw new HttpError(
        409,
        'payment_settled',
        'This payment no longer needs attention.',
      );
    }
    const isReversalOwed = isOrderEnded(order) && payment.nextAttemptAt;
    const finalState = payment.capturedAt ? 'refunded' : 'voided';
    const amount = formatCents(payment.amountCents);
    return {
      payment: isReversalOwed
        ? buildPaymentStateFields(finalState, now)
        : { attentionReason: null },
      effects: [
        createAuditEffect(order, operatorUserId, {
          action: 'payment.resolve',
          detail: `payment of ${amount} marked resolved: ${note}`,
        }),
      ],
    };
  });
  return mapAttentionPayment(resolved);
}
