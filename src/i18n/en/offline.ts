export const offline = {
  title: 'Offline',
  readOnly: 'Read-only until you reconnect',
  justLoaded: 'Read-only · updated just now',
  age: 'Read-only · updated {{age}} ago',
} as const;
