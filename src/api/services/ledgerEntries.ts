import type { ApiClient } from '../client';
import type { operations } from '../schema';
import type { Schemas } from '../types';

export type LedgerEntry = Schemas['LedgerEntrySummary'];
export type LedgerEntryPage = Schemas['LedgerEntryPage'];
export type EntryFilter = Partial<Schemas['EntryFilterFields']>;
export type LedgerEntriesParams =
  operations['list_ledger_entries']['parameters']['query'];

export function fetchLedgerEntries(
  api: ApiClient,
  params: LedgerEntriesParams,
): Promise<LedgerEntryPage> {
  // The server reads a list as a repeated name, without axios's default "[]" suffix.
  return api.request({
    url: '/ledger-entries',
    params,
    paramsSerializer: { indexes: null },
  });
}
