import type { ReactNode } from 'react';

import { useQuery } from '../../hooks/useQuery';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { selectCompanies } from '../../store/context/selectors';
import { useAppSelector } from '../../store/hooks';
import { reconciliationQuery } from '../../store/reconciliations/queries';
import { formatPeriod } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { DetailHeader } from '../common/DetailHeader';
import type { RefreshProps } from '../common/GroupedList';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';
import { SkeletonRows } from '../common/Skeleton';
import { BalanceCardSkeleton } from './BalanceCard';
import type { DetailSectionProps } from './types';

interface ReconciliationSubscreenProps {
  reconciliationId: string;
  title: string;
  children: (props: DetailSectionProps & RefreshProps) => ReactNode;
}

/** A stack screen about one part of a reconciliation. It loads the record and shows the header. */
export function ReconciliationSubscreen({
  reconciliationId,
  title,
  children,
}: ReconciliationSubscreenProps) {
  const navigation = useMainNavigation();
  const {
    data: reconciliation,
    error,
    isRefreshing,
    refresh,
  } = useQuery(reconciliationQuery(reconciliationId));
  const company = useAppSelector(selectCompanies)?.find(
    ({ id }) => id === reconciliation?.companyId,
  );

  if (reconciliation === undefined || company === undefined) {
    return (
      <Screen>
        <DetailHeader title={title} onBack={navigation.goBack} />
        <LoadingState error={error} onRetry={refresh}>
          <BalanceCardSkeleton />
          <SkeletonRows rowCount={4} />
        </LoadingState>
      </Screen>
    );
  }
  return (
    <Screen>
      <DetailHeader
        title={title}
        subtitle={joinDetails(
          reconciliation.glGroup.name,
          formatPeriod(reconciliation, company.fiscalYearStartMonth),
        )}
        onBack={navigation.goBack}
      />
      {children({
        reconciliation,
        currency: company.currency,
        fiscalYearStartMonth: company.fiscalYearStartMonth,
        onRefresh: refresh,
        isRefreshing,
      })}
    </Screen>
  );
}
