import type { Strings } from '../strings';

export const trends: Strings['trends'] = {
  title: 'Eğilimler',
  subtitle: 'Tüm dünya · M{{magnitude, number}}+ · USGS',
  period: 'Son 30 gün',
  pastPeriod: '{{date}} öncesi 30 gün',
  outdated: 'USGS’ye ulaşılamadığı için bu veriler {{date}} tarihinde bitiyor.',
  question: 'Bu olağan dışı mı?',
  verdict: {
    normal: 'Hayır, olağan bir ay',
    busier: 'Evet, olağandan fazla',
    quieter: 'Evet, olağandan az',
  },
  count_one: 'Son 30 günde M{{magnitude, number}}+ büyüklüğünde <b>{{count, number}} deprem</b>.',
  count_other: 'Son 30 günde M{{magnitude, number}}+ büyüklüğünde <b>{{count, number}} deprem</b>.',
  pastCount_one:
    '{{date}} tarihine kadarki 30 günde M{{magnitude, number}}+ büyüklüğünde <b>{{count, number}} deprem</b>.',
  pastCount_other:
    '{{date}} tarihine kadarki 30 günde M{{magnitude, number}}+ büyüklüğünde <b>{{count, number}} deprem</b>.',
  dominantArea: 'Çoğu {{area}} yakınındaydı.',
  usualRange: 'Olağan: {{usualLow, number}}–{{usualHigh, number}}',
  months: {
    title: 'Aylara göre',
    legend: 'Olağan aralık',
    strongest: 'M{{magnitude}} {{area}}',
    chartLabel_one: 'Aylık sayıların grafiği; en yoğun ay {{count, number}} depremle {{month}}',
    chartLabel_other: 'Aylık sayıların grafiği; en yoğun ay {{count, number}} depremle {{month}}',
  },
  byMagnitude: 'Büyüklüğe göre',
  depths: {
    title: 'Derinliğe göre',
    shallow_one: '{{count, number}} sığ',
    shallow_other: '{{count, number}} sığ',
    intermediate_one: '{{count, number}} orta derin',
    intermediate_other: '{{count, number}} orta derin',
    deep_one: '{{count, number}} derin',
    deep_other: '{{count, number}} derin',
  },
  mostActive: 'En hareketli',
  largest: '{{year}} yılının en büyükleri',
  export: {
    action: 'CSV’ye aktar',
    failed: 'Dosya dışa aktarılamadı. Telefonunuzun depolama alanını kontrol edin.',
  },
};
