import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  createEnvironment,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
  setWindowWidth,
  simulateEvent,
} from '../support/app';
import { openReconciliation, selectOption } from '../support/reconciliations';

const PLACEHOLDER = 'Select a reconciliation';
const BANK_SUBTITLE = '1010 · Dec 2026';

function launchAtWidth(windowWidth: number) {
  return launchSignedIn(USERS.maker, createEnvironment(), { windowWidth });
}

function resizeWindow(width: number) {
  return simulateEvent(() => setWindowWidth(width));
}

test.each([
  [767, 0],
  [768, 1],
])(
  'a %i dp window has %i detail placeholders',
  async (windowWidth, expected) => {
    await launchAtWidth(windowWidth);

    await openTab('Reconciliations');

    expect(screen.queryAllByText(PLACEHOLDER)).toHaveLength(expected);
  },
);

test('a row opens its detail beside the list', async () => {
  await launchAtWidth(1024);

  await openReconciliation('HDFC Bank');

  expect(screen.getByText(BANK_SUBTITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^HDFC Bank/ })).toBeSelected();
});

test('selecting a row keeps the filter', async () => {
  await launchAtWidth(1024);
  await pressButton('Submitted: 2');

  await pressButton(/^Sales/);

  expect(screen.getByRole('radio', { name: 'Submitted 2' })).toBeChecked();
});

test('Home opens a detail beside its list', async () => {
  await launchAtWidth(1024);

  await pressButton('Difference ₹0.00');

  expect(screen.getByRole('tab', { name: 'Reconciliations' })).toBeSelected();
  expect(screen.getByText(BANK_SUBTITLE)).toBeOnTheScreen();
});

test('a narrower window keeps the selected detail open', async () => {
  await launchAtWidth(1024);
  await openReconciliation('HDFC Bank');

  await resizeWindow(600);

  expect(screen.getByText(BANK_SUBTITLE)).toBeOnTheScreen();
});

test('Back leads to the list after the window became narrower', async () => {
  await launchAtWidth(1024);
  await openReconciliation('HDFC Bank');
  await resizeWindow(600);

  await pressButton('Back');

  expect(screen.getByText('Inventory')).toBeOnTheScreen();
});

test('a wider window moves the open detail beside the list', async () => {
  await launchAtWidth(600);
  await openReconciliation('HDFC Bank');

  await resizeWindow(1024);

  expect(screen.getByRole('button', { name: /^HDFC Bank/ })).toBeSelected();
});

test('a change of layout keeps a draft', async () => {
  await launchAtWidth(600);
  await openReconciliation('HDFC Bank');
  await pressButton('Add a note');
  await fillField('Note', 'Cheque 1041');

  await resizeWindow(1024);
  await pressButton('Add a note');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cheque 1041');
});

test.each(['November 2026', /Harbor Lane Foods/])(
  'switching to %s closes the detail',
  async optionName => {
    await launchAtWidth(1024);
    await openReconciliation('HDFC Bank');

    await pressButton(/^Company and period/);
    await selectOption(optionName);

    expect(screen.getByText(PLACEHOLDER)).toBeOnTheScreen();
  },
);
