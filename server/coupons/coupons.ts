import { type Selectable, sql } from 'kysely';
import type { User } from '../../core/api/account';
import type { Coupon, CouponValidation } from '../../core/api/coupons';
import { evaluateCoupon } from '../../core/coupons';
import type { Database, Tables } from '../database/database';
import { unwrapResult } from '../http/httpError';

export function mapCouponRow(row: Selectable<Tables['coupons']>): Coupon {
  return { ...row, expiresAt: row.expiresAt.toISOString() };
}

/** Gives the reason early. The index `orders_first_order_coupon` is what holds under concurrency. */
async function isFirstOrderReserved(
  db: Database,
  user: User | null,
): Promise<boolean> {
  if (!user || user.firstOrderUsed) {
    return false;
  }
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', user.id)
    .where('hasFirstOrderCoupon', '=', true)
    .where(where =>
      where('status', 'in', ['pending', 'placed']).or(
        'acceptedAt',
        'is not',
        null,
      ),
    )
    .executeTakeFirst();
  return order !== undefined;
}

/** Throws a 422 with the reason unless `user`, or a guest, can use the coupon on this cart. */
export async function validateCoupon(
  db: Database,
  user: User | null,
  cart: { code: string; restaurantId: string; subtotalCents: number },
  now: number,
): Promise<CouponValidation> {
  const row = await db
    .selectFrom('coupons')
    .selectAll()
    .where('code', '=', cart.code)
    .executeTakeFirst();
  const coupon = row && mapCouponRow(row);
  const discountCents = unwrapResult(
    evaluateCoupon(coupon, {
      ...cart,
      now,
      firstOrderUsed: user?.firstOrderUsed ?? false,
      firstOrderReserved:
        coupon?.firstOrderOnly === true &&
        (await isFirstOrderReserved(db, user)),
    }),
  );
  if (!coupon) {
    throw new Error(`evaluateCoupon accepted the unknown code "${cart.code}"`);
  }
  return { discountCents, coupon };
}

/** The coupons that `user`, or a guest, can still use, the soonest to expire first. */
export async function listUsableCoupons(
  db: Database,
  user: User | null,
  airportId: string | undefined,
  now: number,
): Promise<Coupon[]> {
  let query = db
    .selectFrom('coupons')
    .selectAll()
    .where('active', '=', true)
    .where('expiresAt', '>', new Date(now));
  if (user?.firstOrderUsed || (await isFirstOrderReserved(db, user))) {
    query = query.where('firstOrderOnly', '=', false);
  }
  if (airportId) {
    query = query.where(
      sql<boolean>`(restaurant_ids IS NULL OR restaurant_ids && ARRAY(SELECT id FROM restaurants WHERE airport_id = ${airportId}))`,
    );
  }
  const rows = await query.orderBy('expiresAt').orderBy('code').execute();
  return rows.map(mapCouponRow);
}
