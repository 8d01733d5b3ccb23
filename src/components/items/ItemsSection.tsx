import { t } from 'i18next';
import { useState } from 'react';

import { useMainNavigation } from '../../navigation/useMainNavigation';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatDate } from '../../utils/periods';
import {
  groupItems,
  sumItems,
  type ItemGroup,
} from '../../utils/reconcilingItems';
import { joinDetails } from '../../utils/text';
import { Amount } from '../common/Amount';
import { EmptySection } from '../common/EmptySection';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import type { DetailSectionProps } from '../reconciliations/types';
import { ItemSheet } from './ItemSheet';

function describeGroup({ key, data: items }: ItemGroup): string {
  const count = t('items.count', { count: items.length });
  if (key === 'cleared') {
    return count;
  }
  const [firstItem] = items;
  if (firstItem !== undefined && items.length === 1) {
    return joinDetails(
      firstItem.party || firstItem.description,
      formatDate(firstItem.date),
      firstItem.isCarriedForward ? t('items.carriedForward') : null,
    );
  }
  const maxAge = items.reduce((age, item) => Math.max(age, item.ageDays), 0);
  const carriedCount = items.filter(item => item.isCarriedForward).length;
  return joinDetails(
    count,
    t('items.maxAge', { count: maxAge }),
    carriedCount > 0 ? t('items.carriedCount', { count: carriedCount }) : null,
  );
}

/** One row for each kind of item. A row opens the full list. */
export function ItemsSection(props: DetailSectionProps) {
  const { id, allowedActions, reconcilingItems, clearedItems } =
    props.reconciliation;
  const navigation = useMainNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEditable = allowedActions.includes('edit');
  const groups = groupItems(reconcilingItems, clearedItems);
  const addAction = {
    label: t('items.add'),
    accessibilityLabel: t('items.addLabel'),
    isDisabled: isOffline,
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <Section
      title={t('items.title')}
      action={isEditable ? addAction : undefined}
    >
      {groups.length === 0 ? (
        <EmptySection
          icon="format-list-checks"
          message={t(isEditable ? 'items.emptyForMaker' : 'items.empty')}
        />
      ) : (
        <RowGroup>
          {groups.map(group => (
            <ListRow
              key={group.key}
              title={group.title}
              subtitle={describeGroup(group)}
              trailing={
                <Amount
                  value={sumItems(group.data)}
                  currency={props.currency}
                  variant="label"
                  color={group.key === 'cleared' ? 'textSecondary' : 'text'}
                />
              }
              onPress={() =>
                navigation.navigate('ReconcilingItems', {
                  reconciliationId: id,
                  groupKey: group.key,
                })
              }
            />
          ))}
        </RowGroup>
      )}
      <ItemSheet
        {...props}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
