import type { RootState } from '../rootReducer';
import type { Query } from './query';
import type { QueryStatus } from './slice';

export function selectQueryData<Data>(
  state: RootState,
  query: Query<Data>,
): Data | undefined {
  // Only storeQueryData writes this key, with the same Data type.
  return state.cache[query.key]?.data as Data | undefined;
}

export function selectQueryStatus(
  state: RootState,
  key: string,
): QueryStatus | undefined {
  return state.queries.statuses[key];
}

export function selectIsLoading(state: RootState, key: string): boolean {
  return Boolean(selectQueryStatus(state, key)?.requestId);
}

export function selectMountedKeys(state: RootState): string[] {
  return Object.keys(state.queries.mountCounts);
}

/** When the oldest data of a mounted query was loaded, or null without any. */
export function selectOldestLoadTime(state: RootState): number | null {
  const loadTimes = selectMountedKeys(state).flatMap(
    key => state.cache[key]?.loadedAt ?? [],
  );
  return loadTimes.length > 0 ? Math.min(...loadTimes) : null;
}
