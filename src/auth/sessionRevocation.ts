import { onlineManager } from '@tanstack/react-query';
import { hasErrorCode } from '../api/ApiError';
import type { Services } from '../services/services';

/** Deletes the stored `token` once the server no longer accepts it. */
async function sendRevocation(
  { api, secureStorage }: Services,
  token: string,
): Promise<void> {
  const isRevoked = await api.auth.revokeSession(token).then(
    () => true,
    error => hasErrorCode(error, 'unauthorized'),
  );
  if (isRevoked) {
    await secureStorage.pendingRevocation.deleteToken();
  }
}

/** Revokes `token` on the server. It is stored first, so that a failed request can be retried. */
export async function revokeSession(
  services: Services,
  token: string,
): Promise<void> {
  try {
    await services.secureStorage.pendingRevocation.writeToken(token);
  } finally {
    await sendRevocation(services, token);
  }
}

async function sendPendingRevocation(services: Services): Promise<void> {
  const token = await services.secureStorage.pendingRevocation.readToken();
  if (token) {
    await sendRevocation(services, token);
  }
}

/** Retries a pending revocation now and after each reconnect. Returns the stop function. */
export function startRevocationRetries(services: Services): () => void {
  function retryRevocation(): void {
    if (onlineManager.isOnline()) {
      sendPendingRevocation(services).catch(error =>
        services.crashReporter.reportError(error),
      );
    }
  }

  retryRevocation();
  return onlineManager.subscribe(retryRevocation);
}
