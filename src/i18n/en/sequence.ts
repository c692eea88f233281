export const sequence = {
  role: {
    foreshock: 'This was a foreshock',
    mainshock: 'This is the mainshock so far',
    aftershock: 'This was an aftershock',
  },
  foreshockCount_one: '{{count, number}} foreshock',
  foreshockCount_other: '{{count, number}} foreshocks',
  aftershockCount_one: '{{count, number}} aftershock',
  aftershockCount_other: '{{count, number}} aftershocks',
  radius: 'within {{distance}}',
  chartLabel: 'Chart of magnitude against time, up to M{{magnitude}}',
  mainshockLink: 'M{{magnitude}} mainshock',
  replay: 'Replay on the globe',
  isolated: 'No foreshocks or aftershocks among the loaded earthquakes.',
  footnote: 'Grouped by distance and time among the loaded earthquakes. This is not a forecast.',
} as const;
