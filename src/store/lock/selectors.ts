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
