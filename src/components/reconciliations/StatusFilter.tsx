import { useTranslation } from 'react-i18next';

import type { ReconciliationSummary } from '../../api/services/reconciliations';
import { STATUSES } from '../../constants/reconciliations';
import {
  filterReconciliations,
  type ReconciliationFilter,
} from '../../utils/reconciliations';
import { ChipGroup } from '../common/ChipGroup';

const FILTERS: ReconciliationFilter[] = ['all', 'waiting', ...STATUSES];

interface StatusFilterProps {
  items: ReconciliationSummary[];
  value: ReconciliationFilter;
  onChange: (filter: ReconciliationFilter) => void;
}

export function StatusFilter({ items, value, onChange }: StatusFilterProps) {
  const { t } = useTranslation();
  const options = FILTERS.flatMap(filter => {
    const count = filterReconciliations(items, filter).length;
    if (filter === 'waiting' && count === 0 && value !== 'waiting') {
      return [];
    }
    const name =
      filter === 'all' || filter === 'waiting'
        ? t(`reconciliations.filters.${filter}`)
        : t(`reconciliations.statuses.${filter}`);
    return {
      value: filter,
      label: t('reconciliations.filters.option', { name, count }),
    };
  });
  return (
    <ChipGroup
      label={t('reconciliations.filters.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
