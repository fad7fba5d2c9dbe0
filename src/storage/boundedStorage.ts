import AsyncStorage from '@react-native-async-storage/async-storage';

export async function listStorageKeys(keyPrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(keyPrefix));
}

/**
 * The AsyncStorage entries under `keyPrefix`, limited to `maxLength` characters
 * in total. The least recently written entries are evicted first. Call
 * `entries` once before writing, so that existing entries count as the oldest.
 */
export function createBoundedStorage(keyPrefix: string, maxLength: number) {
  // A Map iterates in insertion order, which is the eviction order.
  const lengthsByKey = new Map<string, number>();

  function removeItem(key: string): Promise<void> {
    lengthsByKey.delete(key);
    return AsyncStorage.removeItem(key);
  }

  function listKeysOverLimit(): string[] {
    let totalLength = 0;
    return [...lengthsByKey]
      .reverse()
      .filter(([, length]) => {
        totalLength += length;
        return totalLength > maxLength;
      })
      .map(([key]) => key);
  }

  return {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem,

    async setItem(key: string, value: string): Promise<void> {
      if (value.length > maxLength) {
        return removeItem(key);
      }
      lengthsByKey.delete(key);
      lengthsByKey.set(key, value.length);
      await Promise.all([
        ...listKeysOverLimit().map(removeItem),
        AsyncStorage.setItem(key, value),
      ]);
    },

    async entries(): Promise<[key: string, value: string][]> {
      const pairs = await AsyncStorage.multiGet(
        await listStorageKeys(keyPrefix),
      );
      return pairs.map(([key, value]) => {
        lengthsByKey.set(key, value?.length ?? 0);
        return [key, value ?? ''];
      });
    },
  };
}
