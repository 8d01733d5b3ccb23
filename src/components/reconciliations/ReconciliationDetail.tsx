import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useQuery } from '../../hooks/useQuery';
import type { DetailProps } from '../../navigation/types';
import { reconciliationQuery } from '../../store/reconciliations/queries';
import { formatPeriod } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { AskAboutGroupButton } from '../assistant/AskShortcuts';
import { DetailHeader } from '../common/DetailHeader';
import { LoadingState } from '../common/LoadingState';
import { ScreenContent } from '../common/ScreenContent';
import { SkeletonBlock, SkeletonCard, SkeletonRows } from '../common/Skeleton';
import { EvidenceSection } from '../evidence/EvidenceSection';
import { ReconciliationInsight } from '../insights/ReconciliationInsight';
import { ItemsSection } from '../items/ItemsSection';
import { BalanceCard, BalanceCardSkeleton } from './BalanceCard';
import { DetailActions } from './DetailActions';
import { HistorySection } from './HistorySection';
import { NotesSection } from './NotesSection';
import { ReturnNotice } from './ReturnNotice';

export function ReconciliationDetail({ id, company, onBack }: DetailProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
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
          <SkeletonCard height={128} />
          <SkeletonBlock width={64} />
          <SkeletonRows rowCount={3} />
        </LoadingState>
      </>
    );
  }

  const { glGroup } = reconciliation;
  const { currency, fiscalYearStartMonth } = company;
  const period = formatPeriod(reconciliation, fiscalYearStartMonth);
  const sectionProps = { reconciliation, currency, fiscalYearStartMonth };
  return (
    <>
      <DetailHeader
        title={glGroup.name}
        subtitle={joinDetails(glGroup.code, period)}
        onBack={onBack}
        action={<AskAboutGroupButton name={glGroup.name} />}
      />
      <ScreenContent
        ref={scrollRef}
        onRefresh={refresh}
        isRefreshing={isRefreshing}
      >
        <ReturnNotice reconciliation={reconciliation} />
        <BalanceCard {...sectionProps} />
        <ReconciliationInsight reconciliation={reconciliation} />
        <ItemsSection {...sectionProps} />
        <EvidenceSection
          {...sectionProps}
          onScrollRequest={y =>
            scrollRef.current?.scrollTo({ y, animated: !isMotionReduced })
          }
        />
        <NotesSection {...sectionProps} />
        <HistorySection {...sectionProps} />
      </ScreenContent>
      <DetailActions {...sectionProps} />
    </>
  );
}
