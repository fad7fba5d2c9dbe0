import { createHash } from 'node:crypto';
import type { PaymentMethod } from '../../core/api/payments';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import type { JobType } from '../jobs/jobQueue';

export const DELETE_VAULT_TOKEN_JOB: JobType<{ vaultToken: string }> = {
  name: 'delete-vault-token',
};

function hashVaultToken(vaultToken: string): Buffer {
  return createHash('sha256').update(vaultToken).digest();
}

export function listPaymentMethods(
  db: Database,
  userId: string,
): Promise<PaymentMethod[]> {
  return db
    .selectFrom('paymentMethods')
    .select(['id', 'userId', 'type', 'label', 'last4'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Does nothing for a `vaultToken` that is already saved or was removed. */
export async function savePaymentMethod(
  transaction: Database,
  method: Omit<PaymentMethod, 'id'> & { vaultToken: string },
): Promise<void> {
  const removedToken = await transaction
    .selectFrom('removedVaultTokens')
    .select('tokenHash')
    .where('tokenHash', '=', hashVaultToken(method.vaultToken))
    .executeTakeFirst();
  if (removedToken) {
    return;
  }
  await transaction
    .insertInto('paymentMethods')
    .values(method)
    .onConflict(conflict => conflict.column('vaultToken').doNothing())
    .execute();
}

/** Removes the method here at once, and enqueues its deletion at the processor. */
export async function removeVaultToken(
  { jobs }: ServerContext,
  transaction: Database,
  vaultToken: string,
): Promise<void> {
  await transaction
    .deleteFrom('paymentMethods')
    .where('vaultToken', '=', vaultToken)
    .execute();
  const firstRemoval = await transaction
    .insertInto('removedVaultTokens')
    .values({ tokenHash: hashVaultToken(vaultToken) })
    .onConflict(conflict => conflict.doNothing())
    .returning('tokenHash')
    .executeTakeFirst();
  if (firstRemoval) {
    await jobs.enqueue(transaction, DELETE_VAULT_TOKEN_JOB, { vaultToken });
  }
}

export async function removeUserPaymentMethods(
  context: ServerContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  const methods = await transaction
    .selectFrom('paymentMethods')
    .select('vaultToken')
    .where('userId', '=', userId)
    .execute();
  for (const { vaultToken } of methods) {
    await removeVaultToken(context, transaction, vaultToken);
  }
}
