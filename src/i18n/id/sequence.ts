import type { Strings } from '../strings';

export const sequence: Strings['sequence'] = {
  title: 'Gempa susulan',
  countWithin_other: '{{count, number}} dalam {{distance}}',
  role: {
    foreshock: 'Ini gempa pendahuluan',
    provisionalMainshock: 'Sejauh ini, inilah gempa utama',
    mainshock: 'Ini gempa utama',
    unknown: 'Ini bagian dari rangkaian gempa',
    aftershock: 'Ini gempa susulan',
  },
  foreshockCount_other: '{{count, number}} gempa pendahuluan',
  largestAftershock: 'Susulan terbesar M{{magnitude}}',
  chartLabel_other:
    'Grafik {{count, number}} gempa menurut magnitudo dan waktu, hingga M{{magnitude}}',
  limited: 'Hanya M{{magnitude, number}}+ yang dihitung.',
  limitedBefore: 'Sebelum {{date}}, hanya M{{magnitude, number}}+ yang dihitung.',
  mainshockLink: 'Gempa utama M{{magnitude}}',
  replay: 'Putar ulang di globe',
  trend: {
    week: {
      rising:
        'Meningkat: {{recentCount, number}} gempa minggu ini, {{previousCount, number}} pada minggu sebelumnya',
      falling:
        'Menurun: {{recentCount, number}} gempa minggu ini, {{previousCount, number}} pada minggu sebelumnya',
      level:
        '{{recentCount, number}} gempa minggu ini, {{previousCount, number}} pada minggu sebelumnya',
      noneReported: 'Tak ada laporan dalam dua minggu terakhir',
    },
    day: {
      rising:
        'Meningkat: {{recentCount, number}} dalam sehari terakhir, {{previousCount, number}} pada hari sebelumnya',
      falling:
        'Menurun: {{recentCount, number}} dalam sehari terakhir, {{previousCount, number}} pada hari sebelumnya',
      level:
        '{{recentCount, number}} dalam sehari terakhir, {{previousCount, number}} pada hari sebelumnya',
      noneReported: 'Tak ada laporan dalam dua hari terakhir',
    },
    sixHours: {
      rising:
        'Meningkat: {{recentCount, number}} dalam 6 jam terakhir, {{previousCount, number}} dalam 6 jam sebelumnya',
      falling:
        'Menurun: {{recentCount, number}} dalam 6 jam terakhir, {{previousCount, number}} dalam 6 jam sebelumnya',
      level:
        '{{recentCount, number}} dalam 6 jam terakhir, {{previousCount, number}} dalam 6 jam sebelumnya',
      noneReported: 'Tak ada laporan dalam 12 jam terakhir',
    },
  },
  forecast: {
    title: 'Peluang setidaknya satu gempa lagi',
    period: 'Prakiraan USGS untuk {{from}} sampai {{to}}',
    minMagnitude: 'M{{magnitude}}+',
    spokenChance: 'Magnitudo {{magnitude}} atau lebih: {{chance}}',
    percent: '{{percent}}%',
    belowPercent: '< {{percent}}%',
    abovePercent: '> {{percent}}%',
  },
};
