import { useQuery } from '@tanstack/react-query';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SignInGuard from '../../components/SignInGuard';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useCartSummary } from '../../hooks/useCartSummary';
import { returnToHome } from '../../navigation/navigationRef';
import { createMenuQuery } from '../../queries/catalog';
import CheckoutForm from './CheckoutForm';

const MENU_POLL_INTERVAL_MS = 15_000;

export default function CheckoutScreen() {
  const { api } = useServices();
  const { isSignedIn } = useSession();
  const cart = useCartSummary();

  // Polling enables Pay again when a paused restaurant resumes.
  useQuery({
    ...createMenuQuery(api, cart?.restaurant.id),
    refetchInterval: MENU_POLL_INTERVAL_MS,
  });

  if (cart && isSignedIn) {
    return <CheckoutForm summary={cart} />;
  }
  return (
    <Screen header={<ScreenHeader title="Checkout" />}>
      <SignInGuard
        icon="lock-closed-outline"
        title="Sign in to pay"
        message="Your cart is saved."
      >
        <ScrollContent>
          <EmptyState
            icon="bag-handle-outline"
            title="Nothing to check out"
            message="Add something from a menu, then come back to pay."
            action={{ label: 'Browse restaurants', onPress: returnToHome }}
          />
        </ScrollContent>
      </SignInGuard>
    </Screen>
  );
}
