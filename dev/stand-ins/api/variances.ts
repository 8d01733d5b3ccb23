import Big from 'big.js';
import { format, parseISO } from 'date-fns';

import type { Schemas } from '../../../src/api/types';
import type { ApiStandIn } from './apiStandIn';
import { SWITCHABLE_ERRORS } from './http';
import type { ReconciliationRecord } from './reconciliationFixtures';
import {
  buildEntries,
  buildVarianceRecords,
  CURRENT_MONTH,
  PARTY,
  PRIOR_MONTHS,
  type VarianceRecord,
} from './varianceFixtures';

type Mode = Schemas['ComparisonMode'];

/** Smaller than the server's, so that a few fixtures fill several pages. */
const PAGE_SIZE = 5;
const ENTRY_AMOUNT = 1000;

function buildRange(month: string): Schemas['RangeSummary'] {
  return {
    label: format(parseISO(month), 'MMM yyyy'),
    firstMonth: month,
    lastMonth: month,
  };
}

function buildInsight(text: string): Schemas['InsightSummary'] {
  return {
    text,
    model: 'stand-in',
    generatedAt: new Date().toISOString(),
    isOutdated: false,
  };
}

function buildComparison(
  mode: Mode,
  basis: Schemas['Basis'],
): Schemas['ComparisonSummary'] {
  const priorLabel = buildRange(PRIOR_MONTHS[mode]).label;
  return {
    basis,
    currentLabel: buildRange(CURRENT_MONTH).label,
    priorLabel,
    missingMonths: mode === 'QoQ' ? [priorLabel] : [],
  };
}

function buildSummary(
  { glGroup, current, priors }: VarianceRecord,
  mode: Mode,
): Schemas['VarianceSummary'] {
  const prior = priors[mode];
  const change = prior === null ? null : Big(current).minus(prior);
  return {
    varianceKey: `${glGroup.id}_${mode}`,
    glGroup,
    current,
    prior,
    change: change?.toFixed(2) ?? null,
    changePct:
      change && Number(prior)
        ? change
            .times(100)
            .div(Big(prior ?? 0).abs())
            .toFixed(2)
        : null,
    isFavourable: change && glGroup.category === 'income' ? change.gt(0) : null,
  };
}

function buildDetail(
  record: VarianceRecord,
  mode: Mode,
): Schemas['VarianceDetail'] {
  const summary = buildSummary(record, mode);
  const { current, priors } = record;
  const buildDriverRange = (month: string, amount: string) => ({
    ...buildRange(month),
    amount,
    entryCount: Number(amount) / ENTRY_AMOUNT,
  });
  const prior = priors[mode];
  const hasEntries = record.glGroup.category === 'income';
  return {
    ...summary,
    mode,
    comparison: buildComparison(mode, hasEntries ? 'activity' : 'balance'),
    periodAmounts: [
      { ...buildRange(PRIOR_MONTHS[mode]), amount: prior },
      { ...buildRange(CURRENT_MONTH), amount: current },
    ],
    drivers:
      hasEntries && prior !== null
        ? [
            {
              kind: 'entries',
              label: PARTY.name,
              amount: Big(current).minus(prior).toFixed(2),
              pattern: 'unusual',
              entryFilter: {
                partyId: PARTY.id,
                accountId: null,
                isWithoutParty: false,
                voucherAccountIds: [],
              },
              current: buildDriverRange(CURRENT_MONTH, current),
              prior: buildDriverRange(PRIOR_MONTHS[mode], prior),
            },
          ]
        : [],
    entryRange: hasEntries ? buildRange(CURRENT_MONTH) : null,
    reconciliationId: record.reconciliationId,
    insight: buildInsight(record.explanation),
  };
}

function buildEntryPage(
  record: VarianceRecord,
  month: string,
  cursor: number,
): Schemas['LedgerEntryPage'] {
  const movement =
    (month === CURRENT_MONTH ? record.current : record.priors.MoM) ?? '0';
  const entryCount =
    record.glGroup.category === 'income' ? Number(movement) / ENTRY_AMOUNT : 0;
  const remainingEntries = buildEntries(entryCount, month).filter(
    entry => entry.id < cursor,
  );
  return {
    glGroup: record.glGroup,
    currency: 'INR',
    rangeLabel: buildRange(month).label,
    closingBalance: null,
    movement,
    entryCount,
    entryTotal: Big(entryCount).times(ENTRY_AMOUNT).toFixed(2),
    entryGap: null,
    entries: remainingEntries.slice(0, PAGE_SIZE),
    nextCursor:
      remainingEntries.length > PAGE_SIZE
        ? (remainingEntries[PAGE_SIZE - 1]?.id ?? null)
        : null,
  };
}

/** Returns the served records, which a test can change. */
export function registerVarianceRoutes(
  api: ApiStandIn,
  reconciliations: Record<string, ReconciliationRecord>,
) {
  const records = buildVarianceRecords();
  const getRecord = (glGroupId?: string): VarianceRecord => {
    const record = Object.values(records).find(
      ({ glGroup }) => glGroup.id === glGroupId,
    );
    if (record === undefined) {
      throw SWITCHABLE_ERRORS[404];
    }
    return record;
  };
  const getDetail = (varianceKey = '') => {
    const [glGroupId, mode] = varianceKey.split('_');
    return buildDetail(getRecord(glGroupId), mode as Mode);
  };

  api.addRoute('GET', '/variances', ({ query }) => {
    const mode = query.mode as Mode;
    const items = Object.values(records)
      .filter(record => record.companyId === query.companyId)
      .map(record => buildSummary(record, mode))
      .sort(
        (left, right) =>
          Math.abs(Number(right.change)) - Math.abs(Number(left.change)),
      );
    return {
      mode,
      items,
      balanceSheet: buildComparison(mode, 'balance'),
      profitAndLoss: buildComparison(mode, 'activity'),
    };
  });

  api.addRoute('GET', '/variances/{variance_key}', ({ pathParams }) =>
    getDetail(pathParams.variance_key),
  );

  api.addRoute('GET', '/ledger-entries', ({ query }) =>
    buildEntryPage(
      getRecord(query.glGroupId),
      String(query.lastMonth),
      Number(query.cursor ?? Infinity),
    ),
  );

  api.addRoute('POST', '/insights/refresh', ({ body }) => {
    const reconciliation = Object.values(reconciliations).find(
      ({ id }) => id === body.reconciliationId,
    );
    if (reconciliation === undefined) {
      return buildInsight(
        getRecord(String(body.varianceKey).split('_')[0]).explanation,
      );
    }
    reconciliation.insight = buildInsight(
      `${reconciliation.glGroup.name} moved within its usual range.`,
    );
    return reconciliation.insight;
  });

  return records;
}
