import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Services } from '../services/services';
import { useConnectionStore } from './connectionState';
import { synchronizeClock } from './serverClock';

const PROBE_INTERVAL_MS = 2_000;

function setOffline(isOffline: boolean): void {
  useConnectionStore.setState({ isOffline });
  onlineManager.setOnline(!isOffline);
}

/**
 * Keeps the offline state and the clock current, and makes queries refetch on
 * reconnect and on foreground. Only a successful probe ends the offline state,
 * so one failing endpoint cannot cause a tight refetch loop. Returns the stop function.
 */
export function monitorConnection({
  api,
  connectivity,
}: Pick<Services, 'api' | 'connectivity'>): () => void {
  let isProbing = false;

  async function probeServer(): Promise<void> {
    const { isOffline } = useConnectionStore.getState();
    if (!isOffline || isProbing || !focusManager.isFocused()) {
      return;
    }
    isProbing = true;
    try {
      await api.pingServer();
      setOffline(false);
    } catch {
      // Still offline; the interval probes again.
    } finally {
      isProbing = false;
    }
  }

  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  const unsubscribeFromApi = api.subscribe(event => {
    if (event.type === 'unreachable') {
      setOffline(true);
    } else if (event.type === 'serverTime') {
      synchronizeClock(event.epochMs);
    }
  });

  const unsubscribeFromNetwork = connectivity.subscribe(isReachable => {
    if (isReachable) {
      void probeServer();
    } else {
      setOffline(true);
    }
  });

  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state !== 'background');
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribeFromApi();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    setOffline(false);
  };
}
