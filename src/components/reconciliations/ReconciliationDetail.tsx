import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery';
import type { DetailProps } from '../../navigation/types';
import { reconciliationQuery } from '../../store/reconciliations/queries';
import { formatPeriod } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { AskAboutGroupButton } from '../assistant/AskShortcuts';
import { DetailHeader } from '../common/DetailHeader';
import { LoadingState } from '../common/LoadingState';
import { ScreenContent } from '../common/ScreenContent';
import { SkeletonBlock, SkeletonRows } from '../common/Skeleton';
import { ReconciliationInsight } from '../insights/ReconciliationInsight';
import { BalanceCard, BalanceCardSkeleton } from './BalanceCard';
import { DetailActions } from './DetailActions';
import { HistorySection } from './HistorySection';
import { NotesSection } from './NotesSection';
import { ReturnNotice } from './ReturnNotice';

export function ReconciliationDetail({ id, company, onBack }: DetailProps) {
  const { t } = useTranslation();
  const {
    data: reconciliation,
    error,
    isRefreshing,
    refresh,
  } = useQuery(reconciliationQuery(id));

  if (reconciliation === undefined) {
    return (
      <>
        <DetailHeader title={t('reconciliation.title')} onBack={onBack} />
        <LoadingState error={error} onRetry={refresh}>
          <BalanceCardSkeleton />
          <SkeletonBlock width={64} />
          <SkeletonRows rowCount={3} />
        </LoadingState>
      </>
    );
  }

  const { glGroup } = reconciliation;
  const period = formatPeriod(reconciliation, company.fiscalYearStartMonth);
  const sectionProps = { reconciliation, currency: company.currency };
  return (
    <>
      <DetailHeader
        title={glGroup.name}
        subtitle={joinDetails(glGroup.code, period)}
        onBack={onBack}
        action={<AskAboutGroupButton name={glGroup.name} />}
      />
      <ScreenContent onRefresh={refresh} isRefreshing={isRefreshing}>
        <ReturnNotice reconciliation={reconciliation} />
        <BalanceCard {...sectionProps} />
        <ReconciliationInsight reconciliation={reconciliation} />
        <NotesSection {...sectionProps} />
        <HistorySection {...sectionProps} />
      </ScreenContent>
      <DetailActions {...sectionProps} />
    </>
  );
}
