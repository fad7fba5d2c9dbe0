import type { Coupon } from '../../core/api/coupons';
import type { OrderLine } from '../../core/api/orders';
import type { Restaurant } from '../../core/api/restaurants';
import { MAX_LINE_QUANTITY } from '../../core/limits';
import { createPersistedStore } from '../storage/persistedStore';

/** Names and `unitCents` are as the user last saw them; useCartSummary has the current ones. */
export interface CartLine extends OrderLine {
  id: string;
}

interface CartState {
  /** Null exactly when `lines` is empty. */
  restaurant: Restaurant | null;
  lines: CartLine[];
  note: string;
  /** An ISO 8601 instant; null means ASAP. */
  pickupAt: string | null;
  /** Kept while the cart is empty, so that an offer can be applied first. */
  coupon: Coupon | null;
  /** A message for the Cart screen, such as the items that a reorder dropped. */
  notice: string | null;
}

const EMPTY_CART: CartState = {
  restaurant: null,
  lines: [],
  note: '',
  pickupAt: null,
  coupon: null,
  notice: null,
};

export const useCartStore = createPersistedStore(() => EMPTY_CART, {
  name: 'cart',
  version: 1,
});

export function countItems(lines: readonly OrderLine[]): number {
  return lines.reduce((count, line) => count + line.quantity, 0);
}

function canMergeLines(a: CartLine, b: CartLine): boolean {
  return (
    a.itemId === b.itemId &&
    a.note === b.note &&
    a.unitCents === b.unitCents &&
    a.optionIds.join() === b.optionIds.join() &&
    a.quantity + b.quantity <= MAX_LINE_QUANTITY
  );
}

/** Returns `lines` plus `addedLine`, merged into an identical line if the quantity limit allows. */
export function appendLine(lines: CartLine[], addedLine: CartLine): CartLine[] {
  const match = lines.find(line => canMergeLines(line, addedLine));
  if (!match) {
    return [...lines, addedLine];
  }
  const quantity = match.quantity + addedLine.quantity;
  return lines.map(line => (line === match ? { ...line, quantity } : line));
}

function resetAllButCoupon(changes: Partial<CartState> = {}): void {
  useCartStore.setState(({ coupon }) => ({
    ...EMPTY_CART,
    coupon,
    ...changes,
  }));
}

/** Emptying the cart or changing its restaurant also resets the note, the pickup time and the notice. */
export function setCartLines(
  restaurant: Restaurant | null,
  lines: CartLine[],
): void {
  if (lines.length === 0) {
    resetAllButCoupon();
  } else if (restaurant?.id !== useCartStore.getState().restaurant?.id) {
    resetAllButCoupon({ restaurant, lines });
  } else {
    useCartStore.setState({ restaurant, lines });
  }
}

export function updateCartLine(
  lineId: string,
  changes: Partial<OrderLine>,
): void {
  useCartStore.setState(({ lines }) => ({
    lines: lines.map(line =>
      line.id === lineId ? { ...line, ...changes } : line,
    ),
  }));
}

/** Records that the user has seen the prices of `repricedLines`. */
export function acceptCartPrices(repricedLines: CartLine[]): void {
  const { lines } = useCartStore.getState();
  const storedPrices = new Map(lines.map(line => [line.id, line.unitCents]));
  for (const { id, unitCents } of repricedLines) {
    if (unitCents !== storedPrices.get(id)) {
      updateCartLine(id, { unitCents });
    }
  }
}

export function removeCartLine(lineId: string): void {
  const { restaurant, lines } = useCartStore.getState();
  setCartLines(
    restaurant,
    lines.filter(line => line.id !== lineId),
  );
}

/** A `quantity` of 0 removes the line. */
export function setCartLineQuantity(lineId: string, quantity: number): void {
  if (quantity === 0) {
    removeCartLine(lineId);
  } else {
    updateCartLine(lineId, { quantity });
  }
}

export function setCartNote(note: string): void {
  useCartStore.setState({ note });
}

export function setCartPickupAt(pickupAt: string | null): void {
  useCartStore.setState({ pickupAt });
}

export function setCartCoupon(coupon: Coupon | null): void {
  useCartStore.setState({ coupon });
}

export function setCartNotice(notice: string | null): void {
  useCartStore.setState({ notice });
}

export function clearCart(): void {
  useCartStore.setState(EMPTY_CART);
}
