export const errors = {
  network: 'Can’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  server: 'The server is unavailable. Try again.',
  unexpected: 'Something went wrong. Try again.',
  notCached: 'You’re offline, and this isn’t saved on this device yet.',
  sessionExpired: 'Your session has expired. Sign in again.',
  crash: {
    title: 'Tieout hit a problem',
    message: 'Your saved work and drafts are safe. Restart to carry on.',
    restart: 'Restart',
  },
} as const;
