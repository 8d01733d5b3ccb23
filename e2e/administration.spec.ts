import { test as base, expect, type Page } from '@playwright/test';

import { openCommandLine } from './support/commandLine';
import { setUpEmptyServers } from './support/globalSetup';
import { waitForMail } from './support/mail';
import { signIn } from './support/signIn';
import { getTestEnvironment } from './support/testEnvironment';

const ADMINISTRATOR = {
  email: 'admin@example.com',
  password: 'admin-password',
};
const MAKER = {
  name: 'Asha Nair',
  email: 'asha@example.com',
  password: 'maker-password',
};

// An export with title rows, grouped digits, a total row and no types.
const TRIAL_BALANCE = `Nilgiri Tea Estates
Trial Balance as at 31 December 2026

Account,Debit,Credit
HDFC Bank Current Account,"4,80,000.50",
Zeta,"20,000.00",
Trade Payables,,"1,20,000.50"
Share Capital,,"3,80,000.00"
Total,"5,00,000.50","5,00,000.50"
`;

// Other tests fill the shared database, so this file starts servers of its own.
const test = base.extend({
  baseURL: [
    async ({}, provide) => {
      const tearDown = await setUpEmptyServers();
      await provide(getTestEnvironment().previewUrl);
      await tearDown();
    },
    { scope: 'test', timeout: 120_000 },
  ],
});

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('an administrator takes an empty database to a maker seeing balances', async ({
  page,
}) => {
  await test.step('create the first administrator', async () => {
    const commandLine = openCommandLine();
    await commandLine.runCommand(
      [
        'create-user',
        ADMINISTRATOR.email,
        '--name=Devika Iyer',
        '--role=admin',
        '--password-stdin',
      ],
      ADMINISTRATOR.password,
    );
    await commandLine.close();
  });

  await test.step('sign in to the site', async () => {
    await page.goto('/api/admin');
    await page.getByLabel('Email').fill(ADMINISTRATOR.email);
    await page.getByLabel('Password').fill(ADMINISTRATOR.password);
    await clickButton(page, 'Sign in');
    await expect(page.getByText('Set up Tieout')).toBeVisible();
  });

  await test.step('add a company', async () => {
    await page.getByRole('link', { name: 'Add company' }).click();
    await page.getByLabel('Company name').fill('Nilgiri Tea Estates');
    await clickButton(page, 'Add company');
  });

  await test.step('import a trial balance', async () => {
    await page.getByLabel('File', { exact: true }).setInputFiles({
      name: 'December.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(TRIAL_BALANCE),
    });
    await clickButton(page, 'Upload and preview');
    await expect(page.getByLabel('Period')).toHaveValue('2026-12');
    await expect(page.getByText('₹5,00,000.50')).toHaveCount(2);
    await page.getByLabel('Type of Zeta').selectOption('Inventory');
    await clickButton(page, 'Confirm import');
    await expect(page.getByText('Import complete')).toBeVisible();
  });

  await test.step('add a maker', async () => {
    await page.getByRole('link', { name: 'Add a user' }).click();
    await page.getByLabel('Name').fill(MAKER.name);
    await page.getByLabel('Email').fill(MAKER.email);
    await clickButton(page, 'Add user');
    expect((await waitForMail(MAKER.email)).text).toContain('Forgot password');
  });

  await test.step("set the maker's password in the app", async () => {
    await page.goto('/');
    await page.getByLabel('Email', { exact: true }).fill(MAKER.email);
    await clickButton(page, 'Forgot password');
    await clickButton(page, 'Send code');
    const mail = await waitForMail(MAKER.email, 1);
    await page.getByLabel('Reset code').fill(mail.text.match(/\b\d{6}\b/)![0]);
    await page.getByLabel('New password').fill(MAKER.password);
    await clickButton(page, 'Change password');
    await expect(page.getByText('Password changed.')).toBeVisible();
  });

  await signIn(page, MAKER);
  await page.getByRole('tab', { name: 'Reconciliations' }).click();
  await page.getByRole('button', { name: /Trade Payables/ }).click();

  await expect(
    page.getByText('₹1,20,000.50', { exact: true }).last(),
  ).toBeVisible();
});
