import { expect, type Page } from '@playwright/test';

import {
  getButton,
  getReconciliationRow,
  openReconciliation,
  openTab,
} from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { getDemoUser, test } from '../support/fixtures';

async function openNext(page: Page, glGroupName: string): Promise<void> {
  await getButton(page, 'Back').click();
  await getReconciliationRow(page, glGroupName).click();
}

test('reconciliations list', async ({ page, recorder, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openTab(page, 'Reconciliations');
  await recorder.captureScreen('reconciliations');

  await getButton(page, 'Search').click();
  await page.getByLabel('Search reconciliations').fill('goodwill');
  await recorder.captureScreen('reconciliations-no-matches');
  await getButton(page, 'Show all').click();

  await network.setOffline(true);
  await recorder.captureScreen('reconciliations-offline');
});

test('reconciliations loading', async ({ page, recorder, network }) => {
  const restore = await network.holdRequests(/\/reconciliations\?/);
  await signIn(page, getDemoUser('maker'));
  await openTab(page, 'Reconciliations');
  await recorder.captureScreen('reconciliations-loading');

  await network.failRequests(/\/reconciliations\?/);
  await restore();
  await recorder.captureScreen('reconciliations-error');
});

test('reconciliation loading', async ({ page, recorder, network }) => {
  const restore = await network.holdRequests(/\/reconciliations\//);
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, 'Inventory');
  await recorder.captureScreen('reconciliation-loading');

  await network.failRequests(/\/reconciliations\//);
  await restore();
  await recorder.captureScreen('reconciliation-error');
});

test('reconciliation of a maker', async ({ page, recorder, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, 'Input SGST');
  await recorder.captureScreen('reconciliation-not-started');

  await openNext(page, 'Trade Payables');
  await recorder.captureSheet('reconciliation-note-required', () =>
    getButton(page, 'Submit').click(),
  );

  await openNext(page, 'Inventory');
  await recorder.captureScreen('reconciliation-returned');
  await recorder.captureSheet('reconciliation-balance', () =>
    getButton(page, /^Edit supporting balance/).click(),
  );
  await recorder.captureSheet('reconciliation-submit', () =>
    getButton(page, 'Submit').click(),
  );

  await network.setOffline(true);
  await recorder.captureScreen('reconciliation-offline');
});

test('reconciliation toasts', async ({ page, recorder, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, 'Input CGST');
  await recorder.captureToast('reconciliation-toast', async () => {
    await getButton(page, 'Add a note').click();
    await page.getByLabel('Note', { exact: true }).fill('Supplier reminded.');
    await getButton(page, 'Save note').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await network.failRequests(/\/reconciliations\//);
  await recorder.captureToast('reconciliation-error-toast', async () => {
    await page.evaluate(() => window.deviceControls.setInForeground(false));
    await page.evaluate(() => window.deviceControls.setInForeground(true));
    await expect(page.getByText('The server is unavailable')).toBeVisible();
  });
});

test('reconciliation of a checker', async ({ page, recorder, network }) => {
  const approve = async () => {
    await getButton(page, 'Approve').click();
    await getButton(page.getByRole('dialog'), 'Approve').click();
  };
  await signIn(page, getDemoUser('checker'));
  await openReconciliation(page, 'Trade Receivables');
  await recorder.captureScreen('reconciliation-submitted');
  await recorder.captureSheet('reconciliation-return', async () => {
    await getButton(page, 'Return').click();
    await page.getByLabel('Reason').fill('No');
    await getButton(page.getByRole('dialog'), 'Return').click();
  });

  let restore = await network.failRequests(/\/approve$/);
  await recorder.captureSheet('reconciliation-approve-failed', approve);
  await restore();

  // The sheet cannot be closed until its request has ended.
  await recorder.captureState(
    'reconciliation-approve-busy',
    async () => {
      restore = await network.holdRequests(/\/approve$/);
      await approve();
    },
    async () => {
      await restore();
      await expect(page.getByText('The server is unavailable')).toBeVisible();
      await getButton(page, 'Close').click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  );

  await openNext(page, 'Prepaid Insurance');
  await recorder.captureScreen('reconciliation-approved');
});
