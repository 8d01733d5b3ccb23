import { useTranslation } from 'react-i18next';

import { STATUS_STYLES } from '../../constants/reconciliations';
import { Notice } from '../common/Notice';
import type { DetailSectionProps } from './types';

export function ReturnNotice({
  reconciliation,
}: Pick<DetailSectionProps, 'reconciliation'>) {
  const { t } = useTranslation();
  const { status, checker, returnReason } = reconciliation;
  if (status !== 'returned' || checker === null || returnReason === null) {
    return null;
  }
  return (
    <Notice
      {...STATUS_STYLES.returned}
      title={t('reconciliation.returnedBy', { name: checker.displayName })}
      message={returnReason}
    />
  );
}
