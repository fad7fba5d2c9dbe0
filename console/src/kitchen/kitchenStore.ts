import { createStore } from 'zustand/vanilla';
import type { Order } from '../../../core/api/orders';
import { OPEN_STATUSES } from '../../../core/orderStatus';

/** A change that the kitchen did not make, shown until someone dismisses it. */
export interface OrderAnnouncement {
  kind: 'cancelled' | 'missed' | 'rescheduled';
  order: Order;
}

export interface KitchenState {
  /** Keeps a closed order until the next synchronization, so that a stale copy cannot reopen it. */
  ordersById: ReadonlyMap<string, Order>;
  /** Newest first; at most one per order. */
  announcements: OrderAnnouncement[];
  hasLoaded: boolean;
  isSocketDown: boolean;
  hasSyncFailed: boolean;
  mergeOrders(orders: Order[]): void;
  removeOrders(orders: Order[]): void;
  dismissAnnouncement(orderId: string): void;
}

export type KitchenStore = ReturnType<typeof createKitchenStore>;

function wasMissed(order: Order): boolean {
  const rejection = order.statusHistory.find(
    ({ status }) => status === 'rejected',
  );
  return rejection !== undefined && rejection.at >= order.acceptDeadlineAt;
}

function getAnnouncementKind(
  previous: Order,
  order: Order,
): OrderAnnouncement['kind'] | null {
  if (!OPEN_STATUSES.includes(previous.status)) {
    return null;
  }
  if (order.status === 'cancelled') {
    return 'cancelled';
  }
  if (wasMissed(order)) {
    return 'missed';
  }
  return OPEN_STATUSES.includes(order.status) &&
    order.pickupAt !== previous.pickupAt
    ? 'rescheduled'
    : null;
}

function omitAnnouncement(announcements: OrderAnnouncement[], orderId: string) {
  return announcements.filter(({ order }) => order.id !== orderId);
}

/** Responses and live messages arrive in any order, so the higher version wins. */
function applyOrders(
  state: KitchenState,
  orders: Order[],
): Partial<KitchenState> {
  const ordersById = new Map(state.ordersById);
  let { announcements } = state;
  for (const order of orders) {
    const previous = ordersById.get(order.id);
    if (previous && previous.version >= order.version) {
      continue;
    }
    ordersById.set(order.id, order);
    const kind = previous && getAnnouncementKind(previous, order);
    if (kind) {
      announcements = [
        { kind, order },
        ...omitAnnouncement(announcements, order.id),
      ];
    }
  }
  return { ordersById, announcements };
}

export function createKitchenStore() {
  return createStore<KitchenState>(set => ({
    ordersById: new Map(),
    announcements: [],
    hasLoaded: false,
    isSocketDown: false,
    hasSyncFailed: false,

    mergeOrders: orders => set(state => applyOrders(state, orders)),

    removeOrders: orders =>
      set(state => {
        const ordersById = new Map(state.ordersById);
        orders.forEach(order => ordersById.delete(order.id));
        return { ordersById };
      }),

    dismissAnnouncement: orderId =>
      set(state => ({
        announcements: omitAnnouncement(state.announcements, orderId),
      })),
  }));
}
