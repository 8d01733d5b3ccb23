export const auth = {
  appName: 'Tieout',
  tagline: 'Close the month from anywhere',
  email: 'Email',
  emailRequired: 'Enter your email.',
  emailInvalid: 'Enter an email like name@company.com.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  offline: 'You’re offline. Connect to the internet to continue.',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password',
  accountsNote: 'Accounts are created by your organization’s administrator.',
  sessionExpired:
    'Your session has expired. Sign in again; your drafts are kept.',
  passwordChanged: 'Password changed. Sign in with your new password.',
  reset: {
    title: 'Reset password',
    requestInstructions:
      'We’ll email you a 6-digit code to set a new password.',
    sendCode: 'Send code',
    confirmTitle: 'Check your email',
    confirmInstructions:
      'If {{email}} has an account, we’ve sent it a code that works for 10 minutes.',
    code: 'Reset code',
    codeInvalid: 'Enter the 6-digit code from the email.',
    newPassword: 'New password',
    passwordRule: 'Use at least {{length}} characters.',
    submit: 'Change password',
    resend: 'Resend code',
    resendCountdown: 'Resend code in {{seconds}} s',
    resent: 'We’ve sent a new code.',
    changeEmail: 'Use a different email',
    backToSignIn: 'Back to sign in',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Tieout?',
    message:
      'This turns off the app lock and removes the figures saved on this device.',
    draftsWarning: 'Your unsent drafts will be deleted.',
  },
  administrator: {
    title: 'Use the web platform',
    message:
      'Administrators manage users, company access and ledger imports in a web browser.',
    signedInAs: 'Signed in as {{email}}',
    open: 'Open the web platform',
  },
} as const;
