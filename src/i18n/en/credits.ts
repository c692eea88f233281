export const credits = {
  mapCredit: '© OpenStreetMap',
  mapScale: 'Map scale: {{distance}}',
  title: 'Data credits',
  subtitle: 'None of these sources endorses Quakeglass.',
  section: { earthquakes: 'Earthquakes', globe: 'The globe', places: 'Places' },
  source: {
    usgs: {
      name: 'U.S. Geological Survey',
      usage: 'Earthquake reports, felt reports and impact levels.',
      license: 'Public domain',
    },
    emsc: {
      name: 'EMSC-CSEM SeismicPortal',
      usage: 'Earthquake reports. Quakeglass pairs them with USGS’s and reformats place names.',
      license: 'CC BY 4.0',
    },
    imagery: {
      name: 'NASA Earth Observatory',
      usage: 'Blue Marble Next Generation imagery, recoloured and shaded.',
      license: 'Public domain',
    },
    elevation: {
      name: 'NOAA ETOPO5',
      usage:
        'Land and sea-floor relief. Heights are exaggerated, and detail finer than about 9 km is decorative.',
      license: 'Public domain',
    },
    plates: {
      name: 'Plate boundaries',
      usage: 'Bird (2003); DeMets, Gordon and Argus (2010); Argus, Gordon and DeMets (2011).',
      license: 'Published research',
    },
    font: {
      name: 'Inter',
      usage: 'The typeface of map labels, by the Inter Project Authors.',
      license: 'SIL Open Font License 1.1',
    },
    regions: {
      name: 'Natural Earth',
      usage: 'Coastlines, borders and regions.',
      license: 'Public domain',
    },
    cities: {
      name: 'GeoNames',
      usage: 'City names, positions and populations.',
      license: 'CC BY 4.0',
    },
    timeZones: {
      name: '© OpenStreetMap contributors',
      usage: 'Time zone boundaries, for an epicentre’s local time.',
      license: 'Open Database License 1.0',
    },
  },
  modelWritten: {
    title: 'Written by an AI model',
    footnote: 'These are approximate. Don’t use them to judge a hazard.',
    faults: {
      title: 'Fault traces',
      subtitle: 'Faults away from plate boundaries are simplified and model-drawn.',
    },
    boundaryLabels: {
      title: 'Boundary names and subduction sides',
      subtitle:
        'The names along plate boundaries, and which plate sinks at each trench, are model-labelled.',
    },
    regionBoxes: {
      title: 'Region boxes',
      subtitle:
        'The boxes of named zones, such as the Himalaya, and those that reach offshore are model-written.',
    },
  },
} as const;
