export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  retry: 'Retry',
  notSet: 'Not set',
  fiscalYear: 'FY {{years}}',
  compactUnits: {
    lakh: '{{amount}} L',
    crore: '{{amount}} Cr',
    thousand: '{{amount}}K',
    million: '{{amount}}M',
    billion: '{{amount}}B',
  },
} as const;
