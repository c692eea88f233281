export const coverage = {
  loading: 'Loading this period',
  percentage: '{{percentage, number}}%',
  failed: { title: 'Couldn’t load this period', message: 'Check your connection.' },
  partial: { title: 'Part of this period is missing', message: 'Couldn’t load {{dates}}.' },
  sourceFailed: {
    title: '{{agency}} didn’t answer',
    message: 'Its reports are missing.',
    partialMessage: 'Its reports for {{dates}} are missing.',
  },
  // Every earthquake of this magnitude or more is shown.
  reduced: 'Complete from M{{magnitude}}. There were too many weaker earthquakes to keep.',
  chartGap: 'Incomplete',
} as const;
