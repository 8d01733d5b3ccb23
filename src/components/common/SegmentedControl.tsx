import { Pressable, View } from 'react-native';

import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    padding: spacing.xs,
    // A border in the track's color insets the fill and stays part of the touch target.
    borderWidth: spacing.xs,
    borderColor: colors.surfaceMuted,
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colors.border },
  selected: { backgroundColor: colors.primary },
}));
