import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import type { OutboxQuestion } from './outboxSlice';
import type { SendAttempt } from './slice';

/** Returns null while the thread has no conversation on the server. */
export function selectConversationId(
  state: RootState,
  threadId: string,
): string | null {
  const newThread = state.assistant.newThreads[threadId];
  return newThread ? newThread.conversationId : threadId;
}

export function selectThreadSuggestions(
  state: RootState,
  threadId: string,
): string[] | null {
  return state.assistant.newThreads[threadId]?.suggestions ?? null;
}

export function selectSendAttempts(
  state: RootState,
): Record<string, SendAttempt> {
  return state.assistant.sendAttempts;
}

/** The signed-in user's unanswered questions, oldest first. */
export const selectOutboxQuestions = createSelector(
  [(state: RootState) => state.outbox],
  ({ questions, userId }): OutboxQuestion[] =>
    Object.values(questions)
      .filter(question => question.userId === userId)
      .sort((left, right) => left.createdAt.localeCompare(right.createdAt)),
);
