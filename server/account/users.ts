import type { Selectable } from 'kysely';
import type { UpdateAccountRequest, User } from '../../core/api/account';
import { getAirport } from '../catalog/airports';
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

export async function updateUser(
  db: Database,
  user: User,
  changes: UpdateAccountRequest,
): Promise<User> {
  if (Object.keys(changes).length === 0) {
    return user;
  }
  if (changes.defaultAirportId) {
    await getAirport(db, changes.defaultAirportId);
  }
  const row = await db
    .updateTable('users')
    .set({ ...changes, phone: changes.phone === '' ? null : changes.phone })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return mapUserRow(row);
}
