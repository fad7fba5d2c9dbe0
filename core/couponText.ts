import type { Coupon } from './api/coupons';
import { formatCents } from './money';

/** Such as "10% off" or "$5.00 off". */
export function describeDiscount({
  kind,
  value,
}: Pick<Coupon, 'kind' | 'value'>): string {
  return `${kind === 'percent' ? `${value}%` : formatCents(value)} off`;
}
