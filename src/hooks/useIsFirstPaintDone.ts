import { useDeferredValue } from 'react';

/** False on mount, and true in a background render that follows. */
export function useIsFirstPaintDone(): boolean {
  return useDeferredValue(true, false);
}
