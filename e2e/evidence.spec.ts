import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { getReconciliation } from './support/reconciliations';
import { getButton, getSheet, openReconciliation } from './support/screens';
import { signIn } from './support/signIn';

const ENTRIES_PATH = path.join(__dirname, 'support/bank-entries.csv');
const STATEMENT_PATH = path.join(__dirname, 'support/bank-statement.csv');
const EXTRACTION_TIMEOUT_MS = 30_000;

async function attachStatement(page: Page) {
  await getButton(page, 'Add evidence').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a file/).click();
  await (await fileChooser).setFiles(STATEMENT_PATH);
}

async function readDownload(page: Page, button: Locator): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await button.click();
  return readFile(await (await download).path());
}

test('a maker attaches the bank statement, applies it and submits', async ({
  page,
  createCompany,
  createUser,
  openApi,
}) => {
  const company = await createCompany('Acme', { entriesPath: ENTRIES_PATH });
  const maker = await createUser('maker', [company]);
  await signIn(page, maker);
  await openReconciliation(page, 'Bank');

  await attachStatement(page);
  await getButton(page, 'See matches').click({
    timeout: EXTRACTION_TIMEOUT_MS,
  });
  await expect(page.getByText('2 of 3 lines matched')).toBeVisible();
  await getButton(page, 'Apply statement').click();
  await getButton(page, 'Submit').click();
  await getButton(getSheet(page, 'Submit for review?'), 'Submit').click();

  await expect(page.getByText('Waiting for a checker’s review.')).toBeVisible();
  await expect(page.getByText('Fully explained by 2 items')).toBeVisible();
  expect(
    await getReconciliation(await openApi(maker), company, 'Bank'),
  ).toMatchObject({
    status: 'submitted',
    supportingBalance: '121410.00',
    difference: '-1410.00',
  });
});

test('a maker adds, edits and removes an item by hand', async ({
  page,
  company,
  createUser,
}) => {
  await signIn(page, await createUser('maker', [company]));
  await openReconciliation(page, 'Bank');

  await getButton(page, 'Add a reconciling item').click();
  await page.getByLabel('Description').fill('Cash in transit');
  await page.getByLabel('Amount').fill('150');
  await getButton(page, 'Save').click();
  await getButton(page, /^Other item .*₹150\.00$/).click();

  await getButton(page, /^Cash in transit/).click();
  await getButton(page, 'Change sign').click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Cash in transit .*−₹150\.00/).click();

  await getButton(page, 'Remove item').click();
  await getButton(getSheet(page, 'Remove this item?'), 'Remove').click();
  await expect(page.getByText('No reconciling items.')).toBeVisible();
});

test('opening evidence downloads the same bytes', async ({
  page,
  company,
  createUser,
}) => {
  await signIn(page, await createUser('maker', [company]));
  await openReconciliation(page, 'Bank');
  await attachStatement(page);

  const content = await readDownload(
    page,
    getButton(page, /^bank-statement\.csv/),
  );

  expect(content).toEqual(await readFile(STATEMENT_PATH));
});

test('a viewer saves the audit export from Home', async ({
  page,
  company,
  createUser,
}) => {
  await signIn(page, await createUser('viewer', [company]));

  const archive = await readDownload(page, getButton(page, /^Export Dec 2026/));

  expect(archive.includes('Reconciliations.xlsx')).toBe(true);
});
