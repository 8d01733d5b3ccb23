import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_ITEM_DESCRIPTION_LENGTH,
  type ReconcilingItem,
} from '../../api/services/matching';
import { useDraft } from '../../hooks/useDraft';
import { saveItem } from '../../store/evidence/sagas';
import { formatAmountInput, parseAmount } from '../../utils/amountInput';
import { isZeroAmount } from '../../utils/money';
import { getPeriodEndDate } from '../../utils/periods';
import { AmountField } from '../common/AmountField';
import { AmountRow } from '../common/AmountRow';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { DateField } from '../common/DateField';
import { TextField } from '../common/TextField';
import type { DetailSheetProps } from '../reconciliations/types';
import { useActionSheet } from '../reconciliations/useActionSheet';

interface ItemSheetProps extends DetailSheetProps {
  /** The item to edit. Without it, the sheet adds one. */
  item?: ReconcilingItem;
  onRemove?: () => void;
}

export function ItemSheet(props: ItemSheetProps) {
  const { t } = useTranslation();
  const { currency, onRemove } = props;
  const { reviewed, confirm, sheetProps } = useActionSheet(
    props,
    'edit',
    saveItem,
  );
  // After a conflict, `reviewed` holds the item as someone else has changed it.
  const item =
    reviewed.reconcilingItems.find(({ id }) => id === props.item?.id) ??
    props.item;
  const periodEndDate = getPeriodEndDate(reviewed, props.fiscalYearStartMonth);

  const draftKey = `item/${reviewed.id}/${item?.id ?? 'new'}`;
  const [date = item?.date ?? periodEndDate, setDate, clearDate] = useDraft(
    `${draftKey}/date`,
  );
  const [
    description = item?.description ?? '',
    setDescription,
    clearDescription,
  ] = useDraft(`${draftKey}/description`);
  const [
    amountText = formatAmountInput(item?.amount ?? '', currency),
    setAmountText,
    clearAmountText,
  ] = useDraft(`${draftKey}/amount`);
  const [shouldShowErrors, setShouldShowErrors] = useState(false);

  const amount = parseAmount(amountText);
  const isAmountValid = amount !== null && !isZeroAmount(amount);
  const isDescriptionValid = description.trim() !== '';

  const close = () => {
    setShouldShowErrors(false);
    sheetProps.onClose();
  };

  const save = async () => {
    const isValid = isAmountValid && isDescriptionValid;
    setShouldShowErrors(!isValid);
    if (isValid && (await confirm(item?.id, { date, description, amount }))) {
      clearDate();
      clearDescription();
      clearAmountText();
    }
  };

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t(item ? 'items.form.editTitle' : 'items.form.addTitle')}
      message={item?.party}
      onClose={close}
      confirmLabel={t('common.save')}
      onConfirm={save}
    >
      <DateField
        label={t('items.form.date')}
        value={date}
        maxDate={periodEndDate}
        onChange={setDate}
      />
      <TextField
        label={t('items.form.description')}
        placeholder={t('items.form.descriptionPlaceholder')}
        error={
          shouldShowErrors && !isDescriptionValid
            ? t('items.form.descriptionRequired')
            : undefined
        }
        maxLength={MAX_ITEM_DESCRIPTION_LENGTH}
        value={description}
        onChangeText={setDescription}
      />
      <AmountField
        label={t('items.form.amount')}
        hint={t('items.form.amountHint')}
        error={
          shouldShowErrors && !isAmountValid
            ? t('items.form.amountInvalid')
            : undefined
        }
        currency={currency}
        value={amountText}
        onChangeText={setAmountText}
      />
      {reviewed.unexplainedAmount !== null && (
        <AmountRow
          label={t('items.form.unexplainedAfter')}
          value={Big(reviewed.unexplainedAmount)
            .plus(item?.amount ?? 0)
            .minus(amount ?? 0)
            .toFixed(2)}
          currency={currency}
        />
      )}
      {onRemove && (
        <Button
          label={t('items.remove.open')}
          icon="trash-can-outline"
          variant="destructive"
          isDisabled={sheetProps.isBusy || Boolean(sheetProps.disabledReason)}
          onPress={onRemove}
        />
      )}
    </ConfirmationSheet>
  );
}
