import { nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { all, call, put, takeEvery } from 'redux-saga/effects';

import {
  describeFailure,
  isConnectionFailure,
  type ApiFailure,
} from '../../api/errors';
import { readFromServer } from '../connectivity/sagas';
import { reloadRequested } from '../connectivity/slice';
import { selectState, showToast, type Saga } from '../effects';
import { cacheEntriesRemoved, cacheEntryStored } from './cacheSlice';
import { estimateSizeBytes, findEvictedKeys } from './eviction';
import type { Query } from './query';
import {
  selectIsLoading,
  selectMountedKeys,
  selectQueryStatus,
} from './selectors';
import {
  queriesInvalidated,
  queryFailed,
  queryMounted,
  queryRefreshRequested,
  queryStarted,
  querySucceeded,
  queryUnmounted,
} from './slice';

function* writeCacheEntry(key: string, data: unknown): Saga {
  const entry = {
    data,
    loadedAt: Date.now(),
    sizeBytes: estimateSizeBytes(data),
  };
  yield put(cacheEntryStored({ key, entry }));

  const evictedKeys = yield* selectState(state =>
    findEvictedKeys(state.cache, selectMountedKeys(state)),
  );
  if (evictedKeys.length > 0) {
    yield put(cacheEntriesRemoved(evictedKeys));
  }
}

/** Stores `data` as the query's result and supersedes any load in flight, whose response may be older. */
export function* storeQueryData<Data>({ key }: Query<Data>, data: Data): Saga {
  yield* writeCacheEntry(key, data);
  yield put(querySucceeded(key));
}

function* recordFailure(key: string, error: ApiFailure): Saga {
  const isAccessDenied = error.status === 403 || error.status === 404;
  if (isAccessDenied) {
    yield put(cacheEntriesRemoved([key]));
  }
  yield put(queryFailed({ key, error }));

  // A screen with data shows no error state, and the Offline banner covers only connection failures.
  const isShowingStaleData = yield* selectState(
    state => key in state.cache && key in state.queries.mountCounts,
  );
  if (isShowingStaleData && !isConnectionFailure(error)) {
    yield* showToast('error', error.message);
  }
}

/** Loads `query` into the cache. A failure is stored in the query's status, not thrown. */
export function* loadQuery<Data>(query: Query<Data>): Saga {
  const { key } = query;
  const requestId = nanoid();
  const isLatestLoad = () =>
    selectState(
      state => selectQueryStatus(state, key)?.requestId === requestId,
    );

  yield put(queryStarted({ key, requestId }));
  try {
    const data = yield* readFromServer(query.fetchData);
    if (yield* isLatestLoad()) {
      yield* storeQueryData(query, data);
    } else if (
      yield* selectState(
        state => selectIsLoading(state, key) && !(key in state.cache),
      )
    ) {
      // On a slow network, show the first response while the load that superseded it runs.
      yield* writeCacheEntry(key, data);
    }
  } catch (error) {
    if (yield* isLatestLoad()) {
      yield* recordFailure(key, describeFailure(error));
    }
  }
}

export function* watchQueries(): Saga {
  // A Query holds a function, so it is kept here and not in the state.
  const mountedQueries = new Map<string, Query<unknown>>();

  yield takeEvery(
    queryMounted.match,
    function* (action: PayloadAction<Query<unknown>>) {
      const query = action.payload;
      const isAlreadyLoading =
        mountedQueries.has(query.key) &&
        (yield* selectState(state => selectIsLoading(state, query.key)));
      mountedQueries.set(query.key, query);
      if (!isAlreadyLoading) {
        yield* loadQuery(query);
      }
    },
  );

  yield takeEvery(
    queryUnmounted.match,
    function* ({ payload: key }: PayloadAction<string>) {
      if (!(yield* selectState(selectMountedKeys)).includes(key)) {
        mountedQueries.delete(key);
      }
    },
  );

  yield takeEvery(
    queryRefreshRequested.match,
    function* ({ payload: key }: PayloadAction<string>) {
      const query = mountedQueries.get(key);
      if (query !== undefined) {
        yield* loadQuery(query);
      }
    },
  );

  yield takeEvery(
    [queriesInvalidated.type, reloadRequested.type],
    function* ({ payload: names }: PayloadAction<string[] | undefined>) {
      const queries = [...mountedQueries.values()].filter(
        query => names?.includes(query.name) ?? true,
      );
      yield all(queries.map(query => call(loadQuery, query)));
    },
  );
}
