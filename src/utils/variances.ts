import { t } from 'i18next';

import type { VarianceList, VarianceSummary } from '../api/services/variances';
import type { Schemas } from '../api/types';
import type { ColorName } from '../constants/theme';
import {
  formatMoney,
  isZeroAmount,
  MINUS_SIGN,
  type MoneyPrecision,
} from './money';
import { matchesSearch } from './search';

/** The first `count` groups that changed. The server has ranked `items` by absolute change. */
export function listTopChanges(
  items: VarianceSummary[],
  count: number,
): VarianceSummary[] {
  return items
    .filter(({ change }) => change !== null && !isZeroAmount(change))
    .slice(0, count);
}

export function searchVariances(
  items: VarianceSummary[],
  searchText: string,
): VarianceSummary[] {
  return items.filter(({ glGroup }) =>
    matchesSearch(searchText, glGroup.code, glGroup.name),
  );
}

/** Undefined for a balance sheet group, whose change is neither favourable nor unfavourable. */
export function getEffectColor({
  isFavourable,
}: VarianceSummary): ColorName | undefined {
  if (isFavourable === null) {
    return undefined;
  }
  return isFavourable ? 'positive' : 'negative';
}

export function describeEffect({
  isFavourable,
}: VarianceSummary): string | undefined {
  if (isFavourable === null) {
    return undefined;
  }
  return t(isFavourable ? 'variances.favourable' : 'variances.unfavourable');
}

const WORD_JOINER = '\u2060';

/** Prevents a line break between a minus sign and its amount, which would then read as positive. */
export function attachMinusSigns(text: string): string {
  return text.replaceAll(MINUS_SIGN, MINUS_SIGN + WORD_JOINER);
}

/** Returns "₹1,04,068 to ₹7,45,389", or only the current amount when the prior one is missing. */
export function formatAmounts(
  { current, prior }: VarianceSummary,
  currency: string,
  precision: MoneyPrecision,
): string | undefined {
  if (current === null) {
    return undefined;
  }
  const formatAmount = (amount: string) =>
    attachMinusSigns(formatMoney(amount, currency, { precision }));
  return prior === null
    ? t('variances.currentOnly', { current: formatAmount(current) })
    : t('variances.amounts', {
        prior: formatAmount(prior),
        current: formatAmount(current),
      });
}

/** Names the compared ranges, separately for balances and activity when they differ. */
export function describeRanges({
  balanceSheet,
  profitAndLoss,
}: VarianceList): string {
  const balanceRanges = formatRanges(balanceSheet);
  const activityRanges = formatRanges(profitAndLoss);
  if (balanceRanges === activityRanges) {
    return balanceRanges;
  }
  return [
    t('variances.balanceRanges', { ranges: balanceRanges }),
    t('variances.activityRanges', { ranges: activityRanges }),
  ].join('\n');
}

function formatRanges({
  currentLabel,
  priorLabel,
}: Schemas['ComparisonSummary']): string {
  return t('variances.ranges', { current: currentLabel, prior: priorLabel });
}
