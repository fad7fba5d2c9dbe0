import { type ReactNode, useEffect, useState } from 'react';
import { useSessionStore } from '../session/sessionStore';
import { connectKitchen } from './connectKitchen';
import { createKitchenStore } from './kitchenStore';
import { KitchenContext } from './useKitchen';
import { useWakeLock } from './useWakeLock';

interface KitchenProviderProps {
  restaurantId: string;
  children: ReactNode;
}

/** Holds one restaurant's open orders. Mount it anew for another `restaurantId`. */
export default function KitchenProvider({
  restaurantId,
  children,
}: KitchenProviderProps) {
  const [store] = useState(createKitchenStore);
  const token = useSessionStore(state => state.session?.token);

  useWakeLock();
  useEffect(
    () => (token ? connectKitchen(store, restaurantId, token) : undefined),
    [store, restaurantId, token],
  );

  return <KitchenContext value={store}>{children}</KitchenContext>;
}
