import { findOrCreateUser } from '../account/users';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { Database } from '../database/database';

/** Makes `email` an operator, creating the user if needed. Repeating it changes nothing. */
export async function grantOperatorRole(
  db: Database,
  email: string,
): Promise<void> {
  const user = await findOrCreateUser(db, email);
  const inserted = await db
    .insertInto('staffMembers')
    .values({ userId: user.id, role: 'operator' })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) {
    await recordAuditEvent(db, {
      actorUserId: null,
      restaurantId: null,
      action: 'staff.invite',
      summary: 'Made an operator from the command line',
    });
  }
}
