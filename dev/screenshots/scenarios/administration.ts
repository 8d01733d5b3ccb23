import path from 'node:path';
import { expect, type Page } from '@playwright/test';

import { getButton } from '../../../e2e/support/screens';
import { getDemoUser, test } from '../support/fixtures';

function openLink(page: Page, name: string): Promise<void> {
  return page.getByRole('link', { name, exact: true }).first().click();
}

async function submitSignIn(page: Page, password: string): Promise<void> {
  await page.getByLabel('Email').fill(getDemoUser('admin').email);
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function openSite(page: Page): Promise<void> {
  await page.goto('/admin/');
  await submitSignIn(page, getDemoUser('admin').password);
}

test('admin sign-in', async ({ page, recorder }) => {
  await page.goto('/admin/');
  await submitSignIn(page, 'wrong-password');
  await recorder.captureWebPage('admin-sign-in');

  await page.goto('/admin/forgot-password');
  await recorder.captureWebPage('admin-forgot-password');

  await page.getByLabel('Email').fill('asha@example.com');
  await page.getByLabel('Email').press('Enter');
  await expect(page.getByLabel('New password')).toBeVisible();
  await recorder.captureWebPage('admin-reset-password');
});

test('admin pages', async ({ page, recorder }) => {
  await openSite(page);
  await recorder.captureWebPage('admin-companies');

  const pageNamesByLink = {
    'Malabar Valve Works': 'imports',
    'Audit export': 'audit-export',
    Settings: 'company-settings',
    'GL groups': 'gl-groups',
    'Trade Payables': 'gl-group',
    Users: 'users',
    'Asha Rao': 'user',
    'Audit log': 'audit-log',
  };
  for (const [linkName, pageName] of Object.entries(pageNamesByLink)) {
    await openLink(page, linkName);
    await recorder.captureWebPage(`admin-${pageName}`);
  }

  await page.goto('/admin/missing');
  await recorder.captureWebPage('admin-not-found');
});

test('admin import', async ({ page, recorder }) => {
  await openSite(page);
  await openLink(page, 'Add company');
  await page.getByLabel('Company name').fill('Nilgiri Tea Estates');
  await recorder.captureWebPage('admin-new-company');

  await getButton(page, 'Add company').click();
  await recorder.captureWebPage('admin-imports-empty');

  await page
    .getByLabel('File', { exact: true })
    .setInputFiles(
      path.join(__dirname, '../support/untyped-trial-balance.csv'),
    );
  await getButton(page, 'Upload and preview').click();
  await expect(getButton(page, 'Confirm import')).toBeVisible();
  await recorder.captureWebPage('admin-import-preview');

  await page.getByLabel('Type of Green Leaf').selectOption('Inventory');
  await getButton(page, 'Confirm import').click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await recorder.captureWebPage('admin-import-complete');
});
