import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../../core/api/airports';
import type { Restaurant } from '../../../core/api/restaurants';
import { formatCount } from '../../../core/text';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Notice from '../../components/Notice';
import OrderAgainRail from '../../components/OrderAgainRail';
import QueryFallback from '../../components/QueryFallback';
import RestaurantCard from '../../components/RestaurantCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import SkeletonList from '../../components/SkeletonList';
import StatusBarBackground from '../../components/StatusBarBackground';
import { useFilteredRestaurants } from '../../hooks/useFilteredRestaurants';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { resetFilters, useFilterStore } from '../../store/filterStore';
import { colors, shadows, spacing } from '../../theme';
import FlightCard from '../../wayfinding/FlightCard';
import { useWalkEstimates } from '../../wayfinding/useWalkEstimates';
import HomeBanner from './HomeBanner';
import HomeFilters from './HomeFilters';
import SearchBar from './SearchBar';

// Often only one card fits below the header, and FlashList would render two before its first paint.
const LIST_OVERRIDES = { initialDrawBatchSize: 1 };

function renderRestaurant({ item }: { item: Restaurant }) {
  return <RestaurantCard restaurant={item} style={styles.card} />;
}

function EmptyFeed({
  query,
}: Pick<ReturnType<typeof useFilteredRestaurants>, 'query'>) {
  const isWindowShort = useIsWindowShort();
  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        placeholder={<SkeletonList hasCovers rowCount={2} />}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        isCompact={isWindowShort}
        title="No restaurants here yet"
        message="Check back soon, or tap the airport name to choose another."
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      isCompact={isWindowShort}
      title="No restaurants match"
      message="Try another terminal or fewer filters."
      action={{ label: 'Clear filters', onPress: resetFilters }}
    />
  );
}

function RestaurantFeed({ airport }: { airport: Airport }) {
  const listRef = useRef<FlashListRef<Restaurant>>(null);
  const bannerHeight = useRef(Infinity);
  const [isBannerHidden, setIsBannerHidden] = useState(false);
  const { query, restaurants, isDietaryFilterPending, hasDietaryFilterFailed } =
    useFilteredRestaurants();
  const { hasFlight, compareRestaurants } = useWalkEstimates(restaurants);
  const isSortedByWalk = useFilterStore(state => state.sortByWalk) && hasFlight;
  const refreshControl = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query.refetch);
  useScrollToTop(listRef);

  return (
    <Screen
      header={
        <StatusBarBackground color={isBannerHidden ? 'surface' : 'brandFill'} />
      }
    >
      <List
        ref={listRef}
        data={
          isSortedByWalk
            ? [...restaurants].sort(compareRestaurants)
            : restaurants
        }
        keyExtractor={restaurant => restaurant.id}
        renderItem={renderRestaurant}
        overrideProps={LIST_OVERRIDES}
        refreshControl={refreshControl}
        onScroll={event =>
          setIsBannerHidden(
            event.nativeEvent.contentOffset.y > bannerHeight.current,
          )
        }
        ListEmptyComponent={<EmptyFeed query={query} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <HomeBanner
              airport={airport}
              onLayout={event => {
                bannerHeight.current = event.nativeEvent.layout.height;
              }}
            />
            <OrderAgainRail airportId={airport.id} />
            <View style={styles.inset}>
              <FlightCard airport={airport} />
            </View>
            <HomeFilters terminals={airport.terminals} hasFlight={hasFlight} />
            {hasDietaryFilterFailed && (
              <Notice
                tone="warning"
                message="We couldn't apply your dietary filters, so this list ignores them."
                style={styles.inset}
              />
            )}
            {restaurants.length > 0 && (
              <SectionTitle
                title={
                  isDietaryFilterPending
                    ? 'Filtering…'
                    : formatCount(restaurants.length, 'restaurant')
                }
                style={styles.inset}
              />
            )}
          </View>
        }
      />
      {isBannerHidden && (
        <View style={styles.stickyHeader}>
          <SearchBar isOutlined />
        </View>
      )}
    </Screen>
  );
}

export default memo(RestaurantFeed);

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  inset: { marginHorizontal: spacing.gutter },
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
  stickyHeader: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
