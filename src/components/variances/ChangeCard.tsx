import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Variance } from '../../api/services/variances';
import { spacing } from '../../constants/theme';
import { Amount } from '../common/Amount';
import { AmountRow } from '../common/AmountRow';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Text } from '../common/Text';
import { ChangePercent } from './ChangePercent';

/** The change, over both figures with their ranges. */
export function ChangeCard({
  variance,
  currency,
}: {
  variance: Variance;
  currency: string;
}) {
  const { t } = useTranslation();
  const { category } = variance.glGroup;
  const subject =
    category === 'income' || category === 'expense' ? category : 'balance';
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="bodySmall" color="textSecondary">
          {t(`variances.changeTitles.${subject}`)}
        </Text>
        <Amount
          value={variance.change}
          currency={currency}
          variant="display"
          isSigned
        />
        <ChangePercent variance={variance} currency={currency} isProminent />
      </View>
      <Divider />
      <View>
        <AmountRow
          label={variance.comparison.currentLabel}
          value={variance.current}
          currency={currency}
        />
        <AmountRow
          label={variance.comparison.priorLabel}
          value={variance.prior}
          currency={currency}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
