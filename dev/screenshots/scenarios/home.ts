import { getButton, getSheet, openTab } from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { getDemoUser, test } from '../support/fixtures';

test('home', async ({ page, recorder, network }) => {
  await signIn(page, getDemoUser('maker'));
  await recorder.captureScreen('home');
  await recorder.captureSheet('home-context', () =>
    getButton(page, /^Company and period/).click(),
  );

  await network.setOffline(true);
  await recorder.captureScreen('home-offline');

  await getButton(page, 'Previous period').click();
  await recorder.captureScreen('home-offline-not-cached');
});

test('home of a checker', async ({ page, recorder }) => {
  await signIn(page, getDemoUser('checker'));
  await recorder.captureScreen('home-checker');
});

test('home of a viewer', async ({ page, recorder }) => {
  await signIn(page, getDemoUser('viewer'));
  await recorder.captureScreen('home-viewer');
});

test('home loading and failing', async ({ page, recorder, network }) => {
  const restore = await network.holdRequests(/\/reconciliations\?/);
  await signIn(page, getDemoUser('maker'));
  await recorder.captureScreen('home-loading');

  await network.failRequests(/\/reconciliations\?/);
  await restore();
  await recorder.captureScreen('home-error');
});

test('home without companies', async ({ page, recorder }) => {
  await signIn(page, getDemoUser('newcomer'));
  await recorder.captureScreen('home-no-companies');
});

test('home of an empty period', async ({ page, recorder }) => {
  await signIn(page, getDemoUser('viewer'));
  await getButton(page, /^Company and period/).click();
  const sheet = getSheet(page, 'Company and period');
  await sheet.getByRole('radio', { name: /^FY/ }).last().click();
  await sheet
    .getByRole('radio', { name: /no data/ })
    .first()
    .click();
  await recorder.captureScreen('home-empty');

  await openTab(page, 'Variances');
  await recorder.captureScreen('variances-empty');
});
