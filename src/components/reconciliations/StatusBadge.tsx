import { useTranslation } from 'react-i18next';

import type { ReconciliationStatus } from '../../api/services/reconciliations';
import { STATUS_STYLES } from '../../constants/reconciliations';
import { Badge } from '../common/Badge';

export function StatusBadge({ status }: { status: ReconciliationStatus }) {
  const { t } = useTranslation();
  return (
    <Badge
      {...STATUS_STYLES[status]}
      label={t(`reconciliations.statuses.${status}`)}
    />
  );
}
