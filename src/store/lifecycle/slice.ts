import { createSlice } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: { isRehydrated: false, isInForeground: true },
  reducers: {
    appBackgrounded(state) {
      state.isInForeground = false;
    },
    appForegrounded(state) {
      state.isInForeground = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(REMEMBER_REHYDRATED, state => {
      state.isRehydrated = true;
    });
  },
});

export const { appBackgrounded, appForegrounded } = lifecycleSlice.actions;
