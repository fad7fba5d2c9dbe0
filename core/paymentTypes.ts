import type { PaymentType } from './api/payments';

export const PAYMENT_TYPE_LABELS: Record<PaymentType, string> = {
  card: 'Card',
  paypal: 'PayPal',
  apple_pay: 'Apple Pay',
  google_pay: 'Google Pay',
};

/** Apple Pay and Google Pay need the traveler's approval for every payment. */
export function canSavePaymentType(type: PaymentType): boolean {
  return type === 'card' || type === 'paypal';
}
