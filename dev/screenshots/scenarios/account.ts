import { expect } from '@playwright/test';

import { getButton, openTab } from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { getDemoUser, test } from '../support/fixtures';

test('sign-in', async ({ page, recorder, network }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await recorder.captureScreen('sign-in');

  await getButton(page, 'Sign in').click();
  await recorder.captureScreen('sign-in-invalid');

  await page.getByLabel('Email', { exact: true }).fill('asha@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');
  await getButton(page, 'Sign in').click();
  await recorder.captureScreen('sign-in-refused');

  const restore = await network.holdRequests(/auth\/login/);
  await getButton(page, 'Sign in').click();
  await recorder.captureScreen('sign-in-busy');
  await restore();

  await network.setOffline(true);
  await recorder.captureScreen('sign-in-offline');
});

test('reset', async ({ page, recorder }) => {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill('asha@example.com');
  await getButton(page, 'Forgot password').click();
  await recorder.captureScreen('reset-request');

  await getButton(page, 'Send code').click();
  await recorder.captureScreen('reset-confirmation');
});

test('settings and lock', async ({ page, recorder }) => {
  await signIn(page, getDemoUser('maker'));
  await openTab(page, 'Settings');
  await recorder.captureScreen('settings');
  await recorder.captureSheet('settings-sign-out', () =>
    getButton(page, 'Sign out').click(),
  );

  await page.getByRole('switch', { name: 'App lock' }).click();
  await getButton(page, 'Match').click();
  await recorder.captureScreen('settings-lock-on');

  await page.reload();
  await getButton(page, 'No match').click();
  await recorder.captureScreen('lock');

  await getButton(page, 'Sign in with password').click();
  await recorder.captureScreen('lock-password');
});

test('settings without biometrics', async ({ page, recorder }) => {
  await signIn(page, getDemoUser('viewer'));
  await openTab(page, 'Settings');
  await page.evaluate(() =>
    window.deviceControls.setBiometricsAvailability('not_enrolled'),
  );
  await recorder.captureScreen('settings-no-biometrics');
});

test('administrator in the app', async ({ page, recorder }) => {
  await signIn(page, getDemoUser('admin'));
  await recorder.captureScreen('administrator');
});

test('crash', async ({ page, recorder }) => {
  // A row without a GL group makes the list throw while it renders.
  await page.route(/\/reconciliations\?/, route =>
    route.fulfill({ json: [{ status: 'approved' }] }),
  );
  await signIn(page, getDemoUser('maker'));
  await openTab(page, 'Reconciliations');
  await expect(getButton(page, 'Restart')).toBeVisible();
  await recorder.captureScreen('crash');
});
