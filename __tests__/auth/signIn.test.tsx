import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  fillField,
  launchApp,
  launchSignedIn,
  pressButton,
  relaunchApp,
  signIn,
  simulateEvent,
} from '../support/app';

test('says that accounts come from the administrator', async () => {
  await launchApp();

  expect(
    screen.getByText(
      'Accounts are created by your organization’s administrator.',
    ),
  ).toBeVisible();
});

test('valid credentials open Home', async () => {
  await launchSignedIn();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a space after the email is ignored', async () => {
  await launchApp();

  await signIn({ email: 'asha@example.com ' });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a wrong password shows the error line and keeps the email', async () => {
  await launchApp();

  await signIn(USERS.maker, 'wrong-password');

  expect(screen.getByText('The email or password is incorrect.')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('asha@example.com');
});

test('empty fields are reported without a request', async () => {
  const { api } = await launchApp();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your email.')).toBeVisible();
  expect(screen.getByText('Enter your password.')).toBeVisible();
  expect(api.listRequests('POST /auth/login')).toHaveLength(0);
});

test.each([
  ['network', 'Can’t reach the server. Check your connection and try again.'],
  ['timeout', 'The server took too long to answer. Try again.'],
  [500, 'The server could not complete the request.'],
])('a %s failure is explained', async (failure, expectedMessage) => {
  const { api } = await launchApp();
  api.failRequests('POST /auth/login', failure);

  await signIn(USERS.maker);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('Sign in is disabled with the reason while offline', async () => {
  const { device } = await launchApp();

  await simulateEvent(() => device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(
    screen.getByText('You’re offline. Connect to the internet to continue.'),
  ).toBeVisible();
});

test('Show password reveals the password', async () => {
  await launchApp();
  await fillField('Password', 'secret');

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('the session survives a relaunch', async () => {
  const environment = await launchSignedIn();

  await relaunchApp(environment);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an administrator is pointed to the web platform', async () => {
  await launchSignedIn(USERS.administrator);

  await pressButton('Open the web platform');

  expect(Linking.openURL).toHaveBeenCalledWith('https://tieout.test/admin');
  expect(screen.queryByRole('tab')).toBeNull();
});
