import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import { themes } from '../../src/constants/theme';
import {
  advanceTime,
  launchSignedIn,
  openTab,
  relaunchApp,
  simulateEvent,
} from '../support/app';
import { signOut } from '../support/device';

async function selectTheme(name) {
  await openTab('Settings');
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

test('shows the signed-in user and role', async () => {
  await launchSignedIn(USERS.checker);

  await openTab('Settings');

  expect(screen.getByText('Rohan Mehta')).toBeVisible();
  expect(screen.getByText('rohan@example.com')).toBeVisible();
  expect(screen.getByText('Checker')).toBeVisible();
});

test('Dark applies at once', async () => {
  await launchSignedIn();

  await selectTheme('Dark');

  expect(screen.getByText('Asha Nair')).toHaveStyle({
    color: themes.dark.colors.text,
  });
});

test('nothing is drawn at launch until the stored theme is known', async () => {
  const environment = await launchSignedIn();
  await selectTheme('Dark');
  const { storage } = environment.device.services;
  const { getItem } = storage;
  const pendingReads = [];
  storage.getItem = key =>
    new Promise(resolve => pendingReads.push(() => resolve(getItem(key))));

  await relaunchApp(environment);
  expect(screen.queryByText(/./)).toBeNull();

  await simulateEvent(() =>
    pendingReads.forEach(completeRead => completeRead()),
  );
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

test('the theme outlives a sign-out', async () => {
  await launchSignedIn();
  await selectTheme('Dark');

  await signOut();

  expect(screen.getByText('Tieout')).toHaveStyle({
    color: themes.dark.colors.text,
  });
});
