import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {
  hashKey,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { OrderPage } from '../../core/api/orders';
import { DAY_MS } from '../../core/time';
import {
  createBoundedStorage,
  listStorageKeys,
} from '../storage/boundedStorage';
import { decodeStoredValue, encodeStoredValue } from '../storage/storedValue';
import { queryKeys } from './queryKeys';

/** Increase it whenever a cached API shape changes; older entries are then discarded. */
const CACHE_VERSION = '1';
const KEY_PREFIX = 'preboard.cache.';
const MAX_AGE_MS = 90 * DAY_MS;
const MAX_HISTORY_PAGE_COUNT = 5;

/** Keeps the newest pages of the order history, which would otherwise outgrow its scope. */
function truncateHistory(query: PersistedQuery): PersistedQuery {
  if (query.queryHash !== hashKey(queryKeys.pastOrders)) {
    return query;
  }
  const { pages, pageParams } = query.state.data as InfiniteData<OrderPage>;
  const data = {
    pages: pages.slice(0, MAX_HISTORY_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_HISTORY_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data } };
}

function createScopePersister(scope: string, maxLength: number) {
  const prefix = KEY_PREFIX + scope;
  return experimental_createQueryPersister({
    prefix,
    storage: createBoundedStorage(prefix, maxLength),
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    serialize: query => encodeStoredValue(truncateHistory(query)),
    deserialize: decodeStoredValue,
  });
}

/** Removes every stored query. The cart and the session are stored elsewhere. */
export async function deletePersistedQueries(): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(KEY_PREFIX));
}

export type PersistedCache = ReturnType<typeof createPersistedCache>;

/** Stores queries on the device, one entry each. Storage failures are ignored: the server has the data. */
export function createPersistedCache(queryClient: QueryClient) {
  // Each scope has its own limit, so browsing menus never evicts a pickup code.
  const userPersister = createScopePersister('user', 500_000);
  const persistersByScope = new Map<unknown, typeof userPersister>([
    ['user', userPersister],
    ['catalog', createScopePersister('catalog', 400_000)],
    ['menu', createScopePersister('menu', 1_000_000)],
    ['plan', createScopePersister('plan', 1_500_000)],
  ]);

  return {
    async restoreQueries(): Promise<void> {
      await Promise.allSettled(
        [...persistersByScope.values()].map(persister =>
          persister.restoreQueries(queryClient),
        ),
      );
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
