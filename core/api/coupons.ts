import * as z from 'zod';
import { MAX_COUPON_CODE_LENGTH } from '../limits';
import { centsSchema, createRequiredTextSchema, idSchema } from './common';

export const couponCodeSchema = createRequiredTextSchema(
  'The coupon code',
  MAX_COUPON_CODE_LENGTH,
).toUpperCase();

export const couponSchema = z.object({
  code: z.string(),
  description: z.string(),
  kind: z.enum(['percent', 'fixed']),
  /** A whole percentage or cents, by `kind`. */
  value: z.int(),
  minSubtotalCents: z.int(),
  firstOrderOnly: z.boolean(),
  /** Null when the coupon applies to every restaurant. */
  restaurantIds: z.array(z.string()).nullable(),
  expiresAt: z.string(),
  active: z.boolean(),
});
export type Coupon = z.infer<typeof couponSchema>;

export const validateCouponRequestSchema = z.object({
  code: couponCodeSchema,
  restaurantId: idSchema,
  subtotalCents: centsSchema,
});
export type ValidateCouponRequest = z.input<typeof validateCouponRequestSchema>;

/** `coupon` lets the cart recompute the discount as it changes, offline too. */
export const couponValidationSchema = z.object({
  discountCents: z.int(),
  coupon: couponSchema,
});
export type CouponValidation = z.infer<typeof couponValidationSchema>;
