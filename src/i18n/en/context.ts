export const context = {
  appName: 'Tieout',
  title: 'Company and period',
  switcherLabel: 'Company and period: {{company}}, {{period}}',
  period: '{{month}} · {{fiscalYear}}',
  company: 'Company',
  companySummary: '{{currency}} · {{firstMonth}} to {{lastMonth}}',
  fiscalYear: 'Fiscal year',
  month: 'Month',
  quarter: 'Q{{number}}',
  noData: 'No data',
  monthWithoutData: '{{month}}, no data',
  noCompanies: {
    title: 'No companies assigned – contact your administrator.',
    message: 'Your companies appear here as soon as you are given access.',
    action: 'Check again',
  },
  emptyPeriod: {
    title: 'Nothing imported for {{period}}',
    message: 'Ask your administrator to import this period’s trial balance.',
    action: 'Go to {{period}}',
  },
} as const;
