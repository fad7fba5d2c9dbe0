import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getErrorMessage } from '../../api/ApiError';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SheetPreloader from '../../components/SheetPreloader';
import { useIsOffline } from '../../connection/connectionState';
import type { CartSummary } from '../../hooks/useCartSummary';
import { useCheckoutOutcome } from '../../queries/payments';
import {
  setCheckoutFailure,
  usePaymentProgressStore,
} from '../../store/checkoutStore';
import CheckoutFlightWarning from '../../wayfinding/CheckoutFlightWarning';
import AppliedCouponNotice from '../cart/AppliedCouponNotice';
import CheckoutBill from './CheckoutBill';
import CheckoutFooter from './CheckoutFooter';
import { listBlockingProblems, type CheckoutActions } from './checkoutProblems';
import ConfirmationTimeNotice from './ConfirmationTimeNotice';
import OfferSuggestion from './OfferSuggestion';
import PaymentMethodSheet from './PaymentMethodSheet';
import PaymentProgress, { type PaymentStep } from './PaymentProgress';
import PickupCard from './PickupCard';
import ProblemNotices from './ProblemNotices';
import SaveMethodCard from './SaveMethodCard';
import { useCouponCheck } from './useCouponCheck';
import { usePaymentSelection, type PaymentChoice } from './usePaymentSelection';
import { usePlaceOrder } from './usePlaceOrder';

/** Null when Pay may be offered: nothing is in progress, and no earlier attempt is pending. */
function usePaymentStep(): PaymentStep | null {
  const phase = usePaymentProgressStore(state => state.phase);
  const { attempt, outcome } = useCheckoutOutcome();
  const isOffline = useIsOffline();
  if (phase !== 'idle') {
    return phase;
  }
  const canRetry = outcome
    ? outcome.state === 'not_received'
    : attempt?.wasRefused;
  if (attempt && !canRetry) {
    return isOffline ? 'resolvingOffline' : 'resolving';
  }
  return null;
}

export default function CheckoutForm({ summary }: { summary: CartSummary }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const paymentStep = usePaymentStep();
  const { cart, couponError } = useCouponCheck(summary);
  const selection = usePaymentSelection();
  const checkout = usePlaceOrder(cart, selection);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // A failure describes the order as it was, so leaving the screen clears it.
  useFocusEffect(useCallback(() => () => setCheckoutFailure(null), []));

  if (paymentStep) {
    return (
      <PaymentProgress
        step={paymentStep}
        onCancelApproval={checkout.cancelApproval}
      />
    );
  }

  const { restaurant, totals } = cart;
  const { optionsQuery } = selection;
  const actions: CheckoutActions = {
    openPickupTime: () =>
      navigation.navigate('PickupTime', { restaurantId: restaurant.id }),
    openMethodSheet: () => setIsSheetVisible(true),
  };
  const problems = listBlockingProblems(cart, couponError, actions);

  function selectChoice(choice: PaymentChoice) {
    selection.selectChoice(choice);
    checkout.discardApproval();
    setCheckoutFailure(null);
    setIsSheetVisible(false);
  }

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Checkout" subtitle={restaurant.name} />}
      footer={
        <CheckoutFooter
          restaurant={restaurant}
          totalCents={totals.totalCents}
          choice={selection.selectedChoice}
          isLoadingChoices={optionsQuery.isLoading}
          disabled={isOffline || problems.length > 0}
          onChangeMethod={actions.openMethodSheet}
          onPay={checkout.placeOrder}
        />
      }
    >
      <ProblemNotices blockingProblems={problems} actions={actions} />
      {optionsQuery.isLoadingError && !isOffline && (
        <Notice
          tone="error"
          title="Payment methods didn't load"
          message={getErrorMessage(optionsQuery.error)}
          action={{ label: 'Try again', onPress: () => optionsQuery.refetch() }}
        />
      )}
      <CheckoutFlightWarning restaurant={restaurant} pickupAt={cart.pickupAt} />
      {cart.pickup.ok && <ConfirmationTimeNotice restaurant={restaurant} />}
      <PickupCard cart={cart} onChangeTime={actions.openPickupTime} />
      {selection.canSaveMethod && totals.totalCents > 0 && (
        <SaveMethodCard selection={selection} />
      )}
      {!cart.coupon && <OfferSuggestion cart={cart} />}
      {cart.coupon && !couponError && (
        <AppliedCouponNotice
          code={cart.coupon.code}
          discountCents={totals.discountCents}
        />
      )}
      <CheckoutBill cart={cart} />
      <SheetPreloader />
      {isSheetVisible && (
        <PaymentMethodSheet
          choices={selection.choices}
          selectedId={selection.selectedChoice?.id}
          onSelect={selectChoice}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
