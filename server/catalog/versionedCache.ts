import { LRUCache } from 'lru-cache';

interface VersionedCacheOptions<Value> {
  /** In the unit of `calculateSize`. */
  maxSize: number;
  calculateSize(value: Value): number;
  loadValue(id: string): Promise<Value>;
}

/**
 * The version is part of the key, so a slow load can never overwrite a newer
 * value, and superseded entries are evicted as the least recently used.
 * Concurrent readers of one key share one load.
 */
export function createVersionedCache<Value extends object>(
  options: VersionedCacheOptions<Value>,
) {
  const cache = new LRUCache<string, Value, string>({
    maxSize: options.maxSize,
    sizeCalculation: value => Math.max(options.calculateSize(value), 1),
    fetchMethod: (_key, _staleValue, { context: id }) => options.loadValue(id),
    // An entry evicted while it loads still answers its readers.
    ignoreFetchAbort: true,
  });
  return {
    getValue: (id: string, version: string): Promise<Value> =>
      cache.forceFetch(`${id}@${version}`, { context: id }),
  };
}
