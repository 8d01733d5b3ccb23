import { expect } from '@playwright/test';

import { getButton, openReconciliation } from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { chooseFile, getBankStatementPath } from '../support/files';
import { getDemoUser, test } from '../support/fixtures';

const BANK = 'ICICI Bank Current Account';

test('evidence upload', async ({ page, camera, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, BANK);
  await camera.captureSheet('evidence-sources', () =>
    getButton(page, 'Add evidence').click(),
  );

  const restore = await network.holdRequests(/\/attachments$/);
  await getButton(page, 'Add evidence').click();
  await chooseFile(page, getBankStatementPath());
  await camera.captureScreen('evidence-uploading');

  await restore();
  await camera.captureScreen('evidence-upload-failed');
});

test('evidence statement and items', async ({ page, camera, network }) => {
  await signIn(page, getDemoUser('maker'));
  await openReconciliation(page, BANK);
  await getButton(page, 'Add evidence').click();
  await chooseFile(page, getBankStatementPath());
  const restore = await network.holdRequests(/statement-proposal/);
  await getButton(page, 'See matches').click();
  await camera.captureScreen('evidence-statement-loading');

  await getButton(page, 'Back').click();
  await restore();
  await getButton(page, 'See matches').click();
  await camera.captureScreen('evidence-statement');

  await page.getByRole('radio', { name: /^Matches/ }).click();
  await camera.captureScreen('evidence-matches');

  await getButton(page, 'Apply statement').click();
  await expect(getButton(page, 'Submit')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await camera.captureScreen('evidence-applied');
  await camera.captureSheet('evidence-remove', () =>
    getButton(page, /^Remove bank-statement/).click(),
  );
  await camera.captureSheet('evidence-item', () =>
    getButton(page, 'Add a reconciling item').click(),
  );

  await camera.captureSheet('evidence-item-date', async () => {
    await getButton(page, 'Add a reconciling item').click();
    await getButton(page, /^Date/).click();
  });

  await getButton(page, /^Payments not yet cleared/).click();
  await camera.captureScreen('evidence-items');

  await network.setOffline(true);
  await camera.captureScreen('evidence-items-offline');
});
