import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { monitorConnection } from '../connection/monitorConnection';
import {
  createPersistedCache,
  type PersistedCache,
} from '../queries/persistedCache';
import { createQueryClient } from '../queries/queryClient';
import type { Services } from '../services/services';
import { hydrateStores } from '../storage/persistedStore';
import { useServices } from './ServicesContext';
import SessionProvider from './SessionProvider';

/** Never rejects: unreadable storage starts the app as a guest with no cache. */
async function restoreDeviceData(
  { api, secureStorage }: Services,
  cache: PersistedCache,
): Promise<void> {
  await Promise.allSettled([
    secureStorage.readToken().then(api.setToken),
    cache.restoreQueries(),
    hydrateStores(),
  ]);
  // An interrupted sign-out or a restored backup can leave user data without a token.
  if (!api.getToken()) {
    await cache.clearUserQueries().catch(() => {});
  }
}

/** Provides the query cache and the session. Renders its children once the device's data is restored. */
export default function DataProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [cache] = useState(() => createPersistedCache(queryClient));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => monitorConnection(services), [services]);

  useEffect(() => {
    void restoreDeviceData(services, cache).then(() => setIsRestored(true));
  }, [services, cache]);

  useEffect(
    () => (isRestored ? cache.persistUpdates() : undefined),
    [cache, isRestored],
  );

  if (!isRestored) {
    return null;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <SessionProvider cache={cache}>{children}</SessionProvider>
    </QueryClientProvider>
  );
}
