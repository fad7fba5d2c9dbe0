import { showFlash } from '../../src/components/FlashMessageHost';
import type { PermissionStatus } from '../../src/services/permission';
import type { NotificationContent, PushService } from '../../src/services/push';
import { createPersistedStore } from '../../src/storage/persistedStore';

const usePermissionStore = createPersistedStore<{ status: PermissionStatus }>(
  () => ({ status: 'undetermined' }),
  { name: 'localPushPermission', version: 1 },
);

/** A PushService that grants every permission request and shows each notification as a flash message. */
export function createLocalPush(): PushService {
  const tapListeners = new Set<(orderId: string) => void>();

  async function showNotification(
    tone: 'success' | 'error',
    orderId: string,
    content: NotificationContent,
  ) {
    showFlash(content.title, tone, {
      description: content.body,
      onPress: () => tapListeners.forEach(listener => listener(orderId)),
    });
  }

  return {
    getPermission: async () => usePermissionStore.getState().status,
    async requestPermission() {
      usePermissionStore.setState({ status: 'granted' });
      return 'granted';
    },
    registerDevice: async () => {},
    onReady: (orderId, content) =>
      showNotification('success', orderId, content),
    onRejected: (orderId, content) =>
      showNotification('error', orderId, content),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
