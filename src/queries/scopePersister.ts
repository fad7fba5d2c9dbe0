import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {
  hashKey,
  type InfiniteData,
  type QueryClient,
  type QueryState,
} from '@tanstack/react-query';
import type { OrderPage } from '../../core/api/orders';
import { DAY_MS } from '../../core/time';
import { createBoundedStorage } from '../storage/boundedStorage';
import { decodeStoredValue, encodeStoredValue } from '../storage/storedValue';
import { queryKeys } from './queryKeys';

/** Increase it whenever a cached API shape changes; older entries are then discarded. */
const CACHE_VERSION = '1';
export const CACHE_KEY_PREFIX = 'preboard.cache.';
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

/** Returns undefined for an entry that is damaged, expired or of another CACHE_VERSION. */
function decodeQueryState(text: string): QueryState | undefined {
  try {
    const { buster, state } = decodeStoredValue<PersistedQuery>(text);
    const isExpired = Date.now() - state.dataUpdatedAt > MAX_AGE_MS;
    return buster === CACHE_VERSION && !isExpired ? state : undefined;
  } catch {
    return undefined;
  }
}

/** Stores the queries whose keys start with `scope`, in at most `maxLength` characters. */
export function createScopePersister(scope: string, maxLength: number) {
  const prefix = CACHE_KEY_PREFIX + scope;
  const storage = createBoundedStorage(prefix, maxLength);
  const persister = experimental_createQueryPersister({
    prefix,
    storage,
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    serialize: query => encodeStoredValue(truncateHistory(query)),
    deserialize: decodeStoredValue,
  });

  /** Like `restoreQueries`, but an entry is decoded only when its query is first used. */
  async function restoreQueriesLazily(queryClient: QueryClient): Promise<void> {
    for (const [storageKey, text] of await storage.entries()) {
      const queryKey = JSON.parse(storageKey.slice(`${prefix}-`.length));
      let state: QueryState | undefined;
      const readState = () => (state ??= decodeQueryState(text));
      queryClient.setQueryDefaults(queryKey, {
        initialData: () => readState()?.data,
        initialDataUpdatedAt: () => readState()?.dataUpdatedAt,
      });
    }
  }

  return { ...persister, restoreQueriesLazily };
}
