import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageAttachment } from '../../api/services/conversations';
import type { ActiveContext } from '../context/slice';
import { sessionEnded } from '../session/slice';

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

type OutboxState = Record<string, OutboxQuestion & { userId: string }>;

const initialState: OutboxState = {};

/** Like a draft, a question outlives a relaunch and an expired session, and is deleted on sign-out. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    questionStored(state, action: PayloadAction<OutboxState[string]>) {
      state[action.payload.clientMessageId] = action.payload;
    },
    questionRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, action) =>
      action.payload === 'signed_out' ? initialState : state,
    );
  },
});

export const { questionStored, questionRemoved } = outboxSlice.actions;
