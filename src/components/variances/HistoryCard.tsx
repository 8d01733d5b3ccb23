import { differenceInCalendarMonths, format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';

import type { Variance } from '../../api/services/variances';
import { ChartCard } from '../charts/ChartCard';
import { ColumnChart } from '../charts/ColumnChart';
import { formatChartUnit, type ChartBar } from '../charts/scale';

// A column is too narrow for a whole range, so it is labelled by the range's last month.
const AXIS_PATTERNS = { MoM: 'MMM', QoQ: "MMM'\n'yyyy", YoY: 'yyyy' };

/** The last six comparable periods, with the current one emphasized. */
export function HistoryCard({
  variance,
  currency,
}: {
  variance: Variance;
  currency: string;
}) {
  const { t } = useTranslation();
  const { mode, periodAmounts, comparison } = variance;
  const bars = periodAmounts.map(
    ({ label, lastMonth, amount }, index): ChartBar => ({
      key: lastMonth,
      label: format(parseISO(lastMonth), AXIS_PATTERNS[mode]),
      accessibilityLabel: label,
      value: amount,
      color: index === periodAmounts.length - 1 ? 'primary' : 'infoFill',
    }),
  );
  const monthCount = Math.max(...periodAmounts.map(countMonths));
  const subtitle =
    comparison.basis === 'balance'
      ? t('variances.history.balance')
      : t(`variances.history.${comparison.basis}`, { count: monthCount });
  return (
    <ChartCard
      title={t(`variances.history.${mode}`)}
      subtitle={subtitle}
      unit={formatChartUnit(bars, currency)}
    >
      <ColumnChart bars={bars} currency={currency} />
    </ChartCard>
  );
}

function countMonths({
  firstMonth,
  lastMonth,
}: Variance['periodAmounts'][number]): number {
  return (
    differenceInCalendarMonths(parseISO(lastMonth), parseISO(firstMonth)) + 1
  );
}
