import type { Strings } from '../strings';

export const impact: Strings['impact'] = {
  title: 'Etki',
  source: 'USGS tahmini, yalnızca sarsıntı',
  level: {
    green: { title: 'Yeşil etki düzeyi', meaning: 'Can kaybı ve hasar olasılığı düşük.' },
    yellow: { title: 'Sarı etki düzeyi', meaning: 'Can kaybı ya da hasar olabilir.' },
    orange: { title: 'Turuncu etki düzeyi', meaning: 'Önemli can kaybı ya da hasar muhtemel.' },
    red: { title: 'Kırmızı etki düzeyi', meaning: 'Yüksek can kaybı ya da yaygın hasar muhtemel.' },
    pending: { title: 'Etki inceleniyor', meaning: 'USGS, tahminini kontrol ediyor.' },
  },
  exposure: {
    about: {
      VI: 'Yaklaşık {{people}} kişi güçlü ve üzeri sarsıntı yaşadı',
      V: 'Yaklaşık {{people}} kişi orta düzeyde sarsıntı yaşadı',
      IV: 'Yaklaşık {{people}} kişi hafif sarsıntı yaşadı',
    },
    atLeast: {
      VI: 'En az {{people}} kişi güçlü ve üzeri sarsıntı yaşadı',
      V: 'En az {{people}} kişi orta düzeyde sarsıntı yaşadı',
      IV: 'En az {{people}} kişi hafif sarsıntı yaşadı',
    },
    lowerBound: 'en az {{people}}',
  },
  millions_one: '{{millions}} milyon',
  millions_other: '{{millions}} milyon',
  spokenPeople: 'Nüfus: {{people}}',
  towns: { title: 'Başlıca yerleşimler', distance: 'Uzaklık', people: 'Nüfus' },
  feltReports: {
    title_one: '{{count, number}} hissedilme raporu',
    title_other: '{{count, number}} hissedilme raporu',
    strongest: 'Bildirilen en yüksek: {{strength}}',
    source: 'Halkın USGS’ye gönderdikleri',
  },
  legend: {
    shakeMap: 'USGS ShakeMap',
    estimated: 'Tahmini sarsıntı',
    rupture: 'Kırılma',
    summary:
      'Harita, USGS’nin sarsıntı verisini gösteriyor: şiddet 10 üzerinden {{minimum, number}} ile {{maximum, number}} arasında.',
    estimatedSummary:
      'Harita, tahmini sarsıntıyı gösteriyor: şiddet 10 üzerinden {{minimum, number}} ile {{maximum, number}} arasında.',
  },
  status: {
    noMapYet: 'Sarsıntı haritası henüz yok',
    usualDelay: 'USGS genellikle yarım saat kadar sonra yayımlar',
    failed: 'Diğer ayrıntılar yüklenemiyor',
    estimatedForNow: 'Sarsıntı şimdilik tahminidir',
    incomplete: 'Bazıları eksik ya da eski olabilir',
  },
  mechanism: {
    title: 'Depremin türü',
    beachball: 'Odak mekanizması',
    motion: 'Fayın hareketi',
    strikeSlip: {
      name: 'Doğrultu atımlı fay',
      description: 'Fayın iki yanındaki kayaçlar yana kaydı',
    },
    reverse: { name: 'Ters fay', description: 'Fayın bir yanı diğerinin üzerine itildi' },
    normal: { name: 'Normal fay', description: 'Kayaçlar ayrıldı ve bir yan çöktü' },
  },
  coast: {
    title: 'Kıyıda uzun ya da güçlü bir sarsıntı mı hissettiniz?',
    advice: 'Hemen yüksek bir yere ya da iç kesimlere gidin. Resmî duyuruyu beklemeyin.',
    bulletins: 'Resmî tsunami bültenleri',
    disclaimer: 'Quakeglass tsunami olup olmadığını bilemez.',
    noCenter: 'Yetkililerin talimatlarına uyun.',
    steps: 'Kıyıda ne yapmalı?',
    center: {
      noaa: 'ABD Tsunami Uyarı Merkezleri (NOAA)',
      jma: 'Japonya Meteoroloji Ajansı, Japonya kıyıları için',
      bmkg: 'BMKG, Endonezya kıyıları için',
      phivolcs: 'PHIVOLCS, Filipinler kıyıları için',
      incois: 'Hindistan Tsunami Erken Uyarı Merkezi (INCOIS)',
      ingv: 'INGV Tsunami Uyarı Merkezi, İtalya',
      koeri: 'Kandilli Rasathanesi, Türkiye',
      ipma: 'IPMA, Portekiz',
    },
  },
  about: {
    title: 'Bu değerler hakkında',
    magnitude: {
      title: 'Büyüklük',
      body: 'Depremin kaynağındaki boyutudur. Her kurum ayrı ölçer ve yeni veriler geldikçe günceller; bu yüzden değerler onda birkaç birim farklı olabilir.',
    },
    defaultDepth: {
      title: 'Derinlik',
      body: '{{depth}} derinlik çoğu zaman bir ölçüm değil, kurumun varsayılan değeridir.',
    },
    shaking: {
      title: 'Sarsıntı',
      body: 'Yerin belli bir noktada ne kadar sarsıldığını Değiştirilmiş Mercalli şiddet ölçeğiyle gösterir. USGS ShakeMap; cihaz kayıtlarını, hissedilme raporlarını ve modelleri birleştirir. Bu harita yoksa Quakeglass büyüklük ve uzaklığa göre tahmin yapar; bir derece ya da daha fazla yanılabilir. Yumuşak zemin tahminden çok daha fazla sarsılabilir.',
    },
    rupture: {
      title: 'Kırılma',
      body: 'Haritadaki beyaz çerçeve, USGS modeline göre fayın kayan bölümünün üstten görünüşüdür. Sarsıntı yalnızca merkez üssünde değil, bu bölümün tamamında güçlüdür.',
    },
    impact: {
      title: 'Etki',
      body: 'USGS’nin yalnızca sarsıntı için yaptığı tahmindir. Tsunami ve heyelanları içermez. “En az”, haritanın dışına taşan bir dereceyi belirtir. Yerleşim nüfusları GeoNames’ten alınmıştır.',
    },
    sequence: {
      title: 'Artçılar',
      body: 'Yüklenen depremler arasından uzaklık ve zamana göre gruplanır. Kurumlar M{{magnitude}} altındaki birçok depremi kaydedemez. Eğilim bir öngörü değildir; ardından daha büyük bir deprem de gelebilir.',
    },
    forecast: {
      title: 'Öngörü',
      body: 'USGS’nin olasılıkları, öngörünün yapıldığı andan başlayarak gösterilen tarihleri kapsar. Bir depremin zamanını ya da yerini kimse önceden bilemez.',
    },
    mechanism: {
      title: 'Odak mekanizması',
      body: 'Kaynağın üstten görünüşüdür; kuzey yukarıdadır. Kayaçlar ilk anda koyu dilimlerde dışa itilmiş, açık dilimlerde içe çekilmiştir. Aradaki iki çizgiden herhangi biri fay olabilir. Bloklar yalnızca hareketin türünü gösterir.',
    },
  },
};
