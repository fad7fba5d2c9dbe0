import { useDeferredValue } from 'react';

/** True in a component's first render. A second render follows in the background, for work that can wait. */
export function useIsFirstPaint(): boolean {
  return useDeferredValue(false, true);
}
