import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from '../common/Card';
import { SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';

interface ChartCardProps {
  title: string;
  subtitle?: string;
  /** The unit of the chart's value labels, from formatChartUnit. */
  unit?: string;
}

export function ChartCard({
  title,
  subtitle,
  unit,
  children,
}: PropsWithChildren<ChartCardProps>) {
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {unit ? (
            <Text variant="caption" color="textSecondary">
              {unit}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const SKELETON_BAR_WIDTHS = ['100%', '80%', '62%', '48%', '36%'] as const;

export function ChartCardSkeleton() {
  return (
    <Card style={styles.skeleton}>
      <SkeletonBlock width="45%" height={20} />
      {SKELETON_BAR_WIDTHS.map(width => (
        <SkeletonBlock key={width} width={width} height={16} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  skeleton: { gap: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
