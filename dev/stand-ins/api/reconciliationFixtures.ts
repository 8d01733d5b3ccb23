import type { Schemas } from '../../../src/api/types';
import { COMPANIES, USERS } from './fixtures';

/** A reconciliation without the fields that are computed for each request. */
export type ReconciliationRecord = Omit<
  Schemas['ReconciliationDetail'],
  'difference' | 'unexplainedAmount' | 'allowedActions' | 'isWaitingForUser'
>;

export function getUserReference({
  id,
  displayName,
}: Schemas['UserProfile']): Schemas['UserReference'] {
  return { id, displayName };
}

function buildGlGroup(
  code: string,
  name: string,
  type: Schemas['GroupType'],
  category: Schemas['Category'],
): Schemas['GlGroupSummary'] {
  return { id: `group-${code}`, code, name, type, category };
}

export const GL_GROUPS = {
  bank: buildGlGroup('1010', 'HDFC Bank', 'cash_and_bank', 'asset'),
  cash: buildGlGroup('1020', 'Cash in Hand', 'cash_and_bank', 'asset'),
  receivables: buildGlGroup(
    '1100',
    'Trade Receivables',
    'receivables',
    'asset',
  ),
  inventory: buildGlGroup('1200', 'Inventory', 'inventory', 'asset'),
  payables: buildGlGroup('2010', 'Trade Payables', 'payables', 'liability'),
  sales: buildGlGroup('4010', 'Sales', 'revenue', 'income'),
  checking: buildGlGroup(
    '1000',
    'Operating Checking',
    'cash_and_bank',
    'asset',
  ),
};

/** Returns untouched work in Kaveri's December 2026, with `fields` applied. */
function buildRecord(
  id: string,
  glGroup: Schemas['GlGroupSummary'],
  ledgerBalance: string,
  fields: Partial<ReconciliationRecord> = {},
): ReconciliationRecord {
  return {
    id: `reconciliation-${id}`,
    companyId: COMPANIES.kaveri.id,
    fiscalYear: 2026,
    period: 9,
    glGroup,
    status: 'not_started',
    ledgerBalance,
    supportingBalance: null,
    maker: null,
    checker: null,
    returnReason: null,
    version: 1,
    updatedAt: '2027-01-05T10:00:00Z',
    notes: [],
    events: [],
    insight: null,
    attachments: [],
    reconcilingItems: [],
    clearedItems: [],
    appliedStatements: [],
    ...fields,
  };
}

export function buildReconciliationRecords() {
  const maker = getUserReference(USERS.maker);
  const checker = getUserReference(USERS.checker);
  return {
    bank: buildRecord('bank', GL_GROUPS.bank, '120000.00', {
      status: 'in_progress',
      supportingBalance: '120000.00',
      maker,
    }),
    cash: buildRecord('cash', GL_GROUPS.cash, '8000.00', {
      status: 'approved',
      supportingBalance: '8000.00',
      maker,
      checker,
    }),
    receivables: buildRecord('receivables', GL_GROUPS.receivables, '35000.00', {
      status: 'submitted',
      supportingBalance: '35000.00',
      maker,
    }),
    inventory: buildRecord('inventory', GL_GROUPS.inventory, '1234567.00'),
    payables: buildRecord('payables', GL_GROUPS.payables, '22500.00', {
      status: 'returned',
      supportingBalance: '22350.00',
      maker,
      checker,
      returnReason: 'Attach the vendor ageing',
    }),
    sales: buildRecord('sales', GL_GROUPS.sales, '92000.00', {
      status: 'submitted',
      supportingBalance: '92000.00',
      maker,
    }),
    novemberBank: buildRecord('november-bank', GL_GROUPS.bank, '100000.00', {
      period: 8,
    }),
    harborChecking: buildRecord(
      'harbor-checking',
      GL_GROUPS.checking,
      '1234567.00',
      {
        companyId: COMPANIES.harbor.id,
        period: 11,
      },
    ),
  };
}
