import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { SEND_MAIL_JOB } from '../mail/sendMailJob';

const MISSED_ORDERS_BEFORE_PAUSE = 3;

export async function resetMissedOrderCount(
  transaction: Database,
  restaurantId: string,
): Promise<void> {
  await transaction
    .deleteFrom('missedOrderCounts')
    .where('restaurantId', '=', restaurantId)
    .execute();
}

/** The restaurant's managers, or the operators when it has none. */
async function listPauseRecipients(db: Database, restaurantId: string) {
  const staff = db
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.id', 'staffMembers.userId')
    .select('users.email');
  const managers = await staff
    .where('role', '=', 'manager')
    .where('restaurantId', '=', restaurantId)
    .execute();
  return managers.length > 0
    ? managers
    : staff.where('role', '=', 'operator').execute();
}

async function pauseRestaurant(
  { jobs, settings }: ServerContext,
  transaction: Database,
  restaurantId: string,
): Promise<void> {
  const restaurant = await transaction
    .updateTable('restaurants')
    .set({ acceptingOrders: false })
    .where('id', '=', restaurantId)
    .where('acceptingOrders', '=', true)
    .returning('name')
    .executeTakeFirst();
  if (!restaurant) {
    return;
  }
  await recordAuditEvent(transaction, {
    actorUserId: null,
    restaurantId,
    action: 'restaurant.pause',
    summary: `${restaurant.name}: paused after ${MISSED_ORDERS_BEFORE_PAUSE} missed orders in a row`,
  });
  const recipients = await listPauseRecipients(transaction, restaurantId);
  for (const { email } of recipients) {
    await jobs.enqueue(transaction, SEND_MAIL_JOB, {
      to: email,
      subject: `Orders are paused at ${restaurant.name}`,
      text: [
        `${restaurant.name} missed ${MISSED_ORDERS_BEFORE_PAUSE} orders in a row, so Preboard has paused new orders. The travelers were not charged.`,
        `When someone is at the board again, turn orders back on:\n${settings.consoleUrl}`,
      ].join('\n\n'),
    });
  }
}

export async function recordMissedOrder(
  context: ServerContext,
  transaction: Database,
  restaurantId: string,
): Promise<void> {
  const { missedCount } = await transaction
    .insertInto('missedOrderCounts')
    .values({ restaurantId, missedCount: 1 })
    .onConflict(conflict =>
      conflict.column('restaurantId').doUpdateSet(expression => ({
        missedCount: expression('missedOrderCounts.missedCount', '+', 1),
      })),
    )
    .returning('missedCount')
    .executeTakeFirstOrThrow();
  if (missedCount >= MISSED_ORDERS_BEFORE_PAUSE) {
    await resetMissedOrderCount(transaction, restaurantId);
    await pauseRestaurant(context, transaction, restaurantId);
  }
}
