import { notifyManager, QueryClient } from '@tanstack/react-query';
import { useSessionStore } from '../session/sessionStore';
import { ApiError } from './client';

const MAX_RETRY_COUNT = 1;

function isClientError(error: Error): boolean {
  return (
    error instanceof ApiError && error.status !== null && error.status < 500
  );
}

// With the default timer, a second quick tap can run before the first one's pending state has rendered.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && !isClientError(error),
    },
    // A change made offline must fail at once, not be sent minutes later.
    mutations: { networkMode: 'always' },
  },
});

// Tablets are shared, so nothing cached outlives the session.
useSessionStore.subscribe((state, previousState) => {
  if (previousState.session && !state.session) {
    queryClient.clear();
  }
});

/** Refetches the queries whose key starts with `resourceKey`. */
export function invalidateResource(resourceKey: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [resourceKey] });
}
