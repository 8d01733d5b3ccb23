import type { MainStackParamList, MainTabParamList } from './types';

interface DetailRoute {
  /** The stack screen that shows the detail in a narrow window. */
  screen: keyof MainStackParamList;
  /** The part of the context whose change closes a detail that is open beside the list. */
  scope: 'company' | 'period';
}

/** The tabs that have a list and a detail. */
export const DETAIL_ROUTES = {
  Reconciliations: { screen: 'ReconciliationDetail', scope: 'period' },
  Variances: { screen: 'VarianceDetail', scope: 'period' },
  Assistant: { screen: 'Conversation', scope: 'company' },
} as const satisfies Partial<Record<keyof MainTabParamList, DetailRoute>>;

export type ListTab = keyof typeof DETAIL_ROUTES;
