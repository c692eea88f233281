import type { Strings } from '../strings';

export const app: Strings['app'] = {
  openUrlFailed: 'Sayfa açılamadı.',
  proEnded: 'Pro aboneliğiniz sona erdi.',
  proPaused: 'Mağaza aboneliğinizi doğrulayana kadar Pro duraklatıldı.',
  crash: {
    title: 'Bir sorun oluştu',
    message: 'Uyarılarınız, yerleriniz ve ayarlarınız korunuyor.',
    action: 'Küreye dön',
  },
  storageIssue: {
    writeFailed: 'Değişiklikleriniz henüz kaydedilmedi. Telefonunuzda yer açın.',
    unreadable: 'Bazı kayıtlar okunamadı. Lütfen uyarılarınızı ve yerlerinizi kontrol edin.',
    newerFormat:
      'Bazı öğeler Quakeglass’ın daha yeni bir sürümüyle kaydedilmiş. Görmek ya da değiştirmek için uygulamayı güncelleyin.',
  },
  locationPrompt:
    'Yaklaşık konumunuz, her depremin ne kadar uzakta olduğunu gösterir ve yakınınız için uyarı kurmanızı sağlar. Bu cihazdan asla çıkmaz.',
  locationIssue: {
    denied: 'Uzaklıklar için yaklaşık konumunuz gerekli. Konumunuz telefonunuzdan çıkmaz.',
    blocked: 'Telefonunuzun ayarlarında Quakeglass için konum kapalı.',
    unavailable: 'Konumunuz bulunamadı. Konum servislerinin açık olduğunu kontrol edin.',
  },
};
