import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { PullToRefresh } from './PullToRefresh';
import { RowGroupItem } from './RowGroup';
import { SectionHeader } from './SectionHeader';

export interface ListGroup<Row> {
  key: string;
  title: string;
  data: Row[];
}

export interface RefreshProps {
  onRefresh: () => void;
  isRefreshing: boolean;
}

interface GroupedListProps<Row> extends RefreshProps {
  groups: ListGroup<Row>[];
  renderRow: (row: Row, groupKey: string) => ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
}

/** The virtualized body of a screen: `header`, then a titled card of rows for each group. */
export function GroupedList<Row>({
  groups,
  renderRow,
  header,
  emptyState,
  onRefresh,
  isRefreshing,
}: GroupedListProps<Row>) {
  const insets = useSafeAreaInsets();
  return (
    <SectionList<Row, ListGroup<Row>>
      sections={groups}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.lg + insets.bottom },
      ]}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} />
      )}
      renderItem={({ item, index, section }) => (
        <RowGroupItem
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        >
          {renderRow(item, section.key)}
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  emptyState: { paddingTop: spacing.md },
});
