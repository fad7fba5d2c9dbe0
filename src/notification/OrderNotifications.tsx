import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { DeviceRegistration } from '../../core/api/account';
import { useIsOffline } from '../connection/connectionState';
import { getNow } from '../connection/serverClock';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { subscribeToOrders } from '../queries/orderCache';
import { useLiveOrders } from '../queries/useLiveOrders';
import type { Services } from '../services/services';
import { deliverNotification } from './deliverNotification';
import {
  clearOrderStatuses,
  getOrCreateDeviceId,
  recordOrderStatus,
} from './notificationStore';
import { usePushPermission } from './usePushPermission';

const DEVICE_PLATFORM = Platform.select<DeviceRegistration['platform']>({
  ios: 'ios',
  android: 'android',
  default: 'web',
});

async function registerDevice({
  api,
  push,
  generateUuid,
}: Services): Promise<void> {
  await push.registerDevice();
  await api.account.registerDevice({
    deviceId: getOrCreateDeviceId(generateUuid),
    platform: DEVICE_PLATFORM,
  });
}

/** Follows the user's orders from any screen, and announces Ready and rejections. Mount it once. */
export default function OrderNotifications() {
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { isSignedIn, user } = useSession();
  const { permission } = usePushPermission();
  const isOffline = useIsOffline();
  const isEnabled = user?.pushEnabled ?? isSignedIn;

  useLiveOrders();

  useEffect(
    () =>
      services.push.subscribeToTaps(orderId =>
        navigation.navigate('OrderTracking', { orderId }),
      ),
    [services, navigation],
  );

  useEffect(() => {
    if (!isSignedIn) {
      clearOrderStatuses();
      return;
    }
    return subscribeToOrders(queryClient, order => {
      if (recordOrderStatus(order, getNow()) && isEnabled) {
        void deliverNotification(services, order);
      }
    });
  }, [services, queryClient, isSignedIn, isEnabled]);

  useEffect(() => {
    if (isEnabled && permission === 'granted' && !isOffline) {
      // A failed registration is repeated on reconnect and on the next launch.
      registerDevice(services).catch(() => {});
    }
  }, [services, isEnabled, permission, isOffline]);

  return null;
}
