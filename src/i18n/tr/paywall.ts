import type { Strings } from '../strings';

export const paywall: Strings['paywall'] = {
  title: 'Quakeglass Pro',
  tagline: 'Tüm gezegenin hareketini görün.',
  activeTagline: 'Aboneliğiniz etkin.',
  welcomeTitle: 'Pro’ya hoş geldiniz',
  welcomeTagline: 'Tüm özellikler açıldı. Teşekkürler.',
  feature: {
    longPeriod: { title: 'Tüm ayı görün', message: 'Son 7 ya da 30 günü kürede ve listede görün.' },
    customRange: {
      title: 'İstediğiniz tarihi seçin',
      message: 'Geçmişteki bir günün, haftanın ya da ayın depremlerine bakın.',
    },
    lowMagnitude: {
      title: 'Alt sınırı siz belirleyin',
      message:
        'Filtreyi {{step}} adımlarla, M{{magnitude}} ve üzeri herhangi bir büyüklükten başlatın.',
    },
    regionFilter: {
      title: 'Tek bir bölgeyi izleyin',
      message: 'Küreyi ve listeyi bir ülke ya da deprem kuşağıyla sınırlayın.',
    },
    search: {
      title: 'Tüm dünyada arayın',
      message: 'Bir yerleşimi, bölgeyi ya da depremi adıyla bulun.',
    },
    playback: {
      title: 'Zamanın akışını izleyin',
      message: 'Bir günün, ayın ya da yüzyılın depremlerini kürede oynatın.',
    },
    sequenceReplay: {
      title: 'Artçıları oynatın',
      message: 'Bir dizinin deprem deprem nasıl yayıldığını izleyin.',
    },
    tilt: {
      title: 'Küreyi eğin',
      message: 'Bakış açısını alçaltın, dağlar ve hendekler boyunca bakın.',
    },
    depthView: {
      title: 'Yüzeyin altına bakın',
      message: 'Dalan levhanın izini çizen depremleri gerçek derinliklerinde görün.',
    },
    history: {
      title: 'Tarihteki yerini görün',
      message: 'Bu depremi, yakınında 1900’den beri kaydedilen en büyüklerle karşılaştırın.',
    },
    placeHistory: {
      title: 'Bir yerin geçmişini öğrenin',
      message: 'Tüm ayı ve yakınında 1900’den beri olan en büyük depremleri görün.',
    },
    townPage: {
      title: 'İstediğiniz yere bakın',
      message: 'Aradığınız her yerleşimin yakınındaki yeni ve eski depremleri görün.',
    },
    trends: {
      title: 'Bu ay olağan dışı mı?',
      message: 'Son deprem sayılarını olağan aralıkla karşılaştırın.',
    },
    export: {
      title: 'Verileri yanınıza alın',
      message: 'Listeyi ya da Eğilimler’i hesap tabloları için CSV dosyası olarak dışa aktarın.',
    },
    moreRules: {
      title: 'Daha çok yeri izleyin',
      message: 'Eviniz, aileniz ve büyük depremler için en çok 10 uyarı kurun.',
    },
    lowAlertMagnitude: {
      title: 'Küçüklerden de haber alın',
      message: 'M{{magnitude}} ve üzeri her büyüklük için uyarı kurun.',
    },
    feltAlerts: {
      title: 'Hissedebileceğiniz her deprem',
      message: 'Konumunuzdaki tahmini sarsıntı zayıf olsa bile uyarı alın.',
    },
    noAds: {
      title: 'Yalnızca siz ve gezegen',
      message: 'Reklamları kaldırın, yeni depremleri her dakika alın.',
    },
  },
  benefit: {
    playback: 'Bir günü, ayı ya da yüzyılı oynatın',
    depth: 'Küreyi eğin ve altına bakın',
    history: 'Her yerin 1900’den beri geçmişi',
    trends: 'Eğilimler ve tabloya aktarma',
    filters: 'Tüm filtreler ve arama',
    alerts: 'Hissedebilecekleriniz için 10 uyarı',
    noAds: 'Reklamsız, daha güncel, cam tasarım',
  },
  plansLabel: 'Planlar',
  loadingPlans: 'Fiyatlar yükleniyor',
  saving: '%{{percent, number}} indirim',
  pricePerMonth: 'Ayda {{price}}',
  billedMonthly: 'Aylık ödenir',
  plan: {
    yearly: {
      name: 'Yıllık',
      subscribe: 'Yıllık {{price}} ile abone ol',
      renewal: 'Mağazadan iptal edene kadar her yıl yenilenir.',
    },
    monthly: {
      name: 'Aylık',
      subscribe: 'Aylık {{price}} ile abone ol',
      renewal: 'Mağazadan iptal edene kadar her ay yenilenir.',
    },
  },
  purchasing: 'Mağaza bekleniyor',
  restore: 'Alımları geri yükle',
  restoring: 'Geri yükleniyor…',
  terms: 'Koşullar',
  privacy: 'Gizlilik',
  notice: {
    unreachable: {
      title: 'Mağazaya ulaşılamıyor',
      message: 'Bağlantınızı ve mağaza hesabınızda oturum açtığınızı kontrol edin.',
    },
    pending: { title: 'Onay bekleniyor', message: 'Ödeme onaylanınca Pro kendiliğinden açılır.' },
    canceled: { title: 'Satın alma iptal edildi', message: 'Sizden ücret alınmadı.' },
    refused: {
      title: 'Mağaza satın almayı reddetti',
      message: 'Mağaza hesabınızdaki ödeme yöntemini kontrol edip yeniden deneyin.',
    },
    nothingToRestore: {
      title: 'Geri yüklenecek alım yok',
      message: 'Bu mağaza hesabında etkin abonelik yok.',
    },
    expired: {
      title: 'Aboneliğiniz sona erdi',
      message: 'Filtreleriniz ve uyarılarınız saklanıyor. Yeniden kullanmak için abone olun.',
    },
    unverified: {
      title: 'Pro duraklatıldı',
      message: 'Mağaza 7 gündür doğrulamadı. İnternete bağlanıp “Alımları geri yükle”ye dokunun.',
    },
  },
  status: {
    plan: 'Plan',
    paidUntil: 'Dönem sonu',
    lastVerified: 'Mağaza doğrulaması',
    manage: 'Yönet ya da iptal et',
    done: 'Bitti',
  },
  houseAd: { badge: 'Reklam', message: '30 günü reklamsız oynatın', action: 'Pro’yu gör' },
};
