import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { sessionStarted } from '../session/slice';

export interface CacheEntry {
  data: unknown;
  /** Milliseconds since the epoch. */
  loadedAt: number;
  sizeBytes: number;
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
      const { key, entry } = action.payload;
      // Unchanged parts keep their identity, so a reload renders only the rows that changed.
      const previousData = original(state)?.[key]?.data;
      const data = copyWithStructuralSharing(previousData, entry.data);
      state[key] = { ...entry, data };
    },
    cacheEntriesRemoved(state, action: PayloadAction<string[]>) {
      for (const key of action.payload) {
        delete state[key];
      }
    },
    cacheCleared: () => initialState,
  },
  extraReducers: builder => {
    // Slices are stored one by one, so the last user's cache survives a sign-out that was cut short.
    builder.addCase(sessionStarted, () => initialState);
  },
});

export const { cacheEntryStored, cacheEntriesRemoved, cacheCleared } =
  cacheSlice.actions;
