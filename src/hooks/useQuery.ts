import { useCallback, useEffect, useEffectEvent } from 'react';

import type { ApiFailure } from '../api/errors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { Query } from '../store/queries/query';
import { selectQueryData, selectQueryStatus } from '../store/queries/selectors';
import {
  queryMounted,
  queryRefreshRequested,
  queryUnmounted,
} from '../store/queries/slice';

export interface QueryResult<Data> {
  /** The last response, possibly from an earlier launch. */
  data: Data | undefined;
  /** The last load's failure. `data` can be set at the same time. */
  error: ApiFailure | null;
  /** True while there is neither data nor an error. */
  isLoading: boolean;
  /** True while a `refresh` is running. Background reloads do not set it. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** Returns the cached result of `query` and keeps it current while the component is mounted. */
export function useQuery<Data>(query: Query<Data> | null): QueryResult<Data> {
  const dispatch = useAppDispatch();
  const key = query?.key;
  const data = useAppSelector(state =>
    query ? selectQueryData(state, query) : undefined,
  );
  const error = useAppSelector(
    state => (key && selectQueryStatus(state, key)?.error) || null,
  );
  const isRefreshing = useAppSelector(state =>
    Boolean(key && selectQueryStatus(state, key)?.isRefreshing),
  );

  const mountQuery = useEffectEvent(
    () => query && dispatch(queryMounted(query)),
  );
  useEffect(() => {
    if (key === undefined) {
      return undefined;
    }
    mountQuery();
    return () => {
      dispatch(queryUnmounted(key));
    };
  }, [dispatch, key]);

  const refresh = useCallback(() => {
    if (key !== undefined) {
      dispatch(queryRefreshRequested(key));
    }
  }, [dispatch, key]);

  const isLoading = key !== undefined && data === undefined && error === null;
  return { data, error, isLoading, isRefreshing, refresh };
}
