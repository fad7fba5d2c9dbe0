import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator } from 'zustand';
import {
  persist,
  type PersistOptions,
  type PersistStorage,
} from 'zustand/middleware';
import { decodeStoredValue, encodeStoredValue } from './storedValue';

interface PersistedStoreOptions<State>
  extends Pick<
    PersistOptions<State, Partial<State>>,
    'name' | 'migrate' | 'partialize'
  > {
  /** Increase it, and add `migrate`, whenever the stored shape changes. */
  version: number;
}

const hydrators: (() => Promise<void> | void)[] = [];

function createDeviceStorage<State>(): PersistStorage<State> {
  return {
    async getItem(key) {
      try {
        const text = await AsyncStorage.getItem(key);
        return text === null ? null : decodeStoredValue(text);
      } catch {
        // A damaged entry leaves the store in its initial state.
        return null;
      }
    },
    async setItem(key, value) {
      try {
        await AsyncStorage.setItem(key, encodeStoredValue(value));
      } catch {
        // With full or disabled storage, the state stays in memory.
      }
    },
    removeItem: key => AsyncStorage.removeItem(key),
  };
}

/** A zustand store that survives restarts. DataProvider hydrates it before any screen renders. */
export function createPersistedStore<State>(
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
  options: PersistedStoreOptions<State>,
) {
  const useStore = create<State>()(
    persist(initializer, {
      ...options,
      name: `preboard.store.${options.name}`,
      storage: createDeviceStorage<Partial<State>>(),
    }),
  );
  hydrators.push(useStore.persist.rehydrate);
  return useStore;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(hydrators.map(hydrateStore => hydrateStore()));
}
