import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../api/services/auth';

export type SessionEndReason = 'signed_out' | 'expired';

interface SessionState {
  user: User | null;
  /** The address of the user whose session expired, until the next sign-in. */
  expiredEmail: string | null;
}

const initialState: SessionState = { user: null, expiredEmail: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(_state, action: PayloadAction<User>) {
      return { user: action.payload, expiredEmail: null };
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    sessionEnded(state, action: PayloadAction<SessionEndReason>) {
      const expiredEmail =
        action.payload === 'expired' ? state.user?.email : null;
      return { user: null, expiredEmail: expiredEmail ?? null };
    },
  },
});

export const { sessionStarted, userUpdated, sessionEnded } =
  sessionSlice.actions;
