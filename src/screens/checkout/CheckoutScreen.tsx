import { useQuery } from '@tanstack/react-query';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SignInGuard from '../../components/SignInGuard';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useCartSummary } from '../../hooks/useCartSummary';
import { createMenuQuery } from '../../queries/catalog';
import EmptyCart from '../cart/EmptyCart';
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
          <EmptyCart />
        </ScrollContent>
      </SignInGuard>
    </Screen>
  );
}
