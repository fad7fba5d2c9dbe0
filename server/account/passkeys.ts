import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type { Selectable } from 'kysely';
import type { User } from '../../core/api/account';
import type { Passkey, PasskeyRegistration } from '../../core/api/auth';
import {
  buildVerificationOptions,
  CHALLENGE_LIFETIME_MS,
  requireVerified,
  storeChallenge,
} from '../auth/passkeyChallenges';
import { getRelyingPartyId } from '../auth/relyingParty';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../database/database';
import { createNotFoundError, HttpError } from '../http/httpError';

const MAX_PASSKEY_COUNT = 20;
const DEFAULT_PASSKEY_NAME = 'Passkey';

function mapPasskeyRow(row: Selectable<Tables['passkeys']>): Passkey {
  return {
    id: row.id,
    name: row.name,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  };
}

function listPasskeyRows(db: Database, userId: string) {
  return db
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

function assertBelowPasskeyLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEY_COUNT) {
    throw new HttpError(
      409,
      'too_many_passkeys',
      `An account can have ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
    );
  }
}

export async function listPasskeys(
  db: Database,
  userId: string,
): Promise<Passkey[]> {
  return (await listPasskeyRows(db, userId)).map(mapPasskeyRow);
}

export async function createPasskeyRegistrationOptions(
  context: ServerContext,
  user: User,
) {
  const passkeys = await listPasskeyRows(context.db, user.id);
  assertBelowPasskeyLimit(passkeys.length);
  const options = await generateRegistrationOptions({
    rpName: 'Preboard',
    rpID: getRelyingPartyId(context.settings),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.name || user.email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(passkey => ({ id: passkey.credentialId })),
    // Sign-in names no account, so the credential must be discoverable.
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  await storeChallenge(context, options.challenge, user.id);
  return options;
}

export async function registerPasskey(
  context: ServerContext,
  userId: string,
  { name, response }: PasskeyRegistration,
): Promise<Passkey> {
  const { db, clock } = context;
  assertBelowPasskeyLimit((await listPasskeyRows(db, userId)).length);
  const { registrationInfo } = await requireVerified(
    verifyRegistrationResponse({
      ...buildVerificationOptions(context, userId),
      response,
    }),
  );
  const { credential } = registrationInfo;
  const row = await db
    .insertInto('passkeys')
    .values({
      userId,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey),
      signatureCounter: credential.counter,
      name: name || DEFAULT_PASSKEY_NAME,
      createdAt: new Date(clock.now()),
    })
    .onConflict(conflict => conflict.column('credentialId').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new HttpError(409, 'passkey_exists', 'That passkey is already added.'),
    );
  return mapPasskeyRow(row);
}

export async function deletePasskey(
  db: Database,
  userId: string,
  passkeyId: string,
): Promise<void> {
  await db
    .deleteFrom('passkeys')
    .where('id', '=', passkeyId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('passkey'));
}
