import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../api/services/auth';

type SessionEndReason = 'signed_out' | 'expired';

interface SessionState {
  user: User | null;
  /** True from an expiry until the next sign-in. */
  hasExpired: boolean;
}

const initialState: SessionState = { user: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(_state, action: PayloadAction<User>) {
      return { user: action.payload, hasExpired: false };
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    sessionEnded(_state, action: PayloadAction<SessionEndReason>) {
      return { user: null, hasExpired: action.payload === 'expired' };
    },
  },
});

export const { sessionStarted, userUpdated, sessionEnded } =
  sessionSlice.actions;
