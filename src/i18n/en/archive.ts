export const archive = {
  loading: 'Loading the history',
  failed: { title: 'Can’t load the history', message: 'Check your connection.', action: 'Retry' },
  paused: {
    title: 'Download stopped',
    message: '{{percentage, number}}% of the history is here.',
    action: 'Resume',
  },
  storage: {
    section: 'Storage',
    title: 'Earthquake history',
    empty: 'Nothing downloaded yet',
    size: '{{megabytes}} MB, kept for use offline',
    clearTitle: 'Clear the earthquake history?',
    clearMessage:
      'It downloads again when you next need it. Your alerts, places and the past 30 days stay.',
    clearFailed: 'Couldn’t clear the earthquake history.',
  },
} as const;
