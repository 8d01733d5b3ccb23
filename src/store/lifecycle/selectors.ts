import type { RootState } from '../rootReducer';

export function selectIsRehydrated(state: RootState): boolean {
  return state.lifecycle.isRehydrated;
}

export function selectIsInForeground(state: RootState): boolean {
  return state.lifecycle.isInForeground;
}
