import * as z from 'zod';
import { idSchema } from '../../core/api/common';
import {
  couponSchema,
  couponValidationSchema,
  validateCouponRequestSchema,
} from '../../core/api/coupons';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { listUsableCoupons, validateCoupon } from './coupons';

export function registerCouponsModule(
  app: HttpApp,
  { db, clock, catalog }: ServerContext,
): void {
  app.get(
    '/coupons',
    {
      config: { access: 'optional_user' },
      schema: {
        summary: 'List the coupons that the caller can still use',
        querystring: z.object({ airportId: idSchema.optional() }),
        response: { 200: z.array(couponSchema) },
      },
    },
    request =>
      listUsableCoupons(db, request.user, request.query.airportId, clock.now()),
  );

  app.post(
    '/coupons/validate',
    {
      config: { access: 'optional_user' },
      schema: {
        summary: 'Check a coupon against a cart',
        body: validateCouponRequestSchema,
        response: { 200: couponValidationSchema },
      },
    },
    async request => {
      // Throws a 404 for an unknown restaurant.
      await catalog.getCachedRestaurant(request.body.restaurantId);
      return validateCoupon(db, request.user, request.body, clock.now());
    },
  );
}
