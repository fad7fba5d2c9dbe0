import type { AuditPage, AuditQuery } from '../../core/api/operator';
import type { Database } from '../database/database';
import { splitPage } from '../database/paging';

const PAGE_SIZE = 50;

/** Newest first. */
export async function listAuditEvents(
  db: Database,
  { restaurantId, includeOrders, cursor }: AuditQuery,
): Promise<AuditPage> {
  let selection = db
    .selectFrom('auditEvents')
    .leftJoin('users as actors', 'actors.id', 'auditEvents.actorUserId')
    .leftJoin('users as subjects', 'subjects.id', 'auditEvents.subjectUserId')
    .leftJoin('restaurants', 'restaurants.id', 'auditEvents.restaurantId')
    .leftJoin('airports', 'airports.id', 'restaurants.airportId')
    .select([
      'auditEvents.id',
      'auditEvents.createdAt',
      'isAutomatic',
      'actors.email as actorEmail',
      'subjects.email as subjectEmail',
      'restaurants.name as restaurantName',
      'airports.code as airportCode',
      'timezone',
      'action',
      'summary',
    ])
    .orderBy('auditEvents.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (restaurantId) {
    selection = selection.where('auditEvents.restaurantId', '=', restaurantId);
  }
  if (!includeOrders) {
    selection = selection.where('action', 'not like', 'order.%');
  }
  if (cursor) {
    selection = selection.where('auditEvents.id', '<', cursor);
  }

  const { rows, nextCursor } = splitPage(
    await selection.execute(),
    PAGE_SIZE,
    row => row.id,
  );
  return {
    events: rows.map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
    nextCursor,
  };
}
