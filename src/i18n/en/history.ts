export const history = {
  seeAll_one: 'See all {{count, number}}',
  seeAll_other: 'See all {{count, number}}',
  scope: 'M{{magnitude, number}}+ within {{distance}}',
  footnote: 'USGS’s record of the early decades is incomplete.',
  event: {
    title: 'In history',
    radius: 'Within {{distance}}',
    locked: 'Compare with a century of earthquakes',
    rank: {
      largest: 'The largest on record here',
      jointLargest: 'As large as any on record here',
      largestSince: 'The largest here since {{year}}',
      exceeded_one: '{{count, number}} on record here was larger',
      exceeded_other: '{{count, number}} on record here were larger',
    },
    thisOne: 'This one',
    offset: '{{distance}} {{direction}} of this one',
    chartLabel: 'Timeline since 1900 of this earthquake and the largest near it',
  },
  place: {
    title: 'Since 1900',
    locked: 'See the largest earthquakes on record here',
    none: 'None of M{{magnitude, number}}+ on record here',
    now: 'Now',
    chartLabel_one: 'Chart of {{count, number}} earthquake since 1900: M{{magnitude}} in {{year}}',
    chartLabel_other:
      'Chart of {{count, number}} earthquakes since 1900, of which the largest was M{{magnitude}} in {{year}}',
  },
  search: {
    title: 'Earthquakes of {{year}}',
    count_one: '{{count, number}} of M{{magnitude, number}}+',
    count_other: '{{count, number}} of M{{magnitude, number}}+',
    noResults:
      'Past earthquakes are listed from M{{magnitude, number}}. Try the country, or the year alone.',
  },
} as const;
