import { useEffect, useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import type { DeviceServices } from '../../services/deviceServices';
import { startStore, type AppStore } from '../../store/store';

interface StoreProviderProps {
  services: DeviceServices;
  apiUrl: string;
}

/** Runs the store while mounted, and passes a crash of its sagas to the nearest error boundary. */
export function StoreProvider({
  services,
  apiUrl,
  children,
}: PropsWithChildren<StoreProviderProps>) {
  const [store, setStore] = useState<AppStore | null>(null);
  const [sagaError, setSagaError] = useState<Error | null>(null);

  useEffect(() => {
    const started = startStore({ services, apiUrl, onCrash: setSagaError });
    setStore(started.store);
    return started.stop;
  }, [services, apiUrl]);

  if (sagaError !== null) {
    throw sagaError;
  }
  return store && <Provider store={store}>{children}</Provider>;
}
