import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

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

/** Returns the largest heading variant in which `scaledLength` characters fit a card at 320 dp. */
function selectDisplayVariant(scaledLength: number): TextVariant {
  if (scaledLength <= 15) {
    return 'display';
  }
  return scaledLength <= 20 ? 'headline' : 'title';
}

/** Stays on one line, and reduces its font size when the line is too narrow. */
export function Amount({
  value,
  currency,
  variant = 'bodyStrong',
  color,
  ...format
}: AmountProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const text = value === null ? '—' : formatMoney(value, currency, format);
  return (
    <Text
      aria-label={value === null ? t('common.notSet') : undefined}
      variant={
        variant === 'display'
          ? selectDisplayVariant(text.length * fontScale)
          : variant
      }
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
