export const search = {
  field: 'Search places and regions',
  placeholder: 'Place, year or coordinates',
  correction: 'Showing results for “{{correction}}”',
  mostActive: 'Most active',
  regions: 'Regions',
  towns: 'Places',
  earthquakes: 'Earthquakes',
  otherEarthquakes: 'Other earthquakes',
  filteredCount_one: '{{count, number}} in this filter',
  filteredCount_other: '{{count, number}} in this filter',
  hiddenCount_one: '{{count, number}} outside this filter',
  hiddenCount_other: '{{count, number}} outside this filter',
  // Before the badge of a region's largest magnitude, like "max.".
  upTo: 'up to',
  noEvents: 'None in this filter',
  strongest: 'strongest magnitude {{magnitude}}',
  start: {
    title: 'Find a place',
    message: 'Search for a town, a country, a zone such as the Himalaya, or coordinates.',
  },
  noResults: {
    title: 'Nothing found for “{{query}}”',
    message:
      'Check the spelling, or try a larger place nearby. Add a year to find a past earthquake.',
    action: 'Clear search',
  },
  outOfRange: {
    title: 'Those coordinates aren’t on the map',
    message: 'Put the latitude first, from −90 to 90, then the longitude, from −180 to 180.',
  },
  townsFailed: 'Couldn’t load the list of towns',
  regionPicker: {
    title: 'Region',
    field: 'Search regions',
    worldwide: 'Worldwide',
  },
  // Below a region that was found by the name of one of its towns.
  includesTown: 'Includes {{townName}}',
} as const;
