import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Direction, StatementProposal } from '../../api/services/matching';
import { spacing } from '../../constants/theme';
import { isZeroAmount } from '../../utils/money';
import { Amount } from '../common/Amount';
import { AmountRow } from '../common/AmountRow';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { EditableRow } from '../common/EditableRow';
import { LabelValueRow } from '../common/LabelValueRow';
import { Text } from '../common/Text';
import { RemainderLine } from '../items/RemainderLine';

interface ProposalCardProps {
  proposal: StatementProposal;
  currency: string;
  isApplied: boolean;
  /** Undefined when the user cannot reverse the direction. */
  onDirectionChange?: (direction: Direction) => void;
}

export function ProposalCard(props: ProposalCardProps) {
  const { t } = useTranslation();
  const { proposal, currency, isApplied } = props;
  const { unexplainedAmount, openingGap } = proposal;
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <Text variant="bodySmall" color="textSecondary">
            {t('statement.closingBalance')}
          </Text>
          {isApplied ? (
            <Badge
              tone="positive"
              icon="check-circle-outline"
              label={t('statement.appliedBadge')}
            />
          ) : (
            <Badge
              tone="info"
              icon="creation-outline"
              label={t('statement.proposedBadge')}
            />
          )}
        </View>
        <Amount
          value={proposal.closingBalance}
          currency={currency}
          variant="display"
        />
        <Text variant="bodySmall" color="textSecondary">
          {t('statement.matchedLines', {
            matched: proposal.matchedLineCount,
            count: proposal.lineCount,
          })}
        </Text>
      </View>
      <Divider />
      <View>
        <AmountRow
          label={
            proposal.scopeKind === 'group'
              ? t('reconciliation.ledgerBalance')
              : t('statement.scopeBalance', { name: proposal.scopeName })
          }
          value={proposal.ledgerBalance}
          currency={currency}
        />
        <AmountRow
          label={t('reconciliation.difference')}
          value={proposal.difference}
          currency={currency}
        />
        {openingGap !== null && !isZeroAmount(openingGap) && (
          <AmountRow
            label={t('statement.openingGap')}
            value={openingGap}
            currency={currency}
          />
        )}
        <DirectionRow {...props} />
      </View>
      {unexplainedAmount !== null && (
        <RemainderLine
          unexplainedAmount={unexplainedAmount}
          itemCount={proposal.items.length}
          currency={currency}
        />
      )}
    </Card>
  );
}

function DirectionRow({ proposal, onDirectionChange }: ProposalCardProps) {
  const { t } = useTranslation();
  const direction = t(`statement.directions.${proposal.direction}`);
  if (onDirectionChange === undefined) {
    return (
      <LabelValueRow label={t('statement.signs')}>
        <Text variant="label">{direction}</Text>
      </LabelValueRow>
    );
  }
  return (
    <EditableRow
      label={t('statement.signs')}
      accessibilityLabel={t('statement.reverseLabel', { direction })}
      icon="swap-vertical"
      onPress={() =>
        onDirectionChange(
          proposal.direction === 'reversed' ? 'as_printed' : 'reversed',
        )
      }
    >
      <Text variant="label" color="primary">
        {direction}
      </Text>
    </EditableRow>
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
