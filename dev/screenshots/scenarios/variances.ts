import type { Page } from '@playwright/test';

import { getButton, openTab } from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { getDemoUser, test } from '../support/fixtures';

async function openRepairs(page: Page): Promise<void> {
  await openTab(page, 'Variances');
  await getButton(page, /^Repairs and Maintenance · /).click();
}

test('variances list', async ({ page, camera }) => {
  await signIn(page, getDemoUser('viewer'));
  await openTab(page, 'Variances');
  await camera.captureScreen('variances');

  await page.getByRole('radio', { name: 'QoQ' }).click();
  await camera.captureScreen('variances-quarter');

  await getButton(page, 'Search').click();
  await page.getByLabel('Search variances').fill('goodwill');
  await camera.captureScreen('variances-no-matches');
});

test('variances loading', async ({ page, camera, network }) => {
  const restore = await network.holdRequests(/\/variances\?/);
  await signIn(page, getDemoUser('viewer'));
  await openTab(page, 'Variances');
  await camera.captureScreen('variances-loading');

  await network.failRequests(/\/variances\?/);
  await restore();
  await camera.captureScreen('variances-error');
});

test('variance detail', async ({ page, camera, network }) => {
  await signIn(page, getDemoUser('viewer'));
  await openRepairs(page);
  await camera.captureScreen('variance');

  const regenerate = () => getButton(page, /^Regenerate/).click();
  let restore: () => Promise<unknown>;
  await camera.captureState(
    'variance-refreshing',
    async () => {
      restore = await network.holdRequests(/insights\/refresh/);
      await regenerate();
    },
    () => restore(),
  );

  await network.failRequests(/insights\/refresh/);
  await camera.captureState(
    'variance-refresh-failed',
    regenerate,
    async () => {},
  );

  await network.setOffline(true);
  await camera.captureScreen('variance-offline');
});

test('variance loading', async ({ page, camera, network }) => {
  await network.holdRequests(/\/variances\//);
  await signIn(page, getDemoUser('viewer'));
  await openRepairs(page);
  await camera.captureScreen('variance-loading');
});

test('ledger entries', async ({ page, camera, network }) => {
  await signIn(page, getDemoUser('viewer'));
  await openRepairs(page);
  const restore = await network.holdRequests(/\/ledger-entries/);
  await getButton(page, /^Ledger entries/).click();
  await camera.captureScreen('ledger-entries-loading');

  await getButton(page, 'Back').click();
  await restore();
  await getButton(page, /^Ledger entries/).click();
  await camera.captureScreen('ledger-entries');
});
