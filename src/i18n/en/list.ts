export const list = {
  title: 'Earthquakes',
  count: '{{count, number}} found',
  sortLabel: 'Sort by',
  sort: { newest: 'Newest', strongest: 'Strongest', nearest: 'Nearest' },
  today: 'Today',
  yesterday: 'Yesterday',
  loading: 'Loading earthquakes',
  empty: {
    title: 'No earthquakes match your filters',
    message: 'Try a longer period or a lower magnitude.',
  },
  error: {
    title: 'Couldn’t load earthquakes',
    message: 'Check your connection and try again.',
  },
} as const;
