import type { User } from '../../api/services/auth';
import type { RootState } from '../rootReducer';

export function selectUser(state: RootState): User | null {
  return state.session.user;
}

export function selectHasSessionExpired(state: RootState): boolean {
  return state.session.hasExpired;
}
