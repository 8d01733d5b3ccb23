export const tabs = {
  Home: 'Home',
  Reconciliations: 'Reconciliations',
  Variances: 'Variances',
  Assistant: 'Assistant',
  Settings: 'Settings',
} as const;
