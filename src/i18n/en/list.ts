export const list = {
  title: 'Earthquakes',
  count_one: '{{count, number}} found',
  count_other: '{{count, number}} found',
  sortLabel: 'Sort by',
  // Three segments of one line.
  sort: { newest: 'Newest', strongest: 'Strongest', nearest: 'Nearest' },
  today: 'Today',
  yesterday: 'Yesterday',
  loading: 'Loading earthquakes',
  empty: {
    title: 'No earthquakes match your filters',
    longerPeriod: {
      lowerMagnitude: 'Try a longer period or a lower magnitude.',
      sameMagnitude: 'Try a longer period.',
    },
    samePeriod: {
      lowerMagnitude: 'Try a lower magnitude.',
      sameMagnitude: 'Try other dates or fewer filters.',
    },
    periodCount: {
      '24h_one': '{{count, number}} was reported here in the past 24 hours.',
      '24h_other': '{{count, number}} were reported here in the past 24 hours.',
      '7d_one': '{{count, number}} was reported here in the past 7 days.',
      '7d_other': '{{count, number}} were reported here in the past 7 days.',
      '30d_one': '{{count, number}} was reported here in the past 30 days.',
      '30d_other': '{{count, number}} were reported here in the past 30 days.',
    },
    showPeriod: { '24h': 'Show 24 hours', '7d': 'Show 7 days', '30d': 'Show 30 days' },
  },
  error: {
    title: 'Couldn’t load earthquakes',
    message: 'Check your connection and try again.',
  },
} as const;
