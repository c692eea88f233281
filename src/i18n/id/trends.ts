import type { Strings } from '../strings';

export const trends: Strings['trends'] = {
  title: 'Tren',
  subtitle: 'Seluruh dunia · M{{magnitude, number}}+ · USGS',
  period: '30 hari terakhir',
  pastPeriod: '30 hari hingga {{date}}',
  outdated: 'USGS tidak dapat dihubungi, jadi angka ini hanya sampai {{date}}.',
  question: 'Apakah ini di luar kebiasaan?',
  verdict: {
    normal: 'Tidak, bulan ini normal',
    busier: 'Ya, lebih banyak dari biasanya',
    quieter: 'Ya, lebih sedikit dari biasanya',
  },
  count_other: '<b>{{count, number}} gempa</b> M{{magnitude, number}}+ dalam 30 hari terakhir.',
  pastCount_other:
    '<b>{{count, number}} gempa</b> M{{magnitude, number}}+ dalam 30 hari hingga {{date}}.',
  dominantArea: 'Sebagian besar di dekat {{area}}.',
  usualRange: 'Biasanya {{usualLow, number}}–{{usualHigh, number}}',
  months: {
    title: 'Per bulan',
    legend: 'Kisaran biasa',
    strongest: 'M{{magnitude}} {{area}}',
    chartLabel_other:
      'Grafik jumlah bulanan, terbanyak pada {{month}} dengan {{count, number}} gempa',
  },
  byMagnitude: 'Menurut magnitudo',
  depths: {
    title: 'Menurut kedalaman',
    shallow_other: '{{count, number}} dangkal',
    intermediate_other: '{{count, number}} menengah',
    deep_other: '{{count, number}} dalam',
  },
  mostActive: 'Paling aktif',
  largest: 'Terbesar tahun {{year}}',
  export: { action: 'Ekspor CSV', failed: 'File gagal diekspor. Periksa penyimpanan ponsel Anda.' },
};
