import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  createEnvironment,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
  simulateEvent,
} from '../support/app';

test.each([
  'Approved: 1',
  'Submitted: 2',
  'Returned: 1',
  'In progress: 1',
  'Not started: 1',
])('counts %s', async name => {
  await launchSignedIn();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a count opens the list filtered by its status', async () => {
  await launchSignedIn();

  await pressButton('Submitted: 2');

  expect(screen.getByRole('radio', { name: 'Submitted 2' })).toBeChecked();
  expect(screen.queryByText('Inventory')).toBeNull();
});

test('a maker sees returned work first, then their unfinished work', async () => {
  await launchSignedIn();

  const rows = screen.getAllByRole('button', {
    name: /Attach the vendor ageing|Difference/,
  });

  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Trade PayablesAttach the vendor ageing/);
  expect(rows[1]).toHaveTextContent(/HDFC BankDifference ₹0\.00/);
});

test('a checker sees the submitted work', async () => {
  await launchSignedIn(USERS.checker);

  expect(screen.getAllByText('From Asha Nair')).toHaveLength(2);
  expect(screen.queryByText('Attach the vendor ageing')).toBeNull();
});

test('a viewer has no waiting work', async () => {
  await launchSignedIn(USERS.viewer);

  expect(screen.getByText('December close')).toBeOnTheScreen();
  expect(screen.queryByText('Needs you')).toBeNull();
});

test('a waiting item opens its detail', async () => {
  await launchSignedIn();

  await pressButton('Attach the vendor ageing');

  expect(screen.getByText('Returned by Rohan Mehta')).toBeOnTheScreen();
});

test('a maker without open work is pointed to the work not started', async () => {
  await launchSignedIn();

  await pressButton('Previous period');

  expect(screen.getByText('1 reconciliation not started')).toBeOnTheScreen();
});

test('Next period is disabled on the latest imported period', async () => {
  await launchSignedIn();

  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

test('a skeleton is shown until the list arrives', async () => {
  const environment = createEnvironment();
  const deliverResponses = environment.api.delayResponses(
    'GET /reconciliations',
  );
  await launchSignedIn(USERS.maker, environment);
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();

  await simulateEvent(deliverResponses);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('Retry loads the list after a server error', async () => {
  const environment = createEnvironment();
  const restoreRoute = environment.api.failRequests(
    'GET /reconciliations',
    500,
  );
  await launchSignedIn(USERS.maker, environment);
  restoreRoute();

  await pressButton('Retry');

  expect(screen.getByText('December close')).toBeOnTheScreen();
});

test('a count opens its list without the search that was left open', async () => {
  await launchSignedIn();
  await openTab('Reconciliations');
  await pressButton('Search');
  await fillField('Search reconciliations', 'HDFC');
  await openTab('Home');

  await pressButton('Approved: 1');

  expect(screen.getByText('Cash in Hand')).toBeOnTheScreen();
});
