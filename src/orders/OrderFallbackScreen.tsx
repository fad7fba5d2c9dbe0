import type { UseQueryResult } from '@tanstack/react-query';
import type { Order } from '../../core/api/orders';
import QueryFallback from '../components/QueryFallback';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SignInGuard from '../components/SignInGuard';

interface OrderFallbackScreenProps {
  title: string;
  query: UseQueryResult<Order>;
}

/** An order's screen while there is no order to show: signed out, loading or failed. */
export default function OrderFallbackScreen({
  title,
  query,
}: OrderFallbackScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <SignInGuard
        icon="receipt-outline"
        title="Sign in to see this order"
        message="Use the account that placed it."
      >
        <QueryFallback query={query} />
      </SignInGuard>
    </Screen>
  );
}
