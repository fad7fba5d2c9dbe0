import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { buildNotifyExpression } from '../events/eventBus';
import { listFollowUpEffects } from './followUpEffects';
import type { OrderChange } from './orderChanges';
import { buildOrderChangedEvent, ORDER_CHANGED_CHANNEL } from './orderEvents';
import {
  isVisibleStatus,
  loadOrderRecord,
  type OrderRecord,
} from './orderRecords';

class VersionConflictError extends Error {}

/** Updates both rows and publishes the change in one statement, provided that nobody else wrote first. */
async function writeRows(
  db: Database,
  { order, payment }: OrderRecord,
  change: OrderChange,
): Promise<void> {
  const isVisibleChange =
    isVisibleStatus(order.status) && (change.order || change.payment?.state);
  const notification = isVisibleChange
    ? buildNotifyExpression(
        ORDER_CHANGED_CHANNEL,
        buildOrderChangedEvent(order),
      )
    : sql`NULL`;
  await db
    .with('updatedOrder', query =>
      query
        .updateTable('orders')
        .set({
          ...change.order,
          statusHistory: JSON.stringify(order.statusHistory),
          version: order.version,
        })
        .where('id', '=', order.id)
        .where('version', '=', order.version - 1)
        .returning('id'),
    )
    .with('updatedPayment', query =>
      query
        .updateTable('payments')
        .from('updatedOrder')
        .set({ ...change.payment, state: payment.state })
        .whereRef('payments.orderId', '=', 'updatedOrder.id'),
    )
    .selectFrom('updatedOrder')
    .select(notification.as('notification'))
    .executeTakeFirstOrThrow(
      () => new VersionConflictError(`Order ${order.id} changed concurrently`),
    );
}

async function saveChange(
  context: ServerContext,
  previous: OrderRecord,
  change: OrderChange,
): Promise<OrderRecord> {
  const next: OrderRecord = {
    order: {
      ...previous.order,
      ...change.order,
      version: previous.order.version + 1,
    },
    payment: { ...previous.payment, ...change.payment },
  };
  const effects = [
    ...(change.effects ?? []),
    ...listFollowUpEffects(context, previous, next),
  ];

  // Effects run first, so a user's row is always locked before their orders, as in account deletion.
  async function writeChange(db: Database): Promise<void> {
    for (const runEffect of effects) {
      await runEffect(db);
    }
    await writeRows(db, next, change);
  }

  if (effects.length === 0 || context.db.isTransaction) {
    await writeChange(context.db);
  } else {
    await context.db.transaction().execute(writeChange);
  }
  return next;
}

/**
 * Saves the change that `decideChange` returns (null for none), with optimistic
 * locking: after a concurrent write it reloads the order and decides again.
 */
export async function changeOrder(
  context: ServerContext,
  record: OrderRecord,
  decideChange: (record: OrderRecord, now: number) => OrderChange | null,
): Promise<OrderRecord> {
  const change = decideChange(record, context.clock.now());
  if (!change) {
    return record;
  }
  try {
    return await saveChange(context, record, change);
  } catch (error) {
    if (!(error instanceof VersionConflictError)) {
      throw error;
    }
    const current = await loadOrderRecord(context.db, record.order.id);
    return changeOrder(context, current, decideChange);
  }
}
