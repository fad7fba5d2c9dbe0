import { useMemo } from 'react';
import type { Restaurant } from '../../../core/api/restaurants';
import type { SearchResults } from '../../../core/api/search';
import { createTextFilter } from '../../../core/text';
import { useIsOffline } from '../../connection/connectionState';
import { useSearch } from '../../queries/catalog';
import { useFilterStore } from '../../store/filterStore';

export interface SearchMatch {
  restaurant: Restaurant;
  dish?: SearchResults['dishes'][number];
}

export type SearchRow =
  | { type: 'heading'; key: string; title: string }
  | ({ type: 'restaurant' | 'dish'; key: string } & SearchMatch);

function searchCachedRestaurants(
  restaurants: Restaurant[],
  query: string,
): SearchResults {
  const filterRestaurants = createTextFilter(
    restaurants,
    ({ name, cuisine }) => `${name} ${cuisine}`,
  );
  return {
    restaurantIds: filterRestaurants(query).map(({ id }) => id),
    dishes: [],
  };
}

function buildSection(title: string, rows: SearchRow[]): SearchRow[] {
  return rows.length > 0
    ? [{ type: 'heading', key: title, title }, ...rows]
    : [];
}

function buildRows(
  results: SearchResults,
  restaurants: Restaurant[],
): SearchRow[] {
  const restaurantsById = new Map(
    restaurants.map(restaurant => [restaurant.id, restaurant]),
  );
  const restaurantRows = results.restaurantIds.flatMap<SearchRow>(id => {
    const restaurant = restaurantsById.get(id);
    return restaurant ? { type: 'restaurant', key: id, restaurant } : [];
  });
  const dishRows = results.dishes.flatMap<SearchRow>(dish => {
    const restaurant = restaurantsById.get(dish.restaurantId);
    return restaurant ? { type: 'dish', key: dish.id, restaurant, dish } : [];
  });
  return [
    ...buildSection('Restaurants', restaurantRows),
    ...buildSection('Dishes', dishRows),
  ];
}

/** Searches on the server. When that is impossible, it matches the names and cuisines of `restaurants`. */
export function useSearchResults(
  airportId: string,
  restaurants: Restaurant[] | undefined,
  query: string,
) {
  const dietary = useFilterStore(state => state.dietaryTags);
  const { data, isError, isFetching } = useSearch({
    airportId,
    query,
    dietary,
  });
  const isOffline = useIsOffline();
  const hasCriteria = query !== '' || dietary.length > 0;
  const isLocal = hasCriteria && (isOffline || isError);

  const rows = useMemo(() => {
    if (!restaurants) {
      return [];
    }
    const results = isLocal
      ? searchCachedRestaurants(restaurants, query)
      : data;
    return results ? buildRows(results, restaurants) : [];
  }, [data, isLocal, query, restaurants]);

  const isLoading = isFetching && !isLocal;
  return useMemo(
    () => ({ rows, hasCriteria, isLocal, isLoading }),
    [rows, hasCriteria, isLocal, isLoading],
  );
}
