import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The compact empty state of one section. A whole screen uses StateMessage. */
export function EmptySection({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={20} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
