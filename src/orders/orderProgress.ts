import type { Order } from '../../core/api/orders';
import {
  isOrderUncollected,
  ORDER_STATUS_LABELS,
  type OrderStatus,
} from '../../core/orderStatus';
import { ACCEPT_TIMEOUT_MS } from '../../core/pickup';
import {
  formatTimeOrDayAndTime,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
} from '../../core/time';
import type { IconName } from '../components/Icon';
import type { Tone } from '../theme';

interface StatusAppearance {
  icon: IconName;
  tone: Tone;
  headline: string;
}

interface OrderProgress extends StatusAppearance {
  label: string;
  /** What happens next, or why the order ended. */
  detail: string;
}

export const STATUS_APPEARANCES: Record<OrderStatus, StatusAppearance> = {
  placed: {
    icon: 'receipt',
    tone: 'info',
    headline: 'Waiting for confirmation',
  },
  accepted: { icon: 'thumbs-up', tone: 'brand', headline: 'Order confirmed' },
  preparing: { icon: 'flame', tone: 'brand', headline: 'In the kitchen now' },
  ready: { icon: 'bag-check', tone: 'success', headline: 'Ready for pickup' },
  collected: {
    icon: 'checkmark-done',
    tone: 'success',
    headline: 'Enjoy your meal',
  },
  cancelled: {
    icon: 'close-circle',
    tone: 'neutral',
    headline: 'Order cancelled',
  },
  rejected: { icon: 'alert-circle', tone: 'error', headline: 'Order rejected' },
};

export function formatOrderTime(
  order: Order,
  instant: Instant,
  now: number,
): string {
  return formatTimeOrDayAndTime(instant, order.restaurant.timezone, now);
}

/** Null when the estimate has passed or is more than an hour away. */
export function getMinutesUntilReady(order: Order, now: number): number | null {
  const remainingMs = Date.parse(order.readyEstimateAt) - now;
  return remainingMs > 0 && remainingMs <= HOUR_MS
    ? Math.max(1, Math.round(remainingMs / MINUTE_MS))
    : null;
}

function describeConfirmation(order: Order, now: number): string {
  const deadline = formatOrderTime(order, order.acceptDeadlineAt, now);
  const opensAt = Date.parse(order.acceptDeadlineAt) - ACCEPT_TIMEOUT_MS;
  return opensAt > now + MINUTE_MS
    ? `The restaurant is closed now. It will confirm when it opens, by ${deadline}.`
    : `The restaurant will confirm by ${deadline}.`;
}

function describeReadyEstimate(order: Order, now: number): string {
  const readyAt = Date.parse(order.readyEstimateAt);
  if (readyAt <= now) {
    return 'Taking a little longer than expected. It should be ready any minute.';
  }
  const time = formatOrderTime(order, readyAt, now);
  const minutes = getMinutesUntilReady(order, now);
  const estimate = minutes
    ? `Expected in about ${minutes} min, at ${time}.`
    : `Expected at ${time}.`;
  const delayMinutes = Math.floor(
    (readyAt - Date.parse(order.pickupAt)) / MINUTE_MS,
  );
  return delayMinutes > 0
    ? `${estimate} That is ${delayMinutes} min later than planned.`
    : estimate;
}

function describeStatusDetail(order: Order, now: number): string {
  switch (order.status) {
    case 'placed':
      return describeConfirmation(order, now);
    case 'accepted':
    case 'preparing':
      return describeReadyEstimate(order, now);
    case 'ready':
      return 'Skip the line and show your code at the counter.';
    case 'collected':
      return 'Thanks for ordering with Preboard.';
    case 'cancelled':
      return order.statusReason ?? 'You cancelled this order.';
    case 'rejected':
      return order.statusReason ?? "The restaurant couldn't take this order.";
  }
}

export function describeOrderProgress(
  order: Order,
  now: number,
): OrderProgress {
  if (isOrderUncollected(order, now)) {
    return {
      icon: 'time',
      tone: 'warning',
      label: 'Not collected',
      headline: 'Order not collected',
      detail: 'It was ready at the counter, but nobody picked it up.',
    };
  }
  return {
    ...STATUS_APPEARANCES[order.status],
    label: ORDER_STATUS_LABELS[order.status],
    detail: describeStatusDetail(order, now),
  };
}

/** Such as "2 × Latte, Bagel". */
export function summarizeOrderLines(order: Order): string {
  return order.lines
    .map(({ name, quantity }) =>
      quantity > 1 ? `${quantity} × ${name}` : name,
    )
    .join(', ');
}
