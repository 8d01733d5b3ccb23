import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BiometricsAvailability } from '../../services/deviceServices';

interface LockState {
  isUserVerified: boolean;
  hasUnlockFailed: boolean;
  /** Null until the device has answered. */
  biometricsAvailability: BiometricsAvailability | null;
}

const initialState: LockState = {
  isUserVerified: false,
  hasUnlockFailed: false,
  biometricsAvailability: null,
};

/** Not persisted, and reset when a session ends: every launch and sign-in starts unverified. */
export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appLocked(state) {
      state.isUserVerified = false;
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
