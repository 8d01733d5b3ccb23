import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import type { ReconciliationSummary } from '../../api/services/reconciliations';
import { spacing } from '../../constants/theme';
import type { ActiveScope } from '../../hooks/useActiveScope';
import type { QueryResult } from '../../hooks/useQuery';
import { useOpenDetail } from '../../navigation/useOpenDetail';
import {
  filterReconciliations,
  groupByCategory,
  searchReconciliations,
  type CategorySection,
  type ReconciliationFilter,
} from '../../utils/reconciliations';
import { ListControls, type SearchProps } from '../common/ListControls';
import { LoadingState } from '../common/LoadingState';
import { PullToRefresh } from '../common/PullToRefresh';
import { SectionHeader } from '../common/SectionHeader';
import { SkeletonBlock, SkeletonChips, SkeletonRows } from '../common/Skeleton';
import { StateMessage } from '../common/StateMessage';
import { ReconciliationRow } from './ReconciliationRow';
import { StatusFilter } from './StatusFilter';

interface ReconciliationListProps extends ActiveScope, SearchProps {
  queryResult: QueryResult<ReconciliationSummary[]>;
  selectedId: string | undefined;
  filter: ReconciliationFilter;
  onFilterChange: (filter: ReconciliationFilter) => void;
}

export function ReconciliationList({
  company,
  context,
  queryResult,
  selectedId,
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
}: ReconciliationListProps) {
  const { t } = useTranslation();
  const openDetail = useOpenDetail('Reconciliations');
  const listRef =
    useRef<SectionList<ReconciliationSummary, CategorySection>>(null);
  useScrollToTop(listRef);
  const { data: items, error, isRefreshing, refresh } = queryResult;
  const matches = useMemo(
    () => searchReconciliations(items ?? [], searchText ?? ''),
    [items, searchText],
  );
  const sections = useMemo(
    () => groupByCategory(filterReconciliations(matches, filter)),
    [matches, filter],
  );

  if (items === undefined) {
    return (
      <LoadingState error={error} onRetry={refresh}>
        <SkeletonChips />
        <SkeletonBlock width={64} />
        <SkeletonRows rowCount={7} />
      </LoadingState>
    );
  }

  const showAll = () => {
    onFilterChange('all');
    onSearchTextChange(null);
  };

  return (
    <>
      <ListControls
        searchLabel={t('reconciliations.searchLabel')}
        searchPlaceholder={t('reconciliations.searchPlaceholder')}
        searchText={searchText}
        onSearchTextChange={onSearchTextChange}
      >
        <StatusFilter
          items={matches}
          value={filter}
          onChange={onFilterChange}
        />
      </ListControls>
      <SectionList<ReconciliationSummary, CategorySection>
        // A new key resets the scroll position.
        key={JSON.stringify([context, filter])}
        ref={listRef}
        sections={sections}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={
          <PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />
        }
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={t(`reconciliations.categories.${section.key}`)}
            columnTitle={
              section === sections[0]
                ? t('reconciliation.difference')
                : undefined
            }
          />
        )}
        renderItem={({ item, index, section }) => (
          <ReconciliationRow
            item={item}
            currency={company.currency}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            isSelected={item.id === selectedId}
            onPress={openDetail}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon="filter-outline"
            title={t('reconciliations.noMatches.title')}
            message={t('reconciliations.noMatches.message')}
            action={{
              label: t('reconciliations.noMatches.action'),
              onPress: showAll,
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
