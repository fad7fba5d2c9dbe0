import type { Order } from './api/orders';
import type { PaymentState, PaymentType } from './api/payments';
import { formatCents } from './money';

export const PAYMENT_TYPE_LABELS: Record<PaymentType, string> = {
  card: 'Card',
  paypal: 'PayPal',
  apple_pay: 'Apple Pay',
  google_pay: 'Google Pay',
};

export const PAYMENT_STATE_LABELS: Record<PaymentState, string> = {
  not_required: 'Nothing to pay',
  authorizing: 'Confirming',
  declined: 'Not charged',
  authorized: 'On hold',
  capturing: 'Charging',
  captured: 'Paid',
  voiding: 'Releasing hold',
  voided: 'Hold released',
  refunding: 'Refund in progress',
  refunded: 'Refunded',
};

/** Such as "Visa ending in 4242" or "PayPal". */
export function describePaymentMethod(method: {
  label: string;
  last4: string | null;
}): string {
  return method.last4
    ? `${method.label} ending in ${method.last4}`
    : method.label;
}

/** A sentence that tells the traveler where their money is. */
export function describePaymentState(
  order: Pick<Order, 'payment' | 'totalCents'>,
): string {
  const amount = formatCents(order.totalCents);
  const sentences: Record<PaymentState, string> = {
    not_required: 'There was nothing to pay.',
    authorizing: `We are confirming your payment of ${amount}.`,
    declined: 'You were not charged.',
    authorized: `${amount} is on hold. You are charged when the restaurant accepts.`,
    capturing: `We are confirming your payment of ${amount}.`,
    captured: `You paid ${amount}.`,
    voiding: `You were not charged. The ${amount} hold is being released.`,
    voided: `You were not charged. The ${amount} hold was released.`,
    refunding: `Your refund of ${amount} is being processed.`,
    refunded: `${amount} was refunded in full. Your bank may take a few days to show it.`,
  };
  return sentences[order.payment.state];
}
