import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { PullToRefresh } from './PullToRefresh';

interface ScreenContentProps {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** For content with more than one column. */
  maxWidth?: number;
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen: a centered column of cards and sections. */
export function ScreenContent({
  onRefresh,
  isRefreshing = false,
  maxWidth = MAX_CONTENT_WIDTH,
  ref,
  children,
}: PropsWithChildren<ScreenContentProps>) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
        )
      }
      contentContainerStyle={[
        styles.content,
        { maxWidth, paddingBottom: spacing.lg + insets.bottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
