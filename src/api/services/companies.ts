import type { ApiClient } from '../client';
import type { Schemas } from '../types';

export type Company = Schemas['CompanySummary'];

export function fetchCompanies(api: ApiClient): Promise<Company[]> {
  return api.request({ url: '/companies' });
}
