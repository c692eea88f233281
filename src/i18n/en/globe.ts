export const globe = {
  accessibility: {
    label: 'Globe',
    hint: 'The List has the same earthquakes as text.',
    actionLabels: {
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      panNorth: 'Move north',
      panSouth: 'Move south',
      panEast: 'Move east',
      panWest: 'Move west',
    },
  },
  namedView: {
    empty: 'Globe centred near {{name}}.',
    events_one:
      'Globe centred near {{name}}, with {{count, number}} earthquake, of magnitude {{magnitude}}.',
    events_other:
      'Globe centred near {{name}}, with {{count, number}} earthquakes in all, up to magnitude {{magnitude}}.',
  },
  unnamedView: {
    events_one: 'Globe with {{count, number}} earthquake, of magnitude {{magnitude}}.',
    events_other: 'Globe with {{count, number}} earthquakes, up to magnitude {{magnitude}}.',
  },
  controls: {
    alerts: 'Alerts',
    settings: 'Settings',
    plates: 'Plate boundaries',
    myLocation: 'My location',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    compass: 'Reset to north',
    legend: 'Legend',
    // Five labels in one row: about 45 characters in all.
    list: 'List',
    places: 'Places',
    search: 'Search',
    filters: 'Filters',
    playback: 'Playback',
  },
  status: {
    loading: 'Updating…',
    updated: 'Updated {{age}}',
    offline: 'Offline – cached',
    error: 'No connection',
    cacheAge: 'Last updated {{age}}',
    sourceDown: '{{agency}} is unavailable',
  },
  loading: 'Loading the globe',
  strongest: 'Strongest',
  unsupported: {
    title: 'The globe can’t run on this phone',
    message: 'Its graphics aren’t supported. The list, search, filters and alerts all still work.',
  },
  dataStatus: {
    title: 'Data sources',
    agencyNames: {
      US: 'U.S. Geological Survey (USGS)',
      EU: 'European-Mediterranean Seismological Centre (EMSC)',
    },
    failed: 'Not answering',
    neverUpdated: 'Nothing loaded yet',
    interval_one: 'Quakeglass checks both every minute while it is open.',
    interval_other: 'Quakeglass checks both every {{count, number}} minutes while it is open.',
    refresh: 'Refresh now',
  },
} as const;
