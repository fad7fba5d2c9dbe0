import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Restaurant } from '../../core/api/restaurants';
import { MINUTE_MS } from '../../core/time';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { queryKeys } from './queryKeys';

interface FavoriteChange {
  restaurant: Restaurant;
  isFavorite: boolean;
}

function useFavoritesOptions() {
  const { api } = useServices();
  return queryOptions({
    queryKey: queryKeys.favorites,
    queryFn: () => api.account.listFavorites(),
    enabled: useSession().isSignedIn,
    // Every restaurant card observes this query, and must not refetch as it mounts.
    staleTime: 5 * MINUTE_MS,
  });
}

export function useFavorites() {
  return useQuery(useFavoritesOptions());
}

export function useIsFavorite(restaurantId: string): boolean {
  const { data } = useQuery({
    ...useFavoritesOptions(),
    select: favorites => favorites.some(({ id }) => id === restaurantId),
  });
  return data ?? false;
}

/** Updates the list optimistically, and reverts the change if the server refuses it. */
export function useSetFavorite(onError: (error: Error) => void) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  function applyChange({ restaurant, isFavorite }: FavoriteChange) {
    queryClient.setQueryData<Restaurant[]>(queryKeys.favorites, favorites => {
      const others = favorites?.filter(({ id }) => id !== restaurant.id);
      return others && isFavorite ? [restaurant, ...others] : others;
    });
  }

  return useMutation({
    // Runs the requests in sequence, so quick taps reach the server in order.
    scope: { id: 'favorites' },
    mutationFn: ({ restaurant, isFavorite }: FavoriteChange) =>
      isFavorite
        ? api.account.addFavorite(restaurant.id)
        : api.account.removeFavorite(restaurant.id),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: queryKeys.favorites });
      applyChange(change);
    },
    onError(error, change) {
      applyChange({ ...change, isFavorite: !change.isFavorite });
      onError(error);
    },
    onSettled() {
      if (!queryClient.getQueryData(queryKeys.favorites)) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.favorites });
      }
    },
  });
}
