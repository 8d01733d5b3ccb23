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

test('reconciliations list', async ({ page, camera, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openTab(page, 'Reconciliations');
  await camera.captureScreen('reconciliations');

  await getButton(page, 'Search').click();
  await page.getByLabel('Search reconciliations').fill('goodwill');
  await camera.captureScreen('reconciliations-no-matches');
  await getButton(page, 'Show all').click();

  await network.setOffline(true);
  await camera.captureScreen('reconciliations-offline');
});

test('reconciliations loading', async ({ page, camera, network }) => {
  const restore = await network.holdRequests(/\/reconciliations\?/);
  await signIn(page, getDemoUser('maker'));
  await openTab(page, 'Reconciliations');
  await camera.captureScreen('reconciliations-loading');

  await network.failRequests(/\/reconciliations\?/);
  await restore();
  await camera.captureScreen('reconciliations-error');
});

test('reconciliation loading', async ({ page, camera, network }) => {
  const restore = await network.holdRequests(/\/reconciliations\//);
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, 'Inventory');
  await camera.captureScreen('reconciliation-loading');

  await network.failRequests(/\/reconciliations\//);
  await restore();
  await camera.captureScreen('reconciliation-error');
});

test('reconciliation of a maker', async ({ page, camera, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, 'Input SGST');
  await camera.captureScreen('reconciliation-not-started');

  await openNext(page, 'Trade Payables');
  await camera.captureSheet('reconciliation-note-required', () =>
    getButton(page, 'Submit').click(),
  );

  await openNext(page, 'Inventory');
  await camera.captureScreen('reconciliation-returned');
  await camera.captureSheet('reconciliation-balance', () =>
    getButton(page, /^Edit supporting balance/).click(),
  );
  await camera.captureSheet('reconciliation-submit', () =>
    getButton(page, 'Submit').click(),
  );

  await network.setOffline(true);
  await camera.captureScreen('reconciliation-offline');
});

test('reconciliation toasts', async ({ page, camera, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, 'Input CGST');
  await camera.captureToast('reconciliation-toast', async () => {
    await getButton(page, 'Add a note').click();
    await page.getByLabel('Note', { exact: true }).fill('Supplier reminded.');
    await getButton(page, 'Save note').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await network.failRequests(/\/reconciliations\//);
  await camera.captureToast('reconciliation-error-toast', async () => {
    await page.evaluate(() => window.deviceControls.setInForeground(false));
    await page.evaluate(() => window.deviceControls.setInForeground(true));
    await expect(page.getByText('The server is unavailable')).toBeVisible();
  });
});

test('reconciliation of a checker', async ({ page, camera, network }) => {
  const approve = async () => {
    await getButton(page, 'Approve').click();
    await getButton(page.getByRole('dialog'), 'Approve').click();
  };
  await signIn(page, getDemoUser('checker'));
  await openReconciliation(page, 'Trade Receivables');
  await camera.captureScreen('reconciliation-submitted');
  await camera.captureSheet('reconciliation-return', async () => {
    await getButton(page, 'Return').click();
    await page.getByLabel('Reason').fill('No');
    await getButton(page.getByRole('dialog'), 'Return').click();
  });

  const restore = await network.failRequests(/\/approve$/);
  await camera.captureSheet('reconciliation-approve-failed', approve);
  await restore();

  await network.holdRequests(/\/approve$/);
  await camera.captureSheet('reconciliation-approve-busy', approve);

  await openNext(page, 'Prepaid Insurance');
  await camera.captureScreen('reconciliation-approved');
});
