import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraft } from '../../hooks/useDraft';
import { saveSupportingBalance } from '../../store/reconciliations/sagas';
import { formatAmountInput, parseAmount } from '../../utils/amountInput';
import { AmountField } from '../common/AmountField';
import { AmountRow } from '../common/AmountRow';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import type { DetailSheetProps } from './types';
import { useActionSheet } from './useActionSheet';

export function BalanceSheet(props: DetailSheetProps) {
  const { t } = useTranslation();
  const { currency } = props;
  const { reviewed, confirm, sheetProps } = useActionSheet(
    props,
    'edit',
    saveSupportingBalance,
  );
  const { id, glGroup, ledgerBalance, supportingBalance } = reviewed;
  const [draft, setDraft, clearDraft] = useDraft(`supportingBalance/${id}`);
  const [isInvalid, setIsInvalid] = useState(false);
  const text = draft ?? formatAmountInput(supportingBalance ?? '', currency);
  const amount = parseAmount(text);
  const isDebitPositive =
    glGroup.category === 'asset' || glGroup.category === 'expense';

  const changeText = (nextText: string) => {
    setIsInvalid(false);
    setDraft(nextText);
  };

  const save = async () => {
    const isRemoval = text === '' && supportingBalance !== null;
    if (amount === null && !isRemoval) {
      setIsInvalid(true);
    } else if (await confirm(amount)) {
      clearDraft();
    }
  };

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('reconciliation.supportingBalance')}
      confirmLabel={t('common.save')}
      onConfirm={save}
    >
      <AmountField
        autoFocus
        label={t('reconciliation.balance.field')}
        hint={t(
          isDebitPositive
            ? 'reconciliation.balance.debitHint'
            : 'reconciliation.balance.creditHint',
        )}
        error={isInvalid ? t('reconciliation.balance.invalid') : undefined}
        currency={currency}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={sheetProps.disabledReason ? undefined : save}
      />
      <View>
        {supportingBalance !== null && (
          <AmountRow
            label={t('reconciliation.balance.saved')}
            value={supportingBalance}
            currency={currency}
          />
        )}
        <AmountRow
          label={t('reconciliation.ledgerBalance')}
          value={ledgerBalance}
          currency={currency}
        />
        <AmountRow
          label={t('reconciliation.difference')}
          value={
            amount === null ? null : Big(ledgerBalance).minus(amount).toFixed(2)
          }
          currency={currency}
        />
      </View>
    </ConfirmationSheet>
  );
}
