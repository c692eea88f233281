import type { Strings } from '../strings';

export const search: Strings['search'] = {
  field: 'Cari tempat dan wilayah',
  placeholder: 'Lokasi, tahun, koordinat',
  correction: 'Menampilkan hasil untuk “{{correction}}”',
  mostActive: 'Paling aktif',
  regions: 'Wilayah',
  towns: 'Tempat',
  earthquakes: 'Gempa',
  otherEarthquakes: 'Gempa lainnya',
  filteredCount_other: '{{count, number}} dalam filter ini',
  hiddenCount_other: '{{count, number}} di luar filter ini',
  upTo: 'maks.',
  noEvents: 'Tak ada di filter ini',
  strongest: 'magnitudo terbesar {{magnitude}}',
  start: {
    title: 'Temukan tempat',
    message: 'Cari kota, negara, zona seperti Himalaya, atau koordinat.',
  },
  noResults: {
    title: 'Tak ada hasil untuk “{{query}}”',
    message:
      'Periksa ejaan, atau coba tempat lebih besar di dekatnya. Tambahkan tahun untuk mencari gempa lampau.',
    action: 'Hapus pencarian',
  },
  outOfRange: {
    title: 'Koordinat itu tidak ada di peta',
    message: 'Tulis lintang dahulu, dari −90 sampai 90, lalu bujur, dari −180 sampai 180.',
  },
  townsFailed: 'Daftar kota gagal dimuat',
  regionPicker: { title: 'Wilayah', field: 'Cari wilayah', worldwide: 'Seluruh dunia' },
  includesTown: 'Mencakup {{townName}}',
};
