export const event = {
  loading: 'Loading the earthquake',
  missing: {
    withdrawn: {
      title: 'No longer listed',
      message: 'The agency has withdrawn this report or revised it below M2.5.',
    },
    notFound: {
      title: 'Earthquake not found',
      message: 'The agency may have withdrawn it, or it is more than 30 days old.',
    },
    unreachable: {
      title: 'Can’t load this earthquake',
      message: 'It isn’t stored on this phone, and the latest reports could not be loaded.',
    },
  },
  depth: {
    label: 'Depth',
    shallow: 'Shallow',
    intermediate: 'Intermediate',
    deep: 'Deep',
    aboveSeaLevel: 'Above sea level',
    noValue: '–',
    unknown: 'Unknown',
  },
  distance: {
    label: 'Distance',
    fromUser: '{{direction}} of you',
    fromLocation: '{{distance}} {{direction}} of {{name}}',
    prompt: 'How far?',
    enableLocation: 'Use my location',
  },
  flyTo: 'Fly to',
  openAgencyPage: 'Open agency page',
  share: 'Share',
  shareFailed: 'Sharing is not available right now.',
  shareHeadline: '{{kind}}: M{{magnitude}}, {{place}}',
  earthquake: 'Earthquake',
  magnitude: 'M{{magnitude}}',
  overlappingEvents: 'Also here',
  deviceTime: 'Your time',
  epicenterTime: 'Local time',
  utcTime: 'UTC',
  coordinates: {
    label: 'Coordinates',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° W',
  },
  report: {
    primary: 'Primary',
    onlyReport: 'Only report',
    automatic: 'automatic',
    reviewed: 'reviewed',
    epicenterOffset: 'Epicentre differs by {{distance}}',
    sameEpicenter: 'Same epicentre',
    defaultDepth: 'A depth of {{depth}} is often an agency’s default, not a measurement.',
  },
  feltReports: {
    title_one: '{{count, number}} felt report',
    title_other: '{{count, number}} felt reports',
    strongest: 'Strongest shaking reported: {{strength}}',
    source: 'Sent to USGS by the public',
  },
  impact: {
    footnote:
      'The impact level is an estimate for shaking alone. It leaves out tsunamis and landslides.',
    green: { title: 'Green impact level', meaning: 'USGS: casualties and damage are unlikely' },
    yellow: {
      title: 'Yellow impact level',
      meaning: 'USGS: some casualties or damage are possible',
    },
    orange: {
      title: 'Orange impact level',
      meaning: 'USGS: significant casualties or damage are likely',
    },
    red: {
      title: 'Red impact level',
      meaning: 'USGS: high casualties or extensive damage are likely',
    },
  },
} as const;
