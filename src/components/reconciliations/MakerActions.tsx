import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWindowClass } from '../../hooks/useWindowClass';
import { useSagaTask } from '../../hooks/useSagaTask';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { submitReconciliation } from '../../store/reconciliations/sagas';
import {
  findUnappliedStatement,
  getDifferenceState,
} from '../../utils/reconciliations';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { AddEvidenceSheet } from '../evidence/AddEvidenceSheet';
import { useEvidenceUploads } from '../evidence/useEvidenceUploads';
import { BalanceSheet } from './BalanceSheet';
import { NoteSheet } from './NoteSheet';
import { SignOffSheet } from './SignOffSheet';
import type { DetailSectionProps } from './types';

export function MakerActions(props: DetailSectionProps) {
  const { t } = useTranslation();
  const { reconciliation } = props;
  const { allowedActions, status, supportingBalance } = reconciliation;
  const canSubmit =
    allowedActions.includes('submit') && supportingBalance !== null;
  const isOffline = useAppSelector(selectIsOffline);
  const [openSheet, setOpenSheet] = useState<
    'balance' | 'evidence' | 'submit' | null
  >(null);
  const { isCompact } = useWindowClass();
  const navigation = useMainNavigation();
  const { uploads } = useEvidenceUploads(reconciliation);
  // Submitting freezes the work, so the server would refuse the rest of an upload.
  const isUploading = uploads.some(({ state }) => state.status === 'uploading');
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

  // The Evidence section is usually below the fold, so the bar reports its progress too.
  const getHint = () => {
    if (isOffline) {
      return t('common.offlineReadOnly');
    }
    if (isUploading) {
      return t(canSubmit ? 'evidence.waitForUpload' : 'evidence.uploadingHint');
    }
    if (uploads.some(({ state }) => state.status === 'failed')) {
      return t('evidence.uploadFailedHint');
    }
    const isReading = reconciliation.attachments.some(
      ({ extractionStatus }) => extractionStatus === 'pending',
    );
    return isReading ? t('evidence.readingHint') : undefined;
  };

  const renderMainAction = () => {
    if (canSubmit) {
      return (
        <Button
          label={t('reconciliation.submit.action')}
          isBusy={submission.isRunning}
          isDisabled={isOffline || isUploading}
          onPress={submit}
        />
      );
    }
    const statement = findUnappliedStatement(reconciliation);
    if (statement !== undefined) {
      return (
        <Button
          label={t('evidence.statement.reviewAction')}
          isDisabled={isOffline}
          onPress={() =>
            navigation.navigate('Statement', {
              reconciliationId: reconciliation.id,
              attachmentId: statement.id,
            })
          }
        />
      );
    }
    return (
      <Button
        label={t('reconciliation.balance.enter')}
        isDisabled={isOffline}
        onPress={() => setOpenSheet('balance')}
      />
    );
  };

  return (
    <>
      {allowedActions.includes('edit') ? (
        <ActionBar hint={getHint()} error={error}>
          <Button
            label={t('evidence.action')}
            icon={isCompact ? undefined : 'paperclip'}
            variant="secondary"
            isDisabled={isOffline}
            onPress={() => setOpenSheet('evidence')}
          />
          {renderMainAction()}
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
      <AddEvidenceSheet
        {...props}
        isOpen={openSheet === 'evidence'}
        onClose={closeSheet}
      />
      <NoteSheet
        {...props}
        prompt={notePrompt}
        isOpen={notePrompt !== undefined}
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
