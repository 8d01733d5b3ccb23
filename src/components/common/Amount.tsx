import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ColorName, TextVariant } from '../../constants/theme';
import { formatMoney, type MoneyFormat } from '../../utils/money';
import { Text } from './Text';

interface AmountProps extends MoneyFormat {
  /** A decimal string. Null is shown as a dash, never as zero. */
  value: string | null;
  currency: string;
  variant?: TextVariant;
  color?: ColorName;
}

// The longest text that fits a card on a 320 dp screen in the `display` variant.
const MAX_DISPLAY_LENGTH = 15;

/** Stays on one line, and reduces its font size when the line is too narrow. */
export function Amount({
  value,
  currency,
  variant = 'bodyStrong',
  color,
  ...format
}: AmountProps) {
  const { t } = useTranslation();
  const text = value === null ? '—' : formatMoney(value, currency, format);
  const isTooLong = variant === 'display' && text.length > MAX_DISPLAY_LENGTH;
  return (
    <Text
      aria-label={value === null ? t('common.notSet') : undefined}
      variant={isTooLong ? 'headline' : variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.amount}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
