import { fireEvent, screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  advanceTime,
  createEnvironment,
  launchSignedIn,
  openTab,
  pressButton,
  simulateEvent,
} from '../support/app';

const EXPLANATION = 'Sales rose by ₹2,000, entirely because of Apex Motors.';

async function openSalesVariance() {
  const environment = await launchSignedIn(USERS.viewer);
  await pressButton('Sales');
  return environment;
}

describe('variance detail', () => {
  test('shows the change with its effect', async () => {
    await openSalesVariance();

    expect(screen.getByText('20.0% · Favourable')).toBeOnTheScreen();
  });

  test('gives each column of the chart a text alternative', async () => {
    await openSalesVariance();

    expect(
      screen.getByRole('img', { name: 'Nov 2026: ₹10,000.00' }),
    ).toBeOnTheScreen();
  });

  test('Regenerate shows the new explanation', async () => {
    const { api } = await openSalesVariance();
    api.variances.sales.explanation = 'Sales rose across all customers.';

    await pressButton('Regenerate');

    expect(api.listRequests('POST /insights/refresh')).toHaveLength(1);
    expect(
      screen.getByText('Sales rose across all customers.'),
    ).toBeOnTheScreen();
  });

  test('a failed regeneration keeps the old text and says so', async () => {
    const { api } = await openSalesVariance();
    api.failRequests('POST /insights/refresh', 500);

    await pressButton('Regenerate');

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(
      /previous text is shown/,
    );
  });

  test('Regenerate is disabled offline, with the reason', async () => {
    const { device } = await openSalesVariance();

    await simulateEvent(() => device.setConnected(false));

    expect(screen.getByRole('button', { name: 'Regenerate' })).toBeDisabled();
    expect(screen.getByText('Reconnect to refresh this.')).toBeOnTheScreen();
  });

  test('links to the reconciliation of the group', async () => {
    await openSalesVariance();

    await pressButton('Reconciliation');

    expect(screen.getByText('Ledger balance')).toBeOnTheScreen();
  });
});

describe('ledger entries', () => {
  test('a driver opens the entries of its party', async () => {
    const { api } = await openSalesVariance();

    await pressButton('Apex Motors');

    expect(api.listRequests('GET /ledger-entries')[0].query).toMatchObject({
      partyId: '7',
      firstMonth: '2026-12',
    });
    expect(screen.getByText('Net of 12 entries')).toBeOnTheScreen();
  });

  test('the prior period can be selected', async () => {
    await openSalesVariance();
    await pressButton('Apex Motors');

    fireEvent.press(screen.getByRole('radio', { name: 'Nov 2026' }));
    await advanceTime();

    expect(screen.getByText('SI-2026-11-10')).toBeOnTheScreen();
  });

  test('the next page follows the first', async () => {
    await openSalesVariance();
    await pressButton('Apex Motors');

    await pressButton('Load more');

    expect(screen.getAllByText(/^SI-/)).toHaveLength(10);
  });

  test('a failed page keeps the loaded entries and offers Retry', async () => {
    const { api } = await openSalesVariance();
    await pressButton('Apex Motors');
    api.failRequests('GET /ledger-entries', 500);

    await pressButton('Load more');

    expect(screen.getAllByText(/^SI-/)).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('reconciliation insight', () => {
  async function openBankReconciliation(environment = createEnvironment()) {
    await launchSignedIn(USERS.viewer, environment);
    await openTab('Reconciliations');
    await pressButton('HDFC Bank');
  }

  test('a viewer can refresh it', async () => {
    await openBankReconciliation();

    await pressButton('Refresh');

    expect(
      screen.getByText('HDFC Bank moved within its usual range.'),
    ).toBeOnTheScreen();
  });

  test('an outdated text is marked', async () => {
    const environment = createEnvironment();
    environment.api.reconciliations.bank.insight = {
      text: 'The ledger agrees with the supporting balance.',
      model: 'stand-in',
      generatedAt: '2027-01-05T10:00:00Z',
      isOutdated: true,
    };

    await openBankReconciliation(environment);

    expect(screen.getByRole('alert')).toHaveTextContent(/Out of date/);
  });
});
