import {
  fetchReconciliation,
  fetchReconciliations,
} from '../../api/services/reconciliations';
import { defineQuery } from '../queries/query';

export const reconciliationListQuery = defineQuery(
  'reconciliations',
  fetchReconciliations,
);

export const reconciliationQuery = defineQuery(
  'reconciliation',
  fetchReconciliation,
);
