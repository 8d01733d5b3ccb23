import type { User } from '../../api/services/auth';
import type { RootState } from '../rootReducer';

export function selectUser(state: RootState): User | null {
  return state.session.user;
}

export function selectExpiredEmail(state: RootState): string | null {
  return state.session.expiredEmail;
}
