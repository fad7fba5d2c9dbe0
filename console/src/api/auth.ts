import type { Session } from '../../../core/api/auth';
import { endSession, startSession } from '../session/sessionStore';
import { client } from './client';

export async function requestSignInCode(email: string): Promise<void> {
  await client.post('/auth/email-code', { email });
}

export async function signIn(email: string, code: string): Promise<void> {
  const { data } = await client.post<Session>('/auth/email-code', {
    email,
    code,
  });
  startSession({ token: data.token, email: data.user.email });
}

/** The token leaves this browser even when the server cannot be told. */
export async function signOut(): Promise<void> {
  await client.post('/auth/sign-out', {}).finally(endSession);
}
