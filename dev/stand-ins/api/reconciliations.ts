import Big from 'big.js';

import type { Schemas } from '../../../src/api/types';
import { sumItems } from '../../../src/utils/reconcilingItems';
import type { ApiStandIn } from './apiStandIn';
import {
  HttpError,
  incrementVersion,
  SWITCHABLE_ERRORS,
  type AuthenticatedRequest,
} from './http';
import {
  buildReconciliationRecords,
  getUserReference,
  type ReconciliationRecord,
} from './reconciliationFixtures';

type User = Schemas['UserProfile'];
type Detail = Schemas['ReconciliationDetail'];

const DETAIL_PATH = '/reconciliations/{reconciliation_id}';

function calculateDifference({
  ledgerBalance,
  supportingBalance,
}: ReconciliationRecord): string | null {
  return supportingBalance === null
    ? null
    : Big(ledgerBalance).minus(supportingBalance).toFixed(2);
}

function listAllowedActions(
  { status, maker }: ReconciliationRecord,
  user: User,
): Detail['allowedActions'] {
  if (
    user.role === 'checker' &&
    status === 'submitted' &&
    maker?.id !== user.id
  ) {
    return ['approve', 'return'];
  }
  if (
    user.role === 'maker' &&
    status !== 'submitted' &&
    status !== 'approved'
  ) {
    return status === 'not_started' ? ['edit'] : ['edit', 'submit'];
  }
  return [];
}

export function buildDetail(record: ReconciliationRecord, user: User): Detail {
  const allowedActions = listAllowedActions(record, user);
  const isOwnOpenWork =
    allowedActions.includes('edit') && record.maker?.id === user.id;
  const difference = calculateDifference(record);
  return {
    ...record,
    difference,
    unexplainedAmount:
      difference &&
      Big(difference).minus(sumItems(record.reconcilingItems)).toFixed(2),
    allowedActions,
    isWaitingForUser: isOwnOpenWork || allowedActions.includes('approve'),
  };
}

function buildSummary(
  record: ReconciliationRecord,
  user: User,
): Schemas['ReconciliationSummary'] {
  const detail = buildDetail(record, user);
  return {
    id: detail.id,
    glGroup: detail.glGroup,
    status: detail.status,
    ledgerBalance: detail.ledgerBalance,
    supportingBalance: detail.supportingBalance,
    difference: detail.difference,
    maker: detail.maker,
    checker: detail.checker,
    returnReason: detail.returnReason,
    isWaitingForUser: detail.isWaitingForUser,
    version: detail.version,
  };
}

function recordEvent(
  record: ReconciliationRecord,
  user: User,
  event: Pick<Schemas['EventSummary'], 'kind' | 'toStatus'> &
    Partial<Schemas['EventSummary']>,
): void {
  record.events.push({
    id: record.events.length + 1,
    actor: getUserReference(user),
    fromStatus: record.status,
    ledgerBalance: record.ledgerBalance,
    supportingBalance: record.supportingBalance,
    previousBalance: null,
    note: null,
    at: new Date().toISOString(),
    ...event,
  });
  record.status = event.toStatus;
}

export function recordEdit(record: ReconciliationRecord, user: User): void {
  record.maker = getUserReference(user);
  if (record.status === 'not_started') {
    recordEvent(record, user, { kind: 'started', toStatus: 'in_progress' });
  }
}

function validateSubmission(record: ReconciliationRecord): void {
  const difference = calculateDifference(record);
  if (
    difference !== '0.00' &&
    !record.notes.some(note => note.explainedDifference === difference)
  ) {
    throw new HttpError(
      422,
      'note_required',
      'Add a note that explains the difference before you submit.',
    );
  }
}

/** Returns the served records, which a test can change. */
export function registerReconciliationRoutes(api: ApiStandIn) {
  const records = buildReconciliationRecords();
  const listRecords = (user: User) =>
    Object.values(records).filter(record =>
      user.companyIds.includes(record.companyId),
    );

  /** Builds a route that applies `change` to the requested record and answers with its detail. */
  function buildRoute<Body>(
    change?: (record: ReconciliationRecord, user: User, body: Body) => void,
  ) {
    return ({ user, pathParams, body }: AuthenticatedRequest<Body>): Detail => {
      const record = listRecords(user).find(
        ({ id }) => id === pathParams.reconciliation_id,
      );
      if (record === undefined) {
        throw SWITCHABLE_ERRORS[404];
      }
      change?.(record, user, body);
      return buildDetail(record, user);
    };
  }

  api.addRoute('GET', '/reconciliations', ({ user, query }) =>
    listRecords(user)
      .filter(
        ({ companyId, fiscalYear, period }) =>
          companyId === query.companyId &&
          fiscalYear === Number(query.fiscalYear) &&
          period === Number(query.period),
      )
      .map(record => buildSummary(record, user)),
  );

  api.addRoute('GET', DETAIL_PATH, buildRoute());

  api.addRoute(
    'PATCH',
    DETAIL_PATH,
    buildRoute((record, user, body) => {
      incrementVersion(record, body.version);
      recordEdit(record, user);
      const previousBalance = record.supportingBalance;
      record.supportingBalance = body.supportingBalance;
      recordEvent(record, user, {
        kind: 'supporting_balance_changed',
        toStatus: record.status,
        previousBalance,
      });
    }),
  );

  api.addRoute(
    'POST',
    `${DETAIL_PATH}/notes`,
    buildRoute((record, user, body) => {
      record.version += 1;
      recordEdit(record, user);
      record.notes.push({
        id: `note-${record.notes.length + 1}`,
        author: getUserReference(user),
        body: body.body,
        explainedDifference: calculateDifference(record),
        createdAt: new Date().toISOString(),
      });
    }),
  );

  api.addRoute(
    'POST',
    `${DETAIL_PATH}/submit`,
    buildRoute((record, user, body) => {
      if (body.version === record.version) {
        validateSubmission(record);
      }
      incrementVersion(record, body.version);
      recordEvent(record, user, { kind: 'submitted', toStatus: 'submitted' });
      record.checker = null;
      record.returnReason = null;
    }),
  );

  api.addRoute(
    'POST',
    `${DETAIL_PATH}/approve`,
    buildRoute((record, user, body) => {
      incrementVersion(record, body.version);
      recordEvent(record, user, { kind: 'approved', toStatus: 'approved' });
      record.checker = getUserReference(user);
    }),
  );

  api.addRoute(
    'POST',
    `${DETAIL_PATH}/return`,
    buildRoute((record, user, body) => {
      incrementVersion(record, body.version);
      recordEvent(record, user, {
        kind: 'returned',
        toStatus: 'returned',
        note: body.reason,
      });
      record.checker = getUserReference(user);
      record.returnReason = body.reason;
    }),
  );

  return records;
}
