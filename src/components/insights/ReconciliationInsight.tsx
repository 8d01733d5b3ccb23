import { reconciliationQuery } from '../../store/reconciliations/queries';
import type { DetailSectionProps } from '../reconciliations/types';
import { InsightCard } from './InsightCard';

export function ReconciliationInsight({
  reconciliation: { id, insight },
}: Pick<DetailSectionProps, 'reconciliation'>) {
  return (
    <InsightCard
      insight={insight}
      subject={{ reconciliationId: id }}
      ownerQuery={reconciliationQuery(id)}
    />
  );
}
