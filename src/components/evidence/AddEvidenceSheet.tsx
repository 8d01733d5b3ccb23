import { useTranslation } from 'react-i18next';

import { SourceSheet } from '../attachments/SourceSheet';
import type { DetailSheetProps } from '../reconciliations/types';
import { useEvidenceUploads } from './useEvidenceUploads';

const MAX_FILES_PER_SELECTION = 10;

export function AddEvidenceSheet({
  reconciliation,
  isOpen,
  onClose,
}: DetailSheetProps) {
  const { t } = useTranslation();
  const { pickFiles } = useEvidenceUploads(reconciliation);
  return (
    <SourceSheet
      isOpen={isOpen}
      title={t('evidence.action')}
      message={t('evidence.sourceMessage')}
      onClose={onClose}
      onSelect={source => pickFiles(source, MAX_FILES_PER_SELECTION)}
    />
  );
}
