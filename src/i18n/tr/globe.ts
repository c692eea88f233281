import type { Strings } from '../strings';

export const globe: Strings['globe'] = {
  accessibility: {
    label: 'Küre',
    hint: 'Aynı depremler Liste’de metin olarak yer alır.',
    actionLabels: {
      zoomIn: 'Yakınlaştır',
      zoomOut: 'Uzaklaştır',
      panNorth: 'Kuzeye git',
      panSouth: 'Güneye git',
      panEast: 'Doğuya git',
      panWest: 'Batıya git',
    },
  },
  namedView: {
    empty: 'Küre {{name}} yakınına odaklı.',
    events_one:
      'Küre {{name}} yakınına odaklı; {{magnitude}} büyüklüğünde {{count, number}} deprem var.',
    events_other:
      'Küre {{name}} yakınına odaklı; toplam {{count, number}} deprem var, en büyüğü {{magnitude}}.',
  },
  unnamedView: {
    events_one: 'Kürede {{magnitude}} büyüklüğünde {{count, number}} deprem var.',
    events_other: 'Kürede {{count, number}} deprem var, en büyüğü {{magnitude}}.',
  },
  controls: {
    alerts: 'Uyarılar',
    settings: 'Ayarlar',
    plates: 'Levha sınırları',
    myLocation: 'Konumum',
    zoomIn: 'Yakınlaştır',
    zoomOut: 'Uzaklaştır',
    compass: 'Kuzeye çevir',
    legend: 'Lejant',
    list: 'Liste',
    places: 'Yerler',
    search: 'Arama',
    filters: 'Filtreler',
    playback: 'Oynatma',
  },
  status: {
    loading: 'Güncelleniyor…',
    updated: 'Güncellendi: {{age}}',
    offline: 'Çevrimdışı – kayıtlı',
    error: 'Bağlantı yok',
    cacheAge: 'Son güncelleme: {{age}}',
    sourceDown: '{{agency}} yanıt vermiyor',
  },
  loading: 'Küre yükleniyor',
  strongest: 'En büyük',
  unsupported: {
    title: 'Küre bu telefonda çalışmıyor',
    message:
      'Telefonun grafik donanımı desteklenmiyor. Liste, arama, filtreler ve uyarılar yine de çalışır.',
  },
  dataStatus: {
    title: 'Veri kaynakları',
    agencyNames: {
      US: 'ABD Jeoloji Araştırmaları Kurumu (USGS)',
      EU: 'Avrupa-Akdeniz Sismoloji Merkezi (EMSC)',
    },
    failed: 'Yanıt vermiyor',
    neverUpdated: 'Henüz veri yüklenmedi',
    interval_one: 'Quakeglass açıkken ikisini de dakikada bir kontrol eder.',
    interval_other: 'Quakeglass açıkken ikisini de {{count, number}} dakikada bir kontrol eder.',
    refresh: 'Şimdi yenile',
  },
};
