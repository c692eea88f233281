import type { Strings } from '../strings';

export const event: Strings['event'] = {
  loading: 'Deprem yükleniyor',
  missing: {
    withdrawn: {
      title: 'Artık listelenmiyor',
      message: 'Kurum bu raporu geri çekti ya da büyüklüğü M{{magnitude}} altına düşürdü.',
    },
    notFound: {
      title: 'Deprem bulunamadı',
      message: 'Kurum raporu geri çekmiş ya da üzerinden 30 günden fazla geçmiş olabilir.',
    },
    unreachable: {
      title: 'Bu deprem yüklenemiyor',
      message: 'Bu telefonda kayıtlı değil ve son raporlar yüklenemedi.',
    },
  },
  depth: {
    label: 'Derinlik',
    shallow: 'Sığ',
    intermediate: 'Orta derin',
    deep: 'Derin',
    aboveSeaLevel: 'Deniz sev. üstü',
    noValue: '–',
    unknown: 'Bilinmiyor',
  },
  distance: {
    label: 'Uzaklık',
    fromUser: 'Size göre {{direction}}',
    fromTown: '{{name}} konumuna göre {{direction}}',
    fromLastPosition: 'Son konuma göre {{direction}}',
    fromLocation: '{{name}} konumundan {{distance}} {{direction}}',
    prompt: 'Uzak mı?',
    enableLocation: 'Konumu kullan',
  },
  feltIt: 'Hissettim',
  flyTo: 'Odakla',
  openAgencyPage: 'Kurum sayfası',
  share: 'Paylaş',
  shareFailed: 'Paylaşım şu an kullanılamıyor.',
  shareHeadline: '{{kind}}: M{{magnitude}}, {{place}}',
  earthquake: 'Deprem',
  magnitude: 'M{{magnitude}}',
  overlappingEvents: 'Buradaki diğerleri',
  details: 'Ayrıntılar',
  deviceTime: 'Sizin saatiniz',
  epicenterTime: 'Yerel saat',
  utcTime: 'UTC',
  coordinates: {
    label: 'Koordinatlar',
    north: '{{degrees}}° K',
    south: '{{degrees}}° G',
    east: '{{degrees}}° D',
    west: '{{degrees}}° B',
  },
  report: {
    primary: 'Birincil',
    onlyReport: 'Tek rapor',
    automatic: 'otomatik',
    reviewed: 'incelendi',
    epicenterOffset: 'Merkez üssü {{distance}} farklı',
    sameEpicenter: 'Aynı merkez üssü',
    magnitudeDifference:
      'Aynı deprem için {{otherAgency}} M{{otherMagnitude}}, {{agency}} ise M{{magnitude}} veriyor. Her kurum ayrı ölçüm yapar.',
  },
  spokenMagnitudeType: {
    mw: 'moment büyüklüğü',
    mb: 'cisim dalgası büyüklüğü',
    ms: 'yüzey dalgası büyüklüğü',
    ml: 'yerel büyüklük',
    md: 'süreye bağlı büyüklük',
  },
};
