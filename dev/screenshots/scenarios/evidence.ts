import { expect } from '@playwright/test';

import { getButton, openReconciliation } from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { chooseFile, getBankStatementPath } from '../support/files';
import { getDemoUser, test } from '../support/fixtures';

const BANK = 'ICICI Bank Current Account';

test('evidence upload', async ({ page, recorder, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, BANK);
  await recorder.captureSheet('evidence-sources', () =>
    getButton(page, 'Add evidence').click(),
  );

  const restore = await network.holdRequests(/\/attachments$/);
  await getButton(page, 'Add evidence').click();
  await chooseFile(page, getBankStatementPath());
  await recorder.captureScreen('evidence-uploading');

  await restore();
  await recorder.captureScreen('evidence-upload-failed');
});

test('evidence statement and items', async ({ page, recorder, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, BANK);
  await getButton(page, 'Add evidence').click();
  await chooseFile(page, getBankStatementPath());
  const restore = await network.holdRequests(/statement-proposal/);
  await getButton(page, 'See matches').click();
  await recorder.captureScreen('evidence-statement-loading');

  await getButton(page, 'Back').click();
  await restore();
  await getButton(page, 'See matches').click();
  await recorder.captureScreen('evidence-statement');

  await page.getByRole('radio', { name: /^Matches/ }).click();
  await recorder.captureScreen('evidence-matches');

  await getButton(page, 'Apply statement').click();
  await expect(getButton(page, 'Submit')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await recorder.captureScreen('evidence-applied');
  await recorder.captureSheet('evidence-remove', () =>
    getButton(page, /^Remove bank-statement/).click(),
  );
  await recorder.captureSheet('evidence-item', () =>
    getButton(page, 'Add a reconciling item').click(),
  );

  await recorder.captureSheet('evidence-item-date', async () => {
    await getButton(page, 'Add a reconciling item').click();
    await getButton(page, /^Date/).click();
  });

  await getButton(page, /^Payments not yet cleared/).click();
  await recorder.captureScreen('evidence-items');

  await network.setOffline(true);
  await recorder.captureScreen('evidence-items-offline');
});
