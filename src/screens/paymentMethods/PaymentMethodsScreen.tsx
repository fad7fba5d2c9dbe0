import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SignInGuard from '../../components/SignInGuard';
import SkeletonList from '../../components/SkeletonList';
import { usePaymentOptions } from '../../queries/payments';
import SavedMethodCard from './SavedMethodCard';

function SavedMethods() {
  const optionsQuery = usePaymentOptions();
  const methods = optionsQuery.data?.savedMethods;

  if (!methods) {
    return (
      <QueryFallback
        query={optionsQuery}
        placeholder={<SkeletonList rowCount={2} imageSize={44} />}
      />
    );
  }
  return (
    <ScrollContent>
      {methods.map(method => (
        <SavedMethodCard key={method.id} method={method} />
      ))}
      {methods.length === 0 ? (
        <EmptyState
          icon="card-outline"
          title="No saved payment methods"
          message="Save a card or PayPal account at checkout to pay with one tap next time."
        />
      ) : (
        <Notice
          tone="neutral"
          icon="lock-closed"
          message="PayPal stores these details. Preboard never sees your card number. You can add another method at checkout."
        />
      )}
    </ScrollContent>
  );
}

export default function PaymentMethodsScreen() {
  return (
    <Screen header={<ScreenHeader title="Payment methods" />}>
      <SignInGuard
        icon="card-outline"
        title="Your payment methods"
        message="Sign in to see the cards and accounts you saved."
      >
        <SavedMethods />
      </SignInGuard>
    </Screen>
  );
}
