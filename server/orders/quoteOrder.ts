import type * as z from 'zod';
import type { User } from '../../core/api/account';
import type { Coupon } from '../../core/api/coupons';
import type {
  createOrderRequestSchema,
  OrderLine,
  PickupType,
} from '../../core/api/orders';
import type { Restaurant } from '../../core/api/restaurants';
import { MAX_ORDER_CENTS } from '../../core/limits';
import { formatCents } from '../../core/money';
import { buildOrderLine } from '../../core/orderLines';
import { resolveAsapPickup, resolveScheduledPickup } from '../../core/pickup';
import {
  calculateSubtotalCents,
  calculateTotals,
  type OrderTotals,
} from '../../core/pricing';
import type { ServerContext } from '../context';
import { validateCoupon } from '../coupons/coupons';
import { HttpError, unwrapResult } from '../http/httpError';

export type OrderRequest = z.output<typeof createOrderRequestSchema>;

/** A request that passed every rule, at the server's prices. */
export interface OrderQuote {
  restaurant: Restaurant;
  lines: OrderLine[];
  note: string | null;
  coupon: Coupon | null;
  totals: OrderTotals;
  pickupType: PickupType;
  pickupAt: number;
  quotedAt: number;
}

function resolvePickupTime(
  restaurant: Restaurant,
  request: OrderRequest,
  now: number,
): number {
  if (request.pickupType === 'asap') {
    return unwrapResult(resolveAsapPickup(restaurant, now));
  }
  if (!request.pickupAt) {
    throw new HttpError(400, 'invalid_request', 'Choose a pickup time.');
  }
  return unwrapResult(
    resolveScheduledPickup(restaurant, Date.parse(request.pickupAt), now),
  );
}

export async function quoteOrder(
  { db, catalog, clock }: ServerContext,
  user: User,
  request: OrderRequest,
): Promise<OrderQuote> {
  const { restaurantId, couponCode: code } = request;
  const { restaurant, itemsById } = await catalog.getCurrentItems(
    restaurantId,
    request.lines.map(line => line.itemId),
  );
  if (!restaurant.acceptingOrders) {
    throw new HttpError(
      409,
      'not_taking_orders',
      `Not taking orders. ${restaurant.name} has paused ordering for now.`,
    );
  }

  const lines = request.lines.map(line =>
    unwrapResult(buildOrderLine(itemsById.get(line.itemId), line)),
  );
  const subtotalCents = calculateSubtotalCents(lines);
  if (subtotalCents > MAX_ORDER_CENTS) {
    const limit = formatCents(MAX_ORDER_CENTS);
    throw new HttpError(
      422,
      'order_too_large',
      `An order can be at most ${limit}. Remove some items.`,
    );
  }

  const now = clock.now();
  const pickupAt = resolvePickupTime(restaurant, request, now);
  const { coupon } = code
    ? await validateCoupon(db, user, { code, restaurantId, subtotalCents }, now)
    : { coupon: null };
  const totals = calculateTotals(lines, restaurant.taxRate, coupon);
  if (totals.totalCents !== request.expectedTotalCents) {
    const expected = formatCents(request.expectedTotalCents);
    const actual = formatCents(totals.totalCents);
    throw new HttpError(
      409,
      'price_changed',
      `The total changed from ${expected} to ${actual}. You were not charged. Review your order and pay again.`,
    );
  }
  return {
    restaurant,
    lines,
    note: request.note || null,
    coupon,
    totals,
    pickupType: request.pickupType,
    pickupAt,
    quotedAt: now,
  };
}
