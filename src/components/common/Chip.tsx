import { Pressable } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one option of a radio group. Without it, the chip is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps) {
  const styles = useStyles();
  const isOption = isSelected !== undefined;
  const unselectedColor = isOption ? 'text' : 'primary';
  return (
    <Pressable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="label" color={isSelected ? 'onPrimary' : unselectedColor}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
