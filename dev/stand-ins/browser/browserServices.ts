import type { DeviceServices } from '../../../src/services/deviceServices';
import { transport } from '../../../src/services/transport';
import { createBrowserBiometrics } from './browserBiometrics';
import { createBrowserFiles } from './browserFiles';
import { mountControlPanel } from './controlPanel';
import { DeviceControls } from './deviceControls';

const REFRESH_TOKEN_KEY = 'stand-in/refreshToken';

/** The device in a browser tab. It adds a control panel to the page and `window.deviceControls`. */
export function createBrowserServices(): DeviceServices {
  const controls = new DeviceControls();
  window.deviceControls = controls;
  mountControlPanel(controls);

  return {
    keychain: {
      getRefreshToken: async () => localStorage.getItem(REFRESH_TOKEN_KEY),
      setRefreshToken: async refreshToken =>
        localStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
      clearRefreshToken: async () => localStorage.removeItem(REFRESH_TOKEN_KEY),
    },
    biometrics: createBrowserBiometrics(controls),
    appState: {
      subscribe: listener => controls.appStateChanges.subscribe(listener),
    },
    network: {
      ...transport,
      subscribe(listener) {
        listener(controls.isConnected);
        return controls.connectionChanges.subscribe(listener);
      },
    },
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    ...createBrowserFiles(),
  };
}
