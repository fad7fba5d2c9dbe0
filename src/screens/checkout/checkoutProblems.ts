import type { ApiErrorBody } from '../../../core/api/common';
import { formatCents } from '../../../core/money';
import type { CartSummary } from '../../hooks/useCartSummary';
import { returnToHome } from '../../navigation/navigationRef';
import {
  acceptCartPrices,
  removeCartLine,
  setCartCoupon,
} from '../../store/cartStore';
import {
  isPaymentFailure,
  setCheckoutFailure,
} from '../../store/checkoutStore';

export interface CheckoutProblem {
  id: string;
  title: string;
  message: string;
  /** The way forward. */
  action?: { label: string; onPress(): void };
}

export interface CheckoutActions {
  openPickupTime(): void;
  openMethodSheet(): void;
}

const PICKUP_ERROR_CODES = [
  'asap_unavailable',
  'slot_full',
  'slot_passed',
  'slot_unavailable',
];

function createCouponProblem(message: string): CheckoutProblem {
  return {
    id: 'coupon',
    title: "Your coupon can't be used",
    message,
    action: {
      label: 'Remove coupon',
      onPress() {
        setCartCoupon(null);
        setCheckoutFailure(null);
      },
    },
  };
}

function createPickupProblem(
  message: string,
  actions: CheckoutActions,
): CheckoutProblem {
  return {
    id: 'pickup',
    title: 'Pickup time not available',
    message,
    action: { label: 'Choose a new time', onPress: actions.openPickupTime },
  };
}

function describePriceChanges(cart: CartSummary): string {
  return cart.lines
    .flatMap(({ name, unitCents, previousUnitCents }) => {
      if (previousUnitCents === null) {
        return [];
      }
      const previousPrice = formatCents(previousUnitCents);
      return `${name} was ${previousPrice}, now ${formatCents(unitCents)}.`;
    })
    .join('\n');
}

/** Each of these disables Pay until it is resolved. */
export function listBlockingProblems(
  cart: CartSummary,
  couponError: ApiErrorBody | null,
  actions: CheckoutActions,
): CheckoutProblem[] {
  const problems: CheckoutProblem[] = [];
  if (!cart.restaurant.acceptingOrders) {
    problems.push({
      id: 'paused',
      title: 'Not taking orders',
      message: `${cart.restaurant.name} has paused new orders. Your cart is saved.`,
      action: { label: 'See other restaurants', onPress: returnToHome },
    });
  }
  for (const { id, name, problem } of cart.lines) {
    if (problem) {
      problems.push({
        id,
        title: 'Item not available',
        message: problem.message,
        action: { label: `Remove ${name}`, onPress: () => removeCartLine(id) },
      });
    }
  }
  if (cart.hasPriceChanges) {
    problems.push({
      id: 'prices',
      title: 'The price changed',
      message: describePriceChanges(cart),
      action: {
        label: 'Accept the new price',
        onPress: () => acceptCartPrices(cart.lines),
      },
    });
  }
  if (!cart.pickup.ok) {
    problems.push(createPickupProblem(cart.pickup.error.message, actions));
  }
  if (couponError) {
    problems.push(createCouponProblem(couponError.message));
  }
  return problems;
}

/** Describes a refused payment. Pay stays enabled, since a retry may succeed. */
export function describeFailure(
  failure: ApiErrorBody,
  actions: CheckoutActions,
): CheckoutProblem {
  const { code, message } = failure;
  if (code.startsWith('coupon_')) {
    return createCouponProblem(message);
  }
  if (PICKUP_ERROR_CODES.includes(code)) {
    return createPickupProblem(message, actions);
  }
  if (isPaymentFailure(failure)) {
    return {
      id: code,
      title: "Payment didn't go through",
      message,
      action: { label: 'Use another method', onPress: actions.openMethodSheet },
    };
  }
  return { id: code, title: 'Your order was not placed', message };
}
