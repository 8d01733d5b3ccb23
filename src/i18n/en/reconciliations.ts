export const reconciliations = {
  statuses: {
    not_started: 'Not started',
    in_progress: 'In progress',
    submitted: 'Submitted',
    returned: 'Returned',
    approved: 'Approved',
  },
  categories: {
    asset: 'Assets',
    liability: 'Liabilities',
    equity: 'Equity',
    income: 'Income',
    expense: 'Expenses',
  },
  filters: {
    label: 'Status',
    all: 'All',
    waiting: 'Needs you',
    option: '{{name}} {{count}}',
  },
  searchLabel: 'Search reconciliations',
  searchPlaceholder: 'GL group, code or person',
  noMaker: 'No maker yet',
  makerAndChecker: '{{maker}} → {{checker}}',
  noMatches: {
    title: 'No reconciliations match',
    message: 'Try another status, name or code.',
    action: 'Show all',
  },
  placeholder: {
    title: 'Select a reconciliation',
    message: 'Its balances, notes and history appear here.',
  },
} as const;
