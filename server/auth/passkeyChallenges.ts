import { MINUTE_MS } from '../../core/time';
import type { ServerContext } from '../context';
import { isDatabaseUnavailableError } from '../database/databaseErrors';
import { HttpError } from '../http/httpError';
import { getRelyingPartyId, listPasskeyOrigins } from './relyingParty';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** `userId` is the registering user, or null for a sign-in. */
export async function storeChallenge(
  { db, clock }: ServerContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = new Date(clock.now() + CHALLENGE_LIFETIME_MS);
  await db
    .insertInto('passkeyChallenges')
    .values({ challenge, userId, expiresAt })
    .execute();
}

async function consumeChallenge(
  { db, clock }: ServerContext,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', challenge)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', new Date(clock.now()))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

/** The verification options shared by both ceremonies. Verifying consumes the challenge. */
export function buildVerificationOptions(
  context: ServerContext,
  userId: string | null,
) {
  return {
    expectedChallenge: (challenge: string) =>
      consumeChallenge(context, challenge, userId),
    expectedOrigin: listPasskeyOrigins(context.settings),
    expectedRPID: getRelyingPartyId(context.settings),
    requireUserVerification: true,
  };
}

/** SimpleWebAuthn reports a bad response by throwing or by `verified: false`. Both become a 400. */
export async function requireVerified<Result extends { verified: boolean }>(
  verification: Promise<Result>,
): Promise<Result & { verified: true }> {
  const result = await verification.catch(error => {
    if (isDatabaseUnavailableError(error)) {
      throw error;
    }
    return null;
  });
  if (!result?.verified) {
    throw new HttpError(
      400,
      'passkey_rejected',
      'We could not verify that passkey. Please try again.',
    );
  }
  return { ...result, verified: true };
}
