import type { EventChannel } from '../events/eventBus';

export interface OrderChangedEvent {
  orderId: string;
  userId: string | null;
  restaurantId: string;
}

export const ORDER_CHANGED_CHANNEL: EventChannel<OrderChangedEvent> = {
  name: 'order_changed',
};
