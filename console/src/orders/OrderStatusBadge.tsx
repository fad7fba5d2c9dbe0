import type { Order } from '../../../core/api/orders';
import {
  isOrderUncollected,
  ORDER_STATUS_LABELS,
  type OrderStatus,
} from '../../../core/orderStatus';
import Badge, { type Tone } from '../components/Badge';
import { useClock } from '../hooks/useClock';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'brand',
  accepted: 'info',
  preparing: 'warning',
  ready: 'success',
  collected: 'neutral',
  cancelled: 'error',
  rejected: 'error',
};

export default function OrderStatusBadge({ order }: { order: Order }) {
  const isUncollected = useClock(now => isOrderUncollected(order, now));
  return isUncollected ? (
    <Badge tone="warning">Not collected</Badge>
  ) : (
    <Badge tone={STATUS_TONES[order.status]}>
      {ORDER_STATUS_LABELS[order.status]}
    </Badge>
  );
}
