export const ruleEditor = {
  newTitle: 'New alert',
  editTitle: 'Edit alert',
  save: 'Save alert',
  name: { label: 'Name', placeholder: 'Home, Family…' },
  magnitude: {
    title: 'Magnitude',
    thumb: 'Minimum magnitude',
    value: 'M{{magnitude}} and stronger',
    freeLimit: 'Below M{{magnitude}} needs Pro',
    // Parallel to MAGNITUDE_CLASS_MINIMUMS. A second line would move the slider during a drag.
    effects: [
      'Felt only near the epicentre',
      'Widely felt, but rarely damaging',
      'Can damage weak buildings',
      'Can cause serious damage',
      'Can devastate a large area',
    ],
  },
  area: {
    title: 'Area',
    nearMe: 'Near me',
    savedLocation: 'Near a saved place',
    region: 'In a region',
    anywhere: 'Anywhere',
    locating: 'Finding you…',
    needsLocation: 'Needs location',
    addLocation: 'Add a place',
  },
  nearMeUnavailable: {
    title: '“Near me” needs your location',
    off: 'Location is switched off in Quakeglass.',
    denied: 'Location permission was denied.',
    blocked: 'Location permission is denied in your phone’s settings.',
    unavailable: 'Your phone could not find its position.',
  },
  reach: {
    // The heading of a choice between `distance` and `shaking`.
    title: 'Alert me by',
    distance: 'Distance',
    shaking: 'Shaking',
    distanceFootnote:
      'An earthquake further away also alerts if strong shaking is estimated at the centre.',
    shakingFootnote:
      'Shaking is estimated from magnitude, depth and distance. Soft ground can shake much harder.',
    level: {
      III: {
        title: 'Weak or more',
        subtitle: 'Also any earthquake within {{radius}} that many people report feeling',
      },
      IV: { title: 'Light or more', subtitle: 'Dishes and windows rattle' },
      V: { title: 'Moderate or more', subtitle: 'Sleepers wake and objects fall over' },
      VI: { title: 'Strong or more', subtitle: 'Furniture moves and damage can begin' },
    },
  },
  radius: { label: 'Radius' },
  quietHours: {
    title: 'Quiet hours',
    subtitle: 'Alerts arrive afterwards',
    quietStart: 'From',
    quietEnd: 'Until',
    confirm: 'Set time',
    // {{level}} is a Modified Mercalli numeral.
    exception: {
      title: 'Let strong shaking through',
      nearMe: 'From intensity {{level}} where you are',
      savedLocation: 'From intensity {{level}} at this place',
      region: 'From intensity {{level}} in this region',
      anywhere: 'From intensity {{level}} where you are or at a saved place',
    },
  },
  matches: {
    count_zero: 'Would have matched no earthquakes since {{date}}',
    count_one: 'Would have matched {{count, number}} earthquake since {{date}}',
    count_other: 'Would have matched {{count, number}} earthquakes since {{date}}',
    noEvents: 'No earthquakes are loaded to try this alert on',
    noPosition: 'Needs your location, which never leaves this phone',
    noArea: 'Complete the area to see recent matches',
  },
  errors: {
    nameEmpty: 'Give this alert a name.',
    nameTooLong: 'Use {{maxNameLength, number}} characters or fewer.',
    nearMeMissing: 'Allow location, or choose another area.',
    savedLocationMissing: 'Choose a place.',
    regionMissing: 'Choose a region.',
    radiusInvalid: 'Enter a distance from {{minRadius}} to {{maxRadius}}.',
    timesEqual: 'Quiet hours must end and start at different times.',
  },
  delete: {
    label: 'Delete alert',
    title: 'Delete “{{name}}”?',
    message: 'You will no longer get notifications from this alert.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
