import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../common/Text';

/** Hidden from screen readers, because each bar's own label says what its color means. */
export function ChartLegend({ labels }: { labels: Map<ColorName, string> }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {[...labels].map(([color, label]) => (
        <View key={color} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.chip },
});
