import type { Page } from '@playwright/test';

import { getButton, openTab } from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { getDemoUser, test } from '../support/fixtures';

async function openRepairs(page: Page): Promise<void> {
  await openTab(page, 'Variances');
  await getButton(page, /^Repairs and Maintenance · /).click();
}

test('variances list', async ({ page, recorder }) => {
  await signIn(page, getDemoUser('viewer'));
  await openTab(page, 'Variances');
  await recorder.captureScreen('variances');

  await page.getByRole('radio', { name: 'QoQ' }).click();
  await recorder.captureScreen('variances-quarter');

  await getButton(page, 'Search').click();
  await page.getByLabel('Search variances').fill('goodwill');
  await recorder.captureScreen('variances-no-matches');
});

test('variances loading', async ({ page, recorder, network }) => {
  const restore = await network.holdRequests(/\/variances\?/);
  await signIn(page, getDemoUser('viewer'));
  await openTab(page, 'Variances');
  await recorder.captureScreen('variances-loading');

  await network.failRequests(/\/variances\?/);
  await restore();
  await recorder.captureScreen('variances-error');
});

test('variance detail', async ({ page, recorder, network }) => {
  await signIn(page, getDemoUser('viewer'));
  await openRepairs(page);
  await recorder.captureScreen('variance');

  const regenerate = () => getButton(page, /^Regenerate/).click();
  let restore: () => Promise<unknown>;
  await recorder.captureState(
    'variance-refreshing',
    async () => {
      restore = await network.holdRequests(/insights\/refresh/);
      await regenerate();
    },
    () => restore(),
  );

  await network.failRequests(/insights\/refresh/);
  await recorder.captureState(
    'variance-refresh-failed',
    regenerate,
    async () => {},
  );

  await network.setOffline(true);
  await recorder.captureScreen('variance-offline');
});

test('variance loading', async ({ page, recorder, network }) => {
  await network.holdRequests(/\/variances\//);
  await signIn(page, getDemoUser('viewer'));
  await openRepairs(page);
  await recorder.captureScreen('variance-loading');
});

test('ledger entries', async ({ page, recorder, network }) => {
  await signIn(page, getDemoUser('viewer'));
  await openRepairs(page);
  const restore = await network.holdRequests(/\/ledger-entries/);
  await getButton(page, /^Ledger entries/).click();
  await recorder.captureScreen('ledger-entries-loading');

  await getButton(page, 'Back').click();
  await restore();
  await getButton(page, /^Ledger entries/).click();
  await recorder.captureScreen('ledger-entries');
});
