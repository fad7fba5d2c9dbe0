import type { Order } from '../../core/api/orders';
import {
  isOrderActive,
  isOrderUncollected,
  type OrderStatus,
} from '../../core/orderStatus';
import { createPersistedStore } from '../storage/persistedStore';

interface NotificationState {
  deviceId: string | null;
  /** The last seen status of each active order, so that a change is announced once, across restarts too. */
  statusesByOrderId: Record<string, OrderStatus>;
}

const useNotificationStore = createPersistedStore<NotificationState>(
  () => ({ deviceId: null, statusesByOrderId: {} }),
  { name: 'notifications', version: 1 },
);

export function getOrCreateDeviceId(generateUuid: () => string): string {
  const deviceId = useNotificationStore.getState().deviceId ?? generateUuid();
  useNotificationStore.setState({ deviceId });
  return deviceId;
}

/** Returns true if the status is new to this device. An order first seen after it ended is not new. */
export function recordOrderStatus(order: Order, now: number): boolean {
  const { [order.id]: previousStatus, ...otherStatuses } =
    useNotificationStore.getState().statusesByOrderId;
  const isActive = isOrderActive(order, now);
  if (previousStatus === (isActive ? order.status : undefined)) {
    return false;
  }
  useNotificationStore.setState({
    statusesByOrderId: isActive
      ? { ...otherStatuses, [order.id]: order.status }
      : otherStatuses,
  });
  return !isOrderUncollected(order, now);
}

export function clearOrderStatuses(): void {
  useNotificationStore.setState({ statusesByOrderId: {} });
}
