import type {
  StaffInvitation,
  StaffMember,
  StaffRole,
} from '../../core/api/staff';
import { canManageRole } from '../../core/staffRoles';
import { HOUR_MS } from '../../core/time';
import { findOrCreateUser } from '../account/users';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { ACCESS_REVOKED_CHANNEL } from '../auth/accessEvents';
import { getRestaurant } from '../catalog/restaurants';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { publishEvent } from '../events/eventBus';
import { createNotFoundError, HttpError } from '../http/httpError';
import { SEND_MAIL_JOB } from '../mail/sendMailJob';
import { consumeRateLimit } from '../rateLimits/counters';
import { buildInvitationMail } from './invitationMail';

const INVITATION_LIMIT = { maxHitCount: 100, windowMs: HOUR_MS };

export interface StaffActor {
  userId: string;
  role: StaffRole | null;
}

// Throughout this module a null `restaurantId` selects the operators.
function selectStaffMembers(db: Database, restaurantId: string | null) {
  return db
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.id', 'staffMembers.userId')
    .select(['staffMembers.id', 'userId', 'email', 'role'])
    .where('restaurantId', restaurantId ? '=' : 'is', restaurantId);
}

function assertCanManage(actor: StaffActor, role: StaffRole): void {
  if (!canManageRole(actor.role, role)) {
    throw new HttpError(
      403,
      'forbidden',
      'Only an operator can add, change or remove a manager.',
    );
  }
}

/** Locks the operator rows, so that two operators cannot remove each other at once. */
export async function assertNotLastOperator(
  transaction: Database,
  userId: string,
): Promise<void> {
  const operators = await transaction
    .selectFrom('staffMembers')
    .select('userId')
    .where('role', '=', 'operator')
    .orderBy('userId')
    .forUpdate()
    .execute();
  if (operators.length === 1 && operators[0]?.userId === userId) {
    throw new HttpError(
      409,
      'last_operator',
      'This is the only operator. Invite another operator first.',
    );
  }
}

export function listStaffMembers(
  db: Database,
  restaurantId: string | null,
): Promise<StaffMember[]> {
  return selectStaffMembers(db, restaurantId)
    .orderBy('role', 'desc')
    .orderBy('email')
    .execute();
}

/** Inviting a current member sets their role and sends the e-mail again. */
export async function inviteStaffMember(
  { db, jobs, clock, settings }: ServerContext,
  actor: StaffActor,
  restaurantId: string | null,
  { email, role }: StaffInvitation,
): Promise<StaffMember> {
  assertCanManage(actor, role);
  await consumeRateLimit(
    db,
    { key: `invitations:${actor.userId}`, ...INVITATION_LIMIT },
    'invitations',
    clock.now(),
  );
  return db.transaction().execute(async transaction => {
    const restaurant = restaurantId
      ? await getRestaurant(transaction, restaurantId)
      : null;
    // The upsert locks the user's row, which serializes invitations of one address.
    const user = await findOrCreateUser(transaction, email);
    const currentMember = await selectStaffMembers(transaction, restaurantId)
      .where('userId', '=', user.id)
      .forUpdate('staffMembers')
      .executeTakeFirst();
    if (currentMember) {
      assertCanManage(actor, currentMember.role);
    }

    const saveQuery = currentMember
      ? transaction
          .updateTable('staffMembers')
          .set({ role })
          .where('id', '=', currentMember.id)
          .returning('id')
      : transaction
          .insertInto('staffMembers')
          .values({ userId: user.id, restaurantId, role })
          .returning('id');
    const { id } = await saveQuery.executeTakeFirstOrThrow();

    await recordAuditEvent(transaction, {
      actorUserId: actor.userId,
      subjectUserId: user.id,
      restaurantId,
      action: 'staff.invite',
      summary:
        currentMember && currentMember.role !== role
          ? `Role changed from ${currentMember.role} to ${role}`
          : `Invited as ${role}`,
    });
    await jobs.enqueue(
      transaction,
      SEND_MAIL_JOB,
      buildInvitationMail({ email, role }, restaurant, settings.consoleUrl),
    );
    return { id, email, role };
  });
}

export function removeStaffMember(
  db: Database,
  actor: StaffActor,
  restaurantId: string | null,
  memberId: string,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const member = await selectStaffMembers(transaction, restaurantId)
      .where('staffMembers.id', '=', memberId)
      .executeTakeFirstOrThrow(() => createNotFoundError('staff member'));
    assertCanManage(actor, member.role);
    if (member.role === 'operator') {
      await assertNotLastOperator(transaction, member.userId);
    }
    await transaction
      .deleteFrom('staffMembers')
      .where('id', '=', memberId)
      .execute();
    await recordAuditEvent(transaction, {
      actorUserId: actor.userId,
      subjectUserId: member.userId,
      restaurantId,
      action: 'staff.remove',
      summary: `Removed as ${member.role}`,
    });
    await publishEvent(transaction, ACCESS_REVOKED_CHANNEL, {
      userId: member.userId,
    });
  });
}

/** Makes `email` an operator, creating the user if needed. Repeating it changes nothing. */
export async function grantOperatorRole(
  db: Database,
  email: string,
): Promise<void> {
  const user = await findOrCreateUser(db, email);
  const insertedMember = await db
    .insertInto('staffMembers')
    .values({ userId: user.id, role: 'operator' })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedMember) {
    await recordAuditEvent(db, {
      actorUserId: null,
      subjectUserId: user.id,
      restaurantId: null,
      action: 'staff.invite',
      summary: 'Made an operator from the command line',
    });
  }
}
