import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BiometricsAvailability } from '../../services/deviceServices';

interface LockState {
  isUserVerified: boolean;
  hasUnlockFailed: boolean;
  /** How often a stay in the background has locked the app, locked already or not. */
  lockCount: number;
  /** Null until the device has answered. */
  biometricsAvailability: BiometricsAvailability | null;
}

const initialState: LockState = {
  isUserVerified: false,
  hasUnlockFailed: false,
  lockCount: 0,
  biometricsAvailability: null,
};

/** Not persisted, and reset when a session ends: every launch and sign-in starts unverified. */
export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appLocked(state) {
      state.isUserVerified = false;
      state.hasUnlockFailed = false;
      state.lockCount += 1;
    },
    appUnlocked(state) {
      state.isUserVerified = true;
      state.hasUnlockFailed = false;
    },
    unlockFailed(state) {
      state.hasUnlockFailed = true;
    },
    biometricsAvailabilityChanged(
      state,
      action: PayloadAction<BiometricsAvailability>,
    ) {
      state.biometricsAvailability = action.payload;
    },
  },
});

export const {
  appLocked,
  appUnlocked,
  unlockFailed,
  biometricsAvailabilityChanged,
} = lockSlice.actions;
