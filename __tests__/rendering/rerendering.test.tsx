import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  createEnvironment,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
} from '../support/app';
import { openReconciliation, publishChange } from '../support/reconciliations';
import { spyOnRenderedText } from '../support/rendering';

const renderedText = spyOnRenderedText();

const GROUP_NAMES = [
  'HDFC Bank',
  'Cash in Hand',
  'Trade Receivables',
  'Inventory',
  'Trade Payables',
  'Sales',
];

function listRenderedGroupNames() {
  return renderedText.list().filter(text => GROUP_NAMES.includes(text));
}

function launchOnTablet() {
  return launchSignedIn(USERS.maker, createEnvironment(), {
    windowWidth: 1024,
  });
}

test('a live update renders only the row that changed', async () => {
  const environment = await launchSignedIn(USERS.viewer);
  await openTab('Reconciliations');
  environment.api.reconciliations.inventory.status = 'in_progress';
  renderedText.clear();

  await publishChange(environment);

  expect(listRenderedGroupNames()).toEqual(['Inventory']);
});

test('a live update that changes nothing renders no text', async () => {
  const environment = await launchOnTablet();
  await openReconciliation('HDFC Bank');
  renderedText.clear();

  await publishChange(environment);

  expect(renderedText.list()).toEqual([]);
});

test('typing a note renders neither the list nor the detail behind its sheet', async () => {
  await launchOnTablet();
  await openReconciliation('HDFC Bank');
  await pressButton('Add a note');
  renderedText.clear();

  await fillField('Note', 'Cheque 4512');

  expect(renderedText.list()).toContain('11 of 2000 characters');
  expect(listRenderedGroupNames()).toEqual([]);
  expect(renderedText.list()).not.toContain('Ledger balance');
});

test('typing a search renders neither the remaining rows nor the open detail', async () => {
  await launchOnTablet();
  await openReconciliation('HDFC Bank');
  await pressButton('Search');
  await fillField('Search reconciliations', 'Tra');
  renderedText.clear();

  await fillField('Search reconciliations', 'Trade');

  expect(listRenderedGroupNames()).toEqual([]);
});
