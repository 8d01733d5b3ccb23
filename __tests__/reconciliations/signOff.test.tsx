import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import { fillField, launchSignedIn, pressButton } from '../support/app';
import {
  getSheet,
  openReconciliation,
  pressSheetButton,
  publishChange,
} from '../support/reconciliations';

const SUBMIT_SHEET = 'Submit for review?';
const APPROVE_SHEET = 'Approve this reconciliation?';
const RETURN_SHEET = 'Return to the maker';

async function approveOpenWork() {
  await pressButton('Approve');
  await pressSheetButton(APPROVE_SHEET, 'Approve');
}

describe('submit', () => {
  test('a confirmed submission is sent', async () => {
    const { api } = await launchSignedIn();
    await openReconciliation('HDFC Bank');
    await pressButton('Submit');

    await pressSheetButton(SUBMIT_SHEET, 'Submit');

    expect(api.reconciliations.bank.status).toBe('submitted');
  });

  test('a cancelled submission is not sent', async () => {
    const { api } = await launchSignedIn();
    await openReconciliation('HDFC Bank');
    await pressButton('Submit');

    await pressButton('Cancel');

    expect(api.reconciliations.bank.status).toBe('in_progress');
  });

  test("an unexplained difference opens the note sheet with the server's message", async () => {
    await launchSignedIn();
    await openReconciliation('Trade Payables');

    await pressButton('Submit');

    expect(getSheet('Add note').getByRole('alert')).toHaveTextContent(
      /Add a note that explains the difference/,
    );
  });

  test('the work can be submitted after the requested note', async () => {
    const { api } = await launchSignedIn();
    await openReconciliation('Trade Payables');
    await pressButton('Submit');
    await fillField('Note', 'Freight bill in transit');
    await pressButton('Save note');

    await pressButton('Submit');
    await pressSheetButton(SUBMIT_SHEET, 'Submit');

    expect(api.reconciliations.payables.status).toBe('submitted');
  });

  test('a conflict on an unexplained difference is shown above the actions', async () => {
    const { api } = await launchSignedIn();
    await openReconciliation('Trade Payables');
    Object.assign(api.reconciliations.payables, {
      status: 'submitted',
      version: 2,
    });

    await pressButton('Submit');

    expect(screen.getByText('Changed by someone else.')).toBeOnTheScreen();
  });
});

describe('approve', () => {
  async function resubmitBehindConfirmation() {
    const environment = await launchSignedIn(USERS.checker);
    await openReconciliation('Trade Receivables');
    await pressButton('Approve');
    Object.assign(environment.api.reconciliations.receivables, {
      supportingBalance: '30000.00',
      version: 4,
    });
    await publishChange(environment);
    return environment;
  }

  test('a confirmed approval is sent', async () => {
    const { api } = await launchSignedIn(USERS.checker);
    await openReconciliation('Trade Receivables');

    await approveOpenWork();

    expect(api.reconciliations.receivables.status).toBe('approved');
  });

  test('an approval carries the version that was on screen when it began', async () => {
    const { api } = await resubmitBehindConfirmation();

    await pressSheetButton(APPROVE_SHEET, 'Approve');

    const [request] = api.listRequests(
      'POST /reconciliations/{reconciliation_id}/approve',
    );
    expect(request.body).toEqual({ version: 1 });
  });

  test('a conflict disables the confirmation', async () => {
    await resubmitBehindConfirmation();

    await pressSheetButton(APPROVE_SHEET, 'Approve');

    const sheet = getSheet(APPROVE_SHEET);
    expect(sheet.getByText('Changed by someone else.')).toBeOnTheScreen();
    expect(sheet.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('the new version can be approved after it was on screen', async () => {
    const { api } = await resubmitBehindConfirmation();
    await pressSheetButton(APPROVE_SHEET, 'Approve');
    await pressButton('Cancel');

    await approveOpenWork();

    expect(api.reconciliations.receivables.status).toBe('approved');
  });

  test('the next submitted item is offered', async () => {
    await launchSignedIn(USERS.checker);
    await openReconciliation('Trade Receivables');
    await approveOpenWork();

    await pressButton('Next: Sales');

    expect(screen.getByText('4010 · Dec 2026')).toBeOnTheScreen();
  });

  test('the last decision says that nothing is waiting', async () => {
    await launchSignedIn(USERS.checker);
    await openReconciliation('Sales');
    await approveOpenWork();
    await pressButton('Next: Trade Receivables');

    await approveOpenWork();

    expect(
      screen.getByText(/Nothing else is waiting for your review/),
    ).toBeOnTheScreen();
  });
});

describe('return', () => {
  async function typeReason(reason: string) {
    const environment = await launchSignedIn(USERS.checker);
    await openReconciliation('Trade Receivables');
    await pressButton('Return');
    await fillField('Reason', reason);
    return environment;
  }

  test('a reason of four characters and spaces is rejected', async () => {
    await typeReason(' redo ');

    await pressSheetButton(RETURN_SHEET, 'Return');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Give a reason of at least 5 characters.',
    );
  });

  test('a reason of five characters is sent', async () => {
    const { api } = await typeReason('Stale');

    await pressSheetButton(RETURN_SHEET, 'Return');

    expect(api.reconciliations.receivables.returnReason).toBe('Stale');
  });

  test('a conflict keeps the reason', async () => {
    const { api } = await typeReason('Attach the ageing');
    api.reconciliations.receivables.version += 1;

    await pressSheetButton(RETURN_SHEET, 'Return');

    expect(screen.getByText('Changed by someone else.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
      'Attach the ageing',
    );
  });

  test('the reason is kept after leaving the detail', async () => {
    await typeReason('Attach the ageing');
    await pressButton('Cancel');
    await pressButton('Back');

    await pressButton(/^Trade Receivables/);
    await pressButton('Return');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
      'Attach the ageing',
    );
  });
});
