import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VarianceSummary } from '../../api/services/variances';
import { formatPercent, isZeroAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { describeEffect, getEffectColor } from '../../utils/variances';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface ChangePercentProps {
  variance: VarianceSummary;
  currency: string;
  /** Larger, and with "Favourable" or "Unfavourable" written out. */
  isProminent?: boolean;
}

/** The direction and percentage of a change: "new" for a prior amount of zero. */
export function ChangePercent({
  variance,
  currency,
  isProminent = false,
}: ChangePercentProps) {
  const { t } = useTranslation();
  const { change, changePct } = variance;
  const variant = isProminent ? 'label' : 'captionStrong';
  if (change === null || isZeroAmount(change)) {
    return (
      <Text variant={variant} color="textSecondary">
        {t(
          change === null
            ? 'variances.percent.missing'
            : 'variances.percent.none',
        )}
      </Text>
    );
  }

  const direction = Big(change).gt(0) ? 'up' : 'down';
  const color = getEffectColor(variance) ?? 'textSecondary';
  const effect = describeEffect(variance);
  const percent =
    changePct === null
      ? t('variances.percent.new')
      : formatPercent(Big(changePct).abs(), currency);
  const spokenPercent =
    changePct === null
      ? percent
      : t(`variances.percent.${direction}`, { percent });
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon
          name={`menu-${direction}`}
          size={isProminent ? 28 : 24}
          color={color}
        />
      </View>
      <Text
        aria-label={joinDetails(spokenPercent, effect)}
        variant={variant}
        color={color}
        style={styles.text}
      >
        {joinDetails(percent, isProminent ? effect : undefined)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The glyph fills less than half of its box.
  icon: { marginVertical: -6, marginLeft: -7, marginRight: -3 },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
