import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { ApiFailure } from '../../api/errors';
import type { Query } from './query';

export interface QueryStatus {
  /** Identifies the latest load. The response of an earlier load is discarded. */
  requestId: string | null;
  /** True while a load that the user asked for is running. */
  isRefreshing: boolean;
  error: ApiFailure | null;
}

interface QueriesState {
  mountCounts: Record<string, number>;
  statuses: Record<string, QueryStatus>;
}

const initialState: QueriesState = { mountCounts: {}, statuses: {} };

export const queriesSlice = createSlice({
  name: 'queries',
  initialState,
  reducers: {
    queryMounted(state, action: PayloadAction<Query<unknown>>) {
      const { key } = action.payload;
      state.mountCounts[key] = (state.mountCounts[key] ?? 0) + 1;
    },
    queryUnmounted(state, action: PayloadAction<string>) {
      const key = action.payload;
      const mountCount = state.mountCounts[key] ?? 0;
      if (mountCount > 1) {
        state.mountCounts[key] = mountCount - 1;
      } else {
        delete state.mountCounts[key];
      }
    },
    queryRefreshRequested(state, action: PayloadAction<string>) {
      state.statuses[action.payload] = {
        requestId: null,
        isRefreshing: true,
        error: null,
      };
    },
    queryStarted(
      state,
      action: PayloadAction<{ key: string; requestId: string }>,
    ) {
      const { key, requestId } = action.payload;
      state.statuses[key] = {
        requestId,
        isRefreshing: state.statuses[key]?.isRefreshing ?? false,
        error: null,
      };
    },
    queryFailed(
      state,
      action: PayloadAction<{ key: string; error: ApiFailure }>,
    ) {
      const { key, error } = action.payload;
      state.statuses[key] = { requestId: null, isRefreshing: false, error };
    },
    querySucceeded(state, action: PayloadAction<string>) {
      delete state.statuses[action.payload];
    },
  },
});

export const {
  queryMounted,
  queryUnmounted,
  queryRefreshRequested,
  queryStarted,
  queryFailed,
  querySucceeded,
} = queriesSlice.actions;

/** Reloads the mounted queries with these names, or else all. The others reload when they are next mounted. */
export const queriesInvalidated = createAction<string[] | undefined>(
  'queries/queriesInvalidated',
);
