import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from './Card';
import { RowGroup } from './RowGroup';

/** Pulses its placeholder blocks together. Screen readers get one "Loading" element. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
}: SkeletonBlockProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

/** The shape of a tinted Card. */
export function SkeletonCard({ height }: { height: number }) {
  return <Card variant="tinted" style={{ height }} />;
}

const CHIP_WIDTHS = [64, 104, 104];

/** The shape of a ChipGroup. */
export function SkeletonChips() {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {CHIP_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.block, styles.chip, { width }]} />
      ))}
    </View>
  );
}

/** The shape of a RowGroup of ListRows. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.rowText}>
            <SkeletonBlock width="75%" height={16} />
            <SkeletonBlock width="45%" height={12} />
          </View>
          <SkeletonBlock width={72} height={20} />
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.chip, backgroundColor: colors.border },
  chips: { flexDirection: 'row', gap: spacing.sm },
  chip: { height: MIN_TOUCH_TARGET, borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  rowText: { flex: 1, gap: spacing.sm },
}));
