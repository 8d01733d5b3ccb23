import type { ApiClient } from '../client';
import type { Schemas } from '../types';
import type { Reconciliation, VersionedId } from './reconciliations';

export type ReconcilingItem = Schemas['ItemSummary'];
export type ItemKind = Schemas['ItemKind'];
export type ItemFields = Omit<Schemas['ItemRequest'], 'version'>;
export type StatementProposal = Schemas['StatementProposal'];
export type StatementMatch = Schemas['MatchSummary'];
export type Direction = Schemas['Direction'];

export const MAX_ITEM_DESCRIPTION_LENGTH = 500;

export interface StatementChoice {
  attachmentId: string;
  /** The server detects it when it is undefined. */
  direction: Direction | undefined;
}

export function fetchStatementProposal(
  api: ApiClient,
  reconciliationId: string,
  params: StatementChoice,
): Promise<StatementProposal> {
  return api.request({
    url: `/reconciliations/${reconciliationId}/statement-proposal`,
    params,
  });
}

export function postAppliedStatement(
  api: ApiClient,
  { id, version }: VersionedId,
  { attachmentId, direction }: StatementChoice,
): Promise<Reconciliation> {
  const data: Schemas['ApplyStatementRequest'] = {
    version,
    attachmentId,
    direction,
  };
  return api.request({
    method: 'POST',
    url: `/reconciliations/${id}/apply-statement`,
    data,
  });
}

export function postItem(
  api: ApiClient,
  { id, version }: VersionedId,
  fields: ItemFields,
): Promise<Reconciliation> {
  const data: Schemas['ItemRequest'] = { version, ...fields };
  return api.request({
    method: 'POST',
    url: `/reconciliations/${id}/items`,
    data,
  });
}

export function patchItem(
  api: ApiClient,
  { id, version }: VersionedId,
  itemId: string,
  fields: ItemFields,
): Promise<Reconciliation> {
  const data: Schemas['ItemRequest'] = { version, ...fields };
  return api.request({
    method: 'PATCH',
    url: `/reconciliations/${id}/items/${itemId}`,
    data,
  });
}

export function deleteItem(
  api: ApiClient,
  { id, version }: VersionedId,
  itemId: string,
): Promise<Reconciliation> {
  return api.request({
    method: 'DELETE',
    url: `/reconciliations/${id}/items/${itemId}`,
    params: { version },
  });
}
