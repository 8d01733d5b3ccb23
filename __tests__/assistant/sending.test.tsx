import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  fillField,
  openTab,
  pressButton,
  relaunchApp,
  signIn,
  simulateEvent,
} from '../support/app';
import {
  ANSWER_TEXT,
  getSendButton,
  launchInNewThread,
  layOutThread,
  openConversation,
  openNewThread,
  SEND_ROUTE,
  sendQuestion,
} from '../support/assistant';
import { readStoredText, signOut } from '../support/device';

async function launchWithFailedQuestion() {
  const environment = await launchInNewThread();
  const restoreRoute = environment.api.failRequests(SEND_ROUTE, 'timeout');
  await sendQuestion('Revenue');
  restoreRoute();
  return environment;
}

async function attachFiles(
  { device }: Awaited<ReturnType<typeof launchInNewThread>>,
  fileNames: string[],
) {
  device.files.selectFiles(fileNames);
  await pressButton('Attach a file');
  await pressButton(/^Choose a file/);
}

test('a question is sent with the active period and a 60 s timeout', async () => {
  const { api } = await launchInNewThread();

  await sendQuestion(' Revenue ');

  expect(api.listRequests(SEND_ROUTE)).toMatchObject([
    {
      body: { text: 'Revenue', fiscalYear: 2026, period: 9 },
      timeoutMs: 60_000,
    },
  ]);
});

test('sending empties the input', async () => {
  await launchInNewThread();

  await sendQuestion('Revenue');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
});

test('Send is disabled for blank text', async () => {
  await launchInNewThread();

  await fillField('Question', '  ');

  expect(getSendButton()).toBeDisabled();
});

test('a progress bubble is shown until the answer arrives', async () => {
  const { api } = await launchInNewThread();
  await sendQuestion('Expenses');
  const deliverAnswer = api.delayResponses(SEND_ROUTE);

  await sendQuestion('Revenue');
  expect(screen.getByLabelText('Working it out…')).toBeOnTheScreen();

  await simulateEvent(deliverAnswer);
  expect(screen.queryByLabelText('Working it out…')).toBeNull();
});

test('a second question waits for the first answer', async () => {
  const { api } = await launchInNewThread();
  await sendQuestion('Profit');
  api.delayResponses(SEND_ROUTE);
  await sendQuestion('Revenue');

  await fillField('Question', 'Expenses');

  expect(getSendButton()).toBeDisabled();
});

test('a failed question states the reason', async () => {
  await launchWithFailedQuestion();

  expect(screen.getByText(/^Failed\. The server took too/)).toBeOnTheScreen();
});

test('Retry repeats the same request', async () => {
  const { api } = await launchWithFailedQuestion();

  await pressButton('Retry');

  const [first, second] = api.listRequests(SEND_ROUTE);
  expect(second).toEqual(first);
});

test('a retried question appears once, with its answer', async () => {
  await launchWithFailedQuestion();

  await pressButton('Retry');

  expect(screen.getAllByText('Revenue')).toHaveLength(1);
  expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
});

test('Retry creates the conversation when the first attempt could not', async () => {
  const { api } = await launchInNewThread();
  const restoreRoute = api.failRequests('POST /conversations', 500);
  await sendQuestion('Revenue');
  restoreRoute();

  await pressButton('Retry');

  expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
});

test('Edit moves a failed question back to the input', async () => {
  await launchWithFailedQuestion();

  await pressButton('Edit');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Revenue');
});

test('a failed question can be retried after a relaunch', async () => {
  const environment = await launchWithFailedQuestion();
  await relaunchApp(environment);
  await openTab('Assistant');
  await openConversation('Not answered yet');

  await pressButton('Retry');

  expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
});

test('a question sent on an expired session is kept', async () => {
  const { api } = await launchInNewThread();
  await fillField('Question', 'Revenue');
  api.accounts.expireSessions();
  await pressButton('Send');

  await signIn(USERS.maker);
  await openNewThread();
  await layOutThread();

  expect(screen.getByText('Revenue')).toBeOnTheScreen();
});

describe('signing out with an unanswered question', () => {
  async function launchWithExpiredQuestion() {
    const environment = await launchInNewThread();
    await fillField('Question', 'Unanswered question');
    environment.api.accounts.expireSessions();
    await pressButton('Send');
    return environment;
  }

  test('warns that it will be deleted', async () => {
    await launchWithExpiredQuestion();
    await signIn(USERS.maker);
    await openTab('Settings');

    await pressButton('Sign out');

    expect(
      screen.getByText('Your unsent drafts will be deleted.'),
    ).toBeOnTheScreen();
  });

  test('deletes it', async () => {
    const { device } = await launchWithExpiredQuestion();
    await signIn(USERS.maker);

    await signOut();

    expect(readStoredText(device)).not.toContain('Unanswered question');
  });

  test('keeps it when it belongs to another user', async () => {
    const { device } = await launchWithExpiredQuestion();
    await signIn(USERS.checker);

    await signOut();

    expect(readStoredText(device)).toContain('Unanswered question');
  });
});

test('another user does not see an unanswered question', async () => {
  const { api } = await launchInNewThread();
  await fillField('Question', 'Revenue');
  api.accounts.expireSessions();
  await pressButton('Send');

  await signIn(USERS.checker);
  await openNewThread();

  expect(screen.getByText('What would you like to know?')).toBeOnTheScreen();
});

test('the microphone points to dictation and sends nothing', async () => {
  const { api } = await launchInNewThread();
  await fillField('Question', 'Revenue');

  await pressButton('Dictate');

  expect(screen.getByText(/microphone on your keyboard/)).toBeOnTheScreen();
  expect(api.listRequests(SEND_ROUTE)).toEqual([]);
});

test('Send is disabled while offline', async () => {
  const { device } = await launchInNewThread();
  await fillField('Question', 'Revenue');

  await simulateEvent(() => device.setConnected(false));

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText(/Your draft is kept/)).toBeOnTheScreen();
});

test('a draft outlives a relaunch', async () => {
  const environment = await launchInNewThread();
  await fillField('Question', 'TDS for Sharma');

  await relaunchApp(environment);
  await openNewThread();

  expect(screen.getByLabelText('Question')).toHaveDisplayValue(
    'TDS for Sharma',
  );
});

test('a draft belongs to one conversation', async () => {
  await launchInNewThread();
  await sendQuestion('Revenue');
  await fillField('Question', 'And last month?');
  await pressButton('Back');

  await pressButton('New conversation');
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('');

  await pressButton('Back');
  await openConversation('About: Revenue');
  expect(screen.getByLabelText('Question')).toHaveDisplayValue(
    'And last month?',
  );
});

test('a file can be sent without text', async () => {
  const environment = await launchInNewThread();
  await attachFiles(environment, ['invoice.pdf']);

  await pressButton('Send');

  expect(environment.api.listRequests(SEND_ROUTE)).toMatchObject([
    {
      body: {
        text: '',
        attachmentIds: [...environment.api.attachments.keys()],
      },
    },
  ]);
});

test('a sent file opens from its question', async () => {
  const environment = await launchInNewThread();
  await attachFiles(environment, ['invoice.pdf']);
  await sendQuestion('Total?');

  await pressButton('invoice.pdf');

  expect(environment.device.files.viewedNames).toEqual(['invoice.pdf']);
});

test('at most five files are attached', async () => {
  const environment = await launchInNewThread();

  await attachFiles(
    environment,
    [1, 2, 3, 4, 5, 6].map(index => `${index}.pdf`),
  );

  expect(environment.api.attachments.size).toBe(5);
});

test('Send is disabled while an upload has failed', async () => {
  const environment = await launchInNewThread();
  environment.api.failRequests('POST /attachments', 500);

  await attachFiles(environment, ['invoice.pdf']);

  expect(getSendButton()).toBeDisabled();
});
