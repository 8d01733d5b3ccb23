import path from 'node:path';
import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, getReconciliationRow, openTab } from './support/screens';
import { signIn } from './support/signIn';

test('acceptance check 2: Switch company', async ({
  page,
  company,
  createCompany,
  createUser,
}) => {
  const otherCompany = await createCompany('Zenith', {
    currency: 'USD',
    fiscalYearStartMonth: 1,
    trialBalancePath: path.join(__dirname, 'support/other-trial-balance.csv'),
  });
  await signIn(page, await createUser('maker', [company, otherCompany]));
  await openTab(page, 'Reconciliations');
  await expect(getReconciliationRow(page, 'Bank')).toBeVisible();

  await getButton(page, /^Company and period/).click();
  await page.getByRole('radio', { name: otherCompany.name }).click();

  await expect(getButton(page, /No maker yet/)).toHaveText([
    /^Operating Checking/,
    /^Common Stock/,
  ]);
  await openTab(page, 'Home');
  await expect(getButton(page, 'Not started: 2')).toBeVisible();
});

test('acceptance check 3: No companies', async ({ page, createUser }) => {
  await signIn(page, await createUser('maker', []));

  await expect(
    page.getByText('No companies assigned – contact your administrator.'),
  ).toBeVisible();
});
