export const offline = {
  title: 'Offline',
  announcement: 'You’re offline. Read-only until you reconnect.',
  readOnly: 'Read-only until you reconnect',
  justLoaded: 'Read-only · updated just now',
  age: 'Read-only · updated {{age}} ago',
} as const;
