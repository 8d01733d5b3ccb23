import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button } from '../common/Button';

/** A text button at the bottom of AuthLayout's card. */
export function CardLink(
  props: Omit<ComponentProps<typeof Button>, 'variant'>,
) {
  return (
    <View style={styles.link}>
      <Button {...props} variant="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already provides most of the space around its label.
  link: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
