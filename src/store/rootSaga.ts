import { REMEMBER_REHYDRATED } from 'redux-remember';
import {
  cancel,
  fork,
  put,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';

import { watchQuestions } from './assistant/sagas';
import { probeServer, watchDeviceConnection } from './connectivity/sagas';
import {
  reloadRequested,
  serverReachabilityChanged,
} from './connectivity/slice';
import { watchCompanies } from './context/sagas';
import { deleteLocalFiles } from './downloads/sagas';
import { selectState, type Saga } from './effects';
import { watchAppState } from './lifecycle/sagas';
import { appForegrounded } from './lifecycle/slice';
import { watchLiveUpdates } from './live/sagas';
import { checkBiometricsAvailability } from './lock/sagas';
import { watchQueries } from './queries/sagas';
import { clearTokens } from './session/sagas';
import { selectUser } from './session/selectors';
import { sessionEnded, sessionStarted } from './session/slice';
import { watchTasks } from './tasks/sagas';
import { watchUploads } from './uploads/sagas';

/** The watchers that run while a user is signed in. */
function* runSession(): Saga {
  yield fork(watchQueries);
  yield fork(watchCompanies);
  yield fork(watchLiveUpdates);
  yield fork(watchUploads);
  yield fork(watchQuestions);
  yield fork(checkBiometricsAvailability);
  yield takeEvery(appForegrounded.type, function* () {
    yield put(reloadRequested());
    // The user may have enrolled or removed a fingerprint in the device's settings.
    yield* checkBiometricsAvailability();
  });
}

export function* rootSaga(): Saga {
  yield take(REMEMBER_REHYDRATED);
  yield fork(watchTasks);
  yield fork(watchAppState);
  yield fork(watchDeviceConnection);
  yield takeLeading(serverReachabilityChanged.type, probeServer);
  yield takeEvery(sessionEnded.type, clearTokens);
  yield takeEvery(sessionEnded.type, deleteLocalFiles);

  while (true) {
    if ((yield* selectState(selectUser)) === null) {
      yield take(sessionStarted.type);
    }
    const sessionTask = yield fork(runSession);
    yield take(sessionEnded.type);
    // Cancelling discards the responses still in flight, which belong to this user.
    yield cancel(sessionTask);
  }
}
