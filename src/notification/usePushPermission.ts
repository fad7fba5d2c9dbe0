import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showFlash } from '../components/FlashMessageHost';
import { showErrorFlash } from '../components/showErrorFlash';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from '../queries/queryKeys';

/** The system's notification permission, read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => push.getPermission(),
  });

  async function requestPermission(): Promise<void> {
    const result = await push.requestPermission();
    queryClient.setQueryData(queryKeys.pushPermission, result);

    // After an earlier denial the system shows no prompt; only its settings can grant the permission.
    if (permission === 'denied' && result === 'denied') {
      if (push.openSettings) {
        await push.openSettings();
      } else {
        showFlash(
          "Allow notifications for Preboard in your browser's site settings.",
          'info',
        );
      }
    }
  }

  const request = useMutation({
    mutationFn: requestPermission,
    onError: showErrorFlash,
  });
  return { permission, requestPermission: () => request.mutate() };
}
