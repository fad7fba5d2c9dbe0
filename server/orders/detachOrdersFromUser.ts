import { sql } from 'kysely';
import { OPEN_STATUSES } from '../../core/orderStatus';
import { PAYMENT_TYPE_LABELS } from '../../core/paymentSummary';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { publishEvent } from '../events/eventBus';
import { changeOrder } from './changeOrder';
import {
  buildEndedChange,
  buildFailedChange,
  type OrderChange,
} from './orderChanges';
import { ORDER_CHANGED_CHANNEL } from './orderEvents';
import { loadOrderRecord, type OrderRecord } from './orderRecords';

function decideCancellation(
  record: OrderRecord,
  now: number,
): OrderChange | null {
  if (record.order.status === 'pending') {
    return buildFailedChange('payment_abandoned');
  }
  return record.order.status === 'placed'
    ? buildEndedChange(record, 'cancelled', null, now)
    : null;
}

async function anonymizeOrders(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction
    .with('anonymizedOrders', query =>
      query
        .updateTable('orders')
        .set({
          userId: null,
          idempotencyKey: null,
          requestHash: null,
          customerName: null,
          customerPhone: null,
          note: null,
          // Staff may address the traveler by name in a reason.
          statusReason: null,
          lines: sql`(
            SELECT coalesce(jsonb_agg(line || '{"note": null}' ORDER BY line_index), '[]')
            FROM jsonb_array_elements(lines) WITH ORDINALITY AS element (line, line_index)
          )`,
          version: sql`version + 1`,
        })
        .where('userId', '=', userId)
        .returning('id'),
    )
    .updateTable('payments')
    .from('anonymizedOrders')
    .set({
      label: sql`${JSON.stringify(PAYMENT_TYPE_LABELS)}::jsonb ->> type`,
      last4: null,
      vaultToken: null,
    })
    .whereRef('payments.orderId', '=', 'anonymizedOrders.id')
    .where('state', '!=', 'not_required')
    .execute();
}

/**
 * Cancels the user's unaccepted orders and anonymizes all of them. Call it in
 * the transaction that deletes the user; jobs finish the voids and refunds.
 */
export async function detachOrdersFromUser(
  context: ServerContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  // This lock blocks a concurrent checkout's insert, which would escape anonymization.
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .execute();
  const liveOrders = await transaction
    .selectFrom('orders')
    .select(['id as orderId', 'restaurantId'])
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', ...OPEN_STATUSES])
    .execute();

  // The update locks the rows, so the changes below meet no version conflict.
  await anonymizeOrders(transaction, userId);
  for (const liveOrder of liveOrders) {
    await changeOrder(
      { ...context, db: transaction },
      await loadOrderRecord(transaction, liveOrder.orderId),
      decideCancellation,
    );
    await publishEvent(transaction, ORDER_CHANGED_CHANNEL, {
      ...liveOrder,
      userId: null,
    });
  }
}
