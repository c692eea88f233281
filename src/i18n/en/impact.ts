export const impact = {
  title: 'Impact',
  source: 'USGS estimate, shaking only',
  level: {
    green: { title: 'Green impact level', meaning: 'Casualties and damage unlikely.' },
    yellow: { title: 'Yellow impact level', meaning: 'Some casualties or damage possible.' },
    orange: { title: 'Orange impact level', meaning: 'Significant casualties or damage likely.' },
    red: { title: 'Red impact level', meaning: 'High casualties or extensive damage likely.' },
    pending: { title: 'Impact under review', meaning: 'USGS is checking its estimate.' },
  },
  exposure: {
    about: {
      VI: 'About {{people}} had strong shaking or more',
      V: 'About {{people}} had moderate shaking',
      IV: 'About {{people}} had light shaking',
    },
    atLeast: {
      VI: 'At least {{people}} had strong shaking or more',
      V: 'At least {{people}} had moderate shaking',
      IV: 'At least {{people}} had light shaking',
    },
    lowerBound: 'at least {{people}}',
  },
  // A language that does not count in millions can use {{tenThousands}} instead.
  millions_one: '{{millions}} million',
  millions_other: '{{millions}} million',
  spokenPeople: 'People: {{people}}',
  towns: { title: 'Main towns', distance: 'Distance', people: 'People' },
  feltReports: {
    title_one: '{{count, number}} felt report',
    title_other: '{{count, number}} felt reports',
    strongest: 'Strongest reported: {{strength}}',
    source: 'Sent to USGS by the public',
  },
  legend: {
    shakeMap: 'USGS ShakeMap',
    estimated: 'Estimated shaking',
    rupture: 'Rupture',
    summary:
      'The map shows USGS’s shaking, from intensity {{minimum, number}} to {{maximum, number}} of 10.',
    estimatedSummary:
      'The map shows estimated shaking, from intensity {{minimum, number}} to {{maximum, number}} of 10.',
  },
  status: {
    noMapYet: 'No shaking map yet',
    usualDelay: 'USGS usually needs about half an hour',
    failed: 'Can’t load more details',
    estimatedForNow: 'Shaking is estimated for now',
    incomplete: 'Some may be missing or out of date',
  },
  mechanism: {
    title: 'What kind of earthquake',
    beachball: 'Focal mechanism',
    motion: 'How it moved',
    strikeSlip: { name: 'Strike-slip', description: 'Rock on each side of a fault slid sideways' },
    reverse: { name: 'Reverse', description: 'One side of a fault was pushed up over the other' },
    normal: { name: 'Normal', description: 'Rock pulled apart and one side dropped' },
  },
  coast: {
    title: 'Felt long or strong shaking near the coast?',
    advice: 'Move to high ground or inland now. Don’t wait for an official message.',
    bulletins: 'Official tsunami bulletins',
    disclaimer: 'Quakeglass can’t tell whether there is a tsunami.',
    noCenter: 'Follow your local authorities.',
    steps: 'What to do on the coast',
    center: {
      noaa: 'U.S. Tsunami Warning Centers (NOAA)',
      jma: 'Japan Meteorological Agency, for Japan’s coasts',
      bmkg: 'BMKG, for Indonesia’s coasts',
      phivolcs: 'PHIVOLCS, for the Philippines’ coasts',
      incois: 'Indian Tsunami Early Warning Centre (INCOIS)',
      ingv: 'INGV Tsunami Alert Centre, Italy',
      koeri: 'Kandilli Observatory, Türkiye',
      ipma: 'IPMA, Portugal',
    },
  },
  about: {
    title: 'About these figures',
    magnitude: {
      title: 'Magnitude',
      body: 'The size of the earthquake itself. Each agency measures it separately and revises it as more data arrives, so figures can differ by a few tenths.',
    },
    defaultDepth: {
      title: 'Depth',
      body: 'A depth of {{depth}} is often an agency’s default, not a measurement.',
    },
    shaking: {
      title: 'Shaking',
      body: 'How hard the ground moved at one place, on the Modified Mercalli scale. USGS’s ShakeMap combines instruments, felt reports and models. Without it, Quakeglass estimates from magnitude and distance, and can be off by a level or more. Soft ground can shake much harder than estimated.',
    },
    rupture: {
      title: 'Rupture',
      body: 'The white outline on the map is USGS’s model of the part of the fault that slipped, seen from above. Shaking is strong along all of it, not only at the epicentre.',
    },
    impact: {
      title: 'Impact',
      body: 'USGS’s estimate for shaking alone. It leaves out tsunamis and landslides. “At least” marks a level that extends beyond the map. Town populations are from GeoNames.',
    },
    sequence: {
      title: 'Aftershocks',
      body: 'Grouped by distance and time among the loaded earthquakes. The agencies miss many below M{{magnitude}}. A trend is not a forecast, and a larger earthquake can still follow.',
    },
    forecast: {
      title: 'Forecast',
      body: 'USGS’s chances cover the dates shown, counted from when the forecast was made. No one can predict the time or place of an earthquake.',
    },
    mechanism: {
      title: 'Focal mechanism',
      body: 'The source seen from above, with north at the top. Rock was first pushed outward in the dark quarters and pulled inward in the light ones. Either line between them may be the fault. The blocks show only the kind of motion.',
    },
  },
} as const;
