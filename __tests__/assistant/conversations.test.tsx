import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  createEnvironment,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
} from '../support/app';
import {
  ANSWER_TEXT,
  launchInNewThread,
  layOutThread,
  SEND_ROUTE,
  sendQuestion,
} from '../support/assistant';
import { openReconciliation } from '../support/reconciliations';

const DELETE_ROUTE = 'DELETE /conversations/{conversation_id}';

async function launchWithAnswer(windowWidth = 390) {
  const environment = await launchInNewThread(
    USERS.maker,
    createEnvironment(),
    {
      windowWidth,
    },
  );
  await sendQuestion('Revenue');
  return environment;
}

test('leaving an unused thread creates no conversation', async () => {
  const { api } = await launchInNewThread();

  await pressButton('Back');

  expect(api.conversations.records.size).toBe(0);
  expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
});

test('the list shows a conversation under its automatic title', async () => {
  await launchWithAnswer();

  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: /^About: Revenue/ }),
  ).toBeOnTheScreen();
});

test('Retry loads the list after a server error', async () => {
  const { api } = await launchSignedIn();
  const restoreRoute = api.failRequests('GET /conversations', 500);
  await openTab('Assistant');
  restoreRoute();

  await pressButton('Retry');

  expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
});

test('a starter question is sent when tapped', async () => {
  await launchInNewThread();

  await pressButton('What is waiting for me?');
  await layOutThread();

  expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
});

test('a chip continues the same conversation', async () => {
  const { api } = await launchWithAnswer();

  await pressButton('Compare with last month');

  expect(api.listRequests(SEND_ROUTE)[1]).toMatchObject({
    pathParams: { conversation_id: 'conversation-1' },
    body: { text: 'Compare with last month' },
  });
});

test('a source opens the cited ledger entries', async () => {
  const { api } = await launchWithAnswer();

  await pressButton(/^Sales · Dec 2026/);

  expect(api.listRequests('GET /ledger-entries')).toMatchObject([
    { query: { firstMonth: '2026-12', lastMonth: '2026-12' } },
  ]);
});

test.each([
  ['percent', '-12.50', '−12.50%'],
  ['ratio', '1.85', '1.85'],
  ['days', '42.10', '42.10 days'],
  ['count', '123456', '1,23,456'],
] as const)('a %s headline of %s reads %s', async (unit, value, expected) => {
  const { api } = await launchInNewThread();
  api.conversations.answer = {
    text: 'The figure.',
    headline: { label: 'Figure', value, unit, isChange: false },
  };

  await sendQuestion('Figure');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a chart column has its exact amount as a text alternative', async () => {
  const { api } = await launchInNewThread();
  api.conversations.answer = {
    text: 'The trend.',
    chart: {
      title: 'By month',
      unit: 'currency',
      points: [{ label: 'Dec', value: '745389.29' }],
    },
  };

  await sendQuestion('Trend');

  expect(
    screen.getByRole('img', { name: /Dec.*₹7,45,389\.29/ }),
  ).toBeOnTheScreen();
});

test('deletion waits for a confirmation', async () => {
  const { api } = await launchWithAnswer();

  await pressButton('Delete conversation');
  await pressButton('Cancel');

  expect(api.listRequests(DELETE_ROUTE)).toEqual([]);
});

test('a confirmed deletion returns to the list without the conversation', async () => {
  await launchWithAnswer();

  await pressButton('Delete conversation');
  await pressButton('Delete');

  expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
});

test('a failed deletion states the reason', async () => {
  const { api } = await launchWithAnswer();
  api.failRequests(DELETE_ROUTE, 500);

  await pressButton('Delete conversation');
  await pressButton('Delete');

  expect(screen.getByText(/could not complete the request/)).toBeOnTheScreen();
});

test('on a tablet, a new conversation is selected in the list beside it', async () => {
  await launchWithAnswer(1024);

  expect(
    screen.getByRole('button', { name: /^About: Revenue/ }),
  ).toBeSelected();
});

test('on a tablet, deletion brings back the placeholder', async () => {
  await launchWithAnswer(1024);

  await pressButton('Delete conversation');
  await pressButton('Delete');

  expect(screen.getByText(/^Choose a conversation/)).toBeOnTheScreen();
});

test('typing does not render the messages', async () => {
  await launchWithAnswer();
  const { props } = screen.getByTestId('GC_WRAPPER');

  await fillField('Question', 'And last month?');

  expect(screen.getByTestId('GC_WRAPPER').props).toBe(props);
});

test('Home’s shortcut opens an empty thread', async () => {
  await launchSignedIn();

  await pressButton(/^Ask about your books/);

  expect(screen.getByText('What would you like to know?')).toBeOnTheScreen();
});

test('a reconciliation’s shortcut suggests questions about its group', async () => {
  await launchSignedIn();
  await openReconciliation('Trade Receivables');

  await pressButton('Ask about Trade Receivables');

  expect(
    screen.getByText('Monthly trend of Trade Receivables'),
  ).toBeOnTheScreen();
});

test('a variance’s shortcut suggests asking for its reason', async () => {
  await launchSignedIn(USERS.viewer);
  await pressButton('Sales');

  await pressButton('Ask about Sales');

  expect(
    screen.getByRole('button', { name: /^Why did Sales change this month/ }),
  ).toBeOnTheScreen();
});
