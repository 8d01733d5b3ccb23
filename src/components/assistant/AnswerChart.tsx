import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../constants/theme';
import { formatFigure } from '../../utils/conversations';
import { joinDetails } from '../../utils/text';
import { ColumnChart } from '../charts/ColumnChart';
import { formatChartUnit } from '../charts/scale';
import { Text } from '../common/Text';
import { FigureTable } from './FigureTable';

interface AnswerChartProps {
  chart: Schemas['AnswerChart'];
  currency: string;
}

// Fits a value label such as "12.34". A chart with more columns than fit scrolls sideways.
const MIN_COLUMN_WIDTH = 38;

/** Draws amounts as columns, and lists percentages, ratios and days. */
export function AnswerChart({
  chart: { title, unit, points },
  currency,
}: AnswerChartProps) {
  const { t } = useTranslation();
  if (unit !== 'currency') {
    return (
      <FigureTable
        title={title}
        initialRowCount={12}
        rows={points.map(({ label, value }) => ({
          label,
          value:
            value === null
              ? t('assistant.notImported')
              : formatFigure({ value, unit }, currency),
        }))}
      />
    );
  }

  const bars = points.map((point, index) => ({ ...point, key: `${index}` }));
  return (
    <View style={styles.chart}>
      <Text variant="captionStrong" color="textSecondary">
        {joinDetails(title, formatChartUnit(bars, currency))}
      </Text>
      <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
        <View style={[styles.plot, { width: bars.length * MIN_COLUMN_WIDTH }]}>
          <ColumnChart bars={bars} currency={currency} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  scrollContent: { flexGrow: 1 },
  plot: { flexGrow: 1 },
});
