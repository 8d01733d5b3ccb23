import type { ApiClient } from '../client';
import type { Schemas } from '../types';

export type ReconciliationSummary = Schemas['ReconciliationSummary'];
export type Reconciliation = Schemas['ReconciliationDetail'];
export type ReconciliationStatus = Schemas['ReconciliationStatus'];
export type ReconciliationAction = Schemas['ReconciliationAction'];

/** Identifies the state of a reconciliation that the user acted on. A newer state answers 409. */
export type VersionedId = Pick<Reconciliation, 'id' | 'version'>;

export function fetchReconciliations(
  api: ApiClient,
  params: Pick<Reconciliation, 'companyId' | 'fiscalYear' | 'period'>,
): Promise<ReconciliationSummary[]> {
  return api.request({ url: '/reconciliations', params });
}

export function fetchReconciliation(
  api: ApiClient,
  id: string,
): Promise<Reconciliation> {
  return api.request({ url: `/reconciliations/${id}` });
}

export function patchSupportingBalance(
  api: ApiClient,
  { id, version }: VersionedId,
  supportingBalance: string | null,
): Promise<Reconciliation> {
  const data: Schemas['SupportingBalanceRequest'] = {
    version,
    supportingBalance,
  };
  return api.request({ method: 'PATCH', url: `/reconciliations/${id}`, data });
}

export function postNote(
  api: ApiClient,
  id: string,
  body: string,
): Promise<Reconciliation> {
  const data: Schemas['NoteRequest'] = { body };
  return api.request({
    method: 'POST',
    url: `/reconciliations/${id}/notes`,
    data,
  });
}

export function postSignOff(
  api: ApiClient,
  { id, version }: VersionedId,
  action: 'submit' | 'approve',
): Promise<Reconciliation> {
  const data: Schemas['VersionedRequest'] = { version };
  return api.request({
    method: 'POST',
    url: `/reconciliations/${id}/${action}`,
    data,
  });
}

export function postReturn(
  api: ApiClient,
  { id, version }: VersionedId,
  reason: string,
): Promise<Reconciliation> {
  const data: Schemas['ReturnRequest'] = { version, reason };
  return api.request({
    method: 'POST',
    url: `/reconciliations/${id}/return`,
    data,
  });
}
