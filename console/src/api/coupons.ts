import { useMutation } from '@tanstack/react-query';
import type { Coupon } from '../../../core/api/coupons';
import type { CouponPage } from '../../../core/api/operator';
import { client } from './client';
import { createPagedQuery } from './paging';
import { invalidateResource } from './queryClient';

const COUPONS_KEY = 'coupons';
const COUPONS_PATH = '/operator/coupons';

export function getCouponsQuery(query: string) {
  return createPagedQuery({
    resourceKey: COUPONS_KEY,
    path: COUPONS_PATH,
    params: { query },
    getItems: (page: CouponPage) => page.coupons,
  });
}

export function useSaveCoupon(operation: 'create' | 'replace') {
  return useMutation({
    mutationFn: (coupon: Coupon) =>
      operation === 'create'
        ? client.post(COUPONS_PATH, coupon)
        : client.put(`${COUPONS_PATH}/${coupon.code}`, coupon),
    onSuccess: () => invalidateResource(COUPONS_KEY),
  });
}
