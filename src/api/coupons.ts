import type { AxiosInstance } from 'axios';
import type {
  Coupon,
  CouponValidation,
  ValidateCouponRequest,
} from '../../core/api/coupons';
import { getBody } from './httpClient';

export type CouponsApi = ReturnType<typeof createCouponsApi>;

export function createCouponsApi(client: AxiosInstance) {
  return {
    listCoupons: (airportId?: string) =>
      client.get<Coupon[]>('/coupons', { params: { airportId } }).then(getBody),

    validateCoupon: (request: ValidateCouponRequest) =>
      client.post<CouponValidation>('/coupons/validate', request).then(getBody),
  };
}
