import { useEffect } from 'react';
import { useCartStore } from '../store/cartStore';
import { schedulePreload } from './createLazyScreen';

/** A visitor from a menu link never sees the tabs, so the other screens preload once the cart has a line. */
export default function ScreenPreloader() {
  const hasCartLines = useCartStore(state => state.lines.length > 0);
  useEffect(
    () => (hasCartLines ? schedulePreload() : undefined),
    [hasCartLines],
  );
  return null;
}
