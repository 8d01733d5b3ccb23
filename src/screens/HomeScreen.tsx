import { HomeAskCard } from '../components/assistant/AskShortcuts';
import { LoadingState } from '../components/common/LoadingState';
import { ScreenContent } from '../components/common/ScreenContent';
import {
  SkeletonBlock,
  SkeletonCard,
  SkeletonRows,
} from '../components/common/Skeleton';
import { ContextScreen } from '../components/context/ContextScreen';
import { EmptyPeriod } from '../components/context/EmptyPeriod';
import { AuditExportSection } from '../components/evidence/AuditExportSection';
import {
  CloseProgressCard,
  CloseProgressSkeleton,
} from '../components/home/CloseProgressCard';
import { HomeColumns, MAX_HOME_WIDTH } from '../components/home/HomeColumns';
import { WaitingSection } from '../components/home/WaitingSection';
import { TopVariancesSection } from '../components/variances/TopVariancesSection';
import type { ActiveScope } from '../hooks/useActiveScope';
import { useQuery } from '../hooks/useQuery';
import { reloadRequested } from '../store/connectivity/slice';
import { useAppDispatch } from '../store/hooks';
import { reconciliationListQuery } from '../store/reconciliations/queries';

export function HomeScreen() {
  return <ContextScreen>{scope => <HomeContent {...scope} />}</ContextScreen>;
}

function HomeContent(scope: ActiveScope) {
  const dispatch = useAppDispatch();
  const {
    data: items,
    error,
    isRefreshing,
    refresh,
  } = useQuery(reconciliationListQuery(scope.context));

  // Also reloads the companies' imported periods and the queries of the other sections.
  const refreshAll = () => {
    refresh();
    dispatch(reloadRequested());
  };

  if (items === undefined) {
    return (
      <LoadingState
        error={error}
        onRetry={refreshAll}
        maxWidth={MAX_HOME_WIDTH}
      >
        <HomeColumns
          first={
            <>
              <CloseProgressSkeleton />
              <SkeletonBlock width={80} />
              <SkeletonRows rowCount={2} />
            </>
          }
          second={
            <>
              <SkeletonBlock width={120} />
              <SkeletonRows rowCount={3} />
              <SkeletonCard height={72} />
            </>
          }
        />
      </LoadingState>
    );
  }
  return (
    <ScreenContent
      onRefresh={refreshAll}
      isRefreshing={isRefreshing}
      maxWidth={MAX_HOME_WIDTH}
    >
      {items.length === 0 ? (
        <EmptyPeriod {...scope} />
      ) : (
        <HomeColumns
          first={
            <>
              <CloseProgressCard {...scope} items={items} />
              <WaitingSection items={items} currency={scope.company.currency} />
            </>
          }
          second={
            <>
              <TopVariancesSection {...scope} />
              <HomeAskCard context={scope.context} />
              <AuditExportSection
                key={JSON.stringify(scope.context)}
                {...scope}
              />
            </>
          }
        />
      )}
    </ScreenContent>
  );
}
