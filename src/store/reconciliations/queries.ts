import {
  fetchReconciliation,
  fetchReconciliations,
} from '../../api/services/reconciliations';
import { defineQuery } from '../queries/query';

const LIST_QUERY_NAME = 'reconciliations';
const DETAIL_QUERY_NAME = 'reconciliation';

/** The queries that an edit or a sign-off can change. */
export const RECONCILIATION_QUERY_NAMES = [LIST_QUERY_NAME, DETAIL_QUERY_NAME];

export const reconciliationListQuery = defineQuery(
  LIST_QUERY_NAME,
  fetchReconciliations,
);

export const reconciliationQuery = defineQuery(
  DETAIL_QUERY_NAME,
  fetchReconciliation,
);
