import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ActiveScope } from '../../hooks/useActiveScope';
import { selectCompanies } from '../../store/context/selectors';
import { companySelected, contextSelected } from '../../store/context/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatFiscalYear } from '../../utils/periods';
import { ChipGroup } from '../common/ChipGroup';
import { Sheet } from '../common/Sheet';
import { CompanyOption } from './CompanyOption';
import { MonthGrid } from './MonthGrid';

interface ContextSheetProps extends ActiveScope {
  isOpen: boolean;
  onClose: () => void;
}

export function ContextSheet({
  company,
  context,
  isOpen,
  onClose,
}: ContextSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const companies = useAppSelector(selectCompanies) ?? [];
  const fiscalYears = new Set(
    [context, ...company.importedPeriods].map(({ fiscalYear }) => fiscalYear),
  );
  const yearOptions = [...fiscalYears]
    .sort((left, right) => right - left)
    .map(fiscalYear => ({
      value: fiscalYear,
      label: formatFiscalYear(fiscalYear, company.fiscalYearStartMonth),
    }));

  const selectCompany = (companyId: string) => {
    if (companyId !== company.id) {
      dispatch(companySelected(companyId));
    }
    onClose();
  };

  // The sheet stays open for the month. Until then, the same month applies if it has data.
  const selectFiscalYear = (fiscalYear: number) => {
    const periods = company.importedPeriods.filter(
      imported => imported.fiscalYear === fiscalYear,
    );
    const { period } =
      periods.find(imported => imported.period === context.period) ??
      periods.at(-1) ??
      context;
    dispatch(contextSelected({ ...context, fiscalYear, period }));
  };

  const selectPeriod = (period: number) => {
    dispatch(contextSelected({ ...context, period }));
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} title={t('context.title')} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t('context.company')}
        style={styles.companies}
      >
        {companies.map(option => (
          <CompanyOption
            key={option.id}
            company={option}
            isSelected={option.id === company.id}
            onPress={() => selectCompany(option.id)}
          />
        ))}
      </View>
      <ChipGroup
        label={t('context.fiscalYear')}
        options={yearOptions}
        value={context.fiscalYear}
        onChange={selectFiscalYear}
      />
      <MonthGrid company={company} context={context} onSelect={selectPeriod} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  companies: { gap: spacing.sm, marginBottom: spacing.xs },
});
