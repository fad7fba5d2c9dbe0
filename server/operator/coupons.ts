import { sql } from 'kysely';
import type { Coupon } from '../../core/api/coupons';
import type { CouponPage, CouponSearchQuery } from '../../core/api/operator';
import { describeDiscount } from '../../core/couponText';
import { formatCents } from '../../core/money';
import { type AuditedFields, describeChanges } from '../audit/describeChanges';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { listRestaurantsByIds } from '../catalog/restaurants';
import { mapCouponRow } from '../coupons/coupons';
import type { Database } from '../database/database';
import { splitPage } from '../database/paging';
import { containsWord, splitSearchWords } from '../database/textMatching';
import { createNotFoundError, HttpError } from '../http/httpError';

const PAGE_SIZE = 50;
const SEARCHED_TEXT = sql<string>`(code || ' ' || description)`;

const AUDITED_FIELDS: AuditedFields<
  Coupon & { discount: string; scope: string }
> = {
  description: { label: 'description' },
  discount: { label: 'discount' },
  minSubtotalCents: { label: 'minimum', format: formatCents },
  firstOrderOnly: { label: 'first order only' },
  scope: { label: 'restaurants' },
  expiresAt: { label: 'expiry' },
  active: { label: 'active' },
};

/** Adds the texts that the audit record shows. Throws a 404 when `coupon` names an unknown restaurant. */
async function describeCoupon(db: Database, coupon: Coupon) {
  const restaurants = await listRestaurantsByIds(
    db,
    coupon.restaurantIds ?? [],
  );
  if (restaurants.length < new Set(coupon.restaurantIds).size) {
    throw createNotFoundError('restaurant');
  }
  const names = restaurants.map(
    ({ name, airportCode }) => `${name} (${airportCode})`,
  );
  return {
    ...coupon,
    discount: describeDiscount(coupon),
    scope: names.join(', ') || 'all',
  };
}

export async function searchCoupons(
  db: Database,
  { query, cursor = '' }: CouponSearchQuery,
): Promise<CouponPage> {
  const matchingRows = await db
    .selectFrom('coupons')
    .selectAll()
    .where('code', '>', cursor)
    .where(eb =>
      eb.and(
        splitSearchWords(query).map(word => containsWord(SEARCHED_TEXT, word)),
      ),
    )
    .orderBy('code')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { rows, nextCursor } = splitPage(
    matchingRows,
    PAGE_SIZE,
    row => row.code,
  );
  const restaurants = await listRestaurantsByIds(
    db,
    rows.flatMap(row => row.restaurantIds ?? []),
  );
  const coupons = rows.map(row => {
    const restaurantIds = new Set(row.restaurantIds);
    return {
      ...mapCouponRow(row),
      restaurants: restaurants.filter(({ id }) => restaurantIds.has(id)),
    };
  });
  return { coupons, nextCursor };
}

export function createCoupon(
  db: Database,
  actorUserId: string,
  coupon: Coupon,
): Promise<Coupon> {
  return db.transaction().execute(async transaction => {
    const row = await transaction
      .insertInto('coupons')
      .values({ ...coupon, expiresAt: new Date(coupon.expiresAt) })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(
        () =>
          new HttpError(
            409,
            'coupon_exists',
            `The code ${coupon.code} is already in use.`,
          ),
      );
    const created = await describeCoupon(transaction, mapCouponRow(row));
    await recordAuditEvent(transaction, {
      actorUserId,
      restaurantId: null,
      action: 'coupon.create',
      summary: `Added coupon ${created.code}: ${created.discount}; restaurants ${created.scope}`,
    });
    return created;
  });
}

export function replaceCoupon(
  db: Database,
  actorUserId: string,
  coupon: Coupon,
): Promise<Coupon> {
  return db.transaction().execute(async transaction => {
    const previousRow = await transaction
      .selectFrom('coupons')
      .selectAll()
      .where('code', '=', coupon.code)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('coupon'));
    const row = { ...coupon, expiresAt: new Date(coupon.expiresAt) };
    const description = describeChanges(
      await describeCoupon(transaction, mapCouponRow(previousRow)),
      await describeCoupon(transaction, mapCouponRow(row)),
      AUDITED_FIELDS,
    );
    await transaction
      .updateTable('coupons')
      .set(row)
      .where('code', '=', coupon.code)
      .execute();
    if (description) {
      await recordAuditEvent(transaction, {
        actorUserId,
        restaurantId: null,
        action: 'coupon.update',
        summary: `Coupon ${coupon.code}: ${description}`,
      });
    }
    return mapCouponRow(row);
  });
}
