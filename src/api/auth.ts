import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import type { AxiosInstance } from 'axios';
import type { Session } from '../../core/api/auth';
import { getBody } from './httpClient';

export type AuthApi = ReturnType<typeof createAuthApi>;

export function createAuthApi(client: AxiosInstance) {
  return {
    async requestEmailCode(email: string) {
      await client.post('/auth/email-code', { email });
    },

    verifyEmailCode: (email: string, code: string) =>
      client.post<Session>('/auth/email-code', { email, code }).then(getBody),

    getPasskeyRequestOptions: () =>
      client
        .post<{ options: PublicKeyCredentialRequestOptionsJSON }>(
          '/auth/passkey',
          {},
        )
        .then(response => response.data.options),

    verifyPasskey: (response: AuthenticationResponseJSON) =>
      client.post<Session>('/auth/passkey', { response }).then(getBody),

    /** Takes the token explicitly, since the device signs out without waiting for this call. */
    async revokeSession(token: string) {
      await client.post(
        '/auth/sign-out',
        {},
        { headers: { Authorization: `Bearer ${token}` } },
      );
    },
  };
}
