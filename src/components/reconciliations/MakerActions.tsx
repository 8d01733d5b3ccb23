import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSagaTask } from '../../hooks/useSagaTask';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { submitReconciliation } from '../../store/reconciliations/sagas';
import { getDifferenceState } from '../../utils/reconciliations';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { BalanceSheet } from './BalanceSheet';
import { NoteSheet } from './NoteSheet';
import { SignOffSheet } from './SignOffSheet';
import type { DetailSectionProps } from './types';

export function MakerActions(props: DetailSectionProps) {
  const { t } = useTranslation();
  const { reconciliation } = props;
  const { allowedActions, status, supportingBalance } = reconciliation;
  const isOffline = useAppSelector(selectIsOffline);
  const [openSheet, setOpenSheet] = useState<
    'balance' | 'note' | 'submit' | null
  >(null);
  const submission = useSagaTask(submitReconciliation);
  const notePrompt =
    submission.error?.code === 'note_required'
      ? submission.error.message
      : undefined;
  const error = notePrompt ? undefined : submission.error?.message;

  const closeSheet = () => {
    submission.clearError();
    setOpenSheet(null);
  };

  const submit = () => {
    submission.clearError();
    if (getDifferenceState(reconciliation) === 'unexplained') {
      // There is nothing to confirm yet: the server refuses and says which note it needs.
      submission.run(reconciliation);
    } else {
      setOpenSheet('submit');
    }
  };

  return (
    <>
      {allowedActions.includes('edit') ? (
        <ActionBar
          hint={isOffline ? t('common.offlineReadOnly') : undefined}
          error={error}
        >
          <Button
            label={t('reconciliation.note.action')}
            icon="note-edit-outline"
            variant="secondary"
            isDisabled={isOffline}
            onPress={() => setOpenSheet('note')}
          />
          {allowedActions.includes('submit') && supportingBalance !== null ? (
            <Button
              label={t('reconciliation.submit.action')}
              isBusy={submission.isRunning}
              isDisabled={isOffline}
              onPress={submit}
            />
          ) : (
            <Button
              label={t('reconciliation.balance.enter')}
              isDisabled={isOffline}
              onPress={() => setOpenSheet('balance')}
            />
          )}
        </ActionBar>
      ) : (
        <ActionBar
          error={error}
          hint={t(
            status === 'approved'
              ? 'reconciliation.readOnly.approved'
              : 'reconciliation.readOnly.awaitingChecker',
          )}
        />
      )}
      <BalanceSheet
        {...props}
        isOpen={openSheet === 'balance'}
        onClose={closeSheet}
      />
      <NoteSheet
        {...props}
        prompt={notePrompt}
        isOpen={openSheet === 'note' || notePrompt !== undefined}
        onClose={closeSheet}
      />
      <SignOffSheet
        {...props}
        action="submit"
        isOpen={openSheet === 'submit'}
        onClose={closeSheet}
      />
    </>
  );
}
