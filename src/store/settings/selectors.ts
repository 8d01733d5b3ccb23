import type { ThemePreference } from '../../constants/theme';
import type { RootState } from '../rootReducer';

export function selectThemePreference(state: RootState): ThemePreference {
  return state.settings.theme;
}

export function selectIsLockEnabled(state: RootState): boolean {
  return state.settings.isLockEnabled;
}
