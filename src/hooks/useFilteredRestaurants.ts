import { useMemo } from 'react';
import { findCurrentInterval } from '../../core/hours';
import { useNow } from '../connection/serverClock';
import { useRestaurants, useSearch } from '../queries/catalog';
import { useAirportStore } from '../store/airportStore';
import { useFilterStore } from '../store/filterStore';

/** The selected airport's restaurants that match the filters; those open and taking orders come first. */
export function useFilteredRestaurants() {
  const airportId = useAirportStore(state => state.airport?.id);
  const { terminal, openNow, dietaryTags } = useFilterStore();
  const now = useNow();
  const query = useRestaurants(airportId);
  const dietaryQuery = useSearch({
    airportId: airportId ?? '',
    query: '',
    dietary: airportId ? dietaryTags : [],
  });
  const allRestaurants = query.data;
  const dietaryIds = dietaryQuery.data?.restaurantIds;

  const restaurants = useMemo(
    () =>
      (allRestaurants ?? [])
        .filter(restaurant => !terminal || restaurant.terminal === terminal)
        .filter(({ id }) => !dietaryIds || dietaryIds.includes(id))
        .map(restaurant => ({
          restaurant,
          isAvailable:
            restaurant.acceptingOrders &&
            findCurrentInterval(restaurant, now) !== undefined,
        }))
        .filter(({ isAvailable }) => !openNow || isAvailable)
        .sort((a, b) => Number(b.isAvailable) - Number(a.isAvailable))
        .map(({ restaurant }) => restaurant),
    [allRestaurants, terminal, dietaryIds, openNow, now],
  );

  return {
    query,
    restaurants,
    isDietaryFilterPending:
      dietaryQuery.isLoading || dietaryQuery.isPlaceholderData,
    /** The server applies dietary filters, so `restaurants` ignores them when that call fails. */
    hasDietaryFilterFailed: dietaryQuery.isError && !dietaryIds,
  };
}
