import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
} from './app';

export const SEND_ROUTE = 'POST /conversations/{conversation_id}/messages';
export const ANSWER_TEXT = 'Revenue was ₹5,00,000.00 in Dec 2026.';

/** gifted-chat renders its messages after its first layout event, which Jest does not send. */
export async function layOutThread() {
  fireEvent(screen.getByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await advanceTime();
}

export async function openNewThread() {
  await openTab('Assistant');
  await pressButton('New conversation');
}

export async function launchInNewThread(
  ...args: Parameters<typeof launchSignedIn>
) {
  const environment = await launchSignedIn(...args);
  await openNewThread();
  return environment;
}

export async function sendQuestion(text: string) {
  await fillField('Question', text);
  await pressButton('Send');
  await layOutThread();
}

export async function openConversation(title: string) {
  await pressButton(new RegExp(`^${title}`));
  await layOutThread();
}

export function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}
