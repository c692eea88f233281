export const search = {
  field: 'Search places and regions',
  placeholder: 'Place or region',
  correction: 'Showing results for “{{correction}}”',
  mostActive: 'Most active',
  regions: 'Regions',
  regionExtent: 'A region is a rectangle on the map, so it can include nearby seas and countries.',
  earthquakes: 'Earthquakes',
  cachedResultCount: '{{count, number}} in the past 30 days',
  rangeResultCount: '{{count, number}} on the chosen dates',
  upTo: 'up to',
  noEvents: 'None in this filter',
  strongest: 'strongest magnitude {{magnitude}}',
  start: {
    title: 'Find a place',
    message: 'Search for a country, a state, a town or a zone such as the Himalaya.',
  },
  noResults: {
    title: 'Nothing found for “{{query}}”',
    message: 'Check the spelling, or try a country or a larger place nearby.',
    action: 'Clear search',
  },
  regionPicker: {
    title: 'Region',
    field: 'Search regions',
    worldwide: 'Worldwide',
  },
  includesCity: 'Includes {{cityName}}',
} as const;
