import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { queryKeys } from './queryKeys';

const DEVICE_NAME = Platform.select({
  ios: 'Apple device',
  android: 'Android device',
  default: 'Web browser',
});

export function usePasskeys({ isEnabled = true } = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.passkeys,
    queryFn: () => api.account.listPasskeys(),
    enabled: useSession().isSignedIn && isEnabled,
  });
}

/** Resolves to false when the user dismisses the system prompt. */
export function useAddPasskey() {
  const { api, passkeys } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const options = await api.account.getPasskeyCreationOptions();
      const credential = await passkeys.createCredential(options);
      if (credential) {
        await api.account.addPasskey(credential, DEVICE_NAME);
      }
      return credential !== null;
    },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.passkeys }),
  });
}

export function useRemovePasskey() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (passkeyId: string) => api.account.removePasskey(passkeyId),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.passkeys }),
  });
}
