import { screen } from '@testing-library/react-native';

import { COMPANIES, USERS } from '../../dev/stand-ins/api/fixtures';
import {
  advanceTime,
  createEnvironment,
  launchSignedIn,
  openTab,
  simulateEvent,
} from '../support/app';

const KAVERI_UPDATE = {
  type: 'reconciliation_changed',
  companyId: COMPANIES.kaveri.id,
} as const;

async function openCheckerList() {
  const environment = await launchSignedIn(USERS.checker);
  await openTab('Reconciliations');
  return environment;
}

function countListRequests(api) {
  return api.listRequests('GET /reconciliations').length;
}

test('a submission appears on the checker’s list', async () => {
  const { api } = await openCheckerList();
  api.reconciliations.bank.status = 'submitted';

  await simulateEvent(() => api.updates.publish(KAVERI_UPDATE));

  expect(screen.getByRole('button', { name: /HDFC Bank/ })).toHaveTextContent(
    /Submitted/,
  );
});

test('a change that was missed while disconnected appears after the reconnection', async () => {
  const { api } = await openCheckerList();
  api.reconciliations.bank.status = 'submitted';

  await simulateEvent(() => api.updates.closeAll());
  await advanceTime(1_000);

  expect(screen.getByRole('button', { name: /HDFC Bank/ })).toHaveTextContent(
    /Submitted/,
  );
});

test('an update for another company reloads nothing', async () => {
  const { api } = await openCheckerList();
  const requestCount = countListRequests(api);

  await simulateEvent(() =>
    api.updates.publish({ ...KAVERI_UPDATE, companyId: COMPANIES.harbor.id }),
  );

  expect(countListRequests(api)).toBe(requestCount);
});

test('a colleague’s edit does not reload the variances', async () => {
  const { api } = await launchSignedIn(USERS.checker);
  const requestCount = api.listRequests('GET /variances').length;

  await simulateEvent(() => api.updates.publish(KAVERI_UPDATE));

  expect(api.listRequests('GET /variances')).toHaveLength(requestCount);
});

test('an import reloads the variances', async () => {
  const { api } = await launchSignedIn(USERS.checker);
  const requestCount = api.listRequests('GET /variances').length;

  await simulateEvent(() =>
    api.updates.publish({ ...KAVERI_UPDATE, type: 'ledger_changed' }),
  );

  expect(api.listRequests('GET /variances')).toHaveLength(requestCount + 1);
});

test('a burst of updates reloads at its start and at its end', async () => {
  const { api } = await openCheckerList();
  const requestCount = countListRequests(api);

  await simulateEvent(() => {
    for (let index = 0; index < 20; index += 1) {
      api.updates.publish(KAVERI_UPDATE);
    }
  });

  expect(countListRequests(api)).toBe(requestCount + 2);
});

test('a first import replaces the empty period', async () => {
  const environment = createEnvironment();
  const { api } = environment;
  api.companies.kaveri.importedPeriods = [];
  await launchSignedIn(USERS.checker, environment);
  api.companies.kaveri.importedPeriods = [{ fiscalYear: 2026, period: 9 }];

  await simulateEvent(() =>
    api.updates.publish({ ...KAVERI_UPDATE, type: 'ledger_changed' }),
  );

  expect(screen.getByText('Dec 2026 · FY 2026-27')).toBeVisible();
});
