import type { Strings } from '../strings';

export const common: Strings['common'] = {
  back: 'Geri',
  cancel: 'Vazgeç',
  clear: 'Temizle',
  close: 'Kapat',
  collapse: 'Daha az',
  delete: 'Sil',
  dismiss: 'Kapat',
  expand: 'Daha fazla',
  loading: 'Yükleniyor',
  lockedLabel: '{{label}}, Pro gerekir',
  openSettings: 'Ayarları aç',
  reset: 'Sıfırla',
  retry: 'Tekrar dene',
  save: 'Kaydet',
  agency: { US: 'USGS', EU: 'EMSC' },
  eventCount_one: '{{count, number}} deprem',
  eventCount_other: '{{count, number}} deprem',
  eventKind: {
    explosion: 'Patlama',
    landslide: 'Heyelan',
    iceQuake: 'Buz depremi',
    eruption: 'Volkanik püskürme',
    other: 'Diğer sismik olay',
  },
  magnitudeLabel: 'Büyüklük {{magnitude}}',
};
