import { createHash, randomBytes } from 'node:crypto';
import { type User, userSchema } from '../../core/api/account';
import { DAY_MS } from '../../core/time';
import { mapUserRow } from '../account/users';
import { createBatchQueue } from '../batchQueue';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import {
  buildAnyOperand,
  executePrepared,
} from '../database/preparedStatements';
import { publishEvent } from '../events/eventBus';
import { ACCESS_REVOKED_CHANNEL } from './accessEvents';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const MAX_BATCH_SIZE = 100;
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

/** Returns the users of the unexpired sessions, by token hash in hexadecimal. */
async function loadSessionUsers(
  db: Database,
  tokenHashes: Buffer[],
  now: number,
): Promise<Map<string, User>> {
  const query = db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash', ...USER_COLUMNS])
    .where('tokenHash', '=', buildAnyOperand(tokenHashes, 'bytea'))
    .where('expiresAt', '>', new Date(now));
  const rows = await executePrepared(db, query);
  return new Map(
    rows.map(({ tokenHash, ...row }) => [
      tokenHash.toString('hex'),
      mapUserRow(row),
    ]),
  );
}

export type SessionUserFinder = (token: string) => Promise<User | null>;

/** Concurrent requests share one query. It starts after each of them arrived, so it sees every earlier revocation. */
export function createSessionUserFinder(
  db: Database,
  clock: Clock,
): SessionUserFinder {
  const enqueueHash = createBatchQueue(MAX_BATCH_SIZE, (hashes: Buffer[]) =>
    loadSessionUsers(db, hashes, clock.now()),
  );
  return async token => {
    const tokenHash = hashToken(token);
    const usersByHash = await enqueueHash(tokenHash);
    return usersByHash.get(tokenHash.toString('hex')) ?? null;
  };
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
