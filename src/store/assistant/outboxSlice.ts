import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageAttachment } from '../../api/services/conversations';
import type { ActiveContext } from '../context/slice';
import { sessionEnded, sessionStarted } from '../session/slice';

/** A question without an answer. */
export interface OutboxQuestion {
  clientMessageId: string;
  /** Null until the conversation has been created on the server. */
  conversationId: string | null;
  /** The context in which it was asked. A retry keeps it, so that "this month" keeps its meaning. */
  context: ActiveContext;
  text: string;
  attachments: MessageAttachment[];
  createdAt: string;
}

interface OutboxState {
  userId: string | null;
  /** By clientMessageId. */
  questions: Record<string, OutboxQuestion & { userId: string }>;
}

const initialState: OutboxState = { userId: null, questions: {} };

/** Like a draft, a question outlives a relaunch and an expired session, and is deleted on sign-out. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    questionStored(state, { payload }: PayloadAction<OutboxQuestion>) {
      const { userId, questions } = state;
      if (userId !== null) {
        questions[payload.clientMessageId] = { ...payload, userId };
      }
    },
    questionRemoved(state, action: PayloadAction<string>) {
      delete state.questions[action.payload];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, action) => {
        state.userId = action.payload.id;
      })
      .addCase(sessionEnded, (state, action) => {
        for (const [id, question] of Object.entries(state.questions)) {
          if (
            action.payload === 'signed_out' &&
            question.userId === state.userId
          ) {
            delete state.questions[id];
          }
        }
        state.userId = null;
      });
  },
});

export const { questionStored, questionRemoved } = outboxSlice.actions;
