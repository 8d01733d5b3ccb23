import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width, which stack at large font scales. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_BUTTON_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), button => (
        <View style={[styles.cell, { flexBasis }]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
