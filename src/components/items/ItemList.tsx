import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReconcilingItem } from '../../api/services/matching';
import { spacing } from '../../constants/theme';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import {
  groupItems,
  sumItems,
  type ItemGroup,
} from '../../utils/reconcilingItems';
import { ActionBar } from '../common/ActionBar';
import { AmountRow } from '../common/AmountRow';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { EmptySection } from '../common/EmptySection';
import { GroupedList, type RefreshProps } from '../common/GroupedList';
import type { DetailSectionProps } from '../reconciliations/types';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { RemoveItemSheet } from './RemoveItemSheet';

interface ItemListProps extends DetailSectionProps, RefreshProps {
  firstGroupKey: ItemGroup['key'];
}

/** Every item of a reconciliation, starting with the group that the user opened. */
export function ItemList({
  firstGroupKey,
  onRefresh,
  isRefreshing,
  ...props
}: ItemListProps) {
  const { t } = useTranslation();
  const { reconciliation, currency } = props;
  const isOffline = useAppSelector(selectIsOffline);
  const [openSheet, setOpenSheet] = useState<'add' | 'edit' | 'remove' | null>(
    null,
  );
  // It outlasts `openSheet`, because a sheet shows it while it closes.
  const [selectedItem, setSelectedItem] = useState<ReconcilingItem>();
  const isEditable = reconciliation.allowedActions.includes('edit');
  const groups = groupItems(
    reconciliation.reconcilingItems,
    reconciliation.clearedItems,
  );
  const closeSheet = () => setOpenSheet(null);

  const renderRow = (item: ReconcilingItem, groupKey: string) => {
    const isCleared = groupKey === 'cleared';
    const editItem = () => {
      setSelectedItem(item);
      setOpenSheet('edit');
    };
    return (
      <ItemRow
        item={item}
        currency={currency}
        isCleared={isCleared}
        onPress={isEditable && !isCleared ? editItem : undefined}
      />
    );
  };

  return (
    <>
      <GroupedList
        groups={[
          ...groups.filter(({ key }) => key === firstGroupKey),
          ...groups.filter(({ key }) => key !== firstGroupKey),
        ]}
        renderRow={renderRow}
        onRefresh={onRefresh}
        isRefreshing={isRefreshing}
        header={<ItemTotalsCard {...props} />}
        emptyState={
          <EmptySection icon="format-list-checks" message={t('items.empty')} />
        }
      />
      {isEditable && (
        <ActionBar hint={isOffline ? t('common.offlineReadOnly') : undefined}>
          <Button
            label={t('items.form.addTitle')}
            icon="plus"
            isDisabled={isOffline}
            onPress={() => setOpenSheet('add')}
          />
        </ActionBar>
      )}
      <ItemSheet {...props} isOpen={openSheet === 'add'} onClose={closeSheet} />
      {selectedItem && (
        <>
          <ItemSheet
            {...props}
            item={selectedItem}
            isOpen={openSheet === 'edit'}
            onClose={closeSheet}
            onRemove={() => setOpenSheet('remove')}
          />
          <RemoveItemSheet
            {...props}
            item={selectedItem}
            isOpen={openSheet === 'remove'}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
}

function ItemTotalsCard({ reconciliation, currency }: DetailSectionProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View>
        <AmountRow
          label={t('reconciliation.difference')}
          value={reconciliation.difference}
          currency={currency}
        />
        <AmountRow
          label={t('items.total')}
          value={sumItems(reconciliation.reconcilingItems)}
          currency={currency}
        />
      </View>
      <Divider />
      <AmountRow
        label={t('items.unexplained')}
        value={reconciliation.unexplainedAmount}
        currency={currency}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
