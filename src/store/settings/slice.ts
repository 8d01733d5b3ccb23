import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '../../constants/theme';
import { sessionEnded } from '../session/slice';

interface SettingsState {
  theme: ThemePreference;
  isLockEnabled: boolean;
}

const initialState: SettingsState = { theme: 'system', isLockEnabled: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    lockSettingChanged(state, action: PayloadAction<boolean>) {
      state.isLockEnabled = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, action) => {
      if (action.payload === 'signed_out') {
        state.isLockEnabled = false;
      }
    });
  },
});

export const { themeSelected, lockSettingChanged } = settingsSlice.actions;
