import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { useWindowClass } from '../hooks/useWindowClass';

const TAB_ICONS = {
  Home: { focused: 'home-variant', unfocused: 'home-variant-outline' },
  Reconciliations: {
    focused: 'clipboard-check',
    unfocused: 'clipboard-check-outline',
  },
  Variances: { focused: 'chart-box', unfocused: 'chart-box-outline' },
  Assistant: { focused: 'message-text', unfocused: 'message-text-outline' },
  Settings: { focused: 'cog', unfocused: 'cog-outline' },
} satisfies Record<string, { focused: IconName; unfocused: IconName }>;

// The five labels need this width at a font scale of 1.
const LABELS_WIDTH = 320;

/** Sizes each tab by its label. The library's equal widths truncate "Reconciliations" on phones. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const { width } = useWindowDimensions();
  const { isShort } = useWindowClass();
  const maxFontScale = Math.min(
    Math.max(width / LABELS_WIDTH, 1),
    MAX_BAR_FONT_SCALE,
  );
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      role="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, insetStyle]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'textSecondary';
        const selectTab = () => {
          // useScrollToTop listens for this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name, route.params);
        };
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isFocused}
            // On iOS, a long press shows the label at the user's text size.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            onPress={selectTab}
            style={({ pressed }) => [
              styles.tab,
              isShort && styles.inlineTab,
              pressed && styles.pressed,
            ]}
          >
            <Icon
              name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']}
              color={color}
            />
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  inlineTab: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
