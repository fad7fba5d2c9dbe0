import type { CheckoutOutcome } from '../../core/api/orders';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { settleOrder } from '../payments/settleOrder';
import {
  mapRecordToOrder,
  mapRowToRecord,
  type OrderRecord,
  selectOrderRows,
} from './orderRecords';

const ABANDONED_MESSAGE =
  'We could not confirm your payment, so no order was placed. Any hold will be released. Please try again.';

export async function findCheckoutRecord(
  db: Database,
  userId: string,
  idempotencyKey: string,
): Promise<OrderRecord | undefined> {
  const row = await selectOrderRows(db)
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  return row && mapRowToRecord(row);
}

export function mapRecordToOutcome(record: OrderRecord): CheckoutOutcome {
  const { status, failureCode, statusReason } = record.order;
  if (failureCode) {
    return {
      state: 'failed',
      error: { code: failureCode, message: statusReason ?? ABANDONED_MESSAGE },
    };
  }
  return status === 'pending'
    ? { state: 'pending' }
    : { state: 'placed', order: mapRecordToOrder(record) };
}

export async function getCheckoutOutcome(
  context: ServerContext,
  userId: string,
  idempotencyKey: string,
): Promise<CheckoutOutcome> {
  const record = await findCheckoutRecord(context.db, userId, idempotencyKey);
  if (!record) {
    return { state: 'not_received' };
  }
  // Settling here takes over from a server that crashed while authorizing.
  return mapRecordToOutcome(
    record.order.status === 'pending'
      ? await settleOrder(context, record)
      : record,
  );
}
