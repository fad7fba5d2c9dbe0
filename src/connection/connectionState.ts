import { create } from 'zustand';

export const useConnectionStore = create(() => ({ isOffline: false }));

/** True with no network, an unreachable server, a timed-out call or a captive portal. */
export function useIsOffline(): boolean {
  return useConnectionStore(state => state.isOffline);
}
