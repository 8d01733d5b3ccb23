import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery';
import type { DetailProps } from '../../navigation/types';
import { varianceQuery } from '../../store/variances/queries';
import { joinDetails } from '../../utils/text';
import { AskAboutGroupButton } from '../assistant/AskShortcuts';
import { ChartCardSkeleton } from '../charts/ChartCard';
import { DetailHeader } from '../common/DetailHeader';
import { LoadingState } from '../common/LoadingState';
import { ScreenContent } from '../common/ScreenContent';
import { SkeletonCard } from '../common/Skeleton';
import { InsightCard } from '../insights/InsightCard';
import { BalanceCardSkeleton } from '../reconciliations/BalanceCard';
import { ChangeCard } from './ChangeCard';
import { DriversSection } from './DriversSection';
import { HistoryCard } from './HistoryCard';
import { RelatedSection } from './RelatedSection';

export function VarianceDetail({ id, company, onBack }: DetailProps) {
  const { t } = useTranslation();
  const query = varianceQuery(id);
  const { data: variance, error, isRefreshing, refresh } = useQuery(query);

  if (variance === undefined) {
    return (
      <>
        <DetailHeader title={t('variances.title')} onBack={onBack} />
        <LoadingState error={error} onRetry={refresh}>
          <BalanceCardSkeleton />
          <SkeletonCard height={128} />
          <ChartCardSkeleton />
        </LoadingState>
      </>
    );
  }

  const { glGroup, mode } = variance;
  const sectionProps = { variance, currency: company.currency };
  return (
    <>
      <DetailHeader
        title={glGroup.name}
        subtitle={joinDetails(glGroup.code, t(`variances.modeNames.${mode}`))}
        onBack={onBack}
        action={<AskAboutGroupButton name={glGroup.name} mode={mode} />}
      />
      <ScreenContent onRefresh={refresh} isRefreshing={isRefreshing}>
        <ChangeCard {...sectionProps} />
        <InsightCard
          insight={variance.insight}
          subject={{ varianceKey: id }}
          ownerQuery={query}
        />
        <HistoryCard {...sectionProps} />
        <DriversSection {...sectionProps} />
        <RelatedSection variance={variance} />
      </ScreenContent>
    </>
  );
}
