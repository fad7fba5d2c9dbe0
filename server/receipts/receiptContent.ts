import { formatPercentage } from '../../core/amountText';
import type { Order } from '../../core/api/orders';
import { formatCents } from '../../core/money';
import { PICKUP_ZONE_LABELS } from '../../core/pickupZone';
import { formatIsoDate } from '../../core/time';

export function getReceiptFileName(order: Order): string {
  const date = formatIsoDate(order.createdAt, order.restaurant.timezone);
  return `preboard-receipt-${date}-${order.pickupCode}.pdf`;
}

/** Such as "Terminal 4, near gate B22, after security". */
export function describePickupLocation({ restaurant }: Order): string {
  return [
    restaurant.terminal,
    restaurant.gateNear && `near gate ${restaurant.gateNear}`,
    PICKUP_ZONE_LABELS[restaurant.pickupZone].toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The rows that add up to the total. */
export function listAmountRows(
  order: Order,
): { label: string; amount: string }[] {
  const taxPercent = formatPercentage(order.taxRate);
  const discountRow = {
    label: `Discount (${order.couponCode})`,
    amount: formatCents(-order.discountCents),
  };
  return [
    { label: 'Subtotal', amount: formatCents(order.subtotalCents) },
    ...(order.couponCode ? [discountRow] : []),
    { label: `Tax (${taxPercent}%)`, amount: formatCents(order.taxCents) },
  ];
}
