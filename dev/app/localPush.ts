import { showFlash } from '../../src/components/FlashMessageHost';
import type { NotificationContent, PushService } from '../../src/services/push';

/** A PushService that needs no system permission: it shows each notification as a flash message. */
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
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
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
