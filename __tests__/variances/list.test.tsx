import { fireEvent, screen, within } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  advanceTime,
  createEnvironment,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
  simulateEvent,
} from '../support/app';

async function openVariances(
  environment = createEnvironment(),
  windowWidth = 390,
) {
  await launchSignedIn(USERS.viewer, environment, { windowWidth });
  await openTab('Variances');
  return environment;
}

async function selectMode(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

/** A group's bar also matches its name, and comes before its row. */
function getRow(groupName: string) {
  const buttons = screen.getAllByRole('button', { name: groupName });
  return within(buttons.at(-1)!);
}

test('acceptance check 8: Variance with zero prior', async () => {
  await openVariances();

  await selectMode('YoY');

  expect(getRow('Deposits').getByText('+₹500')).toBeOnTheScreen();
  expect(getRow('Deposits').getByText('new')).toBeOnTheScreen();
});

test('a row shows the prior amount, the current amount, the change and its percentage', async () => {
  await openVariances();

  const row = getRow('Trade Receivables');

  expect(row.getByText('₹40,000 to ₹35,000')).toBeOnTheScreen();
  expect(row.getByText('−₹5,000')).toBeOnTheScreen();
  expect(row.getByLabelText('Down 12.5%')).toBeOnTheScreen();
});

test('a row shortens amounts that would not fit', async () => {
  const environment = createEnvironment();
  environment.api.variances.bank.current = '99999999999.99';

  await openVariances(environment);

  expect(
    getRow('HDFC Bank').getByText('₹1.00 L to ₹10,000.00 Cr'),
  ).toBeOnTheScreen();
});

test('an unchanged group says so', async () => {
  await openVariances();

  expect(getRow('Cash in Hand').getByText('No change')).toBeOnTheScreen();
});

test('a bar is named by its exact change and effect, and opens its detail', async () => {
  await openVariances();

  await pressButton('Sales · Favourable: +₹2,000.00');

  expect(screen.getByText('4010 · Month on month')).toBeOnTheScreen();
});

test('a missing period is named and not shown as zero', async () => {
  await openVariances();

  await selectMode('QoQ');

  expect(screen.getByText('Sep 2026 not imported')).toBeOnTheScreen();
  expect(getRow('HDFC Bank').getByText('Not imported')).toBeOnTheScreen();
});

test('search narrows the list by name or code', async () => {
  await openVariances();

  await pressButton('Search');
  await fillField('Search variances', '1300');

  expect(screen.getByText('Deposits')).toBeOnTheScreen();
  expect(screen.queryByText('HDFC Bank')).not.toBeOnTheScreen();
});

test('a search without matches offers to show all groups', async () => {
  await openVariances();
  await pressButton('Search');
  await fillField('Search variances', 'goodwill');

  await pressButton('Show all');

  expect(screen.getByText('All GL groups')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const environment = createEnvironment();
  const restore = environment.api.failRequests('GET /variances', 500);
  await openVariances(environment);
  restore();

  await pressButton('Retry');

  expect(screen.getByText('Top ten changes')).toBeOnTheScreen();
});

test('the loaded list stays readable offline', async () => {
  const { device } = await openVariances();

  await simulateEvent(() => device.setConnected(false));

  expect(getRow('HDFC Bank').getByText('+₹20,000')).toBeOnTheScreen();
});

test('on a tablet, the open group follows a change of mode', async () => {
  await openVariances(createEnvironment(), 1024);
  await pressButton('Sales · Favourable: +₹2,000.00');

  await selectMode('YoY');

  expect(screen.getByText('4010 · Year on year')).toBeOnTheScreen();
  expect(screen.getByText('Top ten changes')).toBeOnTheScreen();
});

test('Home shows only the three largest changes', async () => {
  await launchSignedIn(USERS.viewer);

  const changes = screen
    .getAllByText(/^[+−]₹/)
    .map(text => text.props.children);

  expect(changes).toEqual(['+₹20,000', '−₹5,000', '+₹2,000']);
});
