import type { StackScreenProps } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/common/Button';
import { DetailHeader } from '../components/common/DetailHeader';
import { LoadingState } from '../components/common/LoadingState';
import { Notice } from '../components/common/Notice';
import { PullToRefresh } from '../components/common/PullToRefresh';
import { RowGroupItem } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { SkeletonRows } from '../components/common/Skeleton';
import { StateMessage } from '../components/common/StateMessage';
import { EntryRow } from '../components/ledger/EntryRow';
import { EntryTotalsCard } from '../components/ledger/EntryTotalsCard';
import { useLedgerEntries } from '../components/ledger/useLedgerEntries';
import { BalanceCardSkeleton } from '../components/reconciliations/BalanceCard';
import { MAX_CONTENT_WIDTH, spacing } from '../constants/theme';
import type { MainStackParamList } from '../navigation/types';
import { joinDetails } from '../utils/text';

export function LedgerEntriesScreen({
  route,
  navigation,
}: StackScreenProps<MainStackParamList, 'LedgerEntries'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { title, filter, selectableRanges, ...range } = route.params;
  const ledger = useLedgerEntries({ ...range, ...filter });
  const { data: page, entries, nextPageError } = ledger;
  const screenTitle = title ?? page?.glGroup.name ?? t('ledger.title');

  const selectRange = (lastMonth: string) => {
    const firstMonth = selectableRanges?.find(
      option => option.lastMonth === lastMonth,
    )?.firstMonth;
    navigation.setParams({ firstMonth, lastMonth });
  };

  return (
    <Screen>
      <DetailHeader
        title={screenTitle}
        subtitle={
          page &&
          joinDetails(
            page.rangeLabel,
            title ? page.glGroup.name : page.glGroup.code,
          )
        }
        onBack={navigation.goBack}
      />
      {selectableRanges && (
        <View style={[styles.column, styles.controls]}>
          <SegmentedControl
            label={t('ledger.rangeLabel')}
            options={selectableRanges.map(({ label, lastMonth }) => ({
              label,
              value: lastMonth,
            }))}
            value={range.lastMonth}
            onChange={selectRange}
          />
        </View>
      )}
      {page === undefined ? (
        <LoadingState error={ledger.error} onRetry={ledger.refresh}>
          <BalanceCardSkeleton />
          <SkeletonRows rowCount={6} />
        </LoadingState>
      ) : (
        <FlatList
          // A new key resets the scroll position.
          key={range.lastMonth}
          data={entries}
          keyExtractor={entry => String(entry.id)}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: spacing.lg + insets.bottom },
          ]}
          refreshControl={
            <PullToRefresh
              refreshing={ledger.isRefreshing}
              onRefresh={ledger.refresh}
            />
          }
          // After a failure only the button loads, so that scrolling does not repeat the request.
          onEndReached={nextPageError ? undefined : ledger.loadNextPage}
          ListHeaderComponent={
            <>
              <EntryTotalsCard page={page} />
              {entries.length > 0 && (
                <SectionHeader
                  title={t('ledger.listTitle')}
                  columnTitle={t('ledger.amountColumn')}
                />
              )}
            </>
          }
          renderItem={({ item, index }) => (
            <RowGroupItem
              isFirst={index === 0}
              isLast={index === entries.length - 1}
            >
              <EntryRow
                entry={item}
                currency={page.currency}
                screenTitle={screenTitle}
                groupName={page.glGroup.name}
              />
            </RowGroupItem>
          )}
          ListEmptyComponent={
            <StateMessage
              icon="book-open-outline"
              title={t('ledger.empty.title', { range: page.rangeLabel })}
              message={
                filter
                  ? t('ledger.empty.filtered', { name: screenTitle })
                  : t('ledger.empty.unfiltered')
              }
            />
          }
          ListFooterComponent={
            ledger.hasNextPage ? (
              <View style={styles.footer}>
                {nextPageError && (
                  <Notice tone="negative" message={nextPageError.message} />
                )}
                <Button
                  variant="text"
                  label={t(nextPageError ? 'common.retry' : 'ledger.loadMore')}
                  isBusy={ledger.isLoadingNextPage}
                  onPress={ledger.loadNextPage}
                />
              </View>
            ) : undefined
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
  },
  controls: { paddingTop: spacing.md },
  content: { flexGrow: 1, paddingTop: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
