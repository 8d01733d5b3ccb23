export const lock = {
  title: 'Tieout is locked',
  instructions: 'Unlock with your fingerprint or face.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Tieout',
  failed:
    'We couldn’t confirm it’s you. Try again, or sign in with your password.',
  tryAgain: 'Try again',
  usePassword: 'Sign in with password',
  useBiometrics: 'Use fingerprint or face',
  passwordInstructions: 'Enter the password for {{email}}.',
  enablePrompt: 'Confirm to turn on the app lock',
  notEnabled: 'The app lock stays off until you confirm it’s you.',
} as const;
