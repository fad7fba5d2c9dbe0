import { queryOptions } from '@tanstack/react-query';
import type { Restaurant } from '../../../core/api/restaurants';
import { client } from './client';

/** The prefix of every query on a restaurant's settings or menu. A live change invalidates them all. */
export function getCatalogQueryKey(restaurantId: string) {
  return ['catalog', restaurantId] as const;
}

export function getRestaurantQuery(restaurantId: string) {
  return queryOptions({
    queryKey: [...getCatalogQueryKey(restaurantId), 'restaurant'],
    queryFn: async () =>
      (await client.get<Restaurant>(`/partner/restaurants/${restaurantId}`))
        .data,
  });
}
