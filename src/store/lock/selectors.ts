import type { BiometricsAvailability } from '../../services/deviceServices';
import type { RootState } from '../rootReducer';

function selectIsLockActive(state: RootState): boolean {
  return state.session.user !== null && state.settings.isLockEnabled;
}

export function selectIsLocked(state: RootState): boolean {
  return selectIsLockActive(state) && !state.lock.isUserVerified;
}

/** Also true in the background, so that the first frame after resuming shows no figure. */
export function selectIsContentHidden(state: RootState): boolean {
  return (
    selectIsLocked(state) ||
    (selectIsLockActive(state) && !state.lifecycle.isInForeground)
  );
}

export function selectLockCount(state: RootState): number {
  return state.lock.lockCount;
}

export function selectHasUnlockFailed(state: RootState): boolean {
  return state.lock.hasUnlockFailed;
}

export function selectBiometricsAvailability(
  state: RootState,
): BiometricsAvailability | null {
  return state.lock.biometricsAvailability;
}
