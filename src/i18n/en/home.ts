export const home = {
  closeTitle: '{{month}} close',
  previousPeriod: 'Previous period',
  nextPeriod: 'Next period',
  approvedOfTotal: 'of {{total}} approved',
  statusCount: '{{status}}: {{count}}',
  waiting: {
    title: 'Needs you',
    seeAll: 'See all {{count}}',
    submittedBy: 'From {{name}}',
    difference: 'Difference {{amount}}',
    empty: 'Nothing is waiting for you in this period.',
    notStarted_one: '{{count}} reconciliation not started',
    notStarted_other: '{{count}} reconciliations not started',
    notStartedHint: 'Pick one to prepare',
  },
} as const;
