import type { Schemas } from '../../../src/api/types';
import { COMPANIES } from './fixtures';
import { GL_GROUPS } from './reconciliationFixtures';

/** A group's amount in the company's latest period, and the amount that each mode compares it with. */
export interface VarianceRecord {
  companyId: string;
  glGroup: Schemas['GlGroupSummary'];
  reconciliationId: string | null;
  current: string;
  priors: Record<Schemas['ComparisonMode'], string | null>;
  explanation: string;
}

/** The prior month of each mode. QoQ's is not imported. */
export const PRIOR_MONTHS = { MoM: '2026-11', QoQ: '2026-09', YoY: '2025-12' };
export const CURRENT_MONTH = '2026-12';

export const PARTY = { id: 7, name: 'Apex Motors' };

function buildRecord(
  glGroup: Schemas['GlGroupSummary'],
  current: string,
  [previousMonth, previousYear]: [string, string],
  fields: Partial<VarianceRecord> = {},
): VarianceRecord {
  return {
    companyId: COMPANIES.kaveri.id,
    glGroup,
    reconciliationId: null,
    current,
    priors: { MoM: previousMonth, QoQ: null, YoY: previousYear },
    explanation: `${glGroup.name} moved within its usual range.`,
    ...fields,
  };
}

export function buildVarianceRecords() {
  const deposits: Schemas['GlGroupSummary'] = {
    id: 'group-1300',
    code: '1300',
    name: 'Deposits',
    type: 'other_current_asset',
    category: 'asset',
  };
  return {
    bank: buildRecord(GL_GROUPS.bank, '120000.00', ['100000.00', '70000.00']),
    cash: buildRecord(GL_GROUPS.cash, '8000.00', ['8000.00', '8000.00']),
    receivables: buildRecord(GL_GROUPS.receivables, '35000.00', [
      '40000.00',
      '20000.00',
    ]),
    deposits: buildRecord(deposits, '500.00', ['400.00', '0.00']),
    sales: buildRecord(GL_GROUPS.sales, '12000.00', ['10000.00', '9000.00'], {
      reconciliationId: 'reconciliation-sales',
      explanation: 'Sales rose by ₹2,000, entirely because of Apex Motors.',
    }),
    harborChecking: buildRecord(
      GL_GROUPS.checking,
      '1234567.00',
      ['1000000.00', '900000.00'],
      {
        companyId: COMPANIES.harbor.id,
      },
    ),
  };
}

export function buildEntries(
  count: number,
  month: string,
): Schemas['LedgerEntrySummary'][] {
  return Array.from({ length: count }, (_, index) => ({
    id: count - index,
    entryDate: `${month}-10`,
    voucher: `SI-${month}-${count - index}`,
    accountName: GL_GROUPS.sales.name,
    partyName: PARTY.name,
    narration: 'Sales invoice',
    reference: null,
    amount: '1000.00',
  }));
}
