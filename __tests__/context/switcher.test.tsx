import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  createEnvironment,
  launchSignedIn,
  openTab,
  pressButton,
  relaunchApp,
  simulateEvent,
} from '../support/app';
import { selectOption } from '../support/reconciliations';

async function switchContext(optionName: string | RegExp) {
  await pressButton(/^Company and period/);
  await selectOption(optionName);
}

test('the app opens on the latest imported period', async () => {
  await launchSignedIn();

  expect(screen.getByText('Dec 2026 · FY 2026-27')).toBeOnTheScreen();
});

test('another company opens on its own latest period', async () => {
  await launchSignedIn();

  await switchContext(/Harbor Lane Foods/);

  expect(screen.getByText('Nov 2026 · FY 2026')).toBeOnTheScreen();
});

test('the selected month is remembered across launches', async () => {
  const environment = await launchSignedIn();
  await switchContext('November 2026');

  await relaunchApp(environment);

  expect(screen.getByText('November close')).toBeOnTheScreen();
});

test('a year without the active month selects its last imported month', async () => {
  const environment = createEnvironment();
  environment.api.companies.kaveri.importedPeriods.unshift({
    fiscalYear: 2025,
    period: 12,
  });
  await launchSignedIn(USERS.maker, environment);

  await switchContext('FY 2025-26');

  expect(screen.getByRole('radio', { name: 'March 2026' })).toBeChecked();
});

test("the previous company's rows are gone while the next one loads", async () => {
  const { api } = await launchSignedIn();
  await openTab('Reconciliations');
  api.delayResponses('GET /reconciliations');

  await switchContext(/Harbor Lane Foods/);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('HDFC Bank')).toBeNull();
});

test('a late response for the previous company is not shown', async () => {
  const environment = createEnvironment();
  const deliverResponses = environment.api.delayResponses(
    'GET /reconciliations',
  );
  await launchSignedIn(USERS.maker, environment);
  await openTab('Reconciliations');
  await switchContext(/Harbor Lane Foods/);

  await simulateEvent(deliverResponses);

  expect(screen.getByText('Operating Checking')).toBeOnTheScreen();
  expect(screen.queryByText('HDFC Bank')).toBeNull();
});

test('a month without data says that nothing is imported', async () => {
  await launchSignedIn();

  await switchContext('January 2027, no data');

  expect(screen.getByText('Nothing imported for Jan 2027')).toBeOnTheScreen();
});

test('a month without data leads back to the latest period', async () => {
  await launchSignedIn();
  await switchContext('January 2027, no data');

  await pressButton('Go to Dec 2026');

  expect(screen.getByText('December close')).toBeOnTheScreen();
});

test('a user without companies is told to contact the administrator', async () => {
  await launchSignedIn(USERS.unassigned);

  expect(
    screen.getByText('No companies assigned – contact your administrator.'),
  ).toBeOnTheScreen();
});

test('Retry loads the companies after a server error', async () => {
  const environment = createEnvironment();
  const restoreRoute = environment.api.failRequests('GET /companies', 500);
  await launchSignedIn(USERS.maker, environment);
  restoreRoute();

  await pressButton('Retry');

  expect(screen.getByText('Kaveri Precision Works')).toBeOnTheScreen();
});
