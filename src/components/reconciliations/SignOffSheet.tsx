import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  approveReconciliation,
  submitReconciliation,
} from '../../store/reconciliations/sagas';
import { AmountRow } from '../common/AmountRow';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import type { DetailSheetProps } from './types';
import { useActionSheet } from './useActionSheet';

const SAGAS = { submit: submitReconciliation, approve: approveReconciliation };

interface SignOffSheetProps extends DetailSheetProps {
  action: keyof typeof SAGAS;
}

/** Shows the figures of the version that a maker submits or a checker approves. */
export function SignOffSheet(props: SignOffSheetProps) {
  const { t } = useTranslation();
  const { action, currency } = props;
  const { reviewed, hasConflict, confirm, sheetProps } = useActionSheet(
    props,
    action,
    SAGAS[action],
  );
  // The change may be in the notes or evidence, which this sheet does not show.
  const conflictReason = hasConflict
    ? t('reconciliation.reviewAgain')
    : undefined;
  return (
    <ConfirmationSheet
      {...sheetProps}
      disabledReason={sheetProps.disabledReason ?? conflictReason}
      title={t(`reconciliation.${action}.title`)}
      message={t(`reconciliation.${action}.message`, {
        name: reviewed.glGroup.name,
      })}
      confirmLabel={t(`reconciliation.${action}.action`)}
      onConfirm={confirm}
    >
      <View>
        <AmountRow
          label={t('reconciliation.ledgerBalance')}
          value={reviewed.ledgerBalance}
          currency={currency}
        />
        <AmountRow
          label={t('reconciliation.supportingBalance')}
          value={reviewed.supportingBalance}
          currency={currency}
        />
        <AmountRow
          label={t('reconciliation.difference')}
          value={reviewed.difference}
          currency={currency}
        />
        {reviewed.reconcilingItems.length > 0 && (
          <AmountRow
            label={t('items.unexplained')}
            value={reviewed.unexplainedAmount}
            currency={currency}
          />
        )}
      </View>
    </ConfirmationSheet>
  );
}
