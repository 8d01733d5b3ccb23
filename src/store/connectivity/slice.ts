import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isDeviceConnected: true, isServerReachable: true },
  reducers: {
    deviceConnectionChanged(state, action: PayloadAction<boolean>) {
      state.isDeviceConnected = action.payload;
      state.isServerReachable = true;
    },
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
});

export const { deviceConnectionChanged, serverReachabilityChanged } =
  connectivitySlice.actions;

/** Changes may have been missed: reloads the companies and every mounted query. */
export const reloadRequested = createAction('connectivity/reloadRequested');
