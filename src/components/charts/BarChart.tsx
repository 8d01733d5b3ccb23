import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Text } from '../common/Text';
import {
  createScale,
  createValueFormatter,
  describeBar,
  formatFraction,
  type ChartBar,
} from './scale';
import { useGrowthStyle } from './useGrowthStyle';

interface BarChartProps {
  bars: ChartBar[];
  currency: string;
  /** Prefixes positive values with "+", for a chart of changes. */
  isSigned?: boolean;
  selectedKey?: string;
  /** Makes each bar a button. */
  onPressBar?: (key: string) => void;
}

const BAR_THICKNESS = 16;
const STATIC_ROW_HEIGHT = 32;
const CAPTION_DIGIT_WIDTH = 7;

/** Horizontal bars around a zero line. Its caller shows the unit, from formatChartUnit. */
export function BarChart({
  bars,
  currency,
  isSigned = false,
  selectedKey,
  onPressBar,
}: BarChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { isLargeText } = useWindowClass();
  const growthStyle = useGrowthStyle('horizontal');
  const scale = createScale(bars);
  const formatValue = createValueFormatter(bars, currency, isSigned);
  // One width for all value labels keeps the zero line straight across the rows.
  const valueWidth =
    Math.max(...bars.map(bar => formatValue(bar.value).length)) *
      CAPTION_DIGIT_WIDTH *
      fontScale +
    spacing.xs;
  // With large text, the label takes a line of its own above the bar.
  const rowHeight =
    (onPressBar && !isLargeText ? MIN_TOUCH_TARGET : STATIC_ROW_HEIGHT) *
    (isLargeText ? 1 : Math.max(fontScale, 1));
  const rowStyle = [styles.row, isLargeText && styles.stackedRow];
  const zeroOffset = formatFraction(scale.zeroPosition);

  return (
    <View style={styles.chart}>
      {bars.map(bar => {
        const { start, length } = scale.getExtent(bar.value ?? '0');
        const label = describeBar(bar, currency, isSigned);
        const content = (
          <>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={isLargeText ? styles.stackedLabel : styles.label}
            >
              {bar.label}
            </Text>
            <Animated.View
              style={[
                styles.plot,
                { transformOrigin: [zeroOffset, '50%', 0] },
                growthStyle,
              ]}
            >
              <Svg width="100%" height={rowHeight}>
                <Line
                  x1={zeroOffset}
                  x2={zeroOffset}
                  y1={0}
                  y2={rowHeight}
                  stroke={colors.inputBorder}
                />
                <Rect
                  x={formatFraction(start)}
                  y={(rowHeight - BAR_THICKNESS) / 2}
                  width={formatFraction(length)}
                  height={BAR_THICKNESS}
                  rx={radii.chip}
                  fill={colors[bar.color ?? 'primary']}
                />
              </Svg>
            </Animated.View>
            <Text
              variant="captionStrong"
              align="right"
              style={[styles.value, { minWidth: valueWidth }]}
            >
              {formatValue(bar.value)}
            </Text>
          </>
        );
        return onPressBar ? (
          <Pressable
            key={bar.key}
            role="button"
            aria-label={label}
            aria-selected={bar.key === selectedKey}
            onPress={() => onPressBar(bar.key)}
            style={({ pressed }) => [
              rowStyle,
              bar.key === selectedKey && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            {content}
          </Pressable>
        ) : (
          <View
            key={bar.key}
            accessible
            role="img"
            aria-label={label}
            style={rowStyle}
          >
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { marginHorizontal: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.surfaceMuted },
  stackedRow: { flexWrap: 'wrap', paddingVertical: spacing.xs },
  label: { flex: 4, minWidth: 0 },
  stackedLabel: { width: '100%' },
  plot: { flex: 5, pointerEvents: 'none' },
  value: { fontVariant: ['tabular-nums'] },
}));
