export const ledger = {
  title: 'Ledger entries',
  rangeLabel: 'Period',
  total_one: '{{count}} entry',
  total_other: 'Net of {{count}} entries',
  activity: 'Group activity',
  movement: 'Group movement',
  closingBalance: 'Closing balance',
  gap: 'These entries differ from the trial balance’s movement by {{amount}}.',
  listTitle: 'Newest first',
  amountColumn: 'Amount',
  reference: 'Ref. {{reference}}',
  loadMore: 'Load more',
  empty: {
    title: 'No entries in {{range}}',
    filtered: 'Nothing was booked for {{name}} in this period.',
    unfiltered:
      'Nothing was booked here, or your administrator hasn’t imported the ledger entries for this period.',
  },
} as const;
