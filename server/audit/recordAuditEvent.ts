import type { Database } from '../database/database';

interface NewAuditEvent {
  /** Null when the server itself made the change. */
  actorUserId: string | null;
  /** The staff member whose role changed. */
  subjectUserId?: string;
  restaurantId: string | null;
  /** Such as "item.update". */
  action: string;
  /** What changed, for the operator, as in "Latte: price $4.50 to $4.75". Never a traveler's data. */
  summary: string;
}

export async function recordAuditEvent(
  transaction: Database,
  event: NewAuditEvent,
): Promise<void> {
  await transaction
    .insertInto('auditEvents')
    .values({ ...event, isAutomatic: event.actorUserId === null })
    .execute();
}
