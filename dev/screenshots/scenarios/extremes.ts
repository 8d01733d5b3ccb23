import path from 'node:path';

import { getButton, openTab } from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { test } from '../support/fixtures';

const BANK_ROW = /^Balances with Scheduled Commercial Banks/;

test('extreme names and amounts', async ({
  page,
  recorder,
  createCompany,
  createUser,
}) => {
  const company = await createCompany(
    'Thiruvananthapuram Heavy Engineering and Infrastructure Private Limited',
    {
      trialBalancePath: path.join(
        __dirname,
        '../support/extreme-trial-balance.csv',
      ),
    },
  );
  const name = 'Venkatanarasimha Rajagopalan Krishnamoorthy';
  await signIn(page, await createUser('maker', [company], name));

  await openTab(page, 'Reconciliations');
  await getButton(page, BANK_ROW).click();
  await getButton(page, 'Add supporting balance').click();
  await page.getByLabel('Balance per your records').fill('-99999999999.99');
  await getButton(page, 'Save').click();
  await recorder.captureScreen('extreme-reconciliation');
  await recorder.captureSheet('extreme-balance', () =>
    getButton(page, /^Edit supporting balance/).click(),
  );

  await getButton(page, 'Back').click();
  await recorder.captureScreen('extreme-reconciliations');

  await openTab(page, 'Home');
  await recorder.captureScreen('extreme-home');
  await recorder.captureSheet('extreme-context', () =>
    getButton(page, /^Company and period/).click(),
  );

  await openTab(page, 'Settings');
  await recorder.captureScreen('extreme-settings');

  await openTab(page, 'Variances');
  await recorder.captureScreen('extreme-variances');

  await getButton(page, BANK_ROW).first().click();
  await recorder.captureScreen('extreme-variance');

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'YoY' }).click();
  await recorder.captureScreen('extreme-variances-missing-period');
});
