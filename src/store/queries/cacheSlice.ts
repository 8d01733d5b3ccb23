import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface CacheEntry {
  data: unknown;
  /** Milliseconds since the epoch. */
  loadedAt: number;
  /** The length of `data` as JSON. */
  size: number;
}

export type CacheState = Record<string, CacheEntry>;

const initialState: CacheState = {};

/** The last response of each query. It is persisted for offline use. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cacheEntryStored(
      state,
      action: PayloadAction<{ key: string; entry: CacheEntry }>,
    ) {
      state[action.payload.key] = action.payload.entry;
    },
    cacheEntriesRemoved(state, action: PayloadAction<string[]>) {
      for (const key of action.payload) {
        delete state[key];
      }
    },
    cacheCleared: () => initialState,
  },
});

export const { cacheEntryStored, cacheEntriesRemoved, cacheCleared } =
  cacheSlice.actions;
