export const charts = {
  units: {
    lakh: '{{symbol}} lakh',
    crore: '{{symbol}} crore',
    thousand: '{{symbol}} thousand',
    million: '{{symbol}} million',
    billion: '{{symbol}} billion',
  },
  barLabel: '{{label}}: {{value}}',
  noData: 'No data',
} as const;
