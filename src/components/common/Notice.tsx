import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  negative: 'alert-circle-outline',
  positive: 'check-circle-outline',
};

/** An inline message. Screen readers announce the `negative` and `warning` tones. */
export function Notice({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
}: NoticeProps) {
  const { colors } = useTheme();
  const isAlert = tone === 'negative' || tone === 'warning';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Icon name={icon} size={20} color={`${tone}Text`} />
      <View style={styles.text}>
        {title ? (
          <Text variant="label" color={`${tone}Text`}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodySmall" color={`${tone}Text`}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
});
