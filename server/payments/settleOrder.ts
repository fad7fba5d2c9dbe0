import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../context';
import { changeOrder } from '../orders/changeOrder';
import { decideTimeoutChange } from '../orders/decideTimeoutChange';
import { loadOrderRecord, type OrderRecord } from '../orders/orderRecords';
import type { PaymentRow } from '../orders/tables';
import { callProcessor } from './callProcessor';
import { decideAttemptChange } from './decideAttemptChange';

const LEASE_DURATION_MS = 30_000;
// Under the 10 seconds after which clients give up on a call.
const LEASE_WAIT_TIMEOUT_MS = 7_000;
const LEASE_POLL_INTERVAL_MS = 100;

export function buildLeaseFields(
  leaseId: string,
  attemptCount: number,
  now: number,
) {
  const nextAttemptAt = new Date(now + LEASE_DURATION_MS);
  return { leaseId, attemptCount, nextAttemptAt };
}

function isAttemptDue(payment: PaymentRow, now: number): boolean {
  return (
    payment.nextAttemptAt !== null && payment.nextAttemptAt.getTime() <= now
  );
}

/**
 * Does whatever is due for an order: its timeouts, then each processor call
 * that its payment owes. A call runs under a committed lease and outside any
 * transaction, and its result is saved only while that lease is still held.
 * Pass `leaseId` when `initialRecord` was stored with that lease.
 */
export async function settleOrder(
  context: ServerContext,
  initialRecord: OrderRecord,
  leaseId: string = randomUUID(),
): Promise<OrderRecord> {
  const record = await changeOrder(context, initialRecord, (current, now) =>
    decideTimeoutChange(context, current, now),
  );
  const leased = await changeOrder(context, record, ({ payment }, now) =>
    isAttemptDue(payment, now)
      ? { payment: buildLeaseFields(leaseId, payment.attemptCount + 1, now) }
      : null,
  );
  if (leased.payment.leaseId !== leaseId) {
    return leased;
  }
  const result = await callProcessor(context.paymentProcessor, leased);
  const saved = await changeOrder(context, leased, (current, now) =>
    current.payment.leaseId === leaseId
      ? decideAttemptChange(context, current, result, now)
      : null,
  );
  // One result can make another call due, as when a capture succeeds after a cancellation.
  return settleOrder(context, saved);
}

/** For requests: when another worker holds the lease, waits a few seconds for its result. */
export async function settleOrderAndWait(
  context: ServerContext,
  initialRecord: OrderRecord,
): Promise<OrderRecord> {
  const deadline = performance.now() + LEASE_WAIT_TIMEOUT_MS;
  let record = await settleOrder(context, initialRecord);
  while (record.payment.leaseId && performance.now() < deadline) {
    await sleep(LEASE_POLL_INTERVAL_MS);
    record = await loadOrderRecord(context.db, record.order.id);
  }
  return record;
}

/** Skips the backoff of a payment that is waiting for its next attempt. */
export async function retryPaymentNow(
  context: ServerContext,
  orderId: string,
): Promise<OrderRecord> {
  const record = await changeOrder(
    context,
    await loadOrderRecord(context.db, orderId),
    ({ payment }, now) =>
      payment.nextAttemptAt && !payment.leaseId
        ? { payment: { nextAttemptAt: new Date(now) } }
        : null,
  );
  return settleOrderAndWait(context, record);
}
