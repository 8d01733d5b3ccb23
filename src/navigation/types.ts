import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Company } from '../api/services/companies';
import type { EntryFilter } from '../api/services/ledgerEntries';
import type { ComparisonMode } from '../api/services/variances';
import type { Schemas } from '../api/types';
import type { ActiveContext } from '../store/context/slice';
import type { ReconciliationFilter } from '../utils/reconciliations';
import type { ItemGroup } from '../utils/reconcilingItems';

/** An open detail, with the context that was active when it was opened. */
export type Selection = { id: string; context: ActiveContext };

/** The props of a detail component, on the stack and beside its list. */
export interface DetailProps {
  id: string;
  company: Company;
  /** Undefined beside the list. */
  onBack?: () => void;
}

type ListParams = { selection?: Selection; isSearchOpen?: boolean };

export type MainTabParamList = {
  Home: undefined;
  Reconciliations: (ListParams & { filter?: ReconciliationFilter }) | undefined;
  Variances: (ListParams & { mode?: ComparisonMode }) | undefined;
  Assistant: { selection?: Selection } | undefined;
  Settings: undefined;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
  ReconciliationDetail: Selection;
  ReconcilingItems: { reconciliationId: string; groupKey: ItemGroup['key'] };
  Statement: { reconciliationId: string; attachmentId: string };
  VarianceDetail: Selection;
  Conversation: Selection;
  LedgerEntries: {
    glGroupId: string;
    /** A month such as "2026-12". */
    firstMonth: string;
    lastMonth: string;
    /** Names what `filter` selects. The default is the GL group's name. */
    title?: string;
    filter?: EntryFilter;
    selectableRanges?: Schemas['RangeSummary'][];
  };
};
