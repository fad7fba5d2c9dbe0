import { queryOptions, useMutation } from '@tanstack/react-query';
import type { NewRestaurant } from '../../../core/api/operator';
import type { Restaurant } from '../../../core/api/restaurants';
import type {
  RestaurantPage,
  RestaurantSearchQuery,
} from '../../../core/api/staff';
import { MINUTE_MS } from '../../../core/time';
import { client } from './client';
import { createPagedQuery } from './paging';
import { invalidateResource, queryClient } from './queryClient';

const RESTAURANTS_KEY = 'restaurants';

/** The prefix of every query on a restaurant's settings or menu. A live change invalidates them all. */
export function getCatalogQueryKey(restaurantId: string) {
  return ['catalog', restaurantId] as const;
}

export function invalidateCatalog(restaurantId: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: getCatalogQueryKey(restaurantId),
  });
}

export function getRestaurantQuery(restaurantId: string) {
  return queryOptions({
    queryKey: [...getCatalogQueryKey(restaurantId), 'restaurant'],
    queryFn: async () =>
      (await client.get<Restaurant>(`/partner/restaurants/${restaurantId}`))
        .data,
    refetchInterval: MINUTE_MS,
  });
}

export function getRestaurantSearchQuery(params: RestaurantSearchQuery) {
  return createPagedQuery({
    resourceKey: RESTAURANTS_KEY,
    path: '/partner/restaurants',
    params,
    getItems: (page: RestaurantPage) => page.restaurants,
  });
}

export function useCreateRestaurant() {
  return useMutation({
    mutationFn: async (restaurant: NewRestaurant) =>
      (await client.post<Restaurant>('/operator/restaurants', restaurant)).data,
    onSuccess: () => invalidateResource(RESTAURANTS_KEY),
  });
}

export function useSetRestaurantListed(restaurantId: string) {
  return useMutation({
    mutationFn: (listed: boolean) =>
      client.patch(`/operator/restaurants/${restaurantId}`, { listed }),
    onSuccess: () => invalidateResource(RESTAURANTS_KEY),
  });
}
