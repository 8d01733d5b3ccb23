import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import { HttpError } from '../../dev/stand-ins/api/http';
import {
  advanceTime,
  fillField,
  launchApp,
  pressButton,
  signIn,
} from '../support/app';

const { email } = USERS.maker;

async function requestCode(address = email) {
  await fillField('Email', address);
  await pressButton('Forgot password');
  await pressButton('Send code');
}

async function submitReset(code, newPassword) {
  await fillField('Reset code', code);
  await fillField('New password', newPassword);
  await pressButton('Change password');
}

test('a reset returns to Sign in with the email filled in', async () => {
  const { api } = await launchApp();
  await requestCode();

  await submitReset(api.accounts.resetCodesByEmail.get(email), 'new-password');

  expect(
    screen.getByText('Password changed. Sign in with your new password.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('the new password signs in', async () => {
  const { api } = await launchApp();
  await requestCode();
  await submitReset(api.accounts.resetCodesByEmail.get(email), 'new-password');

  await signIn(USERS.maker, 'new-password');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an unknown address reaches the same code form', async () => {
  await launchApp();

  await requestCode('stranger@example.com');

  expect(
    screen.getByText(/^If stranger@example.com has an account/),
  ).toBeVisible();
});

test('spaces in a pasted code are removed', async () => {
  const { api } = await launchApp();
  await requestCode();

  await submitReset(' 123 456 ', 'new-password');

  expect(api.listRequests('POST /auth/reset/confirm')[0].body.code).toBe(
    '123456',
  );
});

test('a wrong code is reported and the new password is kept', async () => {
  await launchApp();
  await requestCode();

  await submitReset('000000', 'new-password');

  expect(screen.getByText('That code is wrong or has expired.')).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'new-password',
  );
});

test.each([
  [
    'an incomplete code',
    '12345',
    'new-password',
    'Enter the 6-digit code from the email.',
  ],
  ['a short password', '123456', '1234567', 'Use at least 8 characters.'],
])(
  '%s does not use up an attempt',
  async (_case, code, newPassword, expectedMessage) => {
    const { api } = await launchApp();
    await requestCode();

    await submitReset(code, newPassword);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
    expect(api.listRequests('POST /auth/reset/confirm')).toHaveLength(0);
  },
);

test('a rate limit is shown in the server’s words', async () => {
  const { api } = await launchApp();
  api.failRequests(
    'POST /auth/reset/request',
    new HttpError(429, 'rate_limited', 'Try again in 12 minutes.'),
  );

  await requestCode();

  expect(screen.getByText('Try again in 12 minutes.')).toBeVisible();
});

test('Resend is disabled during the countdown', async () => {
  await launchApp();
  await requestCode();

  await advanceTime(20_000);

  expect(
    screen.getByRole('button', { name: 'Resend code in 40 s' }),
  ).toBeDisabled();
});

test('Resend requests another code and restarts the countdown', async () => {
  const { api } = await launchApp();
  await requestCode();
  await advanceTime(60_000);

  await pressButton('Resend code');

  expect(api.listRequests('POST /auth/reset/request')).toHaveLength(2);
  expect(
    screen.getByRole('button', { name: 'Resend code in 60 s' }),
  ).toBeDisabled();
});

test('the fields ask for one-time-code and new-password autofill', async () => {
  await launchApp();

  await requestCode();

  expect(screen.getByLabelText('Reset code')).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
  expect(screen.getByLabelText('New password')).toHaveProp(
    'autoComplete',
    'new-password',
  );
});
