import { call, getContext, select } from 'redux-saga/effects';

import type { ApiClient } from '../api/client';
import type { DeviceServices } from '../services/deviceServices';
import { showToast as presentToast, type ToastKind } from '../utils/toast';
import { selectIsContentHidden } from './lock/selectors';
import type { RootState } from './rootReducer';

export type Saga<Result = void> = Generator<unknown, Result>;

export interface SagaContext {
  api: ApiClient;
  services: DeviceServices;
}

export function* getApi(): Saga<ApiClient> {
  return yield getContext('api');
}

export function* getServices(): Saga<DeviceServices> {
  return yield getContext('services');
}

/** The `select` effect with a typed result. */
export function* selectState<Value>(
  selector: (state: RootState) => Value,
): Saga<Value> {
  return yield select(selector);
}

/** Waits for `promise` and returns its typed result. */
export function* awaitResult<Result>(promise: Promise<Result>): Saga<Result> {
  return yield promise;
}

/** Calls a function of src/api/services with the API client. Throws ApiError. */
export function* callApi<Args extends unknown[], Result>(
  endpoint: (api: ApiClient, ...args: Args) => Promise<Result>,
  ...args: Args
): Saga<Result> {
  return yield* awaitResult(endpoint(yield* getApi(), ...args));
}

/** Shows `message`, unless the app lock hides the content. */
export function* showToast(kind: ToastKind, message: string): Saga {
  if (!(yield* selectState(selectIsContentHidden))) {
    yield call(presentToast, kind, message);
  }
}
