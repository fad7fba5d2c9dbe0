import type { Services } from '../services/services';
import { createPersistedStore } from '../storage/persistedStore';

const usePasskeyOfferStore = createPersistedStore(
  () => ({ wasDeclined: false }),
  {
    name: 'passkeyOffer',
    version: 1,
  },
);

export function declinePasskeyOffer(): void {
  usePasskeyOfferStore.setState({ wasDeclined: true });
}

/** True for an account with no passkey, until the user declines once on this device. */
export async function shouldOfferPasskey({
  api,
  passkeys,
}: Services): Promise<boolean> {
  if (!passkeys.isSupported() || usePasskeyOfferStore.getState().wasDeclined) {
    return false;
  }
  try {
    return (await api.account.listPasskeys()).length === 0;
  } catch {
    // The offer is optional, and must not block a completed sign-in.
    return false;
  }
}
