export const insights = {
  insight: { title: 'Insight', action: 'Refresh', done: 'Insight refreshed' },
  explanation: {
    title: 'Explanation',
    action: 'Regenerate',
    done: 'Explanation regenerated',
  },
  updated: 'Computed from the books · {{time}}',
  unavailable: 'This couldn’t be written yet. Try again in a moment.',
  outdated:
    'Out of date: the figures changed and this text couldn’t be updated.',
  refreshFailed: 'Couldn’t refresh, so the previous text is shown.',
  offline: 'Reconnect to refresh this.',
} as const;
