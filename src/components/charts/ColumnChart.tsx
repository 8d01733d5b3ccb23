import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import {
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  typography,
} from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../common/Text';
import {
  createScale,
  createValueFormatter,
  describeBar,
  type ChartBar,
} from './scale';
import { useGrowthStyle } from './useGrowthStyle';

interface ColumnChartProps {
  /** Oldest first. */
  bars: ChartBar[];
  currency: string;
}

const PLOT_HEIGHT = 112;
const VALUE_LABEL_HEIGHT = typography.caption.lineHeight * MAX_BAR_FONT_SCALE;

/** Vertical bars over time. Its caller shows the unit, from formatChartUnit. */
export function ColumnChart({ bars, currency }: ColumnChartProps) {
  const { colors } = useTheme();
  const growthStyle = useGrowthStyle('vertical');
  const scale = createScale(bars);
  const formatValue = createValueFormatter(bars, currency, false);
  const zeroOffset = (1 - scale.zeroPosition) * PLOT_HEIGHT;

  return (
    <View style={styles.chart}>
      {bars.map(bar => {
        const { start, length } = scale.getExtent(bar.value ?? '0');
        const top = (1 - start - length) * PLOT_HEIGHT;
        return (
          <View
            key={bar.key}
            accessible
            role="img"
            aria-label={describeBar(bar, currency, false)}
            style={styles.column}
          >
            <Animated.View
              style={[{ transformOrigin: ['50%', zeroOffset, 0] }, growthStyle]}
            >
              <Svg width="100%" height={PLOT_HEIGHT + 1}>
                <Line
                  x1="0%"
                  x2="100%"
                  y1={zeroOffset + 0.5}
                  y2={zeroOffset + 0.5}
                  stroke={colors.border}
                />
                <Rect
                  x="17%"
                  y={top}
                  width="66%"
                  height={length * PLOT_HEIGHT}
                  rx={radii.chip}
                  fill={colors[bar.color ?? 'primary']}
                />
              </Svg>
            </Animated.View>
            <View style={[styles.value, { top }]}>
              <Text
                variant="captionStrong"
                color={bar.value === null ? 'textSecondary' : 'text'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatValue(bar.value)}
              </Text>
            </View>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {bar.label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.xs, paddingTop: VALUE_LABEL_HEIGHT },
  value: {
    position: 'absolute',
    left: -2,
    right: -2,
    height: VALUE_LABEL_HEIGHT,
    justifyContent: 'flex-end',
    paddingBottom: 2,
  },
});
