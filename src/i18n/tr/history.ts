import type { Strings } from '../strings';

export const history: Strings['history'] = {
  seeAll_one: 'Tümünü gör ({{count, number}})',
  seeAll_other: 'Tümünü gör ({{count, number}})',
  scope: '{{distance}} içinde M{{magnitude, number}}+',
  footnote: 'USGS’nin ilk on yıllara ait kayıtları eksiktir.',
  event: {
    title: 'Tarihteki yeri',
    radius: '{{distance}} içinde',
    locked: 'Yüz yılın depremleriyle karşılaştırın',
    rank: {
      largest: 'Burada kaydedilen en büyük deprem',
      jointLargest: 'Burada kaydedilen en büyükle eşit',
      largestSince: '{{year}} yılından beri buradaki en büyük',
      exceeded_one: 'Burada daha büyük {{count, number}} deprem kayıtlı',
      exceeded_other: 'Burada daha büyük {{count, number}} deprem kayıtlı',
    },
    thisOne: 'Bu deprem',
    offset: 'Bu depremden {{distance}} {{direction}}',
    chartLabel: 'Bu depremin ve yakınındaki en büyüklerin 1900’den bugüne zaman çizelgesi',
  },
  place: {
    title: '1900’den beri',
    locked: 'Burada kaydedilen en büyük depremleri görün',
    none: 'Burada M{{magnitude, number}}+ deprem kaydı yok',
    now: 'Şimdi',
    chartLabel_one:
      '1900’den beri {{count, number}} depremin grafiği: {{year}} yılında M{{magnitude}}',
    chartLabel_other:
      '1900’den beri {{count, number}} depremin grafiği; en büyüğü {{year}} yılında M{{magnitude}}',
  },
  search: {
    title: '{{year}} depremleri',
    count_one: '{{count, number}} adet M{{magnitude, number}}+',
    count_other: '{{count, number}} adet M{{magnitude, number}}+',
    noResults:
      'Geçmişteki M{{magnitude, number}} ve üzeri depremler listelenir. Ülke adını ya da yalnızca yılı deneyin.',
  },
};
