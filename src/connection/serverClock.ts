import { useEffect, useState } from 'react';
import { createPersistedStore } from '../storage/persistedStore';

// Smaller differences are network latency, and would only cause re-renders.
const CLOCK_TOLERANCE_MS = 2_000;
const DEFAULT_TICK_INTERVAL_MS = 15_000;

const useClockStore = createPersistedStore(() => ({ offsetMs: 0 }), {
  name: 'clock',
  version: 1,
});

/** Converts epoch milliseconds from the device's clock to the server's. */
export function convertToServerTime(deviceTime: number): number {
  return deviceTime + useClockStore.getState().offsetMs;
}

/** The server's time in epoch milliseconds; a traveler's own clock may be wrong. */
export function getNow(): number {
  return convertToServerTime(Date.now());
}

export function synchronizeClock(serverTime: number): void {
  if (Math.abs(serverTime - getNow()) > CLOCK_TOLERANCE_MS) {
    useClockStore.setState({ offsetMs: serverTime - Date.now() });
  }
}

/** getNow as state: it changes every `intervalMs` and when the clock is corrected. */
export function useNow(intervalMs = DEFAULT_TICK_INTERVAL_MS): number {
  const offsetMs = useClockStore(state => state.offsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceTime + offsetMs;
}
