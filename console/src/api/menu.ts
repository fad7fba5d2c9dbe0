import { queryOptions, useMutation } from '@tanstack/react-query';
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
import { getCatalogQueryKey, invalidateCatalog } from './restaurants';

export function getMenuQuery(restaurantId: string) {
  const path = `/partner/restaurants/${restaurantId}/menu`;
  return queryOptions({
    queryKey: [...getCatalogQueryKey(restaurantId), 'menu'],
    queryFn: async ({ signal }) =>
      (await client.get<Menu>(path, { signal })).data,
  });
}

/**
 * Stays pending until `onSuccess` has updated the cache, so a control can show
 * `variables` until then. By default that takes a refetch of the restaurant and its menu.
 */
export function useCatalogMutation<Variables, Data>(
  restaurantId: string,
  sendRequest: (variables: Variables) => Promise<{ data: Data }>,
  onSuccess: (data: Data) => unknown = () => invalidateCatalog(restaurantId),
) {
  return useMutation({
    // Mutations that share a scope are sent in order, so the last tap wins.
    scope: { id: restaurantId },
    mutationFn: async (variables: Variables) =>
      (await sendRequest(variables)).data,
    onSuccess,
  });
}

/** An item that changed category is left to the refetch, which has its new position. */
function replaceItem(menu: Menu, savedItem: MenuItem): Menu {
  const items = menu.items.map(item =>
    item.id === savedItem.id && item.category === savedItem.category
      ? savedItem
      : item,
  );
  return { ...menu, items };
}

/** Caches the item that the server returns, so the next mutation does not wait for the whole menu. */
function useItemMutation<Variables>(
  restaurantId: string,
  sendRequest: (variables: Variables) => Promise<{ data: MenuItem }>,
) {
  return useCatalogMutation(restaurantId, sendRequest, savedItem => {
    queryClient.setQueryData(
      getMenuQuery(restaurantId).queryKey,
      menu => menu && replaceItem(menu, savedItem),
    );
    // This also cancels a fetch that started before the change.
    void invalidateCatalog(restaurantId);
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
  return useItemMutation(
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
  return useItemMutation(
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
