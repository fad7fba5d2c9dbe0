import type { PaymentType } from '../../core/api/payments';
import type { IconName } from './Icon';

export const PAYMENT_TYPE_ICONS: Record<PaymentType, IconName> = {
  card: 'card',
  paypal: 'logo-paypal',
  apple_pay: 'logo-apple',
  google_pay: 'logo-google',
};
