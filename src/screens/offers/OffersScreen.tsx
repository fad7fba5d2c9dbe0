import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import { useNow } from '../../connection/serverClock';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRestaurants } from '../../queries/catalog';
import { useOffers } from '../../queries/offers';
import { useAirportStore } from '../../store/airportStore';
import OfferCard from './OfferCard';

function OfferList() {
  const airport = useAirportStore(state => state.airport);
  const query = useOffers(airport?.id);
  const { data: restaurants } = useRestaurants(airport?.id);
  const refreshControl = usePullToRefresh(query.refetch);
  const now = useNow();
  useRefetchOnFocus(query.refetch);

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  // A cached list may hold coupons that have expired since.
  const coupons = query.data
    .filter(coupon => now < Date.parse(coupon.expiresAt))
    .sort((a, b) => Number(b.firstOrderOnly) - Number(a.firstOrderOnly));
  if (coupons.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        <EmptyState
          icon="pricetags-outline"
          title="No offers right now"
          message="New deals will appear here. If you have a code, enter it in your cart."
        />
      </ScrollContent>
    );
  }
  return (
    <List
      data={coupons}
      keyExtractor={coupon => coupon.code}
      renderItem={({ item }) => (
        <OfferCard
          coupon={item}
          restaurants={restaurants ?? []}
          timezone={airport?.timezone ?? 'UTC'}
        />
      )}
      refreshControl={refreshControl}
    />
  );
}

export default function OffersScreen() {
  return (
    <Screen header={<ScreenHeader title="Offers" showBack={false} />}>
      <OfferList />
    </Screen>
  );
}
