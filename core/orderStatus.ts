import { HOUR_MS } from './time';

export const FULFILLMENT_STATUSES = [
  'placed',
  'accepted',
  'preparing',
  'ready',
  'collected',
] as const;
export const ORDER_STATUSES = [
  ...FULFILLMENT_STATUSES,
  'cancelled',
  'rejected',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const OPEN_STATUSES: readonly OrderStatus[] = [
  'placed',
  'accepted',
  'preparing',
  'ready',
];
export const UNCOLLECTED_TIMEOUT_MS = 4 * HOUR_MS;

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  placed: 'Placed',
  accepted: 'Accepted',
  preparing: 'Preparing',
  ready: 'Ready',
  collected: 'Collected',
  cancelled: 'Cancelled',
  rejected: 'Rejected',
};

type OrderActor = 'traveler' | 'crew' | 'manager';

interface OrderProgress {
  status: OrderStatus;
  pickupAt: string;
}

/**
 * The statuses an order passes through, ending with `to`; null when `actor`
 * may not make the change. A forward jump includes each status between.
 */
export function getTransitionPath(
  from: OrderStatus,
  to: OrderStatus,
  actor: OrderActor,
): OrderStatus[] | null {
  if (!OPEN_STATUSES.includes(from)) {
    return null;
  }
  if (actor === 'traveler') {
    return from === 'placed' && to === 'cancelled' ? [to] : null;
  }
  if (to === 'cancelled') {
    return actor === 'manager' ? [to] : null;
  }
  if (to === 'rejected') {
    return from === 'placed' ? [to] : null;
  }
  const steps: readonly OrderStatus[] = FULFILLMENT_STATUSES;
  const path = steps.slice(steps.indexOf(from) + 1, steps.indexOf(to) + 1);
  return path.length > 0 ? path : null;
}

export function canTravelerCancel(status: OrderStatus): boolean {
  return getTransitionPath(status, 'cancelled', 'traveler') !== null;
}

export function canReschedule(status: OrderStatus): boolean {
  return status === 'placed' || status === 'accepted';
}

/** A ready order that nobody collects keeps its status, but moves to Past. */
export function isOrderUncollected(order: OrderProgress, now: number): boolean {
  return (
    order.status === 'ready' &&
    now >= Date.parse(order.pickupAt) + UNCOLLECTED_TIMEOUT_MS
  );
}

export function isOrderActive(order: OrderProgress, now: number): boolean {
  return (
    OPEN_STATUSES.includes(order.status) && !isOrderUncollected(order, now)
  );
}
