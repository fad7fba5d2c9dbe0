import type { Order } from '../../../core/api/orders';
import { isOrderActive } from '../../../core/orderStatus';
import { MINUTE_MS } from '../../../core/time';

export const BOARD_COLUMNS = [
  'new',
  'scheduled',
  'preparing',
  'ready',
] as const;
export type BoardColumnName = (typeof BOARD_COLUMNS)[number];

export function getStartTime(order: Order): number {
  return Date.parse(order.pickupAt) - order.prepMinutes * MINUTE_MS;
}

/** A placed order whose capture is in flight has been accepted, and moves on by itself. */
export function isAwaitingAnswer(order: Order): boolean {
  return order.status === 'placed' && order.payment.state !== 'capturing';
}

export function isScheduledAndUnstarted(order: Order): boolean {
  return order.status === 'accepted' && order.pickupType === 'scheduled';
}

function getBoardColumn(order: Order, now: number): BoardColumnName {
  if (order.status === 'placed') {
    return 'new';
  }
  if (order.status === 'ready') {
    return 'ready';
  }
  return isScheduledAndUnstarted(order) && now < getStartTime(order)
    ? 'scheduled'
    : 'preparing';
}

function getDueTime(order: Order): number {
  return Date.parse(
    order.status === 'placed' ? order.acceptDeadlineAt : order.readyEstimateAt,
  );
}

/** The most urgent order is first. */
export function sortByUrgency(orders: Iterable<Order>): Order[] {
  return Array.from(orders, order => ({ order, dueTime: getDueTime(order) }))
    .sort(
      (a, b) =>
        a.dueTime - b.dueTime ||
        Date.parse(a.order.createdAt) - Date.parse(b.order.createdAt),
    )
    .map(({ order }) => order);
}

/** Omits the orders that are no longer active, and keeps the sequence of the rest. */
export function groupOrdersByColumn(
  orders: Order[],
  now: number,
): Record<BoardColumnName, Order[]> {
  const columns: Record<BoardColumnName, Order[]> = {
    new: [],
    scheduled: [],
    preparing: [],
    ready: [],
  };
  const activeOrders = orders.filter(order => isOrderActive(order, now));
  for (const order of activeOrders) {
    columns[getBoardColumn(order, now)].push(order);
  }
  return columns;
}
