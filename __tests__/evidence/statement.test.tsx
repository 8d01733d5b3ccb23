import { screen } from '@testing-library/react-native';

import { buildMatch } from '../../dev/stand-ins/api/matchingFixtures';
import { advanceTime, pressButton, simulateEvent } from '../support/app';
import { readStoredText } from '../support/device';
import { attachFile, finishExtraction, openBank } from '../support/evidence';
import { selectOption } from '../support/reconciliations';

const PROPOSAL_ROUTE =
  'GET /reconciliations/{reconciliation_id}/statement-proposal';

async function openBankWithStatement() {
  const environment = await openBank({ supportingBalance: null });
  await attachFile(environment, 'statement.csv');
  await finishExtraction(environment, {
    statement: {
      openingBalance: '100000.00',
      closingBalance: '121410.00',
      lineCount: 2,
    },
  });
  return environment;
}

async function openProposal(fields = {}) {
  const environment = await openBankWithStatement();
  Object.assign(environment.api.proposal, fields);
  await pressButton('See matches');
  return environment;
}

test('a proposal shows its closing balance, matched lines and items', async () => {
  await openProposal();

  expect(screen.getByText('₹1,21,410.00')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 lines matched')).toBeOnTheScreen();
  expect(screen.getByText('Bank charges')).toBeOnTheScreen();
});

test('a match shows the statement line and the ledger entry', async () => {
  await openProposal();

  await selectOption('Matches 1');

  expect(screen.getByText('NEFT Apex Motors')).toBeOnTheScreen();
  expect(screen.getByText('Apex Motors · Receipt')).toBeOnTheScreen();
});

test('only a window of 5,000 matches is rendered', async () => {
  await openProposal({ matches: Array(5000).fill(buildMatch('Apex')) });

  await selectOption('Matches 5000');

  expect(screen.getAllByText('NEFT Apex').length).toBeLessThan(100);
});

test('a proposal is not written to the device', async () => {
  const { device } = await openProposal();

  await advanceTime();

  expect(readStoredText(device)).not.toContain('NEFT Apex Motors');
});

test('applying returns to a fully explained reconciliation', async () => {
  await openProposal();

  await pressButton('Apply statement');
  await advanceTime();

  expect(screen.getByText('Fully explained by 2 items')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test('a reversed direction is the one applied', async () => {
  const { api } = await openProposal();

  await pressButton('Reverse the signs, now As printed');
  await pressButton('Apply statement');

  expect(api.reconciliations.bank.appliedStatements).toMatchObject([
    { direction: 'reversed' },
  ]);
});

test('a proposal cannot be applied while its reversal loads', async () => {
  const { api } = await openProposal();
  api.delayResponses(PROPOSAL_ROUTE);

  await pressButton('Reverse the signs, now As printed');

  expect(
    screen.getByRole('button', { name: 'Apply statement' }),
  ).toBeDisabled();
});

test('a blocking flag is shown and disables Apply', async () => {
  const message = 'This statement is for November 2026.';

  await openProposal({
    canApply: false,
    flags: [{ code: 'other_period', message, isBlocking: true }],
  });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Apply statement' }),
  ).toBeDisabled();
});

test('a version conflict shows the reloaded proposal instead of applying', async () => {
  const { api } = await openProposal();
  api.reconciliations.bank.version += 1;
  api.proposal.ledgerBalance = '125000.00';

  await pressButton('Apply statement');

  expect(screen.getByText('Changed by someone else.')).toBeOnTheScreen();
  expect(screen.getByText('₹1,25,000.00')).toBeOnTheScreen();
  expect(api.reconciliations.bank.supportingBalance).toBeNull();
});

test('a failed load can be retried', async () => {
  const { api } = await openBankWithStatement();
  const restore = api.failRequests(PROPOSAL_ROUTE, 500);
  await pressButton(/^Review statement/);
  restore();

  await pressButton('Retry');

  expect(screen.getByText('1 of 2 lines matched')).toBeOnTheScreen();
});

test('offline, a loaded proposal stays and Apply is disabled', async () => {
  const { device } = await openProposal();

  await simulateEvent(() => device.setConnected(false));

  expect(screen.getByText('1 of 2 lines matched')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Apply statement' }),
  ).toBeDisabled();
});
