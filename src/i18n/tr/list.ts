import type { Strings } from '../strings';

export const list: Strings['list'] = {
  title: 'Depremler',
  count_one: '{{count, number}} sonuç',
  count_other: '{{count, number}} sonuç',
  sortLabel: 'Sıralama',
  sort: { newest: 'En yeni', strongest: 'En büyük', nearest: 'En yakın' },
  today: 'Bugün',
  yesterday: 'Dün',
  loading: 'Depremler yükleniyor',
  empty: {
    title: 'Filtrelerinizle eşleşen deprem yok',
    longerPeriod: {
      lowerMagnitude: 'Daha uzun bir dönem ya da daha düşük bir büyüklük deneyin.',
      sameMagnitude: 'Daha uzun bir dönem deneyin.',
    },
    samePeriod: {
      lowerMagnitude: 'Daha düşük bir büyüklük deneyin.',
      sameMagnitude: 'Başka tarihler ya da daha az filtre deneyin.',
    },
    periodCount: {
      '24h_one': 'Burada son 24 saatte {{count, number}} deprem bildirildi.',
      '24h_other': 'Burada son 24 saatte {{count, number}} deprem bildirildi.',
      '7d_one': 'Burada son 7 günde {{count, number}} deprem bildirildi.',
      '7d_other': 'Burada son 7 günde {{count, number}} deprem bildirildi.',
      '30d_one': 'Burada son 30 günde {{count, number}} deprem bildirildi.',
      '30d_other': 'Burada son 30 günde {{count, number}} deprem bildirildi.',
    },
    showPeriod: { '24h': '24 saati göster', '7d': '7 günü göster', '30d': '30 günü göster' },
  },
  error: { title: 'Depremler yüklenemedi', message: 'Bağlantınızı kontrol edip yeniden deneyin.' },
};
