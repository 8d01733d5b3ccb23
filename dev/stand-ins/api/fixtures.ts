import type { Schemas } from '../../../src/api/types';

export const PASSWORD = 'correct-horse';

export const COMPANIES = {
  kaveri: {
    id: 'company-kaveri',
    name: 'Kaveri Precision Works',
    currency: 'INR',
    fiscalYearStartMonth: 4,
    importedPeriods: [
      { fiscalYear: 2026, period: 8 },
      { fiscalYear: 2026, period: 9 },
    ],
  },
  harbor: {
    id: 'company-harbor',
    name: 'Harbor Lane Foods',
    currency: 'USD',
    fiscalYearStartMonth: 1,
    importedPeriods: [
      { fiscalYear: 2026, period: 10 },
      { fiscalYear: 2026, period: 11 },
    ],
  },
} satisfies Record<string, Schemas['CompanySummary']>;

const ALL_COMPANY_IDS = [COMPANIES.kaveri.id, COMPANIES.harbor.id];

function buildUser(
  name: string,
  displayName: string,
  role: Schemas['Role'],
  companyIds: string[],
): Schemas['UserProfile'] {
  return {
    id: `user-${name}`,
    email: `${name}@example.com`,
    displayName,
    role,
    companyIds,
  };
}

export const USERS = {
  maker: buildUser('asha', 'Asha Nair', 'maker', ALL_COMPANY_IDS),
  checker: buildUser('rohan', 'Rohan Mehta', 'checker', ALL_COMPANY_IDS),
  viewer: buildUser('meera', 'Meera Iyer', 'viewer', [COMPANIES.kaveri.id]),
  administrator: buildUser('vikram', 'Vikram Rao', 'admin', []),
  unassigned: buildUser('nikhil', 'Nikhil Shah', 'maker', []),
};

export function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
