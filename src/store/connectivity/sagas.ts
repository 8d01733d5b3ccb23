import { t } from 'i18next';
import { buffers, eventChannel } from 'redux-saga';
import { delay, put, take } from 'redux-saga/effects';

import type { ApiClient } from '../../api/client';
import {
  ApiError,
  describeFailure,
  isConnectionFailure,
} from '../../api/errors';
import { fetchHealth } from '../../api/services/health';
import { callApi, getServices, selectState, type Saga } from '../effects';
import { selectIsInForeground } from '../lifecycle/selectors';
import { selectIsDeviceConnected, selectIsOffline } from './selectors';
import {
  deviceConnectionChanged,
  reloadRequested,
  serverReachabilityChanged,
} from './slice';

const PROBE_INTERVAL_MS = 5_000;

export function* watchDeviceConnection(): Saga {
  const { network } = yield* getServices();
  const changes = eventChannel<boolean>(
    emit => network.subscribe(emit),
    buffers.expanding(),
  );
  try {
    while (true) {
      const isConnected: boolean = yield take(changes);
      if (isConnected !== (yield* selectState(selectIsDeviceConnected))) {
        yield put(deviceConnectionChanged(isConnected));
        if (isConnected) {
          yield put(reloadRequested());
        }
      }
    }
  } finally {
    changes.close();
  }
}

function* markServerReachable(): Saga {
  if (yield* selectState(selectIsOffline)) {
    yield put(serverReachabilityChanged(true));
    yield put(reloadRequested());
  }
}

/** Calls a read endpoint and records whether the server answered. */
export function* readFromServer<Data>(
  fetchData: (api: ApiClient) => Promise<Data>,
): Saga<Data> {
  if (!(yield* selectState(selectIsDeviceConnected))) {
    throw new ApiError({
      status: null,
      code: 'network',
      message: t('errors.notCached'),
    });
  }
  try {
    return yield* callApi(fetchData);
  } catch (error) {
    if (isConnectionFailure(describeFailure(error))) {
      yield put(serverReachabilityChanged(false));
    }
    throw error;
  }
}

/** Polls the server until it answers, because the device reports no event when a server comes back. */
export function* probeServer(): Saga {
  while (yield* selectState(selectIsOffline)) {
    yield delay(PROBE_INTERVAL_MS);
    if (yield* selectState(selectIsInForeground)) {
      try {
        yield* readFromServer(fetchHealth);
        yield* markServerReachable();
      } catch {
        // Still unreachable: the next iteration retries.
      }
    }
  }
}
