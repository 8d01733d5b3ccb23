import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '../session/slice';

interface DraftsState {
  userId: string | null;
  draftsByUserId: Record<string, Record<string, string>>;
}

const initialState: DraftsState = { userId: null, draftsByUserId: {} };

/** Unsent text. It outlives a relaunch and an expired session, and is deleted on sign-out. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<{ key: string; text: string }>) {
      if (state.userId !== null) {
        state.draftsByUserId[state.userId] = {
          ...state.draftsByUserId[state.userId],
          [action.payload.key]: action.payload.text,
        };
      }
    },
    draftCleared(state, action: PayloadAction<string>) {
      if (state.userId !== null) {
        delete state.draftsByUserId[state.userId]?.[action.payload];
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, action) => {
        state.userId = action.payload.id;
      })
      .addCase(sessionEnded, (state, action) => {
        if (action.payload === 'signed_out' && state.userId !== null) {
          delete state.draftsByUserId[state.userId];
        }
        state.userId = null;
      });
  },
});

export const { draftChanged, draftCleared } = draftsSlice.actions;
