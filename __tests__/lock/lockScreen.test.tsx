import { screen } from '@testing-library/react-native';

import { PASSWORD, USERS } from '../../dev/stand-ins/api/fixtures';
import { showToast } from '../../src/utils/toast';
import {
  advanceTime,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
  relaunchApp,
  signIn,
  simulateEvent,
} from '../support/app';
import {
  answerBiometricPrompt,
  backgroundApp,
  confirmSignOut,
  enableLock,
  expireSession,
} from '../support/device';

const LOCK_TITLE = 'Tieout is locked';

async function launchWithLockEnabled() {
  const environment = await launchSignedIn();
  await enableLock(environment.device);
  return environment;
}

async function launchLocked() {
  const environment = await launchWithLockEnabled();
  await backgroundApp(environment.device, 60_000);
  return environment;
}

async function unlockWithPassword(device, password) {
  await answerBiometricPrompt(device, false);
  await pressButton('Sign in with password');
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('locking', () => {
  test('a launch shows the lock and the biometric prompt', async () => {
    const environment = await launchWithLockEnabled();

    await relaunchApp(environment);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(environment.device.biometricPrompt.message).toBe('Unlock Tieout');
  });

  test('60 s in the background locks', async () => {
    const { device } = await launchWithLockEnabled();

    await backgroundApp(device, 60_000);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  test('resuming after a failed attempt prompts again', async () => {
    const { device } = await launchLocked();
    await answerBiometricPrompt(device, false);

    await backgroundApp(device, 60_000);

    expect(device.biometricPrompt.message).toBe('Unlock Tieout');
  });

  test('a lock that opens in the background prompts only after resuming', async () => {
    const { api, device } = await launchWithLockEnabled();
    await expireSession(api);
    await simulateEvent(() => device.setInForeground(false));
    await signIn(USERS.maker);
    expect(device.biometricPrompt).toBeNull();

    await simulateEvent(() => device.setInForeground(true));

    expect(device.biometricPrompt.message).toBe('Unlock Tieout');
  });

  test('less than 60 s in the background does not lock', async () => {
    const { device } = await launchWithLockEnabled();

    await backgroundApp(device, 59_999);

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeVisible();
  });

  test('the background does not lock when the lock is off', async () => {
    const { device } = await launchSignedIn();

    await backgroundApp(device, 120_000);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test.each([
    ['to before the app was left', 5_000, 3_600_000],
    ['to hide the time away', 120_000, 110_000],
  ])(
    'a clock set backwards %s locks',
    async (_case, backgroundMs, setbackMs) => {
      const { device } = await launchWithLockEnabled();
      await simulateEvent(() => device.setInForeground(false));
      await advanceTime(backgroundMs);

      jest.setSystemTime(Date.now() - setbackMs);
      await simulateEvent(() => device.setInForeground(true));

      expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    },
  );

  test('an ordinary sign-in opens the lock when it is on', async () => {
    const { api } = await launchWithLockEnabled();
    await expireSession(api);

    await signIn(USERS.maker);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });
});

describe('hidden content', () => {
  test('the screen is hidden behind the lock', async () => {
    await launchLocked();

    expect(screen.queryByText('Asha Nair')).toBeNull();
  });

  test('no figure is shown at launch', async () => {
    const environment = await launchWithLockEnabled();

    await relaunchApp(environment);

    expect(screen.queryByText(/₹|Kaveri|approved/)).toBeNull();
  });

  test('the screen is hidden while the app is in the background', async () => {
    const { device } = await launchWithLockEnabled();

    await simulateEvent(() => device.setInForeground(false));

    expect(screen.queryByText('Asha Nair')).toBeNull();
  });

  test('an open sheet is removed until the app is unlocked', async () => {
    const { device } = await launchWithLockEnabled();
    await pressButton('Sign out');

    await backgroundApp(device, 60_000);
    // A native modal ignores the visibility of its ancestors, so it must not be rendered at all.
    expect(
      screen.queryByText('Sign out of Tieout?', {
        includeHiddenElements: true,
      }),
    ).toBeNull();

    await answerBiometricPrompt(device, true);
    expect(screen.getByText('Sign out of Tieout?')).toBeOnTheScreen();
  });

  test('a toast does not appear above the lock', async () => {
    await launchLocked();

    await simulateEvent(() => showToast('success', 'Approved ₹61,163.68'));

    expect(
      screen.queryByText('Approved ₹61,163.68', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });
});

describe('unlocking', () => {
  test('a match returns to the same screen', async () => {
    const { device } = await launchLocked();

    await answerBiometricPrompt(device, true);

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  test('a match returns to the open sheet and its draft', async () => {
    const { device } = await launchWithLockEnabled();
    await openTab('Reconciliations');
    await pressButton(/HDFC Bank/);
    await pressButton('Add a note');
    await fillField('Note', 'Cheque in transit');
    await backgroundApp(device, 60_000);

    await answerBiometricPrompt(device, true);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'Cheque in transit',
    );
  });

  test('a match unlocks while offline', async () => {
    const environment = await launchWithLockEnabled();
    await simulateEvent(() => environment.device.setConnected(false));
    await relaunchApp(environment);

    await answerBiometricPrompt(environment.device, true);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('a failed attempt offers the password', async () => {
    const { device } = await launchLocked();

    await answerBiometricPrompt(device, false);

    expect(
      screen.getByRole('button', { name: 'Sign in with password' }),
    ).toBeVisible();
  });

  test('the password is offered when the fingerprints were removed', async () => {
    const { device } = await launchWithLockEnabled();
    device.biometricsAvailability = 'not_enrolled';

    await backgroundApp(device, 60_000);

    expect(
      screen.getByRole('button', { name: 'Sign in with password' }),
    ).toBeVisible();
  });

  test('the password goes straight to the same screen', async () => {
    const { device } = await launchLocked();

    await unlockWithPassword(device, PASSWORD);

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
    expect(device.biometricPrompt).toBeNull();
  });

  test('the password replaces the session on the server', async () => {
    const { api, device } = await launchLocked();

    await unlockWithPassword(device, PASSWORD);

    expect(
      [...api.accounts.sessions].map(session => session.refreshTokens),
    ).toEqual([[device.refreshToken]]);
  });

  test('a wrong password stays locked', async () => {
    const { device } = await launchLocked();

    await unlockWithPassword(device, 'wrong-password');

    expect(
      screen.getByText('The email or password is incorrect.'),
    ).toBeVisible();
    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  test('signing out from the lock opens Sign in', async () => {
    const { device } = await launchLocked();
    await answerBiometricPrompt(device, false);

    await confirmSignOut();

    expect(
      screen.getByRole('button', { name: 'Forgot password' }),
    ).toBeVisible();
  });
});
