import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { MINUTE_MS } from '../../core/time';
import type { PreboardApi } from '../api/PreboardApi';
import type { SearchRequest } from '../api/restaurants';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from './queryKeys';

/** A query stays idle while its id is missing. */
type OptionalId = string | null | undefined;

export function useAirports() {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.airports,
    queryFn: () => api.airports.listAirports(),
  });
}

export function useRestaurants(airportId: OptionalId) {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.restaurants(airportId),
    queryFn: airportId
      ? () => api.restaurants.listRestaurants(airportId)
      : skipToken,
  });
}

export function createMenuQuery(api: PreboardApi, restaurantId: OptionalId) {
  return queryOptions({
    queryKey: queryKeys.menu(restaurantId),
    queryFn: restaurantId
      ? () => api.restaurants.getMenu(restaurantId)
      : skipToken,
  });
}

export function useMenu(restaurantId: OptionalId) {
  return useQuery(createMenuQuery(useServices().api, restaurantId));
}

export function usePickupSlots(restaurantId: OptionalId) {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.pickupSlots(restaurantId),
    queryFn: restaurantId
      ? () => api.restaurants.getPickupSlots(restaurantId)
      : skipToken,
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });
}

/** Idle while both `query` and `dietary` are empty. The previous results stay while the next load. */
export function useSearch(request: SearchRequest) {
  const { api } = useServices();
  const hasCriteria = request.query !== '' || request.dietary.length > 0;
  return useQuery({
    queryKey: queryKeys.search(request),
    queryFn: () => api.restaurants.searchCatalog(request),
    enabled: hasCriteria,
    placeholderData: hasCriteria ? keepPreviousData : undefined,
    gcTime: 0,
  });
}
