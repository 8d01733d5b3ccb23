import { nativeBiometrics } from '../../src/services/nativeBiometrics';

const mockIsSensorAvailable = jest.fn();
const mockSimplePrompt = jest.fn();

jest.mock(
  'react-native-biometrics',
  () =>
    class {
      isSensorAvailable = () => mockIsSensorAvailable();
      simplePrompt = () => mockSimplePrompt();
    },
);

test.each([
  ['BIOMETRIC_ERROR_NONE_ENROLLED', 'not_enrolled'],
  ['BIOMETRIC_ERROR_NO_HARDWARE', 'unavailable'],
  [
    'Error Domain=com.apple.LocalAuthentication Code=-7 "No identities are enrolled."',
    'not_enrolled',
  ],
  [
    'Error Domain=com.apple.LocalAuthentication Code=-6 "Biometry is not available."',
    'unavailable',
  ],
])('the sensor error %s means %s', async (error, expectedAvailability) => {
  mockIsSensorAvailable.mockResolvedValue({ available: false, error });

  await expect(nativeBiometrics.getAvailability()).resolves.toBe(
    expectedAvailability,
  );
});

test('a rejected prompt is a failed attempt', async () => {
  mockSimplePrompt.mockRejectedValue(new Error('Too many attempts.'));

  await expect(
    nativeBiometrics.authenticate({ message: 'Unlock', cancelLabel: 'Cancel' }),
  ).resolves.toBe(false);
});
