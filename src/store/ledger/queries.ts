import { fetchLedgerEntries } from '../../api/services/ledgerEntries';
import { defineQuery } from '../queries/query';

export const ledgerEntriesQuery = defineQuery(
  'ledgerEntries',
  fetchLedgerEntries,
);
