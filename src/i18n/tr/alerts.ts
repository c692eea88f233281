import type { Strings } from '../strings';

export const alerts: Strings['alerts'] = {
  title: 'Uyarılar',
  intro: 'Açmak için birine dokunun. Sonra değiştirebilirsiniz.',
  lastChecked: 'Son kontrol: {{age}}',
  notChecked: 'Henüz kontrol edilmedi',
  noneActive: 'Açık uyarınız yok',
  newRule: 'Yeni uyarı',
  disclaimer:
    'Uyarılar kurumların raporlarına dayanır ve depremden 15 dakika sonra ya da daha geç gelebilir. Erken uyarı değildir.',
  ruleLimit_one: 'Sınır {{count, number}} uyarıdır. Yenisini eklemek için bunu silin.',
  ruleLimit_other: 'Sınır {{count, number}} uyarıdır. Yenisini eklemek için birini silin.',
  slotMoved: 'Pro olmadan aynı anda tek uyarı çalışır. Şu an çalışan: “{{name}}”.',
  dismissIssue: 'Bu notu gizle',
  firstMagnitude: 'İlk açıklanan: M{{magnitude}}',
  defaultName: {
    nearMe: 'Yakınımda',
    savedLocation: 'Kayıtlı bir yerin yakınında',
    region: 'Bir bölgede',
    anywhere: 'Her yerde M{{magnitude}}+',
    III: 'Hissedebileceklerim',
    IV: 'Hafif sarsıntı',
    V: 'Orta düzeyde sarsıntı',
    VI: 'Güçlü sarsıntı',
  },
  rule: {
    nearMe: 'Çevremde <strong>{{radius}}</strong> içinde <strong>M{{magnitude}}+</strong>',
    savedLocation:
      '<place/> çevresinde <strong>{{radius}}</strong> içinde <strong>M{{magnitude}}+</strong>',
    region: '<place/> genelinde <strong>M{{magnitude}}+</strong>',
    anywhere: 'Her yerde <strong>M{{magnitude}}+</strong>',
    shakingNearMe: 'Konumumda <strong>şiddet {{level}}+</strong>, en az M{{magnitude}}',
    shakingAtLocation: '<place/> için <strong>şiddet {{level}}+</strong>, en az M{{magnitude}}',
    spoken: {
      shakingNearMe:
        'Konumumda şiddet {{intensity, number}} ve üzeri, büyüklük en az {{magnitude}}',
      shakingAtLocation:
        '{{name}} için şiddet {{intensity, number}} ve üzeri, büyüklük en az {{magnitude}}',
    },
    missingArea: 'Bu uyarının izlediği yer artık kayıtlı değil',
    quietHours: 'Sessiz: {{quietStart}}–{{quietEnd}}',
    quietHoursWithException: 'Sessiz: {{quietStart}}–{{quietEnd}}, güçlü sarsıntı hariç',
    lockedByMagnitude: 'Kapalı: Pro gerekir',
    lockedByCount: 'Kapalı: Pro olmadan aynı anda tek uyarı çalışır',
    pausedWithoutLocation: 'Duraklatıldı: konumunuz gerekli',
    pausedWithoutArea: 'Duraklatıldı: başka bir alan seçin',
    editHint: 'Bu uyarıyı düzenler',
  },
  presets: {
    title: 'Önerilen uyarılar',
    felt: 'Konumunuzda zayıf ve üzeri sarsıntı',
    strongNearMe: 'Konumunuzda, en az M{{magnitude}}',
    strongAtLocation: '{{name}} için, en az M{{magnitude}}',
    strongAtNewLocation: 'Seçeceğiniz bir yerde, en az M{{magnitude}}',
    major: 'Dünyadaki büyük depremler',
    needsLocation: 'Konumunuz gerekli, ancak kapalı ya da izin verilmemiş',
    addHint: 'Bu uyarıyı açar',
    matchLabel: 'Açık olsaydı',
    matchCount_one: 'Son bir günde {{matchCount, number}} deprem',
    matchCount_other: 'Son {{count, number}} günde {{matchCount, number}} deprem',
    custom: { title: 'Özel uyarı', subtitle: 'Büyüklüğü, alanı ve saatleri siz seçin' },
  },
  issue: {
    rulesUnreadable: {
      title: 'Uyarılarınız durdu',
      message: 'Kayıtlı uyarılarınızın bazıları okunamadı. Kontrol edip eksik olanları ekleyin.',
    },
    notificationsOff: {
      title: 'Bildirimler kapalı',
      message: 'Uyarılar kayıtlı kalır, ancak bildirimlere izin verene kadar size ulaşamaz.',
    },
    checksFailing: {
      title: 'Uyarı kontrolleri yapılamıyor',
      message: 'Quakeglass, USGS ve EMSC’ye ulaşamıyor. Denemeyi sürdürüyor.',
    },
    locationMissing: {
      title_one: 'Bir uyarınız durdu',
      title_other: '{{count, number}} uyarınız durdu',
      message_one: 'Bunun için konumunuz gerekli. Konumunuz bu telefondan çıkmaz.',
      message_other: 'Bunlar için konumunuz gerekli. Konumunuz bu telefondan çıkmaz.',
    },
    areaMissing: {
      title_one: 'Bir uyarınız durdu',
      title_other: '{{count, number}} uyarınız durdu',
      message_one: 'İzlediği yer artık kayıtlı değil.',
      message_other: 'İzledikleri yerler artık kayıtlı değil.',
    },
    proRequired: {
      title_one: 'Bir uyarınız durdu',
      title_other: '{{count, number}} uyarınız durdu',
      message_one: 'Bu uyarı için gereken Pro artık etkin değil.',
      message_other: 'Bu uyarılar için gereken Pro artık etkin değil.',
    },
    backgroundBlocked: {
      title: 'Arka plan kontrolleri kapalı',
      message: 'Uyarılar yalnızca Quakeglass açıkken gelir.',
    },
    timeZoneChanged: {
      title: 'Seyahat mi ettiniz?',
      message:
        'Yakınınız için uyarılar hâlâ son konumunuzu kullanıyor. Güncellemek için Quakeglass’ı açın.',
    },
  },
  banner: {
    undetermined: {
      title: 'Bildirimlere izin verin',
      message: 'Quakeglass’ın depremleri haber verebilmesi için izniniz gerekli.',
      action: 'İzin ver',
    },
    blockedChannel: {
      title: '“{{channel}}” kapalı',
      message: 'Bu bildirimler telefonunuzun ayarlarında kapatılmış.',
    },
    background: {
      ios: {
        title: 'Arka Planda Uygulama Yenileme kapalı',
        message: 'Bunu açana kadar uyarılar yalnızca Quakeglass açıkken gelir.',
      },
      android: {
        title: 'Arka planda pil kullanımı kısıtlı',
        message:
          'Uygulama ayarlarındaki Pil bölümünden izin verene kadar uyarılar yalnızca Quakeglass açıkken gelir.',
      },
    },
    useLocation: 'Konumumu kullan',
    failure: {
      title: 'Bir uyarı gösterilemedi',
      message: 'Quakeglass sonraki kontrolde yeniden deneyecek.',
    },
  },
  history: {
    title: 'Son uyarılar',
    empty: 'Eşleşen depremler burada listelenir.',
    otherAgencyMagnitude: '{{agency}} ölçümü M{{magnitude}}',
    status: {
      sent: 'Gönderildi',
      summarized: 'Özette',
      deferred: 'Ertelendi',
      unsent: 'Gönderilmedi',
      withdrawn: 'Geri çekildi',
    },
  },
  delivery: {
    title: 'Uyarıları test edin',
    backgroundCheck: 'Son arka plan kontrolü',
    noBackgroundCheck: 'Henüz yok',
    failingSince: 'Sorunun başlangıcı: {{time}}',
    sendTest: 'Test bildirimi gönder',
    testResult: {
      sent: 'Test bildirimi gönderildi',
      blocked: 'Quakeglass için bildirimler kapalı.',
      failed: 'Test bildirimi gösterilemedi. Yeniden deneyin.',
    },
  },
};
