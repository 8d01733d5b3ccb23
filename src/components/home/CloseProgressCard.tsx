import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type {
  ReconciliationStatus,
  ReconciliationSummary,
} from '../../api/services/reconciliations';
import { STATUS_STYLES } from '../../constants/reconciliations';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
} from '../../constants/theme';
import type { ActiveScope } from '../../hooks/useActiveScope';
import { useWindowClass } from '../../hooks/useWindowClass';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { filterReconciliations } from '../../utils/reconciliations';
import { Card } from '../common/Card';
import { SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { PeriodStepper } from './PeriodStepper';
import { useOpenFilteredList } from './useOpenFilteredList';

/** From finished to untouched, as the progress bar fills. */
const PROGRESS_ORDER: ReconciliationStatus[] = [
  'approved',
  'submitted',
  'returned',
  'in_progress',
  'not_started',
];

interface StatusCount {
  status: ReconciliationStatus;
  count: number;
}

interface CloseProgressCardProps extends ActiveScope {
  items: ReconciliationSummary[];
}

export function CloseProgressCard({ items, ...scope }: CloseProgressCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = PROGRESS_ORDER.map(status => ({
    status,
    count: filterReconciliations(items, status).length,
  }));
  return (
    <Card style={styles.card}>
      <PeriodStepper {...scope} />
      <Text
        variant="bodyStrong"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.summary}
      >
        <Text variant="display" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {filterReconciliations(items, 'approved').length}
        </Text>{' '}
        {t('home.approvedOfTotal', { total: items.length })}
      </Text>
      <ProgressBar counts={counts} />
      <View style={styles.counts}>
        {counts.map(statusCount => (
          <CountButton key={statusCount.status} {...statusCount} />
        ))}
      </View>
    </Card>
  );
}

function ProgressBar({ counts }: { counts: StatusCount[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const getColor = (status: ReconciliationStatus) =>
    status === 'not_started'
      ? colors.border
      : colors[`${STATUS_STYLES[status].tone}Text`];
  return (
    <View aria-hidden style={styles.bar}>
      {counts
        .filter(({ count }) => count > 0)
        .map(({ status, count }) => (
          <View
            key={status}
            style={[
              styles.segment,
              { flexGrow: count, backgroundColor: getColor(status) },
            ]}
          />
        ))}
    </View>
  );
}

function CountButton({ status, count }: StatusCount) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isLargeText } = useWindowClass();
  const openList = useOpenFilteredList();
  const statusName = t(`reconciliations.statuses.${status}`);
  return (
    <Pressable
      role="button"
      aria-label={t('home.statusCount', { status: statusName, count })}
      onPress={() => openList(status)}
      style={({ pressed }) => [
        styles.count,
        isCompact && styles.compactCount,
        isLargeText && styles.largeTextCount,
        pressed && styles.pressed,
      ]}
    >
      <Text variant="title" color={`${STATUS_STYLES[status].tone}Text`}>
        {count}
      </Text>
      <Text variant="caption" color="textSecondary">
        {statusName}
      </Text>
    </Pressable>
  );
}

export function CloseProgressSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.skeleton}>
      <View style={styles.skeletonTitle}>
        <SkeletonBlock width="45%" height={18} />
      </View>
      <SkeletonBlock width="50%" height={28} />
      <SkeletonBlock height={8} />
      <View style={styles.skeletonCounts}>
        {PROGRESS_ORDER.map(status => (
          <SkeletonBlock key={status} width="16%" height={36} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  // The line must be as tall as its largest nested text, or iOS clips that text.
  summary: { lineHeight: typography.display.lineHeight },
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.chip,
  },
  segment: { minWidth: 4 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  count: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    padding: 2,
    borderRadius: radii.control,
  },
  // Wraps the five counts as three and two, where they would not fit on one line.
  compactCount: { flexGrow: 0, minWidth: '33%', paddingHorizontal: spacing.sm },
  largeTextCount: { minWidth: '50%' },
  pressed: { backgroundColor: colors.surfaceMuted },
  skeleton: { gap: spacing.md },
  skeletonTitle: { alignItems: 'center', marginBottom: spacing.sm },
  skeletonCounts: { flexDirection: 'row', justifyContent: 'space-between' },
}));
