import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { buildJsonRow } from '../database/jsonRows';
import { listFollowUpEffects } from './followUpEffects';
import type { OrderChange } from './orderChanges';
import { buildOrderChangedEvent } from './orderEvents';
import {
  isVisibleStatus,
  loadOrderRecord,
  type OrderRecord,
} from './orderRecords';
import type { OrderUpdate } from './orderUpdates';

class VersionConflictError extends Error {}

function buildOrderUpdate(
  { order, payment }: OrderRecord,
  change: OrderChange,
): OrderUpdate {
  const isVisibleChange =
    isVisibleStatus(order.status) && (change.order || change.payment?.state);
  return {
    orderId: order.id,
    expectedVersion: order.version - 1,
    orderColumns: buildJsonRow({ ...change.order, version: order.version }),
    paymentColumns: buildJsonRow({ ...change.payment, state: payment.state }),
    event: isVisibleChange ? buildOrderChangedEvent(order) : null,
  };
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
    if (!(await context.updateOrder(db, buildOrderUpdate(next, change)))) {
      throw new VersionConflictError(
        `Order ${next.order.id} changed concurrently`,
      );
    }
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
