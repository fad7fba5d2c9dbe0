import * as z from 'zod';
import { couponCodeSchema, couponSchema } from '../../core/api/coupons';
import {
  couponPageSchema,
  couponRequestSchema,
  couponSearchQuerySchema,
} from '../../core/api/operator';
import { requireUser } from '../auth/accessControl';
import type { Database } from '../database/database';
import type { HttpApp } from '../http/httpApp';
import { HttpError } from '../http/httpError';
import { createCoupon, replaceCoupon, searchCoupons } from './coupons';

export function registerCouponRoutes(app: HttpApp, db: Database): void {
  app.get(
    '/operator/coupons',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Search all coupons, expired and inactive ones included',
        querystring: couponSearchQuerySchema,
        response: { 200: couponPageSchema },
      },
    },
    request => searchCoupons(db, request.query),
  );

  app.post(
    '/operator/coupons',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Add a coupon',
        body: couponRequestSchema,
        response: { 200: couponSchema },
      },
    },
    request => createCoupon(db, requireUser(request).id, request.body),
  );

  app.put(
    '/operator/coupons/:code',
    {
      config: { access: 'operator' },
      schema: {
        summary: "Replace a coupon's terms",
        params: z.object({ code: couponCodeSchema }),
        body: couponRequestSchema,
        response: { 200: couponSchema },
      },
    },
    async request => {
      if (request.body.code !== request.params.code) {
        throw new HttpError(
          422,
          'coupon_code_fixed',
          "A coupon's code cannot change. Add a new coupon instead.",
        );
      }
      return replaceCoupon(db, requireUser(request).id, request.body);
    },
  );
}
