import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, openTab } from './support/screens';
import { signIn } from './support/signIn';

/** Three months of bills from one vendor. They agree with STATEMENT_PATH. */
const VENDOR_BOOKS = {
  trialBalancePath: path.join(__dirname, 'support/vendor-trial-balance.csv'),
  entriesPath: path.join(__dirname, 'support/vendor-entries.csv'),
};
const STATEMENT_PATH = path.join(
  __dirname,
  '../server/tests/fixtures/evidence/vendor-statement.pdf',
);

function getQuestionField(page: Page) {
  return page.getByRole('textbox', { name: 'Question' });
}

async function openNewThread(page: Page) {
  await openTab(page, 'Assistant');
  await getButton(page, 'New conversation').click();
}

async function sendQuestion(page: Page, text: string) {
  await getQuestionField(page).fill(text);
  await getButton(page, 'Send').click();
}

test('acceptance check 9: Ask the assistant', async ({
  page,
  createCompany,
  createUser,
}) => {
  const company = await createCompany('Kaveri', VENDOR_BOOKS);
  await signIn(page, await createUser('maker', [company]));
  await openNewThread(page);

  await getButton(page, 'Attach a file').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a file/).click();
  await (await fileChooser).setFiles(STATEMENT_PATH);
  await expect(getButton(page, 'Send')).toBeEnabled();
  await sendQuestion(page, 'What is the TDS total for Sharma Transport?');

  await expect(
    page.getByText(/The books agree: ₹17,009\.00/).last(),
  ).toBeVisible({
    timeout: 60_000,
  });
  for (const source of [
    'TDS Payable · Oct 2026 ₹5,921.00',
    'TDS Payable · Nov 2026 ₹5,649.00',
    'TDS Payable · Dec 2026 ₹5,439.00',
    'vendor-statement.pdf · p. 1 ₹17,009.00',
  ]) {
    await expect(getButton(page, source)).toBeVisible();
  }
  await expect(getButton(page, 'vendor-statement.pdf')).toBeVisible();
});

test('acceptance check 10: Offline', async ({
  page,
  context,
  company,
  createUser,
}) => {
  await signIn(page, await createUser('maker', [company]));
  await expect(getButton(page, /^Ask about your books/)).toBeVisible();
  await context.setOffline(true);

  await openNewThread(page);
  await getQuestionField(page).fill('Revenue this month');

  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'New conversation').click();
  await expect(getQuestionField(page).last()).toHaveValue('Revenue this month');
});

test('a source opens the ledger entries behind the answer', async ({
  page,
  createCompany,
  createUser,
}) => {
  const company = await createCompany('Kaveri', VENDOR_BOOKS);
  await signIn(page, await createUser('viewer', [company]));
  await openNewThread(page);
  await sendQuestion(page, 'TDS for Sharma Transport in November');

  await getButton(page, /^TDS Payable · Nov 2026/).click();

  await expect(page.getByText(/PI-11/)).toBeVisible();
});
