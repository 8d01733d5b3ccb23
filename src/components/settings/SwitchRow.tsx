import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description: string;
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 20;
const TIMING = { duration: 150 };

/** A row that is one switch. It moves only when `isOn` changes, so a change can await confirmation. */
export function SwitchRow({
  icon,
  title,
  description,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          color={isDisabled ? 'textSecondary' : 'text'}
        >
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          isDisabled && styles.trackDisabled,
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: 2 },
  track: {
    padding: spacing.xs,
    paddingRight: spacing.xs + THUMB_TRAVEL,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  trackDisabled: { backgroundColor: colors.border },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.onPrimary,
  },
}));
