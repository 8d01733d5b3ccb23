import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { waitForMail } from './support/mail';
import { signIn } from './support/signIn';

const DARK_TEXT_COLOR = 'rgb(232, 236, 243)';

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function waitUntilStored(page: Page, setting: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('tieout/settings')))
    .toContain(setting);
}

test('acceptance check 1: Reset password', async ({
  page,
  company,
  createUser,
}) => {
  const user = await createUser('maker', [company]);
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await clickButton(page, 'Forgot password');
  await clickButton(page, 'Send code');
  const mail = await waitForMail(user.email);

  await page.getByLabel('Reset code').fill(mail.text.match(/\b\d{6}\b/)![0]);
  await page.getByLabel('New password').fill('a-new-password');
  await clickButton(page, 'Change password');
  await expect(page.getByText('Password changed.')).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill('a-new-password');
  await clickButton(page, 'Sign in');

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
  await expect(page.getByText(company.name)).toBeVisible();
});

test('acceptance check 11: App lock', async ({ page, company, createUser }) => {
  const user = await createUser('maker', [company]);
  const prompt = page.getByRole('dialog', { name: 'Biometric prompt' });
  await page.clock.install();
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await clickButton(page, 'Match');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await page.evaluate(() => window.deviceControls.setInForeground(false));
  await page.clock.fastForward('02:00');
  await page.evaluate(() => window.deviceControls.setInForeground(true));

  await expect(prompt).toContainText('Unlock Tieout');
  await expect(page.locator('body')).not.toContainText(company.name, {
    useInnerText: true,
  });

  await clickButton(page, 'No match');
  await clickButton(page, 'Sign in with password');
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await clickButton(page, 'Sign in');

  await expect(
    page.getByRole('tab', { name: 'Settings', selected: true }),
  ).toBeVisible();
  await expect(prompt).toBeHidden();
});

test('acceptance check 12: Theme', async ({ page, company, createUser }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await signIn(page, await createUser('maker', [company]));
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await waitUntilStored(page, '"theme":"dark"');

  await page.reload();

  await expect(page.getByText(company.name)).toHaveCSS(
    'color',
    DARK_TEXT_COLOR,
  );
});
