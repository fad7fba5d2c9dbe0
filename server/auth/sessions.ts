import { createHash, randomBytes } from 'node:crypto';
import { type User, userSchema } from '../../core/api/account';
import { DAY_MS } from '../../core/time';
import { mapUserRow } from '../account/users';
import type { Database } from '../database/database';
import { executePrepared } from '../database/preparedStatements';
import { publishEvent } from '../events/eventBus';
import { ACCESS_REVOKED_CHANNEL } from './accessEvents';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const USER_COLUMNS = userSchema
  .keyof()
  .options.map(field => `users.${field}` as const);

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  db: Database,
  userId: string,
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      expiresAt: new Date(now + SESSION_LIFETIME_MS),
    })
    .execute();
  return token;
}

export async function findSessionUser(
  db: Database,
  token: string,
  now: number,
): Promise<User | null> {
  const query = db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(USER_COLUMNS)
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', new Date(now));
  const [row] = await executePrepared(db, query);
  return row ? mapUserRow(row) : null;
}

export async function revokeSession(
  db: Database,
  userId: string,
  token: string,
): Promise<void> {
  await db.transaction().execute(async transaction => {
    await transaction
      .deleteFrom('sessions')
      .where('tokenHash', '=', hashToken(token))
      .execute();
    await publishEvent(transaction, ACCESS_REVOKED_CHANNEL, { userId });
  });
}
