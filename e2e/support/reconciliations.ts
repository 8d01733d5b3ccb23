import type { APIRequestContext } from '@playwright/test';

import type { components } from '../../src/api/schema';
import type { TestCompany } from './fixtures';

type Schemas = components['schemas'];

// The latest month of trial-balance.csv, in an April year.
const DECEMBER_2026 = { fiscalYear: 2026, period: 9 };

function findOrThrow<Item>(
  items: Item[],
  name: string,
  getName: (item: Item) => string,
): Item {
  const item = items.find(candidate => getName(candidate) === name);
  if (item === undefined) {
    throw new Error(
      `Expected "${name}" among: ${items.map(getName).join(', ')}.`,
    );
  }
  return item;
}

export async function getCompanyId(
  api: APIRequestContext,
  company: TestCompany,
): Promise<string> {
  const response = await api.get('/companies');
  const companies: { id: string; name: string }[] = await response.json();
  return findOrThrow(companies, company.name, ({ name }) => name).id;
}

export async function getReconciliation(
  api: APIRequestContext,
  company: TestCompany,
  glGroupName: string,
  fiscalPeriod = DECEMBER_2026,
): Promise<Schemas['ReconciliationSummary']> {
  const companyId = await getCompanyId(api, company);
  const response = await api.get('/reconciliations', {
    params: { companyId, ...fiscalPeriod },
  });
  const reconciliations: Schemas['ReconciliationSummary'][] =
    await response.json();
  return findOrThrow(
    reconciliations,
    glGroupName,
    ({ glGroup }) => glGroup.name,
  );
}
