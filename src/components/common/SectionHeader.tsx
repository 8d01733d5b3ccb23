import { Pressable, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Text } from './Text';

interface SectionAction {
  label: string;
  /** Replaces `label` for screen readers when it is ambiguous alone, such as "Add". */
  accessibilityLabel?: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export interface SectionHeaderProps {
  title: string;
  /** Names the right-hand column of the rows below. */
  columnTitle?: string;
  action?: SectionAction;
}

export function SectionHeader({
  title,
  columnTitle,
  action,
}: SectionHeaderProps) {
  const styles = useStyles();
  const { isLargeText } = useWindowClass();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Text>
      {columnTitle && !isLargeText ? (
        <Text variant="overline" color="textSecondary">
          {columnTitle}
        </Text>
      ) : null}
      {action && (
        <Pressable
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          disabled={action.isDisabled}
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text
            variant="overline"
            color={action.isDisabled ? 'textSecondary' : 'primary'}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    marginRight: -spacing.sm,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
