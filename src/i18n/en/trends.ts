export const trends = {
  title: 'Trends',
  subtitle: 'Worldwide · M{{magnitude, number}}+ · USGS',
  period: 'Past 30 days',
  pastPeriod: '30 days to {{date}}',
  outdated: 'USGS can’t be reached, so these figures end on {{date}}.',
  question: 'Is this unusual?',
  verdict: {
    normal: 'No, it’s a normal month',
    busier: 'Yes, it’s busier than usual',
    quieter: 'Yes, it’s quieter than usual',
  },
  count_one: '<b>{{count, number}} earthquake</b> of M{{magnitude, number}}+ in the past 30 days.',
  count_other:
    '<b>{{count, number}} earthquakes</b> of M{{magnitude, number}}+ in the past 30 days.',
  pastCount_one:
    '<b>{{count, number}} earthquake</b> of M{{magnitude, number}}+ in the 30 days to {{date}}.',
  pastCount_other:
    '<b>{{count, number}} earthquakes</b> of M{{magnitude, number}}+ in the 30 days to {{date}}.',
  dominantArea: 'Most were near {{area}}.',
  usualRange: 'Usually {{usualLow, number}} to {{usualHigh, number}}',
  months: {
    title: 'By month',
    legend: 'Usual range',
    strongest: '{{area}} M{{magnitude}}',
    chartLabel_one:
      'Chart of monthly counts, in which the busiest month is {{month}} with {{count, number}} earthquake',
    chartLabel_other:
      'Chart of monthly counts, in which the busiest month is {{month}} with {{count, number}} earthquakes',
  },
  byMagnitude: 'By magnitude',
  depths: {
    title: 'By depth',
    shallow_one: '{{count, number}} shallow',
    shallow_other: '{{count, number}} shallow',
    intermediate_one: '{{count, number}} intermediate',
    intermediate_other: '{{count, number}} intermediate',
    deep_one: '{{count, number}} deep',
    deep_other: '{{count, number}} deep',
  },
  mostActive: 'Most active',
  largest: 'Largest of {{year}}',
  export: { action: 'Export CSV', failed: 'Couldn’t export the file. Check your phone’s storage.' },
} as const;
