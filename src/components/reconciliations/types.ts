import type { Reconciliation } from '../../api/services/reconciliations';

/** The props of every section of the detail. */
export interface DetailSectionProps {
  reconciliation: Reconciliation;
  currency: string;
  fiscalYearStartMonth: number;
}

export interface DetailSheetProps extends DetailSectionProps {
  isOpen: boolean;
  onClose: () => void;
}
