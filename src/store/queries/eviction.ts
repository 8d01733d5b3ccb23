import type { CacheState } from './cacheSlice';

const MAX_ENTRY_COUNT = 200;
/** In JSON characters. The cache is one stored value, and Android limits a value to 2 MB. */
const MAX_TOTAL_SIZE = 1_000_000;

/** Returns the least recently loaded keys that exceed the cache's bounds. `mountedKeys` always stay. */
export function findEvictedKeys(
  cache: CacheState,
  mountedKeys: string[],
): string[] {
  const newestFirst = Object.entries(cache).sort(
    ([, a], [, b]) => b.loadedAt - a.loadedAt,
  );
  const evictedKeys: string[] = [];
  let totalSize = 0;
  newestFirst.forEach(([key, entry], index) => {
    totalSize += entry.size;
    const isOverLimit = index >= MAX_ENTRY_COUNT || totalSize > MAX_TOTAL_SIZE;
    if (isOverLimit && !mountedKeys.includes(key)) {
      evictedKeys.push(key);
    }
  });
  return evictedKeys;
}
