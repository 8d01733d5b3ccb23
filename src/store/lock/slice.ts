import { createSlice } from '@reduxjs/toolkit';

/** Not persisted, and reset when a session ends: every launch and sign-in starts unverified. */
export const lockSlice = createSlice({
  name: 'lock',
  initialState: { isUserVerified: false },
  reducers: {
    appLocked(state) {
      state.isUserVerified = false;
    },
    appUnlocked(state) {
      state.isUserVerified = true;
    },
  },
});

export const { appLocked, appUnlocked } = lockSlice.actions;
