import type { PaymentType } from './api/payments';

/** Apple Pay and Google Pay need the traveler's approval for every payment. */
export function canSavePaymentType(type: PaymentType): boolean {
  return type === 'card' || type === 'paypal';
}
