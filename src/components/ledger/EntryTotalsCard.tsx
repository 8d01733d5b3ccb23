import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LedgerEntryPage } from '../../api/services/ledgerEntries';
import { spacing } from '../../constants/theme';
import { formatMoney } from '../../utils/money';
import { Amount } from '../common/Amount';
import { AmountRow } from '../common/AmountRow';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

interface EntryTotalsCardProps {
  page: LedgerEntryPage;
}

/** The total of the entries, beside what the trial balance shows for their GL group. */
export function EntryTotalsCard({ page }: EntryTotalsCardProps) {
  const { t } = useTranslation();
  const { glGroup, currency, movement, entryCount, entryTotal, entryGap } =
    page;
  const isActivity =
    glGroup.category === 'income' || glGroup.category === 'expense';
  const gap = Big(entryGap ?? 0);
  return (
    <Card style={styles.card}>
      {entryCount > 0 && (
        <>
          <View>
            <Text variant="bodySmall" color="textSecondary">
              {t('ledger.total', { count: entryCount })}
            </Text>
            <Amount value={entryTotal} currency={currency} variant="display" />
          </View>
          <Divider />
        </>
      )}
      <View>
        <AmountRow
          label={t(isActivity ? 'ledger.activity' : 'ledger.movement')}
          value={movement}
          currency={currency}
        />
        {!isActivity && (
          <AmountRow
            label={t('ledger.closingBalance')}
            value={page.closingBalance}
            currency={currency}
          />
        )}
      </View>
      {entryCount > 0 && !gap.eq(0) && (
        <Notice
          tone="neutral"
          message={t('ledger.gap', {
            amount: formatMoney(gap.abs(), currency),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
