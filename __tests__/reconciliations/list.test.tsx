import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
} from '../support/app';
import { selectOption } from '../support/reconciliations';

beforeEach(async () => {
  await launchSignedIn();
  await openTab('Reconciliations');
});

async function search(text: string) {
  await pressButton('Search');
  await fillField('Search reconciliations', text);
}

function listRowTitles() {
  return screen
    .queryAllByText(/^(HDFC Bank|Cash in Hand|Trade \w+|Inventory|Sales)$/)
    .map(title => title.props.children);
}

test('groups the rows by category', () => {
  const headings = screen
    .getAllByRole('heading')
    .map(heading => heading.props.children);

  expect(headings).toEqual(['Assets', 'Liabilities', 'Income']);
});

test('a row shows the maker, checker, difference and status', () => {
  expect(
    screen.getByRole('button', { name: /^Trade Payables/ }),
  ).toHaveTextContent(/2010 · Asha Nair → Rohan Mehta₹150\.00.*Returned/);
});

test('a row without a supporting balance shows a dash and not zero', () => {
  expect(screen.getByRole('button', { name: /^Inventory/ })).toHaveTextContent(
    /No maker yet—/,
  );
});

test('a status filter keeps only its rows', async () => {
  await selectOption('Submitted 2');

  expect(listRowTitles()).toEqual(['Trade Receivables', 'Sales']);
});

test("the Needs you filter keeps the user's open work", async () => {
  await selectOption('Needs you 2');

  expect(listRowTitles()).toEqual(['HDFC Bank', 'Trade Payables']);
});

test.each([
  ['trade pay', ['Trade Payables']],
  ['1200', ['Inventory']],
  ['ROHAN', ['Cash in Hand', 'Trade Payables']],
])('a search for %j finds %j', async (text, expected) => {
  await search(text);

  expect(listRowTitles()).toEqual(expected);
});

test('the filter counts follow the search', async () => {
  await search('trade');

  expect(screen.getByRole('radio', { name: 'Submitted 1' })).toBeOnTheScreen();
});

test('Show all resets a search and a filter without matches', async () => {
  await selectOption('Approved 1');
  await search('inventory');

  await pressButton('Show all');

  expect(listRowTitles()).toHaveLength(6);
});
