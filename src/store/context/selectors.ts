import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { ApiFailure } from '../../api/errors';
import type { Company } from '../../api/services/companies';
import type { Schemas } from '../../api/types';
import type { RootState } from '../rootReducer';
import type { ActiveContext } from './slice';

export function selectCompanies(state: RootState): Company[] | null {
  return state.context.companies;
}

export function selectCompaniesError(state: RootState): ApiFailure | null {
  return state.context.companiesError;
}

function selectSelection({ context }: RootState) {
  return context.userId === null
    ? undefined
    : context.selectionsByUserId[context.userId];
}

/** The selected company while the user has access to it, else the first one. */
export function selectActiveCompany(state: RootState): Company | null {
  const companies = selectCompanies(state) ?? [];
  const companyId = selectSelection(state)?.companyId;
  return (
    companies.find(company => company.id === companyId) ?? companies[0] ?? null
  );
}

function getCurrentPeriod({
  fiscalYearStartMonth,
}: Company): Schemas['FiscalPeriod'] {
  const today = new Date();
  const monthOffset = today.getMonth() + 1 - fiscalYearStartMonth;
  return monthOffset >= 0
    ? { fiscalYear: today.getFullYear(), period: monthOffset + 1 }
    : { fiscalYear: today.getFullYear() - 1, period: monthOffset + 13 };
}

export const selectActiveContext = createSelector(
  [selectActiveCompany, selectSelection],
  (company, selection): ActiveContext | null => {
    if (company === null) {
      return null;
    }
    const selectedPeriod =
      selection?.companyId === company.id ? selection.fiscalPeriod : null;
    const { fiscalYear, period } =
      selectedPeriod ??
      company.importedPeriods.at(-1) ??
      getCurrentPeriod(company);
    return { companyId: company.id, fiscalYear, period };
  },
  // Reloading the companies must not change the context's identity.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
