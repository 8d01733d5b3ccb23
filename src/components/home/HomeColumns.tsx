import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsSplitLayout } from '../../navigation/useOpenDetail';

export const MAX_HOME_WIDTH = 1120;

/** Two columns of sections: side by side in a wide window, else one below the other. */
export function HomeColumns({
  first,
  second,
}: {
  first: ReactNode;
  second: ReactNode;
}) {
  const isSplit = useIsSplitLayout();
  const columnStyle = [styles.stack, isSplit && styles.column];
  return (
    <View style={[styles.stack, isSplit && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
