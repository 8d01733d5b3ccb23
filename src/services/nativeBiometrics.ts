import ReactNativeBiometrics from 'react-native-biometrics';

import type { BiometricsService } from './deviceServices';

// Android reports a constant's name. iOS reports an NSError's description; -7 is LAErrorBiometryNotEnrolled.
const NOT_ENROLLED_ERROR = /BIOMETRIC_ERROR_NONE_ENROLLED|Code=-7\b/;

const sensor = new ReactNativeBiometrics();

export const nativeBiometrics: BiometricsService = {
  async getAvailability() {
    const { available, error = '' } = await sensor
      .isSensorAvailable()
      .catch(() => ({ available: false, error: '' }));
    if (available) {
      return 'available';
    }
    return NOT_ENROLLED_ERROR.test(error) ? 'not_enrolled' : 'unavailable';
  },

  async authenticate({ message, cancelLabel }) {
    try {
      const { success } = await sensor.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
      });
      return success;
    } catch {
      // The library resolves on cancellation and rejects on a failed match or a lockout.
      return false;
    }
  },
};
