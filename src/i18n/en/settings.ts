export const settings = {
  account: 'Account',
  roles: {
    maker: 'Maker',
    checker: 'Checker',
    viewer: 'Viewer',
    admin: 'Administrator',
  },
  roleDescriptions: {
    maker: 'Prepares reconciliations and submits them for review',
    checker: 'Approves or returns submitted reconciliations',
    viewer: 'Reads reconciliations, variances and insights',
    admin: 'Manages users and imports on the web platform',
  },
  security: 'Security',
  appLock: 'App lock',
  lockDescriptions: {
    available:
      'Ask for your fingerprint or face at launch and after 1 minute away',
    not_enrolled:
      'No fingerprint or face is set up. Add one in your device settings.',
    unavailable:
      'Fingerprint and face recognition aren’t available to Tieout on this device.',
  },
  appearance: 'Appearance',
  theme: 'Theme',
  themeDescription: 'System follows your device’s setting',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
} as const;
