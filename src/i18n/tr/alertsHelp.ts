import type { Strings } from '../strings';

export const alertsHelp: Strings['alertsHelp'] = {
  title: 'Uyarılar nasıl çalışır?',
  warning: {
    title: 'Erken uyarı değildir',
    message:
      'Uyarı, sarsıntıdan dakikalar sonra gelir ve hiçbir zaman tsunami uyarısı değildir. Deprem hissederseniz hemen harekete geçin ve yetkililerin talimatlarına uyun.',
    action: 'Güvenlik adımları',
  },
  basicsTitle: 'Bilmeniz gerekenler',
  troubleshootingTitle: 'Uyarılar gecikiyor ya da gelmiyorsa',
  topics: {
    timing: {
      title: 'Kontrolü telefonunuz yapar',
      body: 'Quakeglass açıkken her yenilemede USGS ve EMSC’yi kontrol eder. Kapalıyken kontrol zamanını telefonunuz belirler: en iyi durumda 15 dakikada bir, bazen de saatler arayla.',
    },
    once: {
      title: 'Her deprem için bir kez',
      body: 'İki kurumdan birinin raporu uyarı için yeterlidir. Büyüklük güncellenir ya da rapor geri çekilirse bildirim sessizce düzeltilir. Filtreleriniz uyarıları etkilemez.',
    },
    swarms: {
      title: 'Artçılar özette toplanır',
      body: 'Bir alan için altı saatte en fazla üç bildirim gelir. Diğerleri sessiz bir özette toplanır; öncekilerden büyük olan, çok büyük olan ya da izlediğiniz bir yeri sarsan depremler ayrıca bildirilir.',
    },
    shaking: {
      title: 'Güçlü sarsıntı uzaktan da sayılır',
      body: 'Uyarının yarıçapı ya da bölgesi dışındaki bir deprem de, o alanda güçlü sarsıntı tahmin ediliyorsa bildirilir.',
    },
    quietHours: {
      title: 'Sessiz saatlerde uyarı kaybolmaz',
      body: 'Uyarılar bekler ve sonraki ilk kontrolde gelir. İsterseniz güçlü sarsıntılar hemen bildirilir. Seyahatte saatler telefonunuzun saatine uyar.',
    },
    location: {
      title: 'Konumunuz bu telefonda kalır',
      body: '“Yakınımda”, Quakeglass’ı en son açtığınız yeri kullanır. Yolculuktan sonra uygulamayı açın ya da kayıtlı bir yeri izleyin.',
    },
    ios: {
      battery: {
        title: 'Arka Planda Uygulama Yenileme’yi açın',
        body: 'Ayarlar’da Quakeglass için açın. Düşük Güç Modu bunu duraklatır.',
      },
      forceQuit: {
        title: 'Quakeglass’ı uygulama değiştiricide bırakın',
        body: 'Kaydırıp kapatırsanız iOS, siz yeniden açana kadar kontrolleri durdurur.',
      },
    },
    android: {
      battery: {
        title: 'Arka planda pil kullanımına izin verin',
        body: 'Uygulama ayarlarında Pil için Kısıtlanmamış’ı seçin. Pil Tasarrufu kontrolleri geciktirir.',
      },
      forceQuit: {
        title: 'Durmaya zorlamayın',
        body: 'Quakeglass’ı kaydırıp kapatmak çoğu telefonda sorun olmaz. “Durmaya zorla” seçilirse kontroller ancak uygulamayı yeniden açtığınızda başlar.',
      },
    },
    doNotDisturb: {
      title: 'Rahatsız Etme ayarını kontrol edin',
      body: 'Quakeglass için istisna eklemezseniz uyarıları sessize alır.',
    },
  },
};
