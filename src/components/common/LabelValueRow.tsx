import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from './Text';

/** The value wraps below the label when both do not fit on one line. */
export function LabelValueRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.row}>
      <Text variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
