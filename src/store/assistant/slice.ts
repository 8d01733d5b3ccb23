import {
  createAction,
  createSlice,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { OutboxQuestion } from './outboxSlice';

/** A thread that was opened empty. Its first question creates the conversation. */
interface NewThread {
  conversationId: string | null;
  /** Replace the company's starter questions when a screen opened the thread about its own subject. */
  suggestions: string[] | null;
}

export interface SendAttempt {
  isRunning: boolean;
  errorMessage: string | null;
}

interface AssistantState {
  /** By thread id. The id of any other thread is its conversation's id. */
  newThreads: Record<string, NewThread>;
  /** By clientMessageId. */
  sendAttempts: Record<string, SendAttempt>;
}

const initialState: AssistantState = { newThreads: {}, sendAttempts: {} };

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    threadOpened: {
      prepare: (suggestions: string[] | null) => ({
        payload: { threadId: nanoid(), suggestions },
      }),
      reducer(
        state,
        action: PayloadAction<{
          threadId: string;
          suggestions: string[] | null;
        }>,
      ) {
        const { threadId, suggestions } = action.payload;
        state.newThreads[threadId] = { conversationId: null, suggestions };
      },
    },
    conversationCreated(
      state,
      action: PayloadAction<{ threadId: string; conversationId: string }>,
    ) {
      const { threadId, conversationId } = action.payload;
      state.newThreads[threadId] = { conversationId, suggestions: null };
    },
    sendStarted(state, action: PayloadAction<string>) {
      state.sendAttempts[action.payload] = {
        isRunning: true,
        errorMessage: null,
      };
    },
    sendFailed(
      state,
      action: PayloadAction<{ clientMessageId: string; errorMessage: string }>,
    ) {
      const { clientMessageId, errorMessage } = action.payload;
      state.sendAttempts[clientMessageId] = { isRunning: false, errorMessage };
    },
    sendSucceeded(state, action: PayloadAction<string>) {
      delete state.sendAttempts[action.payload];
    },
  },
});

export const {
  threadOpened,
  conversationCreated,
  sendStarted,
  sendFailed,
  sendSucceeded,
} = assistantSlice.actions;

export const sendRequested = createAction<{
  threadId: string;
  question: OutboxQuestion;
}>('assistant/sendRequested');
