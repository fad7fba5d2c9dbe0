import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { calculateTotals } from '../../../core/pricing';
import { ApiError } from '../../api/ApiError';
import { useServices } from '../../context/ServicesContext';
import type { CartSummary } from '../../hooks/useCartSummary';
import { setCartCoupon } from '../../store/cartStore';

export const COUPON_CHECK_KEY = ['couponCheck'];

/** Checks the cart's coupon with the server, since it may have been withdrawn or edited after it was applied. */
export function useCouponCheck(cart: CartSummary) {
  const { api } = useServices();
  const request = cart.coupon && {
    code: cart.coupon.code,
    restaurantId: cart.restaurant.id,
    subtotalCents: cart.totals.subtotalCents,
  };
  const { data, error } = useQuery({
    queryKey: [...COUPON_CHECK_KEY, request],
    queryFn: request ? () => api.coupons.validateCoupon(request) : skipToken,
    gcTime: 0,
  });

  const currentCoupon = data?.coupon;
  useEffect(() => {
    if (currentCoupon) {
      setCartCoupon(currentCoupon);
    }
  }, [currentCoupon]);

  if (error instanceof ApiError && error.code.startsWith('coupon_')) {
    const totals = calculateTotals(cart.lines, cart.restaurant.taxRate, null);
    return { cart: { ...cart, totals }, couponError: error };
  }
  return { cart, couponError: cart.couponError };
}
