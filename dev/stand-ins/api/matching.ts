import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { Schemas } from '../../../src/api/types';
import type { ApiStandIn } from './apiStandIn';
import {
  incrementVersion,
  SWITCHABLE_ERRORS,
  type AuthenticatedRequest,
} from './http';
import { buildItem, buildProposal } from './matchingFixtures';
import type { ReconciliationRecord } from './reconciliationFixtures';
import { buildDetail, recordEdit } from './reconciliations';

const DETAIL_PATH = '/reconciliations/{reconciliation_id}';
const ITEM_PATH = `${DETAIL_PATH}/items/{item_id}`;
const PERIOD_END = parseISO('2026-12-31');

function buildManualItem(
  id: string,
  { date, description, amount }: Schemas['ItemRequest'],
): Schemas['ItemSummary'] {
  return buildItem(id, {
    source: 'manual',
    kind: 'other',
    date,
    description,
    amount: String(amount),
    ageDays: differenceInCalendarDays(PERIOD_END, parseISO(date)),
  });
}

/** Returns the proposal that every statement gets, which a test can change. */
export function registerMatchingRoutes(
  api: ApiStandIn,
  reconciliations: Record<string, ReconciliationRecord>,
): Schemas['StatementProposal'] {
  const proposal = buildProposal();

  /** Applies `change` to the requested record if `version` is current, and returns its detail. */
  function editRecord(
    { user, pathParams }: AuthenticatedRequest<unknown>,
    version: number,
    change: (record: ReconciliationRecord) => void,
  ): Schemas['ReconciliationDetail'] {
    const record = Object.values(reconciliations).find(
      ({ id }) => id === pathParams.reconciliation_id,
    );
    if (record === undefined) {
      throw SWITCHABLE_ERRORS[404];
    }
    incrementVersion(record, version);
    recordEdit(record, user);
    change(record);
    return buildDetail(record, user);
  }

  api.addRoute('GET', `${DETAIL_PATH}/statement-proposal`, ({ query }) => ({
    ...proposal,
    attachmentId: query.attachmentId ?? '',
    direction:
      (query.direction as Schemas['Direction'] | undefined) ??
      proposal.direction,
  }));

  api.addRoute('POST', `${DETAIL_PATH}/apply-statement`, request =>
    editRecord(request, request.body.version, record => {
      record.supportingBalance = proposal.closingBalance;
      record.reconcilingItems = proposal.items;
      record.appliedStatements = [
        {
          ...proposal,
          attachmentId: request.body.attachmentId,
          direction: request.body.direction ?? proposal.direction,
          closingBalance: proposal.closingBalance ?? '',
          isForGroup: true,
          isOutdated: false,
        },
      ];
    }),
  );

  api.addRoute('POST', `${DETAIL_PATH}/items`, request =>
    editRecord(request, request.body.version, record => {
      record.reconcilingItems.push(
        buildManualItem(`item-${record.version}`, request.body),
      );
    }),
  );

  api.addRoute('PATCH', ITEM_PATH, request =>
    editRecord(request, request.body.version, record => {
      record.reconcilingItems = record.reconcilingItems.map(item =>
        item.id === request.pathParams.item_id
          ? buildManualItem(item.id, request.body)
          : item,
      );
    }),
  );

  api.addRoute('DELETE', ITEM_PATH, request =>
    editRecord(request, Number(request.query.version), record => {
      record.reconcilingItems = record.reconcilingItems.filter(
        ({ id }) => id !== request.pathParams.item_id,
      );
    }),
  );

  api.addRoute('GET', '/audit-export', () => {});

  return proposal;
}
