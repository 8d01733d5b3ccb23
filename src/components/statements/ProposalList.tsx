import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  ReconcilingItem,
  StatementMatch,
  StatementProposal,
} from '../../api/services/matching';
import { spacing } from '../../constants/theme';
import { groupItems } from '../../utils/reconcilingItems';
import { EmptySection } from '../common/EmptySection';
import {
  GroupedList,
  type ListGroup,
  type RefreshProps,
} from '../common/GroupedList';
import { SegmentedControl } from '../common/SegmentedControl';
import { ItemRow } from '../items/ItemRow';
import { MatchRow } from './MatchRow';

interface ProposalListProps extends RefreshProps {
  proposal: StatementProposal;
  currency: string;
  header: ReactElement;
}

// The weakest evidence comes first, because those matches are the ones worth checking.
const MATCH_GROUP_KEYS = [
  'combination',
  'amount_and_date',
  'party_and_date',
  'reference',
  'reversal',
] as const;

function getGroupKey({ rule, statementLines }: StatementMatch) {
  return statementLines.length === 0 ? 'reversal' : rule;
}

/** The proposal's reconciling items or its matches, below `header`. */
export function ProposalList({
  proposal,
  currency,
  header,
  ...refreshProps
}: ProposalListProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'items' | 'matches'>('items');
  const { items, clearedItems, matches } = proposal;

  const groups: ListGroup<ReconcilingItem | StatementMatch>[] =
    tab === 'items'
      ? groupItems(items, clearedItems)
      : MATCH_GROUP_KEYS.map(key => ({
          key,
          title: t(`statement.rules.${key}`),
          data: matches.filter(match => getGroupKey(match) === key),
        })).filter(({ data }) => data.length > 0);

  // A blocked proposal has no items, which does not mean that nothing is open.
  const emptyItemsMessage = proposal.canApply
    ? t('statement.noItems')
    : t('statement.itemsUnknown');

  return (
    <GroupedList
      {...refreshProps}
      groups={groups}
      header={
        <View style={styles.header}>
          {header}
          <SegmentedControl
            label={t('statement.listLabel')}
            options={[
              {
                value: 'items',
                label: t('statement.itemsTab', { count: items.length }),
              },
              {
                value: 'matches',
                label: t('statement.matchesTab', { count: matches.length }),
              },
            ]}
            value={tab}
            onChange={setTab}
          />
        </View>
      }
      renderRow={(row, groupKey) =>
        'rule' in row ? (
          <MatchRow match={row} currency={currency} />
        ) : (
          <ItemRow
            item={row}
            currency={currency}
            isCleared={groupKey === 'cleared'}
          />
        )
      }
      emptyState={
        <EmptySection
          icon="format-list-checks"
          message={
            tab === 'items' ? emptyItemsMessage : t('statement.noMatches')
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
