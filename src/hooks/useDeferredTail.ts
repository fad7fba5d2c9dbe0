import { useDeferredValue } from 'react';

/** Returns the first `initialCount` items on mount, and all of them in a background render that follows. */
export function useDeferredTail<Item>(
  items: readonly Item[],
  initialCount: number,
): Item[] {
  return items.slice(0, useDeferredValue(Infinity, initialCount));
}
