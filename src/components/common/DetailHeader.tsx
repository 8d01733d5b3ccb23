import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET,
  spacing,
} from '../../constants/theme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  /** Omitted beside a list, where the header is a plain heading without a back button. */
  onBack?: () => void;
  /** An IconButton. */
  action?: ReactNode;
}

export function DetailHeader({
  title,
  subtitle,
  onBack,
  action,
}: DetailHeaderProps) {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const textProps = {
    align: onBack && ('center' as const),
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };
  const heading = (
    <View style={styles.heading}>
      <Text
        {...textProps}
        role="heading"
        variant="title"
        numberOfLines={isShort ? 1 : 2}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          {...textProps}
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  if (!onBack) {
    return (
      <View style={[styles.paneHeader, isShort && styles.shortPaneHeader]}>
        {heading}
        {action}
      </View>
    );
  }
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      {heading}
      <View style={styles.action}>{action}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  action: { minWidth: MIN_TOUCH_TARGET },
  paneHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  shortPaneHeader: { paddingTop: spacing.xs, paddingBottom: 0 },
});
