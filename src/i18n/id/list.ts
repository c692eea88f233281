import type { Strings } from '../strings';

export const list: Strings['list'] = {
  title: 'Gempa',
  count_other: '{{count, number}} hasil',
  sortLabel: 'Urutkan',
  sort: { newest: 'Terbaru', strongest: 'Terbesar', nearest: 'Terdekat' },
  today: 'Hari ini',
  yesterday: 'Kemarin',
  loading: 'Memuat gempa',
  empty: {
    title: 'Tak ada gempa yang cocok dengan filter Anda',
    longerPeriod: {
      lowerMagnitude: 'Coba periode lebih panjang atau magnitudo lebih rendah.',
      sameMagnitude: 'Coba periode lebih panjang.',
    },
    samePeriod: {
      lowerMagnitude: 'Coba magnitudo lebih rendah.',
      sameMagnitude: 'Coba tanggal lain atau kurangi filter.',
    },
    periodCount: {
      '24h_other': '{{count, number}} gempa dilaporkan di sini dalam 24 jam terakhir.',
      '7d_other': '{{count, number}} gempa dilaporkan di sini dalam 7 hari terakhir.',
      '30d_other': '{{count, number}} gempa dilaporkan di sini dalam 30 hari terakhir.',
    },
    showPeriod: { '24h': 'Tampilkan 24 jam', '7d': 'Tampilkan 7 hari', '30d': 'Tampilkan 30 hari' },
  },
  error: { title: 'Data gempa gagal dimuat', message: 'Periksa koneksi Anda, lalu coba lagi.' },
};
