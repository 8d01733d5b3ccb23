import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchToggle } from '../components/common/SearchField';
import { StateMessage } from '../components/common/StateMessage';
import { ContextScreen } from '../components/context/ContextScreen';
import { VarianceDetail } from '../components/variances/VarianceDetail';
import { VariancesPane } from '../components/variances/VariancesPane';
import { createDetailScreen } from '../navigation/createDetailScreen';
import { SplitLayout } from '../navigation/SplitLayout';
import type { MainTabParamList } from '../navigation/types';

export function VariancesScreen({
  route,
  navigation,
}: BottomTabScreenProps<MainTabParamList, 'Variances'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState<string | null>(null);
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
