import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PermissionStatus } from '../../src/services/permission';
import type { NotificationContent, PushService } from '../../src/services/push';

const CHANNEL_ID = 'order-updates';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Order updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function mapPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function showNotification(
  orderId: string,
  content: NotificationContent,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: orderId,
    content: { ...content, data: { orderId }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

function subscribeToTaps(listener: (orderId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const orderId = response?.notification.request.content.data?.orderId;
    if (typeof orderId === 'string') {
      Notifications.clearLastNotificationResponse();
      listener(orderId);
    }
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** On-device notifications only: no push token is ever requested. */
export function createPushService(): PushService {
  // Without a handler, nothing shows while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () =>
      mapPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the permission prompt only once a channel exists.
      await createAndroidChannel();
      return mapPermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },
    openSettings: () => Linking.openSettings(),
    registerDevice: createAndroidChannel,
    onReady: showNotification,
    onRejected: showNotification,
    subscribeToTaps,
  };
}
