import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/services/conversations';
import { useSagaTask } from '../../hooks/useSagaTask';
import { removeConversation } from '../../store/assistant/sagas';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

interface DeletionSheetProps {
  isOpen: boolean;
  conversation: Pick<Conversation, 'id' | 'companyId' | 'title'>;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeletionSheet({
  isOpen,
  conversation: { id, companyId, title },
  onClose,
  onDeleted,
}: DeletionSheetProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { run, isRunning, error, clearError } = useSagaTask(removeConversation);

  const closeSheet = () => {
    clearError();
    onClose();
  };
  const confirmDeletion = async () => {
    if (await run(id, companyId)) {
      onClose();
      onDeleted();
    }
  };

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t('assistant.deletion.title')}
      message={t('assistant.deletion.message', { title })}
      confirmLabel={t('assistant.deletion.confirm')}
      isDestructive
      isBusy={isRunning}
      disabledReason={isOffline ? t('common.offlineReadOnly') : undefined}
      error={error?.message}
      onConfirm={confirmDeletion}
      onClose={closeSheet}
    />
  );
}
