import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { signIn } from './support/signIn';

test('acceptance check 8: Variance with zero prior', async ({
  page,
  company,
  createUser,
}) => {
  await signIn(page, await createUser('viewer', [company]));
  await page.getByRole('tab', { name: 'Variances' }).click();

  await page.getByRole('radio', { name: 'YoY' }).click();

  const row = page.getByRole('button').filter({ hasText: '₹0 to ₹500' });
  await expect(row.getByText('Deposits', { exact: true })).toBeVisible();
  await expect(row.getByText('+₹500', { exact: true })).toBeVisible();
  await expect(row.getByText('new', { exact: true })).toBeVisible();
});

test('a top variance on Home leads to its explanation and its reconciliation', async ({
  page,
  company,
  createUser,
}) => {
  await signIn(page, await createUser('checker', [company]));

  await page.getByRole('button').filter({ hasText: '+₹20,000' }).click();
  await expect(
    page.getByText(/^Bank rose by ₹20,000 \(20\.0%\) to ₹1\.20 lakh/),
  ).toBeVisible();
  await page
    .getByRole('button', { name: /^Reconciliation Supporting/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Insight' })).toBeVisible();
});
