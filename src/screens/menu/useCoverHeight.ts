import { useIsWindowShort } from '../../hooks/useIsWindowShort';

/** The height of the picture above a menu or an item. */
export function useCoverHeight(): number {
  return useIsWindowShort() ? 120 : 200;
}
