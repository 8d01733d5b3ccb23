import type { Reconciliation } from '../../api/services/reconciliations';
import { useUploads } from '../../hooks/useUploads';

export function useEvidenceUploads({ id, companyId }: Reconciliation) {
  return useUploads({ key: `evidence/${id}`, companyId, reconciliationId: id });
}
