import type { PropsWithChildren } from 'react';
import { Pressable } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { LabelValueRow } from './LabelValueRow';

interface EditableRowProps {
  label: string;
  /** Names the action and the current value for screen readers. */
  accessibilityLabel: string;
  icon: IconName;
  onPress: () => void;
}

/** A LabelValueRow whose value, `children`, the user can change. */
export function EditableRow({
  label,
  accessibilityLabel,
  icon,
  onPress,
  children,
}: PropsWithChildren<EditableRowProps>) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <LabelValueRow label={label}>
        {children}
        <Icon name={icon} size={16} color="primary" />
      </LabelValueRow>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin enlarges the touch target without moving the row.
  row: {
    minHeight: MIN_TOUCH_TARGET,
    margin: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
