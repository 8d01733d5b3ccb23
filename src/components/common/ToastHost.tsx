import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MAX_BAR_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import type { ToastKind } from '../../utils/toast';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TOAST_ICONS: Record<ToastKind, IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
};

function ToastMessage({ kind, text }: { kind: ToastKind; text?: string }) {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View
      accessible
      role="alert"
      style={[styles.toast, kind === 'error' && styles.error]}
    >
      <Icon name={TOAST_ICONS[kind]} size={20} color="onPrimary" />
      <Text
        variant="label"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

// The library only moves a hidden toast off screen, where screen readers would still find it.
function createRenderer(kind: ToastKind): ToastConfig[string] {
  return ({ isVisible, text1 }) =>
    isVisible && <ToastMessage kind={kind} text={text1} />;
}

const toastConfig: Record<ToastKind, ToastConfig[string]> = {
  success: createRenderer('success'),
  error: createRenderer('error'),
  info: createRenderer('info'),
};

/** Displays the messages of `showToast` over the header, where they hide no figure. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    // The header's buttons stay usable under it.
    pointerEvents: 'none',
    boxShadow: '0 6px 20px rgba(15, 19, 28, 0.22)',
  },
  error: { backgroundColor: colors.negative },
  text: { flexShrink: 1 },
}));
