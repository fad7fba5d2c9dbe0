import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { OrderEffect } from './orderChanges';
import type { OrderRow } from './tables';

export function createAuditEffect(
  order: OrderRow,
  actorUserId: string,
  { action, detail }: { action: string; detail: string },
): OrderEffect {
  return transaction =>
    recordAuditEvent(transaction, {
      actorUserId,
      restaurantId: order.restaurantId,
      action,
      summary: `Order ${order.pickupCode}: ${detail}`,
    });
}
