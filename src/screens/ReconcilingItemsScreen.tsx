import type { StackScreenProps } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';

import { ItemList } from '../components/items/ItemList';
import { ReconciliationSubscreen } from '../components/reconciliations/ReconciliationSubscreen';
import type { MainStackParamList } from '../navigation/types';

export function ReconcilingItemsScreen({
  route,
}: StackScreenProps<MainStackParamList, 'ReconcilingItems'>) {
  const { t } = useTranslation();
  const { reconciliationId, groupKey } = route.params;
  return (
    <ReconciliationSubscreen
      reconciliationId={reconciliationId}
      title={t('items.title')}
    >
      {props => <ItemList {...props} firstGroupKey={groupKey} />}
    </ReconciliationSubscreen>
  );
}
