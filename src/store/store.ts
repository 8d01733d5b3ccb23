import { configureStore, type Store } from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';
import createSagaMiddleware from 'redux-saga';

import { ApiClient } from '../api/client';
import type { DeviceServices } from '../services/deviceServices';
import type { SagaContext } from './effects';
import { createPersistenceEnhancer } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import { rootSaga } from './rootSaga';
import { sessionEnded, userUpdated } from './session/slice';

export type AppStore = Store<RootState>;
export type AppDispatch = AppStore['dispatch'];

interface StoreOptions {
  services: DeviceServices;
  apiUrl: string;
  /** Called when an uncaught error has terminated the sagas. */
  onCrash: (error: Error) => void;
}

/** Creates the store, starts loading the persisted state and starts the sagas. */
export function startStore({ services, apiUrl, onCrash }: StoreOptions): {
  store: AppStore;
  stop: () => void;
} {
  const api = new ApiClient({
    apiUrl,
    services,
    onSessionRefreshed: user => store.dispatch(userUpdated(user)),
    onSessionExpired: () => store.dispatch(sessionEnded('expired')),
  });
  const sagaMiddleware = createSagaMiddleware<SagaContext>({
    context: { api, services },
    onError: onCrash,
  });

  const store: AppStore = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      // Query and task actions carry functions. Immer already freezes the state.
      getDefaultMiddleware({
        thunk: false,
        serializableCheck: false,
        immutableCheck: false,
      }).concat(sagaMiddleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(
        createPersistenceEnhancer(services.storage),
      ),
    devTools: false,
  });
  const rootTask = sagaMiddleware.run(rootSaga);

  return { store, stop: () => rootTask.cancel() };
}
