import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatMoney } from '../../utils/money';
import {
  getDifferenceState,
  type DifferenceState,
} from '../../utils/reconciliations';
import { Amount } from '../common/Amount';
import { AmountRow } from '../common/AmountRow';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { EditableRow } from '../common/EditableRow';
import { SkeletonBlock } from '../common/Skeleton';
import { StatusLine, type StatusLineTone } from '../common/StatusLine';
import { Text } from '../common/Text';
import { RemainderLine } from '../items/RemainderLine';
import { BalanceSheet } from './BalanceSheet';
import { StatusBadge } from './StatusBadge';
import type { DetailSectionProps } from './types';

const DIFFERENCE_TONES: Record<DifferenceState, StatusLineTone> = {
  unknown: 'neutral',
  zero: 'positive',
  explained: 'positive',
  unexplained: 'warning',
};

export function BalanceCard(props: DetailSectionProps) {
  const { reconciliation, currency } = props;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOffline = useAppSelector(selectIsOffline);
  const isEditable =
    reconciliation.allowedActions.includes('edit') && !isOffline;

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <Text variant="bodySmall" color="textSecondary">
            {t('reconciliation.difference')}
          </Text>
          <StatusBadge status={reconciliation.status} />
        </View>
        <Amount
          value={reconciliation.difference}
          currency={currency}
          variant="display"
        />
        <DifferenceLine {...props} />
      </View>
      <Divider />
      <View>
        <AmountRow
          label={t('reconciliation.ledgerBalance')}
          value={reconciliation.ledgerBalance}
          currency={currency}
        />
        {isEditable ? (
          <EditableBalanceRow
            value={reconciliation.supportingBalance}
            currency={currency}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <AmountRow
            label={t('reconciliation.supportingBalance')}
            value={reconciliation.supportingBalance}
            currency={currency}
          />
        )}
      </View>
      <BalanceSheet
        {...props}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

function DifferenceLine({ reconciliation, currency }: DetailSectionProps) {
  const { t } = useTranslation();
  const { reconcilingItems, unexplainedAmount } = reconciliation;
  if (reconcilingItems.length > 0 && unexplainedAmount !== null) {
    return (
      <RemainderLine
        unexplainedAmount={unexplainedAmount}
        itemCount={reconcilingItems.length}
        currency={currency}
      />
    );
  }
  const state = getDifferenceState(reconciliation);
  return (
    <StatusLine
      tone={DIFFERENCE_TONES[state]}
      text={t(`reconciliation.differenceStates.${state}`)}
    />
  );
}

interface EditableBalanceRowProps {
  value: string | null;
  currency: string;
  onPress: () => void;
}

function EditableBalanceRow({
  value,
  currency,
  onPress,
}: EditableBalanceRowProps) {
  const { t } = useTranslation();
  const label =
    value === null
      ? t('reconciliation.balance.addLabel')
      : t('reconciliation.balance.editLabel', {
          amount: formatMoney(value, currency),
        });
  return (
    <EditableRow
      label={t('reconciliation.supportingBalance')}
      accessibilityLabel={label}
      icon="pencil-outline"
      onPress={onPress}
    >
      {value === null ? (
        <Text variant="label" color="primary">
          {t('reconciliation.balance.add')}
        </Text>
      ) : (
        <Amount
          value={value}
          currency={currency}
          variant="label"
          color="primary"
        />
      )}
    </EditableRow>
  );
}

export function BalanceCardSkeleton() {
  return (
    <Card style={styles.card}>
      <SkeletonBlock width={72} />
      <SkeletonBlock width="60%" height={32} />
      <Divider />
      <SkeletonBlock />
      <SkeletonBlock />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    // A badge that does not fit moves above the label, which stays next to its amount.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
