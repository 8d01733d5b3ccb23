import type { ApiClient } from '../client';
import type { Schemas } from '../types';

export type ComparisonMode = Schemas['ComparisonMode'];
export type VarianceList = Schemas['VarianceList'];
export type VarianceSummary = Schemas['VarianceSummary'];
export type Variance = Schemas['VarianceDetail'];
export type Driver = Schemas['DriverSummary'];

export function fetchVariances(
  api: ApiClient,
  params: Schemas['FiscalPeriod'] & { companyId: string; mode: ComparisonMode },
): Promise<VarianceList> {
  return api.request({ url: '/variances', params });
}

export function fetchVariance(
  api: ApiClient,
  varianceKey: string,
): Promise<Variance> {
  return api.request({ url: `/variances/${varianceKey}` });
}
