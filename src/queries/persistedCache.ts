import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { listStorageKeys } from '../storage/boundedStorage';
import { queryKeys } from './queryKeys';
import { CACHE_KEY_PREFIX, createScopePersister } from './scopePersister';

/** Removes every stored query. The cart and the session are stored elsewhere. */
export async function deletePersistedQueries(): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(CACHE_KEY_PREFIX));
}

export type PersistedCache = ReturnType<typeof createPersistedCache>;

/** Stores queries on the device, one entry each. Storage failures are ignored: the server has the data. */
export function createPersistedCache(queryClient: QueryClient) {
  // Each scope has its own limit, so browsing menus never evicts a pickup code.
  const userPersister = createScopePersister('user', 500_000);
  const catalogPersister = createScopePersister('catalog', 400_000);
  const menuPersister = createScopePersister('menu', 1_000_000);
  const planPersister = createScopePersister('plan', 1_500_000);
  const persistersByScope = new Map<unknown, typeof userPersister>([
    ['user', userPersister],
    ['catalog', catalogPersister],
    ['menu', menuPersister],
    ['plan', planPersister],
  ]);

  return {
    async restoreQueries(): Promise<void> {
      await Promise.allSettled([
        userPersister.restoreQueries(queryClient),
        catalogPersister.restoreQueries(queryClient),
        // Decoding these at launch would take longer with every stored entry.
        menuPersister.restoreQueriesLazily(queryClient),
        planPersister.restoreQueriesLazily(queryClient),
      ]);
    },

    /** Saves each query as its data changes. Returns the unsubscribe function. */
    persistUpdates(): () => void {
      return queryClient.getQueryCache().subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'success') {
          persistersByScope
            .get(event.query.queryKey[0])
            ?.persistQuery(event.query)
            .catch(() => {});
        }
      });
    },

    /** Empties the `user` scope in memory and on the device, and cancels its fetches. */
    async clearUserQueries(): Promise<void> {
      const queryCache = queryClient.getQueryCache();
      for (const query of queryCache.findAll({
        queryKey: queryKeys.userScope,
      })) {
        // A removed query does not notify its observers, so mounted ones are reset.
        if (query.getObserversCount() > 0) {
          query.reset();
        } else {
          queryCache.remove(query);
        }
      }
      queryClient.getMutationCache().clear();
      await userPersister.removeQueries();
    },
  };
}
