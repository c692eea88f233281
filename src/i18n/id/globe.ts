import type { Strings } from '../strings';

export const globe: Strings['globe'] = {
  accessibility: {
    label: 'Globe',
    hint: 'Daftar memuat gempa yang sama dalam bentuk teks.',
    actionLabels: {
      zoomIn: 'Perbesar',
      zoomOut: 'Perkecil',
      panNorth: 'Geser ke utara',
      panSouth: 'Geser ke selatan',
      panEast: 'Geser ke timur',
      panWest: 'Geser ke barat',
    },
  },
  namedView: {
    empty: 'Globe berpusat di dekat {{name}}.',
    events_other:
      'Globe berpusat di dekat {{name}}, dengan total {{count, number}} gempa, hingga magnitudo {{magnitude}}.',
  },
  unnamedView: {
    events_other: 'Globe dengan {{count, number}} gempa, hingga magnitudo {{magnitude}}.',
  },
  controls: {
    alerts: 'Peringatan',
    settings: 'Pengaturan',
    plates: 'Batas lempeng',
    myLocation: 'Lokasi saya',
    zoomIn: 'Perbesar',
    zoomOut: 'Perkecil',
    compass: 'Arahkan ke utara',
    legend: 'Legenda',
    list: 'Daftar',
    places: 'Tempat',
    search: 'Cari',
    filters: 'Filter',
    playback: 'Pemutar',
  },
  status: {
    loading: 'Memperbarui…',
    updated: 'Diperbarui {{age}}',
    offline: 'Offline – tersimpan',
    error: 'Tak ada koneksi',
    cacheAge: 'Terakhir diperbarui {{age}}',
    sourceDown: '{{agency}} tidak tersedia',
  },
  loading: 'Memuat globe',
  strongest: 'Terbesar',
  unsupported: {
    title: 'Globe tidak dapat berjalan di ponsel ini',
    message: 'Grafisnya tidak didukung. Daftar, pencarian, filter, dan peringatan tetap berfungsi.',
  },
  dataStatus: {
    title: 'Sumber data',
    agencyNames: {
      US: 'Survei Geologi AS (USGS)',
      EU: 'Pusat Seismologi Eropa-Mediterania (EMSC)',
    },
    failed: 'Tidak merespons',
    neverUpdated: 'Belum ada yang dimuat',
    interval_other: 'Saat terbuka, Quakeglass memeriksa keduanya tiap {{count, number}} menit.',
    refresh: 'Perbarui sekarang',
  },
};
