import { useQueryClient } from '@tanstack/react-query';
import type { CreateOrderRequest } from '../../../core/api/orders';
import { ApiError, getErrorMessage } from '../../api/ApiError';
import { getNow } from '../../connection/serverClock';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import type { CartSummary } from '../../hooks/useCartSummary';
import { usePushPermission } from '../../notification/usePushPermission';
import { PAYMENT_OPTIONS_KEY } from '../../queries/payments';
import { queryKeys } from '../../queries/queryKeys';
import {
  clearCheckoutAttempt,
  saveCheckoutAttempt,
  setCheckoutFailure,
  setPaymentPhase,
  useCheckoutAttempt,
  useCheckoutStore,
  usePaymentProgressStore,
} from '../../store/checkoutStore';
import { completeCheckout, reportCheckoutFailure } from './completeCheckout';
import { COUPON_CHECK_KEY } from './useCouponCheck';
import type { PaymentSelection } from './usePaymentSelection';
import { usePaymentToken } from './usePaymentToken';

const UNRESOLVED_ERROR_CODES = ['payment_pending', 'idempotency_key_reused'];
/** The only refusal that the server stores under the idempotency key. */
const STORED_FAILURE_STATUS = 402;

/** True when the server answered that this request placed no order and holds no money. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    !UNRESOLVED_ERROR_CODES.includes(error.code)
  );
}

function buildOrderRequest(
  cart: CartSummary,
  payment: CreateOrderRequest['payment'],
): CreateOrderRequest {
  return {
    restaurantId: cart.restaurant.id,
    lines: cart.lines.map(({ itemId, optionIds, quantity, note }) => ({
      itemId,
      optionIds,
      quantity,
      note,
    })),
    note: cart.note,
    pickupType: cart.pickupAt ? 'scheduled' : 'asap',
    pickupAt: cart.pickupAt,
    couponCode: cart.coupon?.code,
    expectedTotalCents: cart.totals.totalCents,
    payment,
  };
}

export function usePlaceOrder(cart: CartSummary, selection: PaymentSelection) {
  const { api, crashReporter, generateUuid, haptics } = useServices();
  const queryClient = useQueryClient();
  const { requestToken, cancelApproval, discardApproval } = usePaymentToken();
  const { permission, requestPermission } = usePushPermission();
  const { user } = useSession();
  const userId = user?.id;
  // Reusing either key prevents a second order if an earlier request arrives late.
  const expiredKey = useCheckoutStore(state => state.expiredKey);
  const unresolvedKey = useCheckoutAttempt(userId)?.idempotencyKey;

  /** A refusal may mean that the menu, the coupon or the saved methods changed. */
  async function refetchCheckoutData(): Promise<void> {
    const staleKeys = [
      queryKeys.menu(cart.restaurant.id),
      COUPON_CHECK_KEY,
      PAYMENT_OPTIONS_KEY,
    ];
    await Promise.all(
      staleKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })),
    );
  }

  /** Throws only a refusal. For any other failure the attempt stays stored, and CheckoutRecovery resolves it. */
  async function submitOrder(
    payment: CreateOrderRequest['payment'],
  ): Promise<void> {
    setPaymentPhase('submitting');
    const idempotencyKey = unresolvedKey ?? expiredKey ?? generateUuid();
    const attempt = { idempotencyKey, userId, sentAt: getNow() };
    await saveCheckoutAttempt(attempt);
    try {
      const request = buildOrderRequest(cart, payment);
      const order = await api.orders.createOrder(request, idempotencyKey);
      completeCheckout(queryClient, order);
      haptics.playEffect('success');
      if (permission === 'undetermined' && user?.pushEnabled) {
        requestPermission();
      }
    } catch (error) {
      if (!isRefusal(error)) {
        return;
      }
      if (error.status === STORED_FAILURE_STATUS) {
        clearCheckoutAttempt();
      } else {
        await saveCheckoutAttempt({ ...attempt, wasRefused: true });
      }
      await refetchCheckoutData();
      throw error;
    }
  }

  async function approveAndSubmitOrder(): Promise<void> {
    const amountCents = cart.totals.totalCents;
    const { selectedChoice, saveMethod } = selection;
    if (amountCents === 0 || !selectedChoice) {
      return submitOrder(null);
    }
    const { type } = selectedChoice;
    const token = selectedChoice.isSaved
      ? selectedChoice.id
      : await requestToken({ type, amountCents, saveMethod });
    if (token) {
      await submitOrder({ type, token });
    }
  }

  async function placeOrder(): Promise<void> {
    // A second tap can arrive before the next render removes the button.
    if (usePaymentProgressStore.getState().phase !== 'idle') {
      return;
    }
    setCheckoutFailure(null);
    try {
      await approveAndSubmitOrder();
    } catch (error) {
      haptics.playEffect('error');
      if (error instanceof ApiError) {
        reportCheckoutFailure(error);
      } else {
        crashReporter.reportError(error as Error);
        reportCheckoutFailure({
          code: 'payment_unavailable',
          message: getErrorMessage(error),
        });
      }
    } finally {
      setPaymentPhase('idle');
    }
  }

  return { placeOrder, cancelApproval, discardApproval };
}
