import { useMutation } from '@tanstack/react-query';
import type { Order } from '../../../core/api/orders';
import {
  ORDER_STATUS_LABELS,
  type OrderStatus,
} from '../../../core/orderStatus';
import { formatTime } from '../../../core/time';
import { changeOrderStatus, delayOrder } from '../api/orders';
import {
  announceToScreenReader,
  showErrorToast,
  showToast,
} from '../components/toasts';
import { useKitchen } from '../kitchen/useKitchen';

export function useAdvanceOrder(order: Order, onAdvanced?: () => void) {
  const mergeOrders = useKitchen(state => state.mergeOrders);
  return useMutation({
    mutationFn: (status: OrderStatus) => changeOrderStatus(order, status),
    onSuccess(changedOrder) {
      mergeOrders([changedOrder]);
      onAdvanced?.();
      if (changedOrder.status === 'collected') {
        showToast(`Order ${order.pickupCode} was handed over.`);
      } else {
        announceToScreenReader(
          `Order ${order.pickupCode}: ${
            ORDER_STATUS_LABELS[changedOrder.status]
          }`,
        );
      }
    },
    onError: showErrorToast,
  });
}

export function useDelayOrder(order: Order) {
  const mergeOrders = useKitchen(state => state.mergeOrders);
  return useMutation({
    mutationFn: (minutes: number) => delayOrder(order, minutes),
    onSuccess(changedOrder) {
      mergeOrders([changedOrder]);
      const readyTime = formatTime(
        changedOrder.readyEstimateAt,
        order.restaurant.timezone,
      );
      showToast(
        `The traveler now expects ${order.pickupCode} at ${readyTime}.`,
      );
    },
    onError: showErrorToast,
  });
}

export function useEndOrder(order: Order, status: 'rejected' | 'cancelled') {
  const mergeOrders = useKitchen(state => state.mergeOrders);
  const dismissAnnouncement = useKitchen(state => state.dismissAnnouncement);
  return useMutation({
    mutationFn: (reason: string) => changeOrderStatus(order, status, reason),
    onSuccess(changedOrder) {
      mergeOrders([changedOrder]);
      dismissAnnouncement(order.id);
      showToast(`You ${status} order ${order.pickupCode}.`);
    },
  });
}
