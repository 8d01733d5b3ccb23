import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { ActiveScope } from '../../hooks/useActiveScope';
import { createThemedStyles } from '../../hooks/useTheme';
import { comparePeriods, formatPeriod } from '../../utils/periods';
import { Text } from '../common/Text';

const PERIODS_BY_QUARTER = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  [10, 11, 12],
];

interface MonthGridProps extends ActiveScope {
  onSelect: (period: number) => void;
}

/** The twelve periods of the active fiscal year, one row per quarter. */
export function MonthGrid(props: MonthGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('context.month')} style={styles.grid}>
      {PERIODS_BY_QUARTER.map((periods, index) => (
        <View key={index} style={styles.quarter}>
          <Text
            variant="captionStrong"
            color="textSecondary"
            style={styles.quarterLabel}
          >
            {t('context.quarter', { number: index + 1 })}
          </Text>
          {periods.map(period => (
            <MonthCell key={period} {...props} period={period} />
          ))}
        </View>
      ))}
    </View>
  );
}

function MonthCell({
  company,
  context,
  period,
  onSelect,
}: MonthGridProps & { period: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fiscalPeriod = { fiscalYear: context.fiscalYear, period };
  const isSelected = period === context.period;
  const isImported = company.importedPeriods.some(
    imported => comparePeriods(imported, fiscalPeriod) === 0,
  );
  const month = formatPeriod(
    fiscalPeriod,
    company.fiscalYearStartMonth,
    'longWithYear',
  );
  const unselectedColor = isImported ? 'text' : 'textSecondary';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={isImported ? month : t('context.monthWithoutData', { month })}
      onPress={() => onSelect(period)}
      style={({ pressed }) => [
        styles.cell,
        !isImported && styles.emptyCell,
        pressed && styles.pressedCell,
        isSelected && styles.selectedCell,
      ]}
    >
      <Text variant="bodyStrong" color={color}>
        {formatPeriod(fiscalPeriod, company.fiscalYearStartMonth, 'short')}
      </Text>
      {!isImported && (
        <Text variant="caption" color={color} align="center">
          {t('context.noData')}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: spacing.sm },
  quarter: { flexDirection: 'row', gap: spacing.sm },
  quarterLabel: { minWidth: spacing.xl, alignSelf: 'center' },
  cell: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  emptyCell: {
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  pressedCell: { backgroundColor: colors.primaryTint },
  selectedCell: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
