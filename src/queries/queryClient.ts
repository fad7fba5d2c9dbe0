import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a call fails at once instead of pausing, so that screens can
      // say so. The connection monitor triggers the retry.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
