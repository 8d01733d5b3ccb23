import { StyleSheet, Switch, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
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

/** Unlike ListRow, it never truncates `description`, which explains a disabled switch. */
export function SwitchRow({
  icon,
  title,
  description,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <Switch
        aria-label={title}
        value={isOn}
        disabled={isDisabled}
        hitSlop={spacing.md}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.surface}
        ios_backgroundColor={colors.inputBorder}
        onValueChange={value => onChange(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
