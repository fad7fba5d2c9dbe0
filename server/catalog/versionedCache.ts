import { LRUCache } from 'lru-cache';

/**
 * The version is part of the key, so a slow load can never overwrite a newer
 * value, and superseded entries are evicted as the least recently used.
 * Concurrent readers of one key share one load.
 */
export function createVersionedCache<Value extends object>(
  maxSize: number,
  calculateSize: (value: Value) => number,
) {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    maxSize,
    sizeCalculation: value => Math.max(calculateSize(value), 1),
    fetchMethod: (_key, _staleValue, { context: loadValue }) => loadValue(),
    // An entry evicted while it loads still answers its readers.
    ignoreFetchAbort: true,
  });
  return {
    getValue(
      id: string,
      version: string,
      loadValue: () => Promise<Value>,
    ): Promise<Value> {
      return cache.forceFetch(`${id}@${version}`, { context: loadValue });
    },
  };
}
