import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import { buildItem } from '../../dev/stand-ins/api/matchingFixtures';
import { advanceTime, fillField, pressButton } from '../support/app';
import { openBank } from '../support/evidence';
import {
  getSheet,
  pressSheetButton,
  selectOption,
} from '../support/reconciliations';

/** The difference is −2,500.00, and the two items explain all of it. */
function openBankWithItems(fields = {}, user = USERS.maker) {
  const carriedItem = buildItem('item-2', {
    description: 'Cheque 004301',
    date: '2026-11-20',
    amount: '-500.00',
    ageDays: 41,
    isCarriedForward: true,
  });
  return openBank(
    {
      supportingBalance: '122500.00',
      reconcilingItems: [carriedItem, buildItem('item-1')],
      ...fields,
    },
    user,
  );
}

async function openEditSheet() {
  await pressButton(/^Payments not yet cleared/);
  await pressButton(/^Cheque 004512/);
}

async function fillNewItem() {
  await pressButton('Add a reconciling item');
  await fillField('Description', 'Bank charges');
  await fillField('Amount', '590');
}

describe('the detail', () => {
  test('a group shows its count, oldest age, carried count and total', async () => {
    await openBankWithItems();

    expect(
      screen.getByRole('button', { name: /^Payments not yet cleared/ }),
    ).toHaveTextContent(
      /2 items · up to 41 days old · 1 carried forward−₹2,500\.00$/,
    );
  });

  test('the balance card shows what the items leave unexplained', async () => {
    await openBankWithItems({ supportingBalance: '122350.00' });

    expect(
      screen.getByText('₹150.00 unexplained after 2 items'),
    ).toBeOnTheScreen();
  });

  test('a cleared item does not count towards the explanation', async () => {
    await openBankWithItems({ clearedItems: [buildItem('item-3')] });

    expect(screen.getByText('Cleared this period')).toBeOnTheScreen();
    expect(screen.getByText('Fully explained by 2 items')).toBeOnTheScreen();
  });

  test('a checker can read the items but not edit them', async () => {
    await openBankWithItems({}, USERS.checker);

    await pressButton(/^Payments not yet cleared/);

    expect(screen.getByText('41 days old')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Cheque|^Add/ })).toBeNull();
  });
});

describe('adding', () => {
  test('an item is dated at the end of the period by default', async () => {
    const { api } = await openBank();
    await fillNewItem();

    await pressSheetButton('Add item', 'Save');

    expect(api.reconciliations.bank.reconcilingItems).toMatchObject([
      { date: '2026-12-31', description: 'Bank charges', amount: '590.00' },
    ]);
  });

  test('the calendar sets a date in an earlier month', async () => {
    const { api } = await openBank();
    await fillNewItem();

    await pressButton('Date, 31 Dec 2026');
    await pressSheetButton('Add item', 'Previous month');
    await selectOption('3 November 2026');
    await pressSheetButton('Add item', 'Save');

    expect(api.reconciliations.bank.reconcilingItems).toMatchObject([
      { date: '2026-11-03' },
    ]);
  });

  test('the calendar ends with the period', async () => {
    await openBank();
    await pressButton('Add a reconciling item');

    await pressButton('Date, 31 Dec 2026');

    expect(
      getSheet('Add item').getByRole('button', { name: 'Next month' }),
    ).toBeDisabled();
  });

  test('a missing description and a zero amount are refused', async () => {
    await openBank();
    await pressButton('Add a reconciling item');
    await fillField('Amount', '0');

    await pressSheetButton('Add item', 'Save');

    expect(screen.getByText('Describe the item.')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter an amount other/)).toBeOnTheScreen();
  });

  test('a version conflict keeps the typed item', async () => {
    const { api } = await openBank();
    await fillNewItem();
    api.reconciliations.bank.version += 1;

    await pressSheetButton('Add item', 'Save');

    expect(screen.getByText('Changed by someone else.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Bank charges')).toBeOnTheScreen();
  });
});

describe('changing', () => {
  test('an edit previews the unexplained amount', async () => {
    await openBankWithItems();
    await openEditSheet();

    await pressButton('Change sign');

    expect(getSheet('Edit item').getByText('−₹4,000.00')).toBeOnTheScreen();
  });

  test('an edit keeps the fields that were not changed', async () => {
    const { api } = await openBankWithItems();
    await openEditSheet();

    await fillField('Description', 'Cheque 004512, reissued');
    await pressSheetButton('Edit item', 'Save');

    expect(api.reconciliations.bank.reconcilingItems[1]).toMatchObject({
      date: '2026-12-29',
      description: 'Cheque 004512, reissued',
      amount: '-2000.00',
    });
  });

  test('a confirmed removal deletes the item', async () => {
    const { api } = await openBankWithItems();
    await openEditSheet();

    await pressButton('Remove item');
    await advanceTime();
    await pressSheetButton('Remove this item?', 'Remove');

    expect(api.reconciliations.bank.reconcilingItems).toMatchObject([
      { id: 'item-2' },
    ]);
  });
});
