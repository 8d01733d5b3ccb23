import { screen } from '@testing-library/react-native';

import { COMPANIES, USERS } from '../../dev/stand-ins/api/fixtures';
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
  backgroundApp,
  expireSession,
  readStoredText,
  signOut,
} from '../support/device';

const BANK_BALANCE = '120000.00';

async function openBankNote() {
  await openTab('Reconciliations');
  await pressButton(/HDFC Bank/);
  await pressButton('Add a note');
}

describe('tokens', () => {
  test('the refresh token is in the keychain and no token is in storage', async () => {
    const { device } = await launchSignedIn();

    expect(device.refreshToken).toBe('refresh-token-1');
    expect(readStoredText(device)).not.toMatch(/(access|refresh)-token/);
  });

  test('an unreachable server at launch does not sign the user out', async () => {
    const environment = await launchSignedIn();
    environment.api.failRequests('POST /auth/refresh', 'network');

    await relaunchApp(environment);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
    expect(environment.device.refreshToken).not.toBeNull();
  });

  test('an unreadable keychain entry does not block signing in', async () => {
    const { device } = await launchSignedIn();
    jest
      .spyOn(device.services.keychain, 'getRefreshToken')
      .mockRejectedValue(new Error('Decryption failed.'));
    await signOut();

    await signIn(USERS.maker);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});

describe('an expired session', () => {
  test('returns to Sign in with the reason', async () => {
    const environment = await launchSignedIn();
    environment.api.accounts.expireSessions();

    await relaunchApp(environment);

    expect(screen.getByText(/^Your session has expired/)).toBeVisible();
  });

  test('keeps a drafted note', async () => {
    const { api } = await launchSignedIn();
    await openBankNote();
    await fillField('Note', 'Cheque in transit');
    await expireSession(api);

    await signIn(USERS.maker);
    await openBankNote();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'Cheque in transit',
    );
  });

  test('removes the cached figures', async () => {
    const { api, device } = await launchSignedIn();
    expect(readStoredText(device)).toContain(BANK_BALANCE);

    await expireSession(api);

    expect(readStoredText(device)).not.toContain(BANK_BALANCE);
  });
});

describe('signing out', () => {
  test('ends the session on the server and empties the keychain', async () => {
    const { api, device } = await launchSignedIn();

    await signOut();

    expect(api.accounts.sessions.size).toBe(0);
    expect(device.refreshToken).toBeNull();
  });

  test('removes the figures, company names and email from storage', async () => {
    const { device } = await launchSignedIn();

    await signOut();

    expect(readStoredText(device)).not.toMatch(
      /120000\.00|Kaveri Precision Works|asha@example\.com/,
    );
  });

  test('works offline', async () => {
    const { device } = await launchSignedIn();
    await simulateEvent(() => device.setConnected(false));

    await signOut();

    expect(
      screen.getByRole('button', { name: 'Forgot password' }),
    ).toBeVisible();
    expect(device.refreshToken).toBeNull();
  });

  test('works when the keychain entry cannot be deleted', async () => {
    const { device } = await launchSignedIn();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest
      .spyOn(device.services.keychain, 'clearRefreshToken')
      .mockRejectedValue(new Error('The keystore is unavailable.'));

    await signOut();

    expect(
      screen.getByRole('button', { name: 'Forgot password' }),
    ).toBeVisible();
  });

  test('leaves nothing for the next user when only the session was stored', async () => {
    const environment = await launchSignedIn();
    const { api, device } = environment;
    const itemsBeforeSignOut = new Map(device.storedItems);
    await signOut();
    for (const key of ['tieout/cache', 'tieout/context']) {
      device.storedItems.set(key, itemsBeforeSignOut.get(key));
    }
    await relaunchApp(environment);
    api.delayResponses('GET /companies');

    await signIn(USERS.unassigned);

    expect(readStoredText(device)).not.toMatch(/120000\.00|Kaveri Precision/);
  });

  test('warns that unsent drafts will be deleted', async () => {
    const environment = await launchSignedIn();
    await openBankNote();
    await fillField('Note', 'Cheque in transit');
    await relaunchApp(environment);
    await openTab('Settings');

    await pressButton('Sign out');

    expect(
      screen.getByText('Your unsent drafts will be deleted.'),
    ).toBeOnTheScreen();
  });

  test('leaves nothing on screen for the next user while their data loads', async () => {
    const { api } = await launchSignedIn();
    await signOut();
    api.delayResponses('GET /companies');

    await signIn(USERS.unassigned);

    expect(
      screen.queryByText(/Kaveri|HDFC|Asha/, { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('losing access to a company', () => {
  test('removes its figures from the device', async () => {
    const { api, device } = await launchSignedIn();
    api.accounts.users.maker.companyIds = [COMPANIES.harbor.id];

    await backgroundApp(device, 1_000);
    await advanceTime();

    expect(readStoredText(device)).not.toContain(BANK_BALANCE);
  });
});
