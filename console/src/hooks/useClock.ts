import { useSyncExternalStore } from 'react';
import { getNow } from '../api/serverClock';

const TICK_INTERVAL_MS = 1_000;

// One timer serves every subscriber, so 300 countdowns update in one render.
const listeners = new Set<() => void>();
window.setInterval(
  () => listeners.forEach(listener => listener()),
  TICK_INTERVAL_MS,
);

function subscribeToTicks(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Derives a value from the server's clock, and renders again only when that value changes. */
export function useClock<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(Math.floor(getNow() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS),
  );
}
