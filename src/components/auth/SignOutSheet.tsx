import { useTranslation } from 'react-i18next';

import { useSagaTask } from '../../hooks/useSagaTask';
import { selectOutboxQuestions } from '../../store/assistant/selectors';
import { selectHasDrafts } from '../../store/drafts/selectors';
import { useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session/sagas';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Notice } from '../common/Notice';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
  const { t } = useTranslation();
  const hasDrafts = useAppSelector(selectHasDrafts);
  const hasQuestions = useAppSelector(selectOutboxQuestions).length > 0;
  const { run, isRunning, error } = useSagaTask(signOut);
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      isDestructive
      isBusy={isRunning}
      error={error?.message}
      onConfirm={run}
      onClose={onClose}
    >
      {(hasDrafts || hasQuestions) && (
        <Notice tone="warning" message={t('auth.signOut.draftsWarning')} />
      )}
    </ConfirmationSheet>
  );
}
