import type { User } from '../../core/api/account';
import { ACCESS_REVOKED_CHANNEL } from '../auth/accessEvents';
import type { ServerContext } from '../context';
import { publishEvent } from '../events/eventBus';
import { detachOrdersFromUser } from '../orders/detachOrdersFromUser';
import { removeUserPaymentMethods } from '../paymentMethods/savedMethods';
import { assertNotLastOperator } from '../staff/staffMembers';

export function deleteAccount(
  context: ServerContext,
  { id: userId, email }: User,
): Promise<void> {
  return context.db.transaction().execute(async transaction => {
    await assertNotLastOperator(transaction, userId);
    await detachOrdersFromUser(context, transaction, userId);
    await removeUserPaymentMethods(context, transaction, userId);
    await transaction
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .execute();
    // Sessions, passkeys, devices, favorites and staff roles are deleted by cascade.
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await publishEvent(transaction, ACCESS_REVOKED_CHANNEL, { userId });
  });
}
