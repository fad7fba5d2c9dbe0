import { useServices } from '../context/ServicesContext';
import { usePasskeys } from '../queries/passkeys';
import type { Services } from '../services/services';
import { createPersistedStore } from '../storage/persistedStore';

export const PASSKEY_OFFER_TEXT = {
  title: 'Sign in faster next time',
  message:
    'A passkey signs you in with your face, fingerprint or screen lock, with no code to wait for.',
};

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

/** shouldOfferPasskey as state. False until the account's passkeys have loaded. */
export function useShouldOfferPasskey(): boolean {
  const { passkeys } = useServices();
  const wasDeclined = usePasskeyOfferStore(state => state.wasDeclined);
  const isEnabled = passkeys.isSupported() && !wasDeclined;
  const { data } = usePasskeys({ isEnabled });
  return isEnabled && data?.length === 0;
}
