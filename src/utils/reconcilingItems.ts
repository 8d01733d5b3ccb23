import Big from 'big.js';
import { t } from 'i18next';

import type { ItemKind, ReconcilingItem } from '../api/services/matching';

export interface ItemGroup {
  /** `cleared` holds the carried items that are no longer open, whatever their kind. */
  key: ItemKind | 'cleared';
  title: string;
  data: ReconcilingItem[];
}

const KINDS: ItemKind[] = [
  'payment_not_cleared',
  'deposit_in_transit',
  'not_on_statement',
  'not_in_books',
  'other',
];

/** Returns the non-empty groups in the order of a bank reconciliation. */
export function groupItems(
  openItems: ReconcilingItem[],
  clearedItems: ReconcilingItem[],
): ItemGroup[] {
  const groups: Omit<ItemGroup, 'title'>[] = [
    ...KINDS.map(key => ({
      key,
      data: openItems.filter(item => item.kind === key),
    })),
    { key: 'cleared', data: clearedItems },
  ];
  return groups
    .filter(({ data }) => data.length > 0)
    .map(({ key, data }) => ({
      key,
      data,
      title: t(`items.groups.${key}`, { count: data.length }),
    }));
}

export function sumItems(items: ReconcilingItem[]): string {
  return items.reduce((sum, item) => sum.plus(item.amount), Big(0)).toFixed(2);
}
