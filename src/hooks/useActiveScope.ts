import type { Company } from '../api/services/companies';
import {
  selectActiveCompany,
  selectActiveContext,
} from '../store/context/selectors';
import type { ActiveContext } from '../store/context/slice';
import { useAppSelector } from '../store/hooks';

export interface ActiveScope {
  company: Company;
  context: ActiveContext;
}

/** Returns null until the companies are loaded, and for a user without any. */
export function useActiveScope(): ActiveScope | null {
  const company = useAppSelector(selectActiveCompany);
  const context = useAppSelector(selectActiveContext);
  return company && context && { company, context };
}
