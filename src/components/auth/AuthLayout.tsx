import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, type TextVariant } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

interface AuthLayoutProps {
  icon: IconName;
  title: string;
  titleVariant?: TextVariant;
  subtitle: string;
  footer?: ReactNode;
}

const MAX_COLUMN_WIDTH = 440;
const EMBLEM_SIZE = 64;
/** Keeps the next field and the submit button above the keyboard, with the focused field. */
const KEYBOARD_CLEARANCE = 170;

/** An emblem and a title over one card: the layout of every screen outside the main app. */
export function AuthLayout({
  icon,
  title,
  titleVariant = 'headline',
  subtitle,
  footer,
  children,
}: PropsWithChildren<AuthLayoutProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useWindowClass().isCompact
    ? spacing.lg
    : spacing.xl;
  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top }}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal, paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.emblem}>
            <Icon name={icon} size={36} color="onPrimary" />
          </View>
          <Text role="heading" variant={titleVariant} align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center" style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
        <Card style={[styles.card, { paddingHorizontal }]}>{children}</Card>
        {footer}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    gap: spacing.xl,
    paddingTop: spacing.xl,
  },
  header: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  subtitle: { alignSelf: 'stretch' },
  card: { gap: spacing.lg, paddingVertical: spacing.xl },
}));
