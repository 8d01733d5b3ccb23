import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { test, type TestCompany, type TestUser } from './support/fixtures';
import { getReconciliation } from './support/reconciliations';
import {
  getButton,
  getReconciliationRow,
  getSheet,
  openReconciliation,
  openTab,
} from './support/screens';
import { signIn } from './support/signIn';
import { getTestEnvironment } from './support/testEnvironment';

const BANK_LEDGER_BALANCE = '120000.00';

async function setBankBalance(
  api: APIRequestContext,
  company: TestCompany,
  supportingBalance: string,
) {
  const { id, version } = await getReconciliation(api, company, 'Bank');
  await api.patch(`/reconciliations/${id}`, {
    data: { version, supportingBalance },
  });
}

async function submitBank(api: APIRequestContext, company: TestCompany) {
  await setBankBalance(api, company, BANK_LEDGER_BALANCE);
  const { id, version } = await getReconciliation(api, company, 'Bank');
  await api.post(`/reconciliations/${id}/submit`, { data: { version } });
}

async function getBankDetail(api: APIRequestContext, company: TestCompany) {
  const { id } = await getReconciliation(api, company, 'Bank');
  return (await api.get(`/reconciliations/${id}`)).json();
}

async function changeRoleToChecker(
  page: Page,
  administrator: TestUser,
  user: TestUser,
) {
  const adminUrl = `${getTestEnvironment().apiUrl}/admin`;
  await page.goto(`${adminUrl}/sign-in`);
  await page.getByLabel('Email').fill(administrator.email);
  await page.getByLabel('Password').fill(administrator.password);
  await getButton(page, 'Sign in').click();
  await page.getByRole('link', { name: 'Users' }).waitFor();
  await page.goto(`${adminUrl}/users?search=${user.email}`);
  await page.getByRole('link', { name: user.name }).click();
  await page.getByRole('radio', { name: /^Checker/ }).check();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Changes saved.')).toBeVisible();
}

test('acceptance check 4: Submit', async ({
  page,
  company,
  createUser,
  openApi,
}) => {
  const maker = await createUser('maker', [company]);
  const api = await openApi(maker);
  await setBankBalance(api, company, BANK_LEDGER_BALANCE);
  await signIn(page, maker);
  await openReconciliation(page, 'Bank');

  await getButton(page, 'Submit').click();
  await getButton(getSheet(page, 'Submit for review?'), 'Submit').click();

  await expect(
    page.getByRole('list', { name: 'Status history' }),
  ).toContainText('Submitted for review');
  const { status, events } = await getBankDetail(api, company);
  expect(status).toBe('submitted');
  expect(events.at(-1)).toMatchObject({
    fromStatus: 'in_progress',
    toStatus: 'submitted',
    actor: { displayName: maker.name },
  });
});

test('acceptance check 5: Blocked submit', async ({
  page,
  company,
  createUser,
  openApi,
}) => {
  const maker = await createUser('maker', [company]);
  const api = await openApi(maker);
  await setBankBalance(api, company, '119850.00');
  await signIn(page, maker);
  await openReconciliation(page, 'Bank');

  await getButton(page, 'Submit').click();

  await expect(
    page.getByText(
      'Add a note that explains the difference before you submit.',
    ),
  ).toBeVisible();
  expect(await getBankDetail(api, company)).toMatchObject({
    status: 'in_progress',
    difference: '150.00',
  });
});

test('acceptance check 6: Return', async ({
  page,
  company,
  createUser,
  openApi,
}) => {
  const api = await openApi(await createUser('maker', [company]));
  await submitBank(api, company);
  await signIn(page, await createUser('checker', [company]));
  await openReconciliation(page, 'Bank');
  await getButton(page, 'Return').click();
  const sheet = getSheet(page, 'Return to the maker');

  await sheet.getByLabel('Reason').fill('no');
  await getButton(sheet, 'Return').click();

  await expect(
    sheet.getByText('Give a reason of at least 5 characters.'),
  ).toBeVisible();
  expect((await getBankDetail(api, company)).status).toBe('submitted');

  await sheet.getByLabel('Reason').fill('Attach the statement');
  await getButton(sheet, 'Return').click();

  await expect(page.getByText('Returned by Test checker')).toBeVisible();
  expect((await getBankDetail(api, company)).status).toBe('returned');
});

test('acceptance check 7: Self-approval', async ({
  page,
  company,
  createUser,
  openApi,
}) => {
  const user = await createUser('maker', [company]);
  await submitBank(await openApi(user), company);
  await changeRoleToChecker(page, await createUser('admin', []), user);
  await signIn(page, user);

  await openReconciliation(page, 'Bank');

  await expect(
    page.getByText('You worked on this, so another checker must review it.'),
  ).toBeVisible();
  await expect(getButton(page, 'Approve')).toHaveCount(0);
});

test('a typed negative balance is grouped and saved', async ({
  page,
  company,
  createUser,
  openApi,
}) => {
  const maker = await createUser('maker', [company]);
  await signIn(page, maker);
  await openReconciliation(page, 'Bank');
  await getButton(page, 'Enter balance').click();
  const field = page.getByLabel('Balance per your records');

  await field.pressSequentially('1234567.5');
  await getButton(page, 'Change sign').click();
  await expect(field).toHaveValue('-12,34,567.5');
  await getButton(page, 'Save').click();

  await expect(
    getButton(page, 'Edit supporting balance, −₹12,34,567.50'),
  ).toBeVisible();
  expect((await getBankDetail(await openApi(maker), company)).difference).toBe(
    '1354567.50',
  );
});

test("a save after another maker's change keeps the typed balance", async ({
  page,
  company,
  createUser,
  openApi,
}) => {
  const otherMakerApi = await openApi(await createUser('maker', [company]));
  await signIn(page, await createUser('maker', [company]));
  await openReconciliation(page, 'Bank');
  await getButton(page, 'Enter balance').click();
  const sheet = getSheet(page, 'Supporting balance');
  await sheet.getByLabel('Balance per your records').fill('119850');
  await setBankBalance(otherMakerApi, company, '119000.00');

  await getButton(sheet, 'Save').click();

  await expect(sheet.getByText('Changed by someone else.')).toBeVisible();
  await expect(sheet.getByText('₹1,19,000.00')).toBeVisible();
  await expect(sheet.getByLabel('Balance per your records')).toHaveValue(
    '1,19,850',
  );
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('an approval in the detail updates the list beside it', async ({
    page,
    company,
    createUser,
    openApi,
  }) => {
    await submitBank(
      await openApi(await createUser('maker', [company])),
      company,
    );
    await signIn(page, await createUser('checker', [company]));
    await openTab(page, 'Reconciliations');
    await expect(page.getByText('Select a reconciliation')).toBeVisible();
    await getReconciliationRow(page, 'Bank').click();

    await getButton(page, 'Approve').click();
    await getButton(
      getSheet(page, 'Approve this reconciliation?'),
      'Approve',
    ).click();

    await expect(getReconciliationRow(page, 'Bank')).toContainText('Approved');
    await expect(page.getByText('Approved and signed off')).toBeVisible();
  });

  test('a rotation to a narrow window keeps the selection and the draft', async ({
    page,
    company,
    createUser,
  }) => {
    await signIn(page, await createUser('maker', [company]));
    await openReconciliation(page, 'Bank');
    await getButton(page, 'Add a note').click();
    await page.getByLabel('Note', { exact: true }).fill('Cheque 1041');

    await page.setViewportSize({ width: 600, height: 1024 });

    await expect(getButton(page, 'Back')).toBeVisible();
    await getButton(page, 'Add a note').click();
    await expect(page.getByLabel('Note', { exact: true })).toHaveValue(
      'Cheque 1041',
    );
  });
});
