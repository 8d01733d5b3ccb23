import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { OfflineBanner } from '../connectivity/OfflineBanner';

/** The bar at the top of a screen, extended to the window's edges, and the Offline banner below it. */
export function HeaderBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const verticalPadding = useWindowClass().isShort ? 0 : spacing.sm;
  // The negative margins undo the side padding of <Screen>.
  const edgeStyle = { marginLeft: -insets.left, marginRight: -insets.right };
  const paddingStyle = {
    paddingTop: insets.top + verticalPadding,
    paddingBottom: verticalPadding,
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right + spacing.sm,
  };
  return (
    <View style={edgeStyle}>
      <View style={[styles.bar, paddingStyle]}>{children}</View>
      <OfflineBanner />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
