import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import {
  ORDER_MAIL_JOB,
  type OrderMailKind,
  READY_CONFIRMATION_TIMEOUT_MS,
} from '../notifications/orderMailJob';
import { enqueueSettlement } from '../payments/settleOrderJob';
import type { OrderEffect } from './orderChanges';
import type { OrderRecord } from './orderRecords';

function markFirstOrderUsed(transaction: Database, userId: string) {
  return transaction
    .updateTable('users')
    .set({ firstOrderUsed: true })
    .where('id', '=', userId)
    .where('firstOrderUsed', '=', false)
    .execute();
}

/** The jobs and writes that follow from a change. Deriving them here means that no caller can omit one. */
export function listFollowUpEffects(
  { jobs, clock }: ServerContext,
  previous: OrderRecord,
  { order, payment }: OrderRecord,
): OrderEffect[] {
  const { id: orderId, userId } = order;
  const effects: OrderEffect[] = [];

  function addMailEffect(kind: OrderMailKind, delayMs = 0): void {
    const runAt = clock.now() + delayMs;
    effects.push(transaction =>
      jobs.enqueue(transaction, ORDER_MAIL_JOB, { orderId, kind }, runAt),
    );
  }

  const dueAt = payment.nextAttemptAt?.getTime();
  if (dueAt && dueAt !== previous.payment.nextAttemptAt?.getTime()) {
    effects.push(transaction =>
      enqueueSettlement(jobs, transaction, orderId, dueAt),
    );
  }
  if (!userId || order.status === previous.order.status) {
    return effects;
  }

  if (order.acceptedAt && !previous.order.acceptedAt) {
    effects.push(transaction => markFirstOrderUsed(transaction, userId));
    addMailEffect('receipt');
  }
  if (order.status === 'ready') {
    addMailEffect('ready', READY_CONFIRMATION_TIMEOUT_MS);
  }
  // A traveler's own cancellation has no reason, and needs no mail.
  const isCancelledByStaff = order.status === 'cancelled' && order.statusReason;
  if (order.status === 'rejected' || isCancelledByStaff) {
    addMailEffect('ended');
  }
  return effects;
}
