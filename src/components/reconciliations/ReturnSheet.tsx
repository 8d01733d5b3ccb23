import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MAX_NOTE_LENGTH,
  MIN_RETURN_REASON_LENGTH,
} from '../../constants/reconciliations';
import { useDraft } from '../../hooks/useDraft';
import { returnReconciliation } from '../../store/reconciliations/sagas';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { FormTextField } from '../common/FormTextField';
import type { DetailSheetProps } from './types';
import { useActionSheet } from './useActionSheet';

export function ReturnSheet(props: DetailSheetProps) {
  const { t } = useTranslation();
  const { confirm, sheetProps } = useActionSheet(
    props,
    'return',
    returnReconciliation,
  );
  const [draft = '', setDraft, clearDraft] = useDraft(
    `returnReason/${props.reconciliation.id}`,
  );
  const { control, handleSubmit, getValues, reset } = useForm({
    defaultValues: { reason: draft },
  });

  const sendReason = handleSubmit(async ({ reason }) => {
    if (await confirm(reason)) {
      clearDraft();
      reset({ reason: '' });
    }
  });

  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      title={t('reconciliation.return.title')}
      confirmLabel={t('reconciliation.return.action')}
      onConfirm={sendReason}
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="reason"
        label={t('reconciliation.return.field')}
        placeholder={t('reconciliation.return.placeholder')}
        rules={{
          onChange: () => setDraft(getValues('reason')),
          maxLength: {
            value: MAX_NOTE_LENGTH,
            message: t('reconciliation.tooLong', {
              maxLength: MAX_NOTE_LENGTH,
            }),
          },
          validate: reason =>
            reason.trim().length >= MIN_RETURN_REASON_LENGTH ||
            t('reconciliation.return.tooShort', {
              minLength: MIN_RETURN_REASON_LENGTH,
            }),
        }}
      />
    </ConfirmationSheet>
  );
}
