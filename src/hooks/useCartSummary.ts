import { useMemo } from 'react';
import type { Menu, MenuItem } from '../../core/api/menus';
import { evaluateCoupon } from '../../core/coupons';
import { buildOrderLine, type LineErrorCode } from '../../core/orderLines';
import { resolveAsapPickup, resolveScheduledPickup } from '../../core/pickup';
import { calculateSubtotalCents, calculateTotals } from '../../core/pricing';
import type { RuleViolation } from '../../core/result';
import { useNow } from '../connection/serverClock';
import { useSession } from '../context/SessionContext';
import { useMenu } from '../queries/catalog';
import { useCartStore, type CartLine } from '../store/cartStore';

export interface RepricedLine extends CartLine {
  /** Undefined when the menu has not loaded or no longer has the item. */
  item: MenuItem | undefined;
  problem: RuleViolation<LineErrorCode> | null;
  /** The price that the user last saw, when it differs from `unitCents`. */
  previousUnitCents: number | null;
}

function repriceLine(line: CartLine, menu: Menu | undefined): RepricedLine {
  const item = menu?.items.find(({ id }) => id === line.itemId);
  const storedLine = { ...line, item, problem: null, previousUnitCents: null };
  if (!menu) {
    return storedLine;
  }
  if (!item) {
    const message = `${line.name} is no longer on the menu.`;
    return { ...storedLine, problem: { code: 'item_unavailable', message } };
  }
  const result = buildOrderLine(item, line);
  if (!result.ok) {
    return { ...storedLine, problem: result.error };
  }
  const hasPriceChanged = result.value.unitCents !== line.unitCents;
  return {
    ...storedLine,
    ...result.value,
    previousUnitCents: hasPriceChanged ? line.unitCents : null,
  };
}

/** An unchanged line keeps its result, so that its row does not render again. */
function createLineRepricer(menu: Menu | undefined) {
  const results = new WeakMap<CartLine, RepricedLine>();
  return (line: CartLine) => {
    const result = results.get(line) ?? repriceLine(line, menu);
    results.set(line, result);
    return result;
  };
}

export type CartSummary = NonNullable<ReturnType<typeof useCartSummary>>;

/** The cart, checked and priced against the current menu and time. Null while it is empty. */
export function useCartSummary() {
  const cart = useCartStore();
  const menuQuery = useMenu(cart.restaurant?.id);
  const { user } = useSession();
  const now = useNow();
  const menu = menuQuery.data;
  const repricer = useMemo(() => createLineRepricer(menu), [menu]);
  if (!cart.restaurant) {
    return null;
  }

  const { note, pickupAt, coupon } = cart;
  const lines = cart.lines.map(repricer);
  const restaurant = menu?.restaurant ?? cart.restaurant;
  const discount =
    coupon &&
    evaluateCoupon(coupon, {
      now,
      restaurantId: restaurant.id,
      subtotalCents: calculateSubtotalCents(lines),
      firstOrderUsed: user?.firstOrderUsed ?? false,
      // Only the server knows; it checks when the coupon is applied and at payment.
      firstOrderReserved: false,
    });
  const couponError = discount && !discount.ok ? discount.error : null;

  return {
    restaurant,
    lines,
    note,
    pickupAt,
    pickup: pickupAt
      ? resolveScheduledPickup(restaurant, Date.parse(pickupAt), now)
      : resolveAsapPickup(restaurant, now),
    coupon,
    couponError,
    totals: calculateTotals(
      lines,
      restaurant.taxRate,
      couponError ? null : coupon,
    ),
    hasLineProblems: lines.some(line => line.problem !== null),
    hasPriceChanges: lines.some(line => line.previousUnitCents !== null),
    menuQuery,
  };
}
