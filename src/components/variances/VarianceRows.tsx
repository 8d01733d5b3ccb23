import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { VarianceList } from '../../api/services/variances';
import { spacing } from '../../constants/theme';
import { searchVariances } from '../../utils/variances';
import { PullToRefresh } from '../common/PullToRefresh';
import { RowGroupItem } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { StateMessage } from '../common/StateMessage';
import { MissingPeriodsNotice } from './MissingPeriodsNotice';
import { TopChangesCard } from './TopChangesCard';
import { VarianceRow } from './VarianceRow';

interface VarianceRowsProps {
  variances: VarianceList;
  currency: string;
  searchText: string;
  selectedKey: string | undefined;
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpen: (varianceKey: string) => void;
  onClearSearch: () => void;
}

/** The chart and all GL groups, or only the matching groups during a search. */
export function VarianceRows({
  variances,
  currency,
  searchText,
  selectedKey,
  isRefreshing,
  onRefresh,
  onOpen,
  onClearSearch,
}: VarianceRowsProps) {
  const { t } = useTranslation();
  const items = useMemo(
    () => searchVariances(variances.items, searchText),
    [variances, searchText],
  );
  const isSearching = searchText.trim() !== '';

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.varianceKey}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      ListHeaderComponent={
        <>
          {!isSearching && (
            <View style={styles.summary}>
              <MissingPeriodsNotice variances={variances} />
              <TopChangesCard
                variances={variances}
                currency={currency}
                selectedKey={selectedKey}
                onPressBar={onOpen}
              />
            </View>
          )}
          {items.length > 0 && (
            <SectionHeader
              title={t(
                isSearching
                  ? 'variances.matchingGroups'
                  : 'variances.allGroups',
              )}
              columnTitle={t('variances.changeColumn')}
            />
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          <VarianceRow
            item={item}
            currency={currency}
            isSelected={item.varianceKey === selectedKey}
            onPress={onOpen}
          />
        </RowGroupItem>
      )}
      ListEmptyComponent={
        isSearching ? (
          <StateMessage
            icon="magnify"
            title={t('variances.noMatches.title')}
            message={t('variances.noMatches.message')}
            action={{
              label: t('variances.noMatches.action'),
              onPress: onClearSearch,
            }}
          />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  summary: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
