import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {
  AppStateService,
  DeviceServices,
  KeychainService,
} from './deviceServices';
import { nativeBiometrics } from './nativeBiometrics';
import { nativeFiles } from './nativeFiles';
import { nativePicker } from './nativePicker';
import { transport } from './transport';

const KEYCHAIN_SERVICE = 'tieout.session';

const keychain: KeychainService = {
  async getRefreshToken() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },
  async setRefreshToken(refreshToken) {
    await setGenericPassword('refreshToken', refreshToken, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearRefreshToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};

const appState: AppStateService = {
  subscribe(listener) {
    if (AppState.currentState === 'background') {
      listener(false);
    }
    const subscription = AppState.addEventListener('change', status => {
      // iOS is "inactive" under system UI such as the Face ID prompt, which is not the background.
      if (status === 'active' || status === 'background') {
        listener(status === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export function createNativeServices(): DeviceServices {
  // By default NetInfo polls a third-party address on iOS. The app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    keychain,
    biometrics: nativeBiometrics,
    appState,
    network: {
      ...transport,
      subscribe: listener =>
        NetInfo.addEventListener(state =>
          listener(state.isConnected !== false),
        ),
    },
    storage: createAsyncStorage('tieout'),
    picker: nativePicker,
    files: nativeFiles,
  };
}
