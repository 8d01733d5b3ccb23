import { t } from 'i18next';
import { useState } from 'react';

import type { ReconciliationStatus } from '../../api/services/reconciliations';
import { useQuery } from '../../hooks/useQuery';
import { useOpenDetail } from '../../navigation/useOpenDetail';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { reconciliationListQuery } from '../../store/reconciliations/queries';
import { listWaitingAfter } from '../../utils/reconciliations';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ReturnSheet } from './ReturnSheet';
import { SignOffSheet } from './SignOffSheet';
import type { DetailSectionProps } from './types';

export function CheckerActions(props: DetailSectionProps) {
  const { allowedActions } = props.reconciliation;
  const isOffline = useAppSelector(selectIsOffline);
  const [openSheet, setOpenSheet] = useState<'approve' | 'return' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {allowedActions.length > 0 ? (
        <ActionBar hint={isOffline ? t('common.offlineReadOnly') : undefined}>
          {allowedActions.includes('return') && (
            <Button
              label={t('reconciliation.return.action')}
              variant="destructive"
              isDisabled={isOffline}
              onPress={() => setOpenSheet('return')}
            />
          )}
          {allowedActions.includes('approve') && (
            <Button
              label={t('reconciliation.approve.action')}
              isDisabled={isOffline}
              onPress={() => setOpenSheet('approve')}
            />
          )}
        </ActionBar>
      ) : (
        <NextReviewBar {...props} />
      )}
      <ReturnSheet
        {...props}
        isOpen={openSheet === 'return'}
        onClose={closeSheet}
      />
      <SignOffSheet
        {...props}
        action="approve"
        isOpen={openSheet === 'approve'}
        onClose={closeSheet}
      />
    </>
  );
}

/** Says why there is nothing to decide here, and offers the period's next submitted item. */
function NextReviewBar({ reconciliation }: DetailSectionProps) {
  const { id, status, companyId, fiscalYear, period } = reconciliation;
  const openDetail = useOpenDetail('Reconciliations');
  const { data: items } = useQuery(
    reconciliationListQuery({ companyId, fiscalYear, period }),
  );
  const waitingItems = listWaitingAfter(items ?? [], id);
  const nextItem = waitingItems[0];
  const queueSummary = nextItem
    ? t('reconciliation.next.remaining', { count: waitingItems.length })
    : t('reconciliation.next.none');
  const reason = getReadOnlyReason(status);

  return (
    <ActionBar hint={items ? `${reason}\n${queueSummary}` : reason}>
      {nextItem && (
        <Button
          label={t('reconciliation.next.action', {
            name: nextItem.glGroup.name,
          })}
          icon="arrow-right"
          onPress={() => openDetail(nextItem.id)}
        />
      )}
    </ActionBar>
  );
}

function getReadOnlyReason(status: ReconciliationStatus): string {
  switch (status) {
    case 'approved':
      return t('reconciliation.readOnly.approved');
    case 'submitted':
      return t('reconciliation.readOnly.ownWork');
    default:
      return t('reconciliation.readOnly.awaitingMaker');
  }
}
