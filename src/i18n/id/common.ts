import type { Strings } from '../strings';

export const common: Strings['common'] = {
  back: 'Kembali',
  cancel: 'Batal',
  clear: 'Hapus',
  close: 'Tutup',
  collapse: 'Lebih sedikit',
  delete: 'Hapus',
  dismiss: 'Tutup',
  expand: 'Selengkapnya',
  loading: 'Memuat',
  lockedLabel: '{{label}}, perlu Pro',
  openSettings: 'Buka pengaturan',
  reset: 'Reset',
  retry: 'Coba lagi',
  save: 'Simpan',
  agency: { US: 'USGS', EU: 'EMSC' },
  eventCount_other: '{{count, number}} gempa',
  eventKind: {
    explosion: 'Ledakan',
    landslide: 'Tanah longsor',
    iceQuake: 'Gempa es',
    eruption: 'Erupsi gunung api',
    other: 'Kejadian seismik lain',
  },
  magnitudeLabel: 'Magnitudo {{magnitude}}',
};
