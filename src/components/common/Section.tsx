import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

/** A titled block inside <ScreenContent>. */
export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's touch target already provides most of the space above it.
  section: { marginTop: -spacing.sm },
});
