import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../../constants/theme';
import { useActiveScope, type ActiveScope } from '../../hooks/useActiveScope';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatFiscalYear, formatPeriod } from '../../utils/periods';
import { HeaderBar } from '../common/HeaderBar';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ContextSheet } from './ContextSheet';

/** The header of a main screen. Its title opens the context switcher. `action` is an IconButton. */
export function ContextHeader({ action }: { action?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scope = useActiveScope();
  return (
    <HeaderBar>
      <View style={styles.titleArea}>
        {scope ? (
          <ContextSwitcher {...scope} />
        ) : (
          <Text
            variant="title"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.appName}
          >
            {t('context.appName')}
          </Text>
        )}
      </View>
      {scope && action}
    </HeaderBar>
  );
}

function ContextSwitcher({ company, context }: ActiveScope) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const period = t('context.period', {
    month: formatPeriod(context, company.fiscalYearStartMonth),
    fiscalYear: formatFiscalYear(
      context.fiscalYear,
      company.fiscalYearStartMonth,
    ),
  });
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('context.switcherLabel', {
          company: company.name,
          period,
        })}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.switcher, pressed && styles.pressed]}
      >
        <View style={styles.companyRow}>
          <Text {...textProps} variant="title" style={styles.companyName}>
            {company.name}
          </Text>
          <Icon name="chevron-down" size={22} />
        </View>
        <Text {...textProps} variant="bodySmall" color="textSecondary">
          {period}
        </Text>
      </Pressable>
      <ContextSheet
        company={company}
        context={context}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titleArea: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  appName: { paddingHorizontal: spacing.sm },
  switcher: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  companyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  companyName: { flexShrink: 1 },
}));
