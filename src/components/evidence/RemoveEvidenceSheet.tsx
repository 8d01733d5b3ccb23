import { useTranslation } from 'react-i18next';

import type { Evidence } from '../../api/services/attachments';
import { removeEvidence } from '../../store/evidence/sagas';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import type { DetailSheetProps } from '../reconciliations/types';
import { useActionSheet } from '../reconciliations/useActionSheet';

export function RemoveEvidenceSheet(
  props: DetailSheetProps & { evidence: Evidence },
) {
  const { t } = useTranslation();
  const { id, fileName } = props.evidence;
  const { reviewed, confirm, sheetProps } = useActionSheet(
    props,
    'edit',
    removeEvidence,
  );
  const isApplied = reviewed.appliedStatements.some(
    ({ attachmentId }) => attachmentId === id,
  );
  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      title={t('evidence.remove.title')}
      message={t(
        isApplied
          ? 'evidence.remove.appliedMessage'
          : 'evidence.remove.message',
        { name: fileName },
      )}
      confirmLabel={t('evidence.remove.action')}
      onConfirm={() => confirm(id)}
    />
  );
}
