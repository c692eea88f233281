export const layers = {
  title: 'Layers',
  colorBy: 'Colour markers by',
  modes: { magnitude: 'Magnitude', depth: 'Depth', age: 'Age' },
  scale: {
    range: '{{from}}–{{to}}',
    andAbove: '{{value}}+',
    ages: ['Past hour', 'Past day', 'Past week', 'Older'],
    // For the narrow legend on Home.
    shortAges: ['1 h', '1 d', '7 d', 'Older'],
  },
  plates: 'Plates and faults',
  // What plates do at each kind of boundary. The three share one line.
  types: { convergent: 'Collide', divergent: 'Pull apart', transform: 'Slide past' },
  motion: { title: 'Plate motion', subtitle: 'Longer arrows are faster' },
  lookBeneath: 'Look beneath',
  legend: {
    title: 'Legend',
    // From M2.5 to M7 and above. Five columns of one line.
    magnitudeClasses: ['Minor', 'Light', 'Moderate', 'Strong', 'Major'],
    notes: {
      magnitude:
        'Each step up releases about 32 times more energy. Where markers crowd, the weaker ones shrink to a dot.',
      depth: 'Deep earthquakes mark a plate that is sinking. Grey means that the depth is unknown.',
      age: 'In Playback, age is counted from the time that is playing.',
    },
    lines: 'On the map',
    convergent: { title: 'Convergent boundary', subtitle: 'Plates push into each other' },
    subduction: { title: 'Subduction zone', subtitle: 'One plate sinks the way the teeth point' },
    divergent: { title: 'Divergent boundary', subtitle: 'Plates pull apart and new crust forms' },
    transform: { title: 'Transform boundary', subtitle: 'Plates slide past each other' },
    band: { title: 'Hatched band', subtitle: 'Up close: a boundary or fault runs somewhere in it' },
    motion: {
      title: 'Plate motion',
      subtitle: 'Against the average of all plates. Longer arrows are faster',
    },
    user: { title: 'Your location', subtitle: 'Approximate, and only if you allow it' },
    linesNote:
      'Major faults appear as you zoom in, with the same patterns. Tap any line to learn about it.',
  },
  boundary: {
    kinds: {
      subduction: 'Convergent boundary · Subduction zone',
      convergent: 'Convergent boundary',
      divergent: 'Divergent boundary',
      transform: 'Transform boundary',
    },
    faultKinds: {
      convergent: 'Thrust fault',
      divergent: 'Normal fault',
      transform: 'Strike-slip fault',
    },
    approximate: 'Approximate trace',
    // {{first}} and {{second}} are names from `tectonics.plates`.
    descriptions: {
      subduction: 'The {{second}} sinks beneath the {{first}}.',
      convergent: 'The {{first}} and the {{second}} collide.',
      divergent: 'The {{first}} and the {{second}} pull apart.',
      transform: 'The {{first}} and the {{second}} slide past each other.',
    },
    faultDescriptions: {
      convergent: 'The two sides push together, and one rides up over the other.',
      divergent: 'The two sides pull apart, and one drops down.',
      transform: 'The two sides slide past each other.',
    },
    trench: 'Trench',
    sides: {
      N: 'North',
      NE: 'North-east',
      E: 'East',
      SE: 'South-east',
      S: 'South',
      SW: 'South-west',
      W: 'West',
      NW: 'North-west',
    },
    // A tile's lines: one of `rates`, the speed with `rateUnit`, then `perYear`. A noun, such as
    // "Convergence", serves as well. Each tile is a third of the screen wide.
    rates: { convergent: 'Closing at', divergent: 'Opening at', transform: 'Sliding at' },
    rateUnit: 'mm',
    perYear: 'a year',
    activity: 'Past 30 days',
    // Below the number of earthquakes that near to the boundary.
    within: 'within {{distance}}',
    largest: 'Largest',
    magnitude: 'M{{magnitude}}',
    noValue: '–',
    noneReported: 'None reported',
    notLoaded: 'Not loaded',
    incomplete: 'Part of the past 30 days didn’t load.',
  },
  // Where the nearest boundary lies, seen from an earthquake or a place.
  nearest: {
    within: 'Within about {{distance}}',
    offsets: {
      N: 'Roughly {{distance}} north',
      NE: 'Roughly {{distance}} north-east',
      E: 'Roughly {{distance}} east',
      SE: 'Roughly {{distance}} south-east',
      S: 'Roughly {{distance}} south',
      SW: 'Roughly {{distance}} south-west',
      W: 'Roughly {{distance}} west',
      NW: 'Roughly {{distance}} north-west',
    },
    rates: {
      convergent: 'Closes {{speed, number}} mm a year',
      divergent: 'Opens {{speed, number}} mm a year',
      transform: 'Slides {{speed, number}} mm a year',
    },
  },
} as const;
