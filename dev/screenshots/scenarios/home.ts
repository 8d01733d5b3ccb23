import { getButton, getSheet, openTab } from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { getDemoUser, test } from '../support/fixtures';

test('home', async ({ page, camera, network }) => {
  await signIn(page, getDemoUser('maker'));
  await camera.captureScreen('home');
  await camera.captureSheet('home-context', () =>
    getButton(page, /^Company and period/).click(),
  );

  await network.setOffline(true);
  await camera.captureScreen('home-offline');

  await getButton(page, 'Previous period').click();
  await camera.captureScreen('home-offline-not-cached');
});

test('home of a checker', async ({ page, camera }) => {
  await signIn(page, getDemoUser('checker'));
  await camera.captureScreen('home-checker');
});

test('home of a viewer', async ({ page, camera }) => {
  await signIn(page, getDemoUser('viewer'));
  await camera.captureScreen('home-viewer');
});

test('home loading and failing', async ({ page, camera, network }) => {
  const restore = await network.holdRequests(/\/reconciliations\?/);
  await signIn(page, getDemoUser('maker'));
  await camera.captureScreen('home-loading');

  await network.failRequests(/\/reconciliations\?/);
  await restore();
  await camera.captureScreen('home-error');
});

test('home without companies', async ({ page, camera }) => {
  await signIn(page, getDemoUser('newcomer'));
  await camera.captureScreen('home-no-companies');
});

test('home of an empty period', async ({ page, camera }) => {
  await signIn(page, getDemoUser('viewer'));
  await getButton(page, /^Company and period/).click();
  const sheet = getSheet(page, 'Company and period');
  await sheet.getByRole('radio', { name: /^FY/ }).last().click();
  await sheet
    .getByRole('radio', { name: /no data/ })
    .first()
    .click();
  await camera.captureScreen('home-empty');

  await openTab(page, 'Variances');
  await camera.captureScreen('variances-empty');
});
