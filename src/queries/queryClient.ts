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
      // With a finite gcTime, a pending mutation whose screen has closed re-arms its timer until it settles.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}
