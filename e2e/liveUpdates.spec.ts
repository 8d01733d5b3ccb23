import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { test, type TestCompany } from './support/fixtures';
import { getReconciliation } from './support/reconciliations';
import { signIn } from './support/signIn';

async function submitBank(
  makerApi: APIRequestContext,
  company: TestCompany,
): Promise<void> {
  const { id, version, ledgerBalance } = await getReconciliation(
    makerApi,
    company,
    'Bank',
  );
  const response = await makerApi.patch(`/reconciliations/${id}`, {
    data: { version, supportingBalance: ledgerBalance },
  });
  const edited = await response.json();
  await makerApi.post(`/reconciliations/${id}/submit`, {
    data: { version: edited.version },
  });
}

/** Resolves when the server has accepted the socket, after which only an update reloads the screen. */
async function waitForSocketReady(page: Page): Promise<void> {
  const socket = await page.waitForEvent('websocket', candidate =>
    candidate.url().endsWith('/updates'),
  );
  await socket.waitForEvent('framereceived', ({ payload }) =>
    payload.includes('ready'),
  );
}

test('a submission appears on the checker’s screen without a refresh', async ({
  page,
  company,
  createUser,
  openApi,
}) => {
  const makerApi = await openApi(await createUser('maker', [company]));
  const checker = await createUser('checker', [company]);
  await Promise.all([waitForSocketReady(page), signIn(page, checker)]);
  await page.getByRole('tab', { name: 'Reconciliations' }).click();
  const bankRow = page.getByRole('button', { name: /^Bank/ });
  await expect(bankRow).toContainText('Not started');

  await submitBank(makerApi, company);

  await expect(bankRow).toContainText('Submitted');
});

test('a submission that was missed offline appears after reconnecting', async ({
  page,
  context,
  company,
  createUser,
  openApi,
}) => {
  const makerApi = await openApi(await createUser('maker', [company]));
  await signIn(page, await createUser('checker', [company]));
  await page.getByRole('tab', { name: 'Reconciliations' }).click();
  const bankRow = page.getByRole('button', { name: /^Bank/ });
  await expect(bankRow).toContainText('Not started');
  await context.setOffline(true);
  await expect(page.getByRole('status')).toContainText('Offline');
  await submitBank(makerApi, company);

  await context.setOffline(false);

  await expect(bankRow).toContainText('Submitted');
  await expect(page.getByRole('status')).toBeHidden();
});
