import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComparisonMode } from '../../api/services/variances';
import type { ActiveScope } from '../../hooks/useActiveScope';
import { useQuery } from '../../hooks/useQuery';
import { useOpenDetail } from '../../navigation/useOpenDetail';
import { varianceListQuery } from '../../store/variances/queries';
import { ChartCardSkeleton } from '../charts/ChartCard';
import { ListControls, type SearchProps } from '../common/ListControls';
import { LoadingState } from '../common/LoadingState';
import { SegmentedControl } from '../common/SegmentedControl';
import { SkeletonBlock, SkeletonRows } from '../common/Skeleton';
import { VarianceRows } from './VarianceRows';

const MODES: ComparisonMode[] = ['MoM', 'QoQ', 'YoY'];

interface VariancesPaneProps extends ActiveScope, SearchProps {
  selectedKey: string | undefined;
  mode: ComparisonMode;
  onModeChange: (mode: ComparisonMode) => void;
}

/** The list side of the Variances tab: its controls, and its content in each loading state. */
export function VariancesPane({
  company,
  context,
  selectedKey,
  mode,
  onModeChange,
  searchText,
  onSearchTextChange,
}: VariancesPaneProps) {
  const { t } = useTranslation();
  const openDetail = useOpenDetail('Variances');
  const query = varianceListQuery({ ...context, mode });
  const { data: variances, error, isRefreshing, refresh } = useQuery(query);

  // The group that is open beside the list stays open in the new mode, once that list has loaded.
  const groupToReopen = useRef<string>(undefined);
  const changeMode = (newMode: ComparisonMode) => {
    groupToReopen.current = variances?.items.find(
      item => item.varianceKey === selectedKey,
    )?.glGroup.id;
    onModeChange(newMode);
  };
  useEffect(() => {
    const item = variances?.items.find(
      ({ glGroup }) => glGroup.id === groupToReopen.current,
    );
    if (item !== undefined) {
      groupToReopen.current = undefined;
      openDetail(item.varianceKey);
    }
  }, [openDetail, variances]);

  return (
    <>
      <ListControls
        searchLabel={t('variances.searchLabel')}
        searchPlaceholder={t('variances.searchPlaceholder')}
        searchText={searchText}
        onSearchTextChange={onSearchTextChange}
      >
        <SegmentedControl
          label={t('variances.modeLabel')}
          options={MODES.map(value => ({
            value,
            label: t(`variances.modes.${value}`),
          }))}
          value={mode}
          onChange={changeMode}
        />
      </ListControls>
      {variances === undefined ? (
        <LoadingState error={error} onRetry={refresh}>
          <ChartCardSkeleton />
          <SkeletonBlock width={96} />
          <SkeletonRows rowCount={4} />
        </LoadingState>
      ) : (
        <VarianceRows
          // A new key resets the scroll position.
          key={query.key}
          variances={variances}
          currency={company.currency}
          searchText={searchText ?? ''}
          selectedKey={selectedKey}
          isRefreshing={isRefreshing}
          onRefresh={refresh}
          onOpen={openDetail}
          onClearSearch={() => onSearchTextChange(null)}
        />
      )}
    </>
  );
}
