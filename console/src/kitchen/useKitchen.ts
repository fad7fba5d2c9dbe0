import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { KitchenState, KitchenStore } from './kitchenStore';

export const KitchenContext = createContext<KitchenStore | null>(null);

export function useKitchen<Value>(
  selectValue: (state: KitchenState) => Value,
): Value {
  const store = useContext(KitchenContext);
  if (!store) {
    throw new Error('useKitchen requires a KitchenProvider ancestor');
  }
  return useStore(store, selectValue);
}
