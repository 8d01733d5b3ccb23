import type { CacheState } from './cacheSlice';

const MAX_ENTRY_COUNT = 200;
/** The cache is one stored value, and Android cannot read a value of more than 2 MB. */
const MAX_TOTAL_BYTES = 1_500_000;
/** Keeps one response, such as a reconciliation with thousands of items, from displacing the others. */
const MAX_ENTRY_BYTES = 500_000;

/** Returns an upper bound of the size of `data` as JSON in UTF-8. */
export function estimateSizeBytes(data: unknown): number {
  const json = JSON.stringify(data);
  const nonAsciiCount = json.match(/[\u0080-\uffff]/g)?.length ?? 0;
  return json.length + 2 * nonAsciiCount;
}

/** Returns the most recently loaded entries that fit the cache's bounds. */
export function trimCache(cache: CacheState): CacheState {
  const newestFirst = Object.entries(cache)
    .filter(([, entry]) => entry.sizeBytes <= MAX_ENTRY_BYTES)
    .sort(([, left], [, right]) => right.loadedAt - left.loadedAt)
    .slice(0, MAX_ENTRY_COUNT);
  const trimmedCache: CacheState = {};
  let totalBytes = 0;
  for (const [key, entry] of newestFirst) {
    totalBytes += entry.sizeBytes;
    if (totalBytes > MAX_TOTAL_BYTES) {
      break;
    }
    trimmedCache[key] = entry;
  }
  return trimmedCache;
}

/** Returns the keys to remove from memory: those beyond the cache's bounds that no screen shows. */
export function findEvictedKeys(
  cache: CacheState,
  mountedKeys: string[],
): string[] {
  const trimmedCache = trimCache(cache);
  return Object.keys(cache).filter(
    key => !(key in trimmedCache) && !mountedKeys.includes(key),
  );
}
