import { buffers, eventChannel } from 'redux-saga';
import { put, take } from 'redux-saga/effects';

import { getServices, selectState, type Saga } from '../effects';
import { hasLockTimeoutElapsed, readClocks } from '../lock/lockTimeout';
import { appLocked } from '../lock/slice';
import { selectIsInForeground } from './selectors';
import { appBackgrounded, appForegrounded } from './slice';

export function* watchAppState(): Saga {
  const { appState } = yield* getServices();
  const changes = eventChannel<boolean>(
    emit => appState.subscribe(emit),
    buffers.expanding(),
  );
  let backgroundedAt = readClocks();
  try {
    while (true) {
      const isInForeground: boolean = yield take(changes);
      if (isInForeground === (yield* selectState(selectIsInForeground))) {
        continue;
      }
      if (isInForeground) {
        // Lock first: appForegrounded reveals the content of an unlocked app.
        if (hasLockTimeoutElapsed(backgroundedAt, readClocks())) {
          yield put(appLocked());
        }
        yield put(appForegrounded());
      } else {
        backgroundedAt = readClocks();
        yield put(appBackgrounded());
      }
    }
  } finally {
    changes.close();
  }
}
