import type { StackScreenProps } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';

import { ReconciliationSubscreen } from '../components/reconciliations/ReconciliationSubscreen';
import { StatementReview } from '../components/statements/StatementReview';
import type { MainStackParamList } from '../navigation/types';

export function StatementScreen({
  route,
  navigation,
}: StackScreenProps<MainStackParamList, 'Statement'>) {
  const { t } = useTranslation();
  const { reconciliationId, attachmentId } = route.params;

  const close = () => {
    // The user may have gone back while the statement was being applied.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <ReconciliationSubscreen
      reconciliationId={reconciliationId}
      title={t('statement.title')}
    >
      {props => (
        <StatementReview
          {...props}
          attachmentId={attachmentId}
          onApplied={close}
        />
      )}
    </ReconciliationSubscreen>
  );
}
