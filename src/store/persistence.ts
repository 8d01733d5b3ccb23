import type { StoreEnhancer } from '@reduxjs/toolkit';
import { rememberEnhancer } from 'redux-remember';

import type { StorageService } from '../services/deviceServices';
import type { CacheState } from './queries/cacheSlice';
import { trimCache } from './queries/eviction';
import { rootReducer, type RootState } from './rootReducer';

/**
 * The persisted slices and the version of each one's stored shape. A value of another version is
 * discarded, so increment `cache` when a response changes incompatibly. The other slices hold what the
 * user chose or typed: convert their earlier versions in `deserializeSlice`.
 */
const SLICE_VERSIONS = {
  cache: 1,
  context: 1,
  drafts: 1,
  outbox: 1,
  session: 1,
  settings: 1,
};

const KEY_PREFIX = 'tieout/';

type PersistedKey = keyof typeof SLICE_VERSIONS;

function serializeSlice(state: RootState[PersistedKey], key: string): string {
  return JSON.stringify({
    version: SLICE_VERSIONS[key as PersistedKey],
    // In memory the cache also holds what is on screen, whatever its size.
    state: key === 'cache' ? trimCache(state as CacheState) : state,
  });
}

function deserializeSlice(
  text: string,
  key: PersistedKey,
): RootState[PersistedKey] {
  try {
    const stored = JSON.parse(text);
    if (stored.version === SLICE_VERSIONS[key]) {
      return stored.state;
    }
  } catch {
    // Malformed JSON resets only this slice.
  }
  return rootReducer(undefined, { type: 'persistence/initialState' })[key];
}

export function createPersistenceEnhancer(
  storage: StorageService,
): StoreEnhancer {
  const driver: StorageService = {
    // redux-remember resets every slice when one read fails.
    getItem: key => storage.getItem(key).catch(() => null),
    setItem: (key, value) => storage.setItem(key, value),
  };
  return rememberEnhancer(driver, Object.keys(SLICE_VERSIONS), {
    prefix: KEY_PREFIX,
    serialize: serializeSlice,
    unserialize: (text, key) => deserializeSlice(text, key as PersistedKey),
  });
}

/** Empties the stored cache, so that a response that crashed the app cannot crash the restart too. */
export function clearPersistedCache(storage: StorageService): Promise<void> {
  return storage.setItem(`${KEY_PREFIX}cache`, serializeSlice({}, 'cache'));
}
