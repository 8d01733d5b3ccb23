import { useTranslation } from 'react-i18next';

import type { VarianceList } from '../../api/services/variances';
import { Notice } from '../common/Notice';

/** Names the periods to import. Null when the comparison is complete. */
export function MissingPeriodsNotice({
  variances: { balanceSheet, profitAndLoss },
}: {
  variances: VarianceList;
}) {
  const { t } = useTranslation();
  const missingMonths = new Set([
    ...profitAndLoss.missingMonths,
    ...balanceSheet.missingMonths,
  ]);
  if (missingMonths.size === 0) {
    return null;
  }
  const months = [...missingMonths].join(', ');
  const scope = balanceSheet.missingMonths.length > 0 ? 'all' : 'activity';
  return (
    <Notice
      tone="info"
      icon="calendar-alert-outline"
      title={t('variances.missing.title', { months })}
      message={t(`variances.missing.${scope}`, { months })}
    />
  );
}
