import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type StatusLineTone = 'neutral' | 'positive' | 'warning';

const APPEARANCES: Record<
  StatusLineTone,
  { name: IconName; color: ColorName }
> = {
  neutral: { name: 'information-outline', color: 'textSecondary' },
  positive: { name: 'check', color: 'positive' },
  warning: { name: 'alert-outline', color: 'warning' },
};

/** The verdict below a card's main figure. */
export function StatusLine({
  tone,
  text,
}: {
  tone: StatusLineTone;
  text: string;
}) {
  const appearance = APPEARANCES[tone];
  return (
    <View style={styles.row}>
      <Icon {...appearance} size={18} />
      <Text variant="label" color={appearance.color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
