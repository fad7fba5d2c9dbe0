import type { Route } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiErrorBody } from '../../../core/api/common';
import type { Order, OrderLine } from '../../../core/api/orders';
import { describePaymentState } from '../../../core/paymentSummary';
import { showFlash } from '../../components/FlashMessageHost';
import { navigationRef } from '../../navigation/navigationRef';
import { storeOrder } from '../../queries/orderCache';
import { PAYMENT_OPTIONS_KEY } from '../../queries/payments';
import { clearCart, useCartStore } from '../../store/cartStore';
import {
  clearCheckoutAttempt,
  setCheckoutFailure,
} from '../../store/checkoutStore';

function isCheckoutOpen(): boolean {
  return (
    navigationRef.isReady() &&
    navigationRef.getCurrentRoute()?.name === 'Checkout'
  );
}

function serializeLines(lines: OrderLine[]): string {
  return lines
    .map(line => [line.itemId, line.quantity, [...line.optionIds].sort()])
    .join(';');
}

export function completeCheckout(queryClient: QueryClient, order: Order): void {
  const params = { orderId: order.id };
  const hasEnded = order.status === 'cancelled' || order.status === 'rejected';
  storeOrder(queryClient, order);

  if (isCheckoutOpen()) {
    // The Tabs route keeps its key and nested state, so that no tab remounts.
    const tabsRoute: Route<string> | undefined = navigationRef
      .getRootState()
      ?.routes.find(route => route.name === 'Tabs');
    navigationRef.reset({
      index: 1,
      routes: [
        { ...tabsRoute, name: 'Tabs' },
        { name: 'OrderTracking', params },
      ],
    });
  } else {
    showFlash(
      `Your order at ${order.restaurant.name} was ${
        hasEnded ? order.status : 'placed'
      }`,
      'info',
      {
        description: describePaymentState(order),
        onPress: () => navigationRef.navigate('OrderTracking', params),
      },
    );
  }

  // The user may have filled another cart while the outcome was unknown.
  const cartLines = useCartStore.getState().lines;
  if (!hasEnded && serializeLines(cartLines) === serializeLines(order.lines)) {
    clearCart();
  }
  // Cleared after the cart, so that a crash in between cannot offer Pay again.
  clearCheckoutAttempt();
  // The payment may have saved a method.
  void queryClient.refetchQueries({ queryKey: PAYMENT_OPTIONS_KEY });
}

export function reportCheckoutFailure({ code, message }: ApiErrorBody): void {
  if (isCheckoutOpen()) {
    setCheckoutFailure({ code, message });
  } else {
    showFlash('Your order was not placed', 'error', { description: message });
  }
}
