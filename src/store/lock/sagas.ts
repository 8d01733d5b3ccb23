import { t } from 'i18next';
import { put } from 'redux-saga/effects';

import type { Credentials } from '../../api/services/auth';
import { awaitResult, getServices, showToast, type Saga } from '../effects';
import { authenticate } from '../session/sagas';
import { userUpdated } from '../session/slice';
import { lockSettingChanged } from '../settings/slice';
import {
  appUnlocked,
  biometricsAvailabilityChanged,
  unlockFailed,
} from './slice';

function* promptForBiometrics(message: string): Saga<boolean> {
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
  const isConfirmed = yield* promptForBiometrics(t('lock.unlockPrompt'));
  yield put(isConfirmed ? appUnlocked() : unlockFailed());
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
