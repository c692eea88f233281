export const filters = {
  title: 'Filters',
  apply: 'Apply',
  show_zero: 'No earthquakes match',
  show_one: 'Show {{count, number}} earthquake',
  show_other: 'Show {{count, number}} earthquakes',
  lockedNote: 'Locked choices come with Pro',
  range: '{{from}} to {{to}}',
  openEnded: '{{value}}+',
  magnitude: {
    title: 'Magnitude',
    minimum: 'Minimum magnitude',
    maximum: 'Maximum magnitude',
    edit: '{{from}} to {{to}}, type exact magnitudes',
    histogramLabel_one: 'Chart of {{count, number}} earthquake, of magnitude {{magnitude}}',
    histogramLabel_other:
      'Chart of {{count, number}} earthquakes by magnitude, up to {{magnitude}}',
    // Also shown while a period loads, and when it fails to.
    emptyHistogram: 'No data to chart',
    minimumField: 'Minimum',
    maximumField: 'Maximum',
  },
  // Five segments of one line.
  period: {
    title: 'Period',
    '1h': '1 h',
    '24h': '24 h',
    '7d': '7 d',
    '30d': '30 d',
    custom: 'Custom',
  },
  dates: {
    title: 'Dates',
    limit: 'Up to 30 days, at any date',
    firstDayHint: 'Tap the first day, then the last',
    lastDayHint: 'Tap another for a range',
    dayCount_one: '{{count, number}} day',
    dayCount_other: '{{count, number}} days',
    // The calendar's arrows, by what the calendar shows.
    previous: { days: 'Previous month', months: 'Previous year', years: 'Earlier years' },
    next: { days: 'Next month', months: 'Next year', years: 'Later years' },
  },
  // The agency whose reports are shown.
  source: { title: 'Source', both: 'Both' },
  depth: {
    title: 'Depth',
    any: 'Any depth',
    minimum: 'Minimum depth',
    maximum: 'Maximum depth',
  },
  region: {
    title: 'Region',
    remove: 'Remove {{name}} from the filter',
  },
  presets: {
    save: 'Save this filter',
    name: 'Name',
    namePlaceholder: 'For example, Big ones',
    delete: 'Delete {{name}}',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage: 'This removes the saved filter. What you see now stays the same.',
  },
  summary: {
    period: {
      '1h': 'Past hour',
      '24h': 'Past 24 hours',
      '7d': 'Past 7 days',
      '30d': 'Past 30 days',
    },
    // A period that ended at {{time}}, the last update.
    periodUntil: {
      '1h': 'Hour to {{time}}',
      '24h': '24 hours to {{time}}',
      '7d': '7 days to {{time}}',
      '30d': '30 days to {{time}}',
    },
    // "3–9 Oct 2026" or "2000–2019".
    dayRange: '{{from}}–{{to}}',
    dateRange: '{{from}} – {{to}}',
    minMagnitude: 'M{{from}}+',
    magnitudeRange: 'M{{from}}–{{to}}',
    minDepth: '{{from}}+ {{unit}} deep',
    depthRange: '{{from}}–{{to}} {{unit}} deep',
  },
  errors: {
    magnitudeOutOfScale: 'Enter a minimum from {{from}} to {{to}}.',
    magnitudeLocked: 'A minimum from {{from}} to {{to}} needs Pro.',
    magnitudeOrder: 'Enter a maximum above the minimum, or leave it empty.',
    dateMissing: 'Choose at least one day.',
    dateOrder: 'The range must end after it starts.',
    dateRangeTooLong: 'Choose 30 days or fewer.',
    nameMissing: 'Enter a name.',
    nameTooLong: 'Use 40 characters or fewer.',
    nameDuplicate: 'You already have a filter with this name.',
  },
} as const;
