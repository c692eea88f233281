import type { Strings } from '../strings';

export const archive: Strings['archive'] = {
  loading: 'Geçmiş yükleniyor',
  failed: {
    title: 'Geçmiş yüklenemiyor',
    message: 'Bağlantınızı kontrol edin.',
    action: 'Tekrar dene',
  },
  paused: {
    title: 'İndirme durdu',
    message: 'Geçmişin %{{percentage, number}} kadarı indirildi.',
    action: 'Sürdür',
  },
  storage: {
    section: 'Depolama',
    title: 'Deprem geçmişi',
    empty: 'Henüz indirilmedi',
    size: '{{megabytes}} MB, çevrimdışı kullanım için',
    clearTitle: 'Deprem geçmişi temizlensin mi?',
    clearMessage:
      'Gerektiğinde yeniden indirilir. Uyarılarınız, yerleriniz ve son 30 gün silinmez.',
    clearFailed: 'Deprem geçmişi temizlenemedi.',
  },
};
