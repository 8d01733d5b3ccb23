import { t } from 'i18next';
import { call, put, race, take } from 'redux-saga/effects';

import type { Credentials } from '../../api/services/auth';
import {
  awaitResult,
  getServices,
  selectState,
  showToast,
  type Saga,
} from '../effects';
import { selectIsInForeground } from '../lifecycle/selectors';
import { appForegrounded } from '../lifecycle/slice';
import { authenticate } from '../session/sagas';
import { userUpdated } from '../session/slice';
import { lockSettingChanged } from '../settings/slice';
import {
  appLocked,
  appUnlocked,
  biometricsAvailabilityChanged,
  unlockFailed,
} from './slice';

function* promptForBiometrics(message: string): Saga<boolean> {
  // In the background, Android shows no prompt and never reports a result.
  if (!(yield* selectState(selectIsInForeground))) {
    yield take(appForegrounded.type);
  }
  const { biometrics } = yield* getServices();
  return yield* awaitResult(
    biometrics.authenticate({ message, cancelLabel: t('common.cancel') }),
  );
}

export function* checkBiometricsAvailability(): Saga {
  const { biometrics } = yield* getServices();
  yield put(
    biometricsAvailabilityChanged(
      yield* awaitResult(biometrics.getAvailability()),
    ),
  );
}

export function* unlockWithBiometrics(): Saga {
  const { isConfirmed }: { isConfirmed?: boolean } = yield race({
    isConfirmed: call(promptForBiometrics, t('lock.unlockPrompt')),
    // Each lock starts an attempt of its own.
    newLock: take(appLocked.type),
  });
  if (isConfirmed !== undefined) {
    yield put(isConfirmed ? appUnlocked() : unlockFailed());
  }
}

export function* unlockWithPassword(credentials: Credentials): Saga {
  yield put(userUpdated(yield* authenticate(credentials)));
  yield put(appUnlocked());
}

export function* enableLock(): Saga {
  if (yield* promptForBiometrics(t('lock.enablePrompt'))) {
    yield put(appUnlocked());
    yield put(lockSettingChanged(true));
  } else {
    yield* showToast('info', t('lock.notEnabled'));
  }
}
