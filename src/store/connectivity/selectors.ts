import type { RootState } from '../rootReducer';

export function selectIsDeviceConnected(state: RootState): boolean {
  return state.connectivity.isDeviceConnected;
}

/** True without a network, and on a network that does not reach the server. */
export function selectIsOffline(state: RootState): boolean {
  return (
    !state.connectivity.isDeviceConnected ||
    !state.connectivity.isServerReachable
  );
}
