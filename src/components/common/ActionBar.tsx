import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  spacing,
} from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';
import { Text } from './Text';

interface ActionBarProps {
  /** Says why the buttons are disabled or absent. */
  hint?: string;
  /** Why the last action failed. */
  error?: string;
}

/** The main actions of a screen, fixed below its content. */
export function ActionBar({
  hint,
  error,
  children,
}: PropsWithChildren<ActionBarProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingTop = useWindowClass().isShort ? spacing.xs : spacing.md;
  const paddingBottom = paddingTop + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <View style={[styles.bar, { paddingTop, paddingBottom }]}>
      <View style={styles.column}>
        {error ? <Notice tone="negative" message={error} /> : null}
        {hint ? (
          <Text
            variant="bodySmall"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {hint}
          </Text>
        ) : null}
        {children && <ButtonRow>{children}</ButtonRow>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
