import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  type ColorName,
} from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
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
import { Icon, type IconName } from '../common/Icon';
import { LabelValueRow } from '../common/LabelValueRow';
import { SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { BalanceSheet } from './BalanceSheet';
import { StatusBadge } from './StatusBadge';
import type { DetailSectionProps } from './types';

const DIFFERENCE_ICONS: Record<
  DifferenceState,
  { name: IconName; color: ColorName }
> = {
  unknown: { name: 'information-outline', color: 'textSecondary' },
  zero: { name: 'check', color: 'positive' },
  explained: { name: 'check', color: 'positive' },
  unexplained: { name: 'alert-outline', color: 'warning' },
};

export function BalanceCard({ reconciliation, currency }: DetailSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOffline = useAppSelector(selectIsOffline);
  const isEditable =
    reconciliation.allowedActions.includes('edit') && !isOffline;
  const differenceState = getDifferenceState(reconciliation);
  const differenceIcon = DIFFERENCE_ICONS[differenceState];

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
        <View style={styles.stateRow}>
          <Icon {...differenceIcon} size={18} />
          <Text
            variant="label"
            color={differenceIcon.color}
            style={styles.stateText}
          >
            {t(`reconciliation.differenceStates.${differenceState}`)}
          </Text>
        </View>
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
        reconciliation={reconciliation}
        currency={currency}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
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
  const styles = useStyles();
  const label =
    value === null
      ? t('reconciliation.balance.addLabel')
      : t('reconciliation.balance.editLabel', {
          amount: formatMoney(value, currency),
        });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.editableRow, pressed && styles.pressed]}
    >
      <LabelValueRow label={t('reconciliation.supportingBalance')}>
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
        <Icon name="pencil-outline" size={16} color="primary" />
      </LabelValueRow>
    </Pressable>
  );
}

export function BalanceCardSkeleton() {
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stateText: { flex: 1 },
  // The negative margin enlarges the touch target without moving the row.
  editableRow: {
    minHeight: MIN_TOUCH_TARGET,
    margin: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
