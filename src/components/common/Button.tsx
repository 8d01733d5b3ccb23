import { ActivityIndicator, Pressable } from 'react-native';

import {
  CONTROL_HEIGHT,
  radii,
  spacing,
  type ColorName,
} from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'negative',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed &&
          (variant === 'primary' ? styles.primaryPressed : styles.pressed),
        isDisabled && variant !== 'text' && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} size={20} color={labelColor} />
      )}
      <Text
        variant={variant === 'text' ? 'label' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: CONTROL_HEIGHT,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderColor: colors.inputBorder },
  destructive: { borderColor: colors.inputBorder },
  text: { paddingHorizontal: spacing.sm },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: {
    backgroundColor: colors.surfaceMuted,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
}));
