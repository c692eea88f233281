import type { Strings } from '../strings';

export const safety: Strings['safety'] = {
  title: 'Güvenlik adımları',
  whatToDo: 'Ne yapmalı',
  topicLabel: 'Durum',
  topic: { during: 'Sırasında', after: 'Sonrasında', coast: 'Kıyıda' },
  footnote:
    'Yetkililerin talimatları önceliklidir. Quakeglass erken uyarı ya da tsunami uyarısı vermez.',
  safe: 'Güvendeyim',
  safeMessage: 'Depremden sonra güvendeyim.',
  safeAfterEvent: 'M{{magnitude}} depreminden sonra güvendeyim. Depremin yeri: {{place}}.',
  steps: {
    drop: {
      title: 'Çök',
      detail: 'Sarsıntı sizi düşürmeden önce ellerinizin ve dizlerinizin üzerine çökün.',
    },
    cover: {
      title: 'Kapan',
      detail:
        'Sağlam bir masanın altında ya da camlardan uzak bir iç duvarın dibinde başınızı ve ensenizi koruyun.',
    },
    holdOn: {
      title: 'Tutun',
      detail:
        'Sarsıntı durana kadar sığındığınız eşyaya tutunun. Dışarı koşmayın, kapı eşiğinde durmayın.',
    },
    checkInjuries: {
      title: 'Yaralı olup olmadığına bakın',
      detail: 'İlk yardım yapın. Ağır yaralı varsa yardım çağırın.',
    },
    leaveBuilding: {
      title: 'Bina hasarlı mı?',
      detail:
        'Ayakkabılarınızı giyin, merdivenlerden inerek binadan çıkın. İyice uzaklaşın ve yeniden girmeyin.',
    },
    expectAftershocks: {
      title: 'Artçılara hazır olun',
      detail: 'Her sarsıntıda Çök, Kapan, Tutun hareketini yapın.',
    },
    protectFirst: {
      title: 'Önce kendinizi koruyun',
      detail: 'Güvenle hareket edebilene kadar Çök, Kapan, Tutun pozisyonunda kalın.',
    },
    highGround: {
      title: 'Yüksek bir yere gidin',
      detail:
        'Uzun ya da güçlü bir sarsıntıdan sonra hemen, mümkünse yürüyerek, yüksek bir yere ya da iç kesimlere gidin. Tsunami uyarısını beklemeyin.',
    },
    waves: {
      title: 'Orada kalın',
      detail:
        'Dalgalar saatlerce gelebilir ve ilki en büyüğü olmayabilir. Yetkililer tehlikenin geçtiğini duyurana kadar bekleyin.',
    },
  },
  notes: {
    bed: { title: 'Yatakta', detail: 'Yüzüstü yatın, başınızı ve ensenizi yastıkla koruyun.' },
    wheelchair: {
      title: 'Tekerlekli sandalyede',
      detail: 'Tekerlekleri kilitleyin. Başınızı ve ensenizi koruyun.',
    },
    outdoors: {
      title: 'Açık alanda',
      detail: 'Binalardan ve elektrik hatlarından uzaklaşın, sonra yere çökün.',
    },
    driving: {
      title: 'Araç kullanırken',
      detail: 'Köprü ve kablolardan uzakta kenara çekin. Araçta kalın.',
    },
    nearSea: {
      title: 'Deniz kenarında, uzun ya da güçlü sarsıntıdan sonra',
      detail: 'Hemen yüksek bir yere gidin.',
    },
    gas: {
      title: 'Gaz kokusu alırsanız',
      detail: 'Ateş yakmayın, elektrik düğmelerine dokunmayın. Dışarı çıkın, sonra ihbar edin.',
    },
    trapped: {
      title: 'Mahsur kaldıysanız',
      detail: 'Ağzınızı örtün. Mesaj gönderin ya da bir boruya vurun.',
    },
    family: { title: 'Ailenize ulaşmak için', detail: 'Aramak yerine mesaj gönderin.' },
    seaChange: {
      title: 'Denizde değişiklik olursa',
      detail:
        'Deniz aniden yükselir, çekilir ya da güçlü bir uğultu duyulursa, sarsıntı hissetmeseniz bile hemen uzaklaşın.',
    },
    noHighGround: {
      title: 'Yüksek bir yere ulaşamıyorsanız',
      detail: 'Yüksek, betonarme bir binada çıkabildiğiniz kadar yukarı çıkın.',
    },
    boat: {
      title: 'Teknede',
      detail: 'Açıktaysanız derin suda kalın. Limandaysanız tekneyi bırakıp yüksek bir yere gidin.',
    },
  },
};
