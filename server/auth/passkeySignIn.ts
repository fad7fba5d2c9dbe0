import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import type { PasskeyAssertion, Session } from '../../core/api/auth';
import { getUser } from '../account/users';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import {
  buildVerificationOptions,
  CHALLENGE_LIFETIME_MS,
  requireVerified,
  storeChallenge,
} from './passkeyChallenges';
import { getRelyingPartyId } from './relyingParty';
import { createSession } from './sessions';

export async function createPasskeySignInOptions(context: ServerContext) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.settings),
    userVerification: 'required',
    timeout: CHALLENGE_LIFETIME_MS,
  });
  await storeChallenge(context, options.challenge, null);
  return options;
}

export async function signInWithPasskey(
  context: ServerContext,
  assertion: PasskeyAssertion,
): Promise<Session> {
  const { db, clock } = context;
  // Looked up by credential id, since some Android builds encode userHandle twice.
  const passkey = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', assertion.id)
    .executeTakeFirst();
  if (!passkey) {
    throw new HttpError(
      400,
      'passkey_unknown',
      'That passkey is no longer linked to an account. Sign in with an e-mail code.',
    );
  }

  const { authenticationInfo } = await requireVerified(
    verifyAuthenticationResponse({
      ...buildVerificationOptions(context, null),
      response: assertion,
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: Number(passkey.signatureCounter),
      },
    }),
  );
  await db
    .updateTable('passkeys')
    .set({
      signatureCounter: authenticationInfo.newCounter,
      lastUsedAt: new Date(clock.now()),
    })
    .where('id', '=', passkey.id)
    .execute();
  return {
    token: await createSession(db, passkey.userId, clock.now()),
    user: await getUser(db, passkey.userId),
  };
}
