import { ApiError } from '../api/ApiError';

/** The server's reason, or a general one for a failure of the platform's authenticator. */
export function describePasskeyError(error: Error): string {
  return error instanceof ApiError
    ? error.message
    : "Passkeys didn't work on this device. An e-mail code always does.";
}
