import type { Strings } from '../strings';

export const privacy: Strings['privacy'] = {
  title: 'Gizlilik',
  subtitle: 'Quakeglass kişisel veri toplamaz.',
  topics: {
    tracking: {
      title: 'Hesap yok, takip yok',
      body: 'Oturum açma, kullanım analizi ya da reklam ağı yoktur. Tek reklam, kendi Pro tanıtımımızdır.',
    },
    location: {
      title: 'Konumunuz burada kalır',
      body: 'İzin verirseniz uygulama açıkken yaklaşık konumunuzu okur; sonuncusunu uzaklıklar ve uyarılar için saklar. Konumunuz hiçbir yere gönderilmez. Silmek için “Konumumu kullan” ayarını kapatın.',
    },
    records: {
      title: 'Kaydettikleriniz de öyle',
      body: 'Uyarılar, yerler, filtreler ve ayarlar bu telefonda saklanır, bulut yedeklerine alınmaz. Uygulamayı silerseniz bunlar da silinir.',
    },
    agencies: {
      title: 'Kurumlar neyi görür?',
      body: 'Depremler doğrudan USGS ve EMSC’den gelir. Her web sitesi gibi onlar da IP adresinizi ve istenen veriyi görür: bir dönem ve bir büyüklük. Geçmiş, Eğilimler ve derinlik görünümü tüm dünyayı indirir, sizin alanınızı bu telefonda ayıklar. Aramalar telefondan çıkmaz.',
    },
    details: {
      title: 'Bir depremi açtığınızda',
      body: 'Sarsıntı haritası ve etki bilgisi USGS’den gelir; böylece USGS hangi depremi açtığınızı görür. Açmadığınız depremler için istek gönderilmez. Haritanın tamamı indirilir ve yerlerinizdeki sarsıntı bu telefonda hesaplanır.',
    },
    purchases: {
      title: 'Satın alımlar',
      body: 'Ödemeyi, telefonunuzun uygulama mağazası kendi gizlilik politikasına göre işler. Quakeglass abone olup olmadığınızı öğrenir; adınızı ya da kart bilgilerinizi öğrenmez.',
    },
  },
};
