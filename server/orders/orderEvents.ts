import type { EventChannel } from '../events/eventBus';
import type { OrderRow } from './tables';

export interface OrderChangedEvent {
  orderId: string;
  userId: string | null;
  restaurantId: string;
}

export const ORDER_CHANGED_CHANNEL: EventChannel<OrderChangedEvent> = {
  name: 'order_changed',
};

export function buildOrderChangedEvent(order: OrderRow): OrderChangedEvent {
  return {
    orderId: order.id,
    userId: order.userId,
    restaurantId: order.restaurantId,
  };
}
