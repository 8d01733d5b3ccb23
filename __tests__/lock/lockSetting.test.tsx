import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  createEnvironment,
  launchSignedIn,
  openTab,
  relaunchApp,
  signIn,
} from '../support/app';
import {
  answerBiometricPrompt,
  backgroundApp,
  enableLock,
  signOut,
  toggleLockSwitch,
} from '../support/device';

async function openSettingsWithBiometrics(availability) {
  const environment = createEnvironment();
  environment.device.biometricsAvailability = availability;
  await launchSignedIn(USERS.maker, environment);
  await openTab('Settings');
  return environment;
}

test('the lock turns on after a biometric confirmation', async () => {
  const { device } = await launchSignedIn();

  await enableLock(device);

  expect(screen.getByLabelText('App lock')).toBeChecked();
});

test('the lock stays off when the confirmation fails', async () => {
  const { device } = await launchSignedIn();
  await toggleLockSwitch();

  await answerBiometricPrompt(device, false);

  expect(screen.getByLabelText('App lock')).not.toBeChecked();
});

test.each([
  ['not_enrolled', /^No fingerprint or face is set up/],
  ['unavailable', /aren’t available to Tieout on this device/],
])(
  'the switch is disabled with the reason when biometrics are %s',
  async (availability, expectedReason) => {
    await openSettingsWithBiometrics(availability);

    expect(screen.getByLabelText('App lock')).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeVisible();
  },
);

test('the switch is enabled after returning from enrolling a fingerprint', async () => {
  const { device } = await openSettingsWithBiometrics('not_enrolled');

  device.biometricsAvailability = 'available';
  await backgroundApp(device, 5_000);

  expect(screen.getByLabelText('App lock')).toBeEnabled();
});

test('a lock that was turned off does not appear at launch', async () => {
  const environment = await launchSignedIn();
  await enableLock(environment.device);
  await toggleLockSwitch();

  await relaunchApp(environment);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('signing out clears the lock', async () => {
  const { device } = await launchSignedIn();
  await enableLock(device);
  await signOut();

  await signIn(USERS.maker);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});
