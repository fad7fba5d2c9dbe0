import type { FastifyRequest } from 'fastify';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { requireUser } from '../auth/accessControl';
import type { Database } from '../database/database';
import { createNotFoundError, HttpError } from '../http/httpError';
import { hasRole } from '../staff/staffRoles';

const CREW_FIELDS = ['acceptingOrders', 'extraPrepMinutes', 'soldOut'];

export interface RestaurantEdit {
  transaction: Database;
  restaurantId: string;
  recordChange(action: string, summary: string): Promise<void>;
}

/** Runs `applyEdit` in a transaction that holds the restaurant's row lock, so edits of one menu never interleave. */
export function runRestaurantEdit<Value>(
  db: Database,
  request: FastifyRequest,
  restaurantId: string,
  applyEdit: (edit: RestaurantEdit) => Promise<Value>,
): Promise<Value> {
  const actorUserId = requireUser(request).id;
  return db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('restaurants')
      .select('id')
      .where('id', '=', restaurantId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('restaurant'));
    return applyEdit({
      transaction,
      restaurantId,
      recordChange: (action, summary) =>
        recordAuditEvent(transaction, {
          actorUserId,
          restaurantId,
          action,
          summary,
        }),
    });
  });
}

/** Crew may change only the rush controls. */
export function assertFieldsAllowed(
  request: FastifyRequest,
  changes: object,
): void {
  const isRushChange = Object.keys(changes).every(field =>
    CREW_FIELDS.includes(field),
  );
  if (!isRushChange && !hasRole(request.staffRole, 'manager')) {
    throw new HttpError(403, 'forbidden', 'Only a manager can change this.');
  }
}
