import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { ScreenContent } from '../components/common/ScreenContent';
import { SearchToggle } from '../components/common/SearchField';
import { StateMessage } from '../components/common/StateMessage';
import { ContextScreen } from '../components/context/ContextScreen';
import { EmptyPeriod } from '../components/context/EmptyPeriod';
import { ReconciliationDetail } from '../components/reconciliations/ReconciliationDetail';
import { ReconciliationList } from '../components/reconciliations/ReconciliationList';
import { useQuery } from '../hooks/useQuery';
import { createDetailScreen } from '../navigation/createDetailScreen';
import { SplitLayout } from '../navigation/SplitLayout';
import type { MainTabParamList } from '../navigation/types';
import { useListSearch } from '../navigation/useListSearch';
import { selectActiveContext } from '../store/context/selectors';
import { useAppSelector } from '../store/hooks';
import { reconciliationListQuery } from '../store/reconciliations/queries';

export function ReconciliationsScreen({
  route,
  navigation,
}: BottomTabScreenProps<MainTabParamList, 'Reconciliations'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useListSearch();
  const context = useAppSelector(selectActiveContext);
  const queryResult = useQuery(context && reconciliationListQuery(context));

  if (queryResult.data?.length === 0) {
    return (
      <ContextScreen>
        {scope => (
          <ScreenContent
            onRefresh={queryResult.refresh}
            isRefreshing={queryResult.isRefreshing}
          >
            <EmptyPeriod {...scope} />
          </ScreenContent>
        )}
      </ContextScreen>
    );
  }
  return (
    <ContextScreen
      headerAction={
        <SearchToggle searchText={searchText} onChange={setSearchText} />
      }
    >
      {scope => (
        <SplitLayout
          {...scope}
          renderList={selectedId => (
            <ReconciliationList
              {...scope}
              queryResult={queryResult}
              selectedId={selectedId}
              filter={route.params?.filter ?? 'all'}
              onFilterChange={filter => navigation.setParams({ filter })}
              searchText={searchText}
              onSearchTextChange={setSearchText}
            />
          )}
          detailComponent={ReconciliationDetail}
          placeholder={
            <StateMessage
              icon="clipboard-check-outline"
              title={t('reconciliations.placeholder.title')}
              message={t('reconciliations.placeholder.message')}
            />
          }
        />
      )}
    </ContextScreen>
  );
}

export const ReconciliationDetailScreen = createDetailScreen(
  'Reconciliations',
  ReconciliationDetail,
);
