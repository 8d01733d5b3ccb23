import type { ApiClient } from '../client';
import type { Schemas } from '../types';

export type Insight = Schemas['InsightSummary'];
export type InsightSubject =
  { reconciliationId: string } | { varianceKey: string };

export function postInsightRefresh(
  api: ApiClient,
  subject: InsightSubject,
): Promise<Insight> {
  return api.request({
    method: 'POST',
    url: '/insights/refresh',
    data: subject,
  });
}
