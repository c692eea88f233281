import type { Strings } from '../strings';

export const coverage: Strings['coverage'] = {
  loading: 'Bu dönem yükleniyor',
  percentage: '%{{percentage, number}}',
  failed: { title: 'Bu dönem yüklenemedi', message: 'Bağlantınızı kontrol edin.' },
  partial: { title: 'Bu dönemin bir kısmı eksik', message: '{{dates}} yüklenemedi.' },
  sourceFailed: {
    title: '{{agency}} yanıt vermedi',
    message: 'Bu kurumun raporları eksik.',
    partialMessage: '{{dates}} için raporları eksik.',
  },
  reduced: 'M{{magnitude}} ve üzeri eksiksiz. Daha küçük depremler saklanamayacak kadar çoktu.',
  chartGap: 'Eksik',
};
