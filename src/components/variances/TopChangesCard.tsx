import { useTranslation } from 'react-i18next';

import type { VarianceList } from '../../api/services/variances';
import { joinDetails } from '../../utils/text';
import {
  describeEffect,
  describeRanges,
  getEffectColor,
  listTopChanges,
} from '../../utils/variances';
import { BarChart } from '../charts/BarChart';
import { ChartCard } from '../charts/ChartCard';
import { ChartLegend } from '../charts/ChartLegend';
import { formatChartUnit } from '../charts/scale';
import { Text } from '../common/Text';

const BAR_COUNT = 10;

interface TopChangesCardProps {
  variances: VarianceList;
  currency: string;
  selectedKey: string | undefined;
  onPressBar: (varianceKey: string) => void;
}

export function TopChangesCard({
  variances,
  currency,
  selectedKey,
  onPressBar,
}: TopChangesCardProps) {
  const { t } = useTranslation();
  if (variances.items.every(item => item.change === null)) {
    return null;
  }

  const items = listTopChanges(variances.items, BAR_COUNT);
  const bars = items.map(item => ({
    key: item.varianceKey,
    label: item.glGroup.name,
    value: item.change,
    color: getEffectColor(item),
    accessibilityLabel: joinDetails(item.glGroup.name, describeEffect(item)),
  }));
  const legend = new Map(
    items.map(item => [
      getEffectColor(item) ?? 'primary',
      describeEffect(item) ?? t('variances.balanceSheet'),
    ]),
  );
  return (
    <ChartCard
      title={t('variances.topChanges')}
      subtitle={describeRanges(variances)}
      unit={bars.length > 0 ? formatChartUnit(bars, currency) : undefined}
    >
      {bars.length === 0 ? (
        <Text variant="bodySmall">{t('variances.nothingChanged')}</Text>
      ) : (
        <>
          <BarChart
            bars={bars}
            currency={currency}
            isSigned
            selectedKey={selectedKey}
            onPressBar={onPressBar}
          />
          <ChartLegend labels={legend} />
        </>
      )}
    </ChartCard>
  );
}
