import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../constants/reconciliations';
import { useDraft } from '../../hooks/useDraft';
import { addNote } from '../../store/reconciliations/sagas';
import { AmountRow } from '../common/AmountRow';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import type { DetailSheetProps } from './types';
import { useActionSheet } from './useActionSheet';

interface NoteSheetProps extends DetailSheetProps {
  /** The server's request for a note, after it refused a submission. */
  prompt?: string;
}

export function NoteSheet(props: NoteSheetProps) {
  const { t } = useTranslation();
  const { reconciliation, currency, prompt } = props;
  const { confirm, sheetProps } = useActionSheet(props, 'edit', addNote);
  const [body = '', setBody, clearDraft] = useDraft(
    `note/${reconciliation.id}`,
  );
  const [error, setError] = useState<string>();

  const changeBody = (text: string) => {
    setError(undefined);
    setBody(text);
  };

  // The field has no maxLength, which would truncate pasted text without notice.
  const save = async () => {
    if (body.trim() === '') {
      setError(t('reconciliation.note.required'));
    } else if (body.length > MAX_NOTE_LENGTH) {
      setError(t('reconciliation.tooLong', { maxLength: MAX_NOTE_LENGTH }));
    } else if (await confirm(body)) {
      clearDraft();
    }
  };

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('reconciliation.note.action')}
      confirmLabel={t('reconciliation.note.save')}
      onConfirm={save}
    >
      {prompt ? <Notice tone="warning" message={prompt} /> : null}
      <TextField
        autoFocus
        multiline
        label={t('reconciliation.note.field')}
        placeholder={t('reconciliation.note.placeholder')}
        hint={t('reconciliation.note.length', {
          length: body.length,
          maxLength: MAX_NOTE_LENGTH,
        })}
        error={error}
        value={body}
        onChangeText={changeBody}
      />
      {reconciliation.difference !== null && (
        <AmountRow
          label={t('reconciliation.difference')}
          value={reconciliation.difference}
          currency={currency}
        />
      )}
    </ConfirmationSheet>
  );
}
