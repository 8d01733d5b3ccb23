import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  PanResponder,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { IconButton } from './IconButton';
import { SHEET_ANIMATION_MS, useSheetVisibility } from './SheetProvider';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called by the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** Stays below the scrolling content and above the keyboard. In a short window, it scrolls too. */
  footer?: ReactNode;
}

const MAX_SHEET_WIDTH = 560;
const DISMISS_DISTANCE = 80;
// Reanimated skips a timing animation when the system's reduced motion setting is on.
const TIMING = {
  duration: SHEET_ANIMATION_MS,
  easing: Easing.out(Easing.cubic),
};

/** `children` are mounted only while the sheet is visible. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const isVisible = useSheetVisibility(props.isOpen);
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

function SheetPanel({
  isOpen,
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // A rotated phone's keyboard leaves no room for both a field and a fixed footer.
  const { isShort } = useWindowClass();
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : windowHeight, TIMING));
  }, [isOpen, offset, windowHeight]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.set(Math.max(dy, 0)),
        onPanResponderEnd: (_event, { dy }) => {
          offset.set(withTiming(0, TIMING));
          if (dy > DISMISS_DISTANCE) {
            onClose();
          }
        },
      }),
    [offset, onClose],
  );

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / windowHeight,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  const footerView = footer && <View style={styles.footer}>{footer}</View>;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.container,
        {
          paddingTop: insets.top + spacing.lg,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { paddingBottom: insets.bottom + spacing.lg },
          !isOpen && styles.closingPanel,
          panelStyle,
        ]}
      >
        <View {...dragResponder.panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <View style={styles.content}>{children}</View>
          {isShort && footerView}
        </ScrollView>
        {!isShort && footerView}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  fill: { flex: 1 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  closingPanel: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
