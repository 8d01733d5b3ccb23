import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radii, spacing, type ColorName } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import type { ToastKind } from '../../utils/toast';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TOAST_ICONS: Record<ToastKind, { name: IconName; color: ColorName }> = {
  success: { name: 'check-circle', color: 'positive' },
  error: { name: 'alert-circle', color: 'negative' },
  info: { name: 'information', color: 'primary' },
};

function ToastMessage({ kind, text }: { kind: ToastKind; text?: string }) {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View accessible role="alert" style={styles.toast}>
      <Icon {...TOAST_ICONS[kind]} size={20} />
      <Text variant="label" style={styles.text}>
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

// Keeps the header's back button and context switcher reachable under a toast.
const HEADER_CLEARANCE = 68;

/** Displays the messages of `showToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastConfig} topOffset={insets.top + HEADER_CLEARANCE} />
  );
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
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px rgba(15, 19, 28, 0.22)',
  },
  text: { flexShrink: 1 },
}));
