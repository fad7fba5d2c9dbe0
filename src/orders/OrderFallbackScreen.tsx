import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Order } from '../../core/api/orders';
import { isUnknownIdError } from '../api/ApiError';
import EmptyState from '../components/EmptyState';
import QueryFallback from '../components/QueryFallback';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import SignInGuard from '../components/SignInGuard';

interface OrderFallbackScreenProps {
  title: string;
  query: UseQueryResult<Order>;
}

function UnknownOrder() {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="receipt-outline"
        title="We can't find that order"
        message="The link may be incomplete, or the order may belong to another account."
        action={{
          label: 'See my orders',
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true }),
        }}
      />
    </ScrollContent>
  );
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
        {isUnknownIdError(query.error) ? (
          <UnknownOrder />
        ) : (
          <QueryFallback query={query} />
        )}
      </SignInGuard>
    </Screen>
  );
}
