import type { Selectable } from 'kysely';
import type { User } from '../../core/api/account';
import type { Database, Tables } from '../database/database';

export function mapUserRow(row: Selectable<Tables['users']>): User {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function findOrCreateUser(
  db: Database,
  email: string,
): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({ email })
    // DO NOTHING would return no row for an existing user.
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return mapUserRow(row);
}

export async function getUser(db: Database, userId: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return mapUserRow(row);
}
