import { buildOrderLink } from '../../core/links';
import type { PermissionStatus } from '../../src/services/permission';
import type { NotificationContent, PushService } from '../../src/services/push';

/** Attached to each notification; the service worker posts it back on a tap. */
export interface OrderNotificationData {
  orderId: string;
  url: string;
}

// Safari on iOS offers notifications only to Home Screen apps.
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

function mapPermission(permission: NotificationPermission): PermissionStatus {
  return permission === 'default' ? 'undetermined' : permission;
}

/** Notifications go through the service worker, since Chrome on Android has no Notification constructor. */
export function createPushService(appUrl: string): PushService {
  async function showNotification(
    orderId: string,
    { title, body }: NotificationContent,
  ): Promise<void> {
    const data: OrderNotificationData = {
      orderId,
      url: buildOrderLink(appUrl, orderId),
    };
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, {
      body,
      data,
      tag: orderId,
      icon: `${appUrl}/icon-192.png`,
    });
  }

  return {
    getPermission: async () =>
      isSupported ? mapPermission(Notification.permission) : 'denied',
    requestPermission: async () =>
      isSupported
        ? mapPermission(await Notification.requestPermission())
        : 'denied',
    async registerDevice() {
      if (isSupported) {
        await navigator.serviceWorker.ready;
      }
    },
    onReady: showNotification,
    onRejected: showNotification,
    subscribeToTaps(listener) {
      if (!isSupported) {
        return () => {};
      }
      const handleMessage = (event: MessageEvent<OrderNotificationData>) =>
        listener(event.data.orderId);
      navigator.serviceWorker.addEventListener('message', handleMessage);
      return () =>
        navigator.serviceWorker.removeEventListener('message', handleMessage);
    },
  };
}
