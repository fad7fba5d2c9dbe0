import { useMutation, useQuery } from '@tanstack/react-query';
import type {
  CategoryChanges,
  ItemChanges,
  NewItem,
} from '../../../core/api/menuEditor';
import type { Menu, MenuItem } from '../../../core/api/menus';
import type { Restaurant } from '../../../core/api/restaurants';
import type {
  MenuLink,
  RestaurantChanges,
} from '../../../core/api/restaurantSettings';
import { client } from './client';
import { queryClient } from './queryClient';
import { getCatalogQueryKey } from './restaurants';

export function useMenu(restaurantId: string) {
  return useQuery({
    queryKey: [...getCatalogQueryKey(restaurantId), 'menu'],
    queryFn: async () =>
      (await client.get<Menu>(`/partner/restaurants/${restaurantId}/menu`))
        .data,
  });
}

/** Stays pending until the restaurant and its menu are refetched, so a control can show `variables` until then. */
export function useCatalogMutation<Variables, Data>(
  restaurantId: string,
  sendRequest: (variables: Variables) => Promise<{ data: Data }>,
) {
  return useMutation({
    // Mutations that share a scope are sent in order, so the last tap wins.
    scope: { id: restaurantId },
    mutationFn: async (variables: Variables) =>
      (await sendRequest(variables)).data,
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: getCatalogQueryKey(restaurantId),
      }),
  });
}

export function useUpdateRestaurant(restaurantId: string) {
  return useCatalogMutation(restaurantId, (changes: RestaurantChanges) =>
    client.patch<Restaurant>(`/partner/restaurants/${restaurantId}`, changes),
  );
}

export function useCreateItem(restaurantId: string) {
  return useCatalogMutation(restaurantId, (item: NewItem) =>
    client.post<MenuItem>(`/partner/restaurants/${restaurantId}/items`, item),
  );
}

export function useUpdateItem(restaurantId: string) {
  return useCatalogMutation(
    restaurantId,
    ({ itemId, changes }: { itemId: string; changes: ItemChanges }) =>
      client.patch<MenuItem>(`/partner/items/${itemId}`, changes),
  );
}

interface OptionChange {
  itemId: string;
  optionId: string;
  soldOut: boolean;
}

export function useUpdateOption(restaurantId: string) {
  return useCatalogMutation(
    restaurantId,
    ({ itemId, optionId, soldOut }: OptionChange) =>
      client.patch<MenuItem>(
        `/partner/items/${itemId}/options/${encodeURIComponent(optionId)}`,
        { soldOut },
      ),
  );
}

export function useMoveItem(restaurantId: string) {
  return useCatalogMutation(
    restaurantId,
    ({ itemId, index }: { itemId: string; index: number }) =>
      client.post(`/partner/items/${itemId}/move`, { index }),
  );
}

export function useDeleteItem(restaurantId: string) {
  return useCatalogMutation(restaurantId, (itemId: string) =>
    client.delete(`/partner/items/${itemId}`),
  );
}

export function useUpdateCategory(restaurantId: string) {
  return useCatalogMutation(
    restaurantId,
    ({ name, changes }: { name: string; changes: CategoryChanges }) =>
      client.patch(`/partner/restaurants/${restaurantId}/categories`, changes, {
        params: { name },
      }),
  );
}

export function useDeleteCategory(restaurantId: string) {
  return useCatalogMutation(restaurantId, (name: string) =>
    client.delete(`/partner/restaurants/${restaurantId}/categories`, {
      params: { name },
    }),
  );
}

export async function fetchMenuUrl(restaurantId: string): Promise<string> {
  const { data } = await client.get<MenuLink>(
    `/partner/restaurants/${restaurantId}/menu-link`,
  );
  return data.url;
}
