import type { CouponErrorCode } from '../coupons';
import type { LineErrorCode } from '../orderLines';
import type { PickupErrorCode } from '../pickup';

/**
 * Error codes of `POST /orders`. Each is final, with no money held, except
 * `payment_pending` and `idempotency_key_reused`: for those, the outcome of the
 * key's first request is at `GET /checkouts/:key`.
 */
export type CreateOrderErrorCode =
  | LineErrorCode
  | CouponErrorCode
  | PickupErrorCode
  | 'not_taking_orders'
  | 'slot_full'
  | 'price_changed'
  | 'order_too_large'
  | 'too_many_open_orders'
  | 'too_many_declines'
  | 'payment_required'
  | 'payment_token_invalid'
  | 'payment_unavailable'
  | 'payment_declined'
  | 'payment_abandoned'
  | 'payment_pending'
  | 'idempotency_key_reused';
