import type { CouponErrorCode } from '../coupons';
import type { LineErrorCode } from '../orderLines';
import type { PickupErrorCode } from '../pickup';

/**
 * Error codes of `POST /orders`. Each is final, with no money held, except
 * `payment_pending`: its outcome follows at `GET /checkouts/:key`.
 */
export type CreateOrderErrorCode =
  | LineErrorCode
  | CouponErrorCode
  | PickupErrorCode
  | 'not_taking_orders'
  | 'slot_full'
  | 'price_changed'
  | 'payment_required'
  | 'payment_token_invalid'
  | 'payment_declined'
  | 'payment_abandoned'
  | 'payment_pending'
  | 'idempotency_key_reused';
