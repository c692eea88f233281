export const event = {
  loading: 'Loading the earthquake',
  missing: {
    withdrawn: {
      title: 'No longer listed',
      message: 'The agency has withdrawn this report or revised it below M{{magnitude}}.',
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
  // `depth` and `distance` are tiles, each a third of the screen wide.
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
    fromTown: '{{direction}} of {{name}}',
    fromLastPosition: '{{direction}} of last position',
    fromLocation: '{{distance}} {{direction}} of {{name}}',
    prompt: 'How far?',
    enableLocation: 'Use my location',
  },
  feltIt: 'I felt it',
  // Moves the globe to the earthquake. It shares one line with `openAgencyPage`.
  flyTo: 'Fly to',
  openAgencyPage: 'Open agency page',
  share: 'Share',
  shareFailed: 'Sharing is not available right now.',
  shareHeadline: '{{kind}}: M{{magnitude}}, {{place}}',
  earthquake: 'Earthquake',
  magnitude: 'M{{magnitude}}',
  // Introduces the other earthquakes that were under the same tap.
  overlappingEvents: 'Also here',
  details: 'Details',
  // The phone's time zone, then the epicentre's.
  deviceTime: 'Your time',
  epicenterTime: 'Local time',
  utcTime: 'UTC',
  // Users copy these into Search, so `parseCoordinates` must know each hemisphere's sign.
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
    // Whether a seismologist has checked the report. It follows `primary` or `onlyReport`.
    automatic: 'automatic',
    reviewed: 'reviewed',
    epicenterOffset: 'Epicentre differs by {{distance}}',
    sameEpicenter: 'Same epicentre',
    magnitudeDifference:
      '{{otherAgency}} gives M{{otherMagnitude}} and {{agency}} M{{magnitude}} for this same earthquake. Each agency measures it separately.',
  },
  spokenMagnitudeType: {
    mw: 'moment magnitude',
    mb: 'body-wave magnitude',
    ms: 'surface-wave magnitude',
    ml: 'local magnitude',
    md: 'duration magnitude',
  },
} as const;
