import type { Coupon } from './api/coupons';
import { formatCents } from './money';
import { calculateDiscountCents } from './pricing';
import { createFailure, createSuccess, type Result } from './result';

type CouponErrorCode =
  | 'coupon_not_found'
  | 'coupon_inactive'
  | 'coupon_expired'
  | 'coupon_first_order_only'
  | 'coupon_reserved'
  | 'coupon_wrong_restaurant'
  | 'coupon_below_minimum';

interface CouponContext {
  now: number;
  restaurantId: string;
  subtotalCents: number;
  firstOrderUsed: boolean;
  /** True while another live order of this user holds a first-order coupon. */
  firstOrderReserved: boolean;
}

/** Returns the discount in cents. The minimum is checked last, as the one condition a user can still meet. */
export function evaluateCoupon(
  coupon: Coupon | undefined,
  context: CouponContext,
): Result<number, CouponErrorCode> {
  if (!coupon) {
    return createFailure(
      'coupon_not_found',
      "We don't recognize that coupon code. Check the spelling.",
    );
  }
  if (!coupon.active) {
    return createFailure(
      'coupon_inactive',
      `${coupon.code} is no longer active.`,
    );
  }
  if (context.now >= Date.parse(coupon.expiresAt)) {
    return createFailure('coupon_expired', `${coupon.code} has expired.`);
  }
  if (coupon.firstOrderOnly && context.firstOrderUsed) {
    return createFailure(
      'coupon_first_order_only',
      `${coupon.code} is only for your first order.`,
    );
  }
  if (coupon.firstOrderOnly && context.firstOrderReserved) {
    return createFailure(
      'coupon_reserved',
      'Your first-order discount is already on another order.',
    );
  }
  if (
    coupon.restaurantIds &&
    !coupon.restaurantIds.includes(context.restaurantId)
  ) {
    return createFailure(
      'coupon_wrong_restaurant',
      `${coupon.code} is not valid at this restaurant.`,
    );
  }
  if (context.subtotalCents < coupon.minSubtotalCents) {
    const minimum = formatCents(coupon.minSubtotalCents);
    const shortfall = formatCents(
      coupon.minSubtotalCents - context.subtotalCents,
    );
    return createFailure(
      'coupon_below_minimum',
      `${coupon.code} needs a minimum spend of ${minimum}. Add ${shortfall} more.`,
    );
  }
  return createSuccess(calculateDiscountCents(coupon, context.subtotalCents));
}
