import type { AxiosInstance } from 'axios';
import type { Menu } from '../../core/api/menus';
import type { PickupSlots, Restaurant } from '../../core/api/restaurants';
import type { SearchResults } from '../../core/api/search';
import type { DietaryTag } from '../../core/dietary';
import { getBody } from './httpClient';

export interface SearchRequest {
  airportId: string;
  query: string;
  dietary: readonly DietaryTag[];
}

export type RestaurantsApi = ReturnType<typeof createRestaurantsApi>;

// The id may come from a deep link, so it is encoded.
function buildRestaurantPath(restaurantId: string): string {
  return `/restaurants/${encodeURIComponent(restaurantId)}`;
}

export function createRestaurantsApi(client: AxiosInstance) {
  return {
    listRestaurants: (airportId: string) =>
      client
        .get<Restaurant[]>('/restaurants', { params: { airportId } })
        .then(getBody),

    getMenu: (restaurantId: string) =>
      client
        .get<Menu>(`${buildRestaurantPath(restaurantId)}/menu`)
        .then(getBody),

    getPickupSlots: (restaurantId: string) =>
      client
        .get<PickupSlots>(`${buildRestaurantPath(restaurantId)}/slots`)
        .then(getBody),

    searchCatalog: ({ airportId, query, dietary }: SearchRequest) =>
      client
        .get<SearchResults>('/search', {
          params: { airportId, query, dietary: dietary.join(',') },
        })
        .then(getBody),
  };
}
