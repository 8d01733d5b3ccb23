import Big from 'big.js';

import type {
  Reconciliation,
  ReconciliationStatus,
  ReconciliationSummary,
} from '../api/services/reconciliations';
import type { Schemas } from '../api/types';
import { CATEGORIES } from '../constants/glGroups';
import { isZeroAmount } from './money';
import { matchesSearch } from './search';

/** `waiting` selects the work whose next step is the signed-in user's. */
export type ReconciliationFilter = 'all' | 'waiting' | ReconciliationStatus;

export interface CategorySection {
  key: Schemas['Category'];
  data: ReconciliationSummary[];
}

export function filterReconciliations(
  items: ReconciliationSummary[],
  filter: ReconciliationFilter,
): ReconciliationSummary[] {
  if (filter === 'all') {
    return items;
  }
  return items.filter(item =>
    filter === 'waiting' ? item.isWaitingForUser : item.status === filter,
  );
}

/** Keeps the items whose GL group, maker or checker contains every word of `searchText`. */
export function searchReconciliations(
  items: ReconciliationSummary[],
  searchText: string,
): ReconciliationSummary[] {
  return items.filter(({ glGroup, maker, checker }) =>
    matchesSearch(
      searchText,
      glGroup.code,
      glGroup.name,
      maker?.displayName,
      checker?.displayName,
    ),
  );
}

export function groupByCategory(
  items: ReconciliationSummary[],
): CategorySection[] {
  return CATEGORIES.map(category => ({
    key: category,
    data: items.filter(item => item.glGroup.category === category),
  })).filter(section => section.data.length > 0);
}

/** Returns the other work waiting for the user in list order, starting after `currentId`. */
export function listWaitingAfter(
  items: ReconciliationSummary[],
  currentId: string,
): ReconciliationSummary[] {
  const ordered = groupByCategory(items).flatMap(section => section.data);
  const currentIndex = ordered.findIndex(item => item.id === currentId);
  return [
    ...ordered.slice(currentIndex + 1),
    ...ordered.slice(0, currentIndex + 1),
  ].filter(item => item.isWaitingForUser && item.id !== currentId);
}

export function isNoteCurrent(
  { explainedDifference }: Schemas['NoteSummary'],
  difference: string | null,
): boolean {
  return (
    explainedDifference !== null &&
    difference !== null &&
    Big(explainedDifference).eq(difference)
  );
}

export type DifferenceState = 'unknown' | 'zero' | 'explained' | 'unexplained';

export function getDifferenceState({
  difference,
  notes,
}: Reconciliation): DifferenceState {
  if (difference === null) {
    return 'unknown';
  }
  if (isZeroAmount(difference)) {
    return 'zero';
  }
  return notes.some(note => isNoteCurrent(note, difference))
    ? 'explained'
    : 'unexplained';
}

/** Returns the first piece of evidence that was read as a statement and has not been applied. */
export function findUnappliedStatement({
  attachments,
  appliedStatements,
}: Reconciliation): Schemas['EvidenceSummary'] | undefined {
  return attachments.find(
    ({ id, statement }) =>
      statement !== null &&
      !appliedStatements.some(({ attachmentId }) => attachmentId === id),
  );
}
