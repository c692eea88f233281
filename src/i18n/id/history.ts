import type { Strings } from '../strings';

export const history: Strings['history'] = {
  seeAll_other: 'Lihat semua ({{count, number}})',
  scope: 'M{{magnitude, number}}+ dalam radius {{distance}}',
  footnote: 'Catatan USGS untuk dekade-dekade awal tidak lengkap.',
  event: {
    title: 'Dalam sejarah',
    radius: 'Radius {{distance}}',
    locked: 'Bandingkan dengan gempa selama seabad',
    rank: {
      largest: 'Terbesar yang tercatat di sini',
      jointLargest: 'Setara yang terbesar tercatat di sini',
      largestSince: 'Terbesar di sini sejak {{year}}',
      exceeded_other: '{{count, number}} gempa lebih besar tercatat di sini',
    },
    thisOne: 'Gempa ini',
    offset: '{{distance}} {{direction}} dari gempa ini',
    chartLabel: 'Linimasa gempa ini dan gempa terbesar di dekatnya sejak 1900',
  },
  place: {
    title: 'Sejak 1900',
    locked: 'Lihat gempa terbesar yang tercatat di sini',
    none: 'Tidak ada catatan M{{magnitude, number}}+ di sini',
    now: 'Kini',
    chartLabel_other:
      'Grafik {{count, number}} gempa sejak 1900, yang terbesar M{{magnitude}} pada {{year}}',
  },
  search: {
    title: 'Gempa tahun {{year}}',
    count_other: '{{count, number}} gempa M{{magnitude, number}}+',
    noResults:
      'Gempa lampau tercantum mulai M{{magnitude, number}}. Coba nama negara, atau tahunnya saja.',
  },
};
