import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { ScreenContent } from '../components/common/ScreenContent';
import { SearchToggle } from '../components/common/SearchField';
import { StateMessage } from '../components/common/StateMessage';
import { ContextScreen } from '../components/context/ContextScreen';
import { EmptyPeriod } from '../components/context/EmptyPeriod';
import { VarianceDetail } from '../components/variances/VarianceDetail';
import { VariancesPane } from '../components/variances/VariancesPane';
import { useActiveScope, type ActiveScope } from '../hooks/useActiveScope';
import { createDetailScreen } from '../navigation/createDetailScreen';
import { SplitLayout } from '../navigation/SplitLayout';
import type { MainTabParamList } from '../navigation/types';
import { useListSearch } from '../navigation/useListSearch';
import { comparePeriods } from '../utils/periods';

function isPeriodImported({ company, context }: ActiveScope): boolean {
  return company.importedPeriods.some(
    period => comparePeriods(period, context) === 0,
  );
}

export function VariancesScreen({
  route,
  navigation,
}: BottomTabScreenProps<MainTabParamList, 'Variances'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useListSearch();
  const activeScope = useActiveScope();

  if (activeScope && !isPeriodImported(activeScope)) {
    return (
      <ContextScreen>
        {scope => (
          <ScreenContent>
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
          renderList={selectedKey => (
            <VariancesPane
              {...scope}
              selectedKey={selectedKey}
              mode={route.params?.mode ?? 'MoM'}
              onModeChange={mode => navigation.setParams({ mode })}
              searchText={searchText}
              onSearchTextChange={setSearchText}
            />
          )}
          detailComponent={VarianceDetail}
          placeholder={
            <StateMessage
              icon="chart-box-outline"
              title={t('variances.placeholder.title')}
              message={t('variances.placeholder.message')}
            />
          }
        />
      )}
    </ContextScreen>
  );
}

export const VarianceDetailScreen = createDetailScreen(
  'Variances',
  VarianceDetail,
);
