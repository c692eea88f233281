export const sequence = {
  title: 'Aftershocks',
  countWithin_one: '{{count, number}} within {{distance}}',
  countWithin_other: '{{count, number}} within {{distance}}',
  role: {
    foreshock: 'This was a foreshock',
    provisionalMainshock: 'This is the mainshock so far',
    mainshock: 'This was the mainshock',
    unknown: 'This is part of a sequence',
    aftershock: 'This was an aftershock',
  },
  foreshockCount_one: '{{count, number}} foreshock',
  foreshockCount_other: '{{count, number}} foreshocks',
  largestAftershock: 'Largest aftershock M{{magnitude}}',
  chartLabel_one:
    'Chart of {{count, number}} earthquake by magnitude and time, up to M{{magnitude}}',
  chartLabel_other:
    'Chart of {{count, number}} earthquakes by magnitude and time, up to M{{magnitude}}',
  limited: 'Only M{{magnitude, number}}+ are counted.',
  limitedBefore: 'Before {{date}}, only M{{magnitude, number}}+ are counted.',
  mainshockLink: 'M{{magnitude}} mainshock',
  replay: 'Replay on the globe',
  trend: {
    week: {
      rising:
        'Picking up: {{recentCount, number}} this week, {{previousCount, number}} the week before',
      falling:
        'Slowing: {{recentCount, number}} this week, {{previousCount, number}} the week before',
      level: '{{recentCount, number}} this week, {{previousCount, number}} the week before',
      noneReported: 'None reported in the past two weeks',
    },
    day: {
      rising:
        'Picking up: {{recentCount, number}} in the past day, {{previousCount, number}} the day before',
      falling:
        'Slowing: {{recentCount, number}} in the past day, {{previousCount, number}} the day before',
      level: '{{recentCount, number}} in the past day, {{previousCount, number}} the day before',
      noneReported: 'None reported in the past two days',
    },
    sixHours: {
      rising:
        'Picking up: {{recentCount, number}} in the past 6 hours, {{previousCount, number}} in the 6 before',
      falling:
        'Slowing: {{recentCount, number}} in the past 6 hours, {{previousCount, number}} in the 6 before',
      level:
        '{{recentCount, number}} in the past 6 hours, {{previousCount, number}} in the 6 before',
      noneReported: 'None reported in the past 12 hours',
    },
  },
  forecast: {
    title: 'Chance of at least one more',
    period: 'USGS forecast for {{from}} to {{to}}',
    minMagnitude: 'M{{magnitude}}+',
    spokenChance: 'Magnitude {{magnitude}} or more: {{chance}}',
    percent: '{{percent}}%',
    belowPercent: '< {{percent}}%',
    abovePercent: '> {{percent}}%',
  },
} as const;
