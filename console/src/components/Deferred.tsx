import { type ReactNode, useDeferredValue } from 'react';

/** Renders `children` in the background after the first paint. For content below the fold. */
export default function Deferred({ children }: { children: ReactNode }) {
  const hasMounted = useDeferredValue(true, false);
  return hasMounted && children;
}
