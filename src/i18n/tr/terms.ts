import type { Strings } from '../strings';

export const terms: Strings['terms'] = {
  title: 'Kullanım koşulları',
  subtitle: 'Quakeglass’tan ne bekleyebilirsiniz?',
  topics: {
    warning: {
      title: 'Erken uyarı değildir',
      body: 'Depremler ve uyarılar olaydan dakikalar sonra görünür; bir uyarı gecikebilir ya da hiç gelmeyebilir. Acil durumlarda ve tsunami uyarıları için yetkilileri takip edin.',
    },
    accuracy: {
      title: 'Değerler değişebilir',
      body: 'Kurumlar raporları günceller ve geri çeker. Sarsıntı tahminleri ve harita çizgileri yaklaşıktır. Her şey olduğu gibi, bilgi amacıyla sunulur; güvenlik, mühendislik ya da sigorta kararları için değildir.',
    },
    renewal: {
      title: 'Pro otomatik yenilenir',
      body: 'Ücret, abone olduğunuzda ve ardından her ay ya da her yıl mağaza hesabınızdan alınır. Sonraki ödemeyi durdurmak için dönem bitmeden en az 24 saat önce mağaza hesabınızdan iptal edin. Uygulamayı silmek aboneliği iptal etmez.',
    },
    cancellation: {
      title: 'İptal ederseniz',
      body: 'Ödediğiniz dönemin sonuna kadar Pro’yu kullanırsınız; filtreleriniz ve uyarılarınız silinmez. İadeleri mağaza yürütür.',
    },
    rights: {
      title: 'Haklarınız',
      body: 'Quakeglass’ı edindiğiniz mağazanın standart lisans koşulları da geçerlidir. Buradaki hiçbir hüküm tüketici haklarınızı sınırlamaz.',
    },
  },
};
