import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  fillField,
  launchSignedIn,
  pressButton,
  relaunchApp,
  simulateEvent,
  type Environment,
} from '../support/app';
import {
  getSheet,
  openReconciliation,
  publishChange,
} from '../support/reconciliations';

const BALANCE_FIELD = 'Balance per your records';

async function enterBankBalance(text: string) {
  await openReconciliation('HDFC Bank');
  await pressButton(/^Edit supporting balance/);
  await fillField(BALANCE_FIELD, text);
}

function changeBankBalanceOnServer({ api }: Environment) {
  api.reconciliations.bank.supportingBalance = '119000.00';
  api.reconciliations.bank.version += 1;
}

describe('supporting balance', () => {
  test('the first balance starts the work', async () => {
    await launchSignedIn();
    await openReconciliation('Inventory');
    await pressButton('Enter balance');
    await fillField(BALANCE_FIELD, '1234567');

    await pressButton('Save');

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(screen.getByText('Ties to the ledger')).toBeOnTheScreen();
  });

  test('the sheet previews the difference', async () => {
    await launchSignedIn();

    await enterBankBalance('119850');

    expect(
      getSheet('Supporting balance').getByText('₹150.00'),
    ).toBeOnTheScreen();
  });

  test('the sign button makes the balance negative', async () => {
    const { api } = await launchSignedIn();
    await enterBankBalance('2500.5');

    await pressButton('Change sign');
    await pressButton('Save');

    expect(api.reconciliations.bank.supportingBalance).toBe('-2500.50');
  });

  test('an unreadable amount is not sent', async () => {
    const { api } = await launchSignedIn();
    await enterBankBalance('12 Cr');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an amount/);
    expect(
      api.listRequests('PATCH /reconciliations/{reconciliation_id}'),
    ).toEqual([]);
  });

  test('an empty field removes the balance', async () => {
    const { api } = await launchSignedIn();
    await enterBankBalance('');

    await pressButton('Save');

    expect(api.reconciliations.bank.supportingBalance).toBeNull();
  });

  test('the list shows the new difference after going back', async () => {
    await launchSignedIn();
    await enterBankBalance('119850');
    await pressButton('Save');

    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^HDFC Bank/ }),
    ).toHaveTextContent(/₹150\.00/);
  });

  test('the history shows both balances of a change', async () => {
    await launchSignedIn();
    await enterBankBalance('119850');

    await pressButton('Save');

    expect(screen.getByText('₹1,20,000.00 to ₹1,19,850.00')).toBeOnTheScreen();
  });

  test.each([422, 500, 'timeout'] as const)(
    'a %s failure is shown and keeps the amount',
    async failure => {
      const { api } = await launchSignedIn();
      api.failRequests('PATCH /reconciliations/{reconciliation_id}', failure);
      await enterBankBalance('119850');

      await pressButton('Save');

      expect(
        getSheet('Supporting balance').getByRole('alert'),
      ).toBeOnTheScreen();
      expect(screen.getByLabelText(BALANCE_FIELD)).toHaveDisplayValue(
        '1,19,850',
      );
    },
  );
});

describe('version conflict', () => {
  test("shows the other user's balance beside the typed one", async () => {
    const environment = await launchSignedIn();
    await enterBankBalance('119850');
    changeBankBalanceOnServer(environment);

    await pressButton('Save');

    const sheet = getSheet('Supporting balance');
    expect(sheet.getByText('Changed by someone else.')).toBeOnTheScreen();
    expect(sheet.getByText('₹1,19,000.00')).toBeOnTheScreen();
    expect(sheet.getByLabelText(BALANCE_FIELD)).toHaveDisplayValue('1,19,850');
  });

  test('a second Save stores the typed balance', async () => {
    const environment = await launchSignedIn();
    await enterBankBalance('119850');
    changeBankBalanceOnServer(environment);
    await pressButton('Save');

    await pressButton('Save');

    expect(environment.api.reconciliations.bank.supportingBalance).toBe(
      '119850.00',
    );
  });

  test('a live update behind the sheet is not overwritten', async () => {
    const environment = await launchSignedIn();
    await enterBankBalance('119850');
    changeBankBalanceOnServer(environment);
    await publishChange(environment);

    await pressButton('Save');

    expect(environment.api.reconciliations.bank.supportingBalance).toBe(
      '119000.00',
    );
  });

  test('Save is disabled with the reason when the work was submitted meanwhile', async () => {
    const { api } = await launchSignedIn();
    await enterBankBalance('119850');
    Object.assign(api.reconciliations.bank, {
      status: 'submitted',
      version: 2,
    });

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(/^This is now Submitted/)).toBeOnTheScreen();
  });
});

describe('notes', () => {
  async function typeNote(text: string) {
    await openReconciliation('Trade Payables');
    await pressButton('Add a note');
    await fillField('Note', text);
  }

  test('a saved note explains the difference', async () => {
    await launchSignedIn();
    await typeNote('Freight bill in transit');

    await pressButton('Save note');

    expect(screen.getByText('Freight bill in transit')).toBeOnTheScreen();
    expect(screen.getByText('Explained by a note')).toBeOnTheScreen();
  });

  test('a note about another difference is marked', async () => {
    const environment = await launchSignedIn();
    await typeNote('Freight bill in transit');
    await pressButton('Save note');

    environment.api.reconciliations.payables.supportingBalance = '22000.00';
    await publishChange(environment);

    expect(
      screen.getByText('Written about an earlier difference of ₹150.00'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['a blank', '  ', 'Write the note first.'],
    ['an overlong', 'x'.repeat(2001), 'Shorten this to 2000 characters.'],
  ])('%s note is rejected', async (_description, text, expected) => {
    await launchSignedIn();
    await typeNote(text);

    await pressButton('Save note');

    expect(getSheet('Add note').getByRole('alert')).toHaveTextContent(expected);
  });

  test('an unsaved note survives a relaunch', async () => {
    const environment = await launchSignedIn();
    await typeNote('Freight bill');

    await relaunchApp(environment);
    await openReconciliation('Trade Payables');
    await pressButton('Add a note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Freight bill');
  });

  test('a saved note leaves no draft', async () => {
    await launchSignedIn();
    await typeNote('Freight bill');
    await pressButton('Save note');

    await pressButton('Add a note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });
});

describe('read-only states', () => {
  test.each([
    ['a viewer', USERS.viewer, 'HDFC Bank', 'You have view-only access.'],
    [
      'submitted work',
      USERS.maker,
      'Trade Receivables',
      'Waiting for a checker’s review.',
    ],
    [
      'approved work',
      USERS.maker,
      'Cash in Hand',
      'Approved work is read-only.',
    ],
  ])(
    '%s has a reason in place of the actions',
    async (_description, user, glGroupName, expected) => {
      await launchSignedIn(user);

      await openReconciliation(glGroupName);

      expect(screen.getByText(expected)).toBeOnTheScreen();
      expect(
        screen.queryByRole('button', {
          name: /Submit|supporting balance|note/,
        }),
      ).toBeNull();
    },
  );

  test('Submit is disabled with the reason while offline', async () => {
    const { device } = await launchSignedIn();
    await openReconciliation('HDFC Bank');

    await simulateEvent(() => device.setConnected(false));

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(
      screen.getByText('You’re offline. Reconnect to make changes.'),
    ).toBeOnTheScreen();
  });

  test('Retry loads the detail after a server error', async () => {
    const { api } = await launchSignedIn();
    const restoreRoute = api.failRequests(
      'GET /reconciliations/{reconciliation_id}',
      500,
    );
    await openReconciliation('HDFC Bank');
    restoreRoute();

    await pressButton('Retry');

    expect(screen.getByText('Ties to the ledger')).toBeOnTheScreen();
  });
});
