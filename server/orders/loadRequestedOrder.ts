import type { FastifyRequest } from 'fastify';
import { requireUser } from '../auth/accessControl';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import { loadVisibleOrderRecord, type OrderRecord } from './orderRecords';

/** The caller's order `:id`. Another user's order is a 404, the same as one that does not exist. */
export async function loadRequestedOrder(
  db: Database,
  request: FastifyRequest & { params: { id: string } },
): Promise<OrderRecord> {
  const record = await loadVisibleOrderRecord(db, request.params.id);
  if (record.order.userId !== requireUser(request).id) {
    throw createNotFoundError('order');
  }
  return record;
}
