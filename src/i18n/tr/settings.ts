import type { Strings } from '../strings';

export const settings: Strings['settings'] = {
  title: 'Ayarlar',
  subscription: {
    label: 'Abonelik',
    none: 'Oynatma, arama, sıfır reklam ve dahası',
    active: 'Etkin. Planınızı görün ya da iptal edin',
    expired: 'Sona erdi. Açmak için yenileyin',
    unverified: 'Mağaza doğrulayana kadar duraklatıldı',
    pending: 'Onay bekleniyor',
  },
  restoreResult: {
    restored: 'Quakeglass Pro geri yüklendi.',
    nothingToRestore: 'Geri yüklenecek alım yok. Bu mağaza hesabında etkin abonelik yok.',
    unreachable: 'Mağazaya ulaşılamıyor. Bağlantınızı kontrol edip yeniden deneyin.',
  },
  display: 'Görünüm',
  language: { title: 'Dil', system: 'Telefonla aynı' },
  units: { title: 'Birim', km: 'Kilometre', mi: 'Mil' },
  theme: { title: 'Tema', system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  plates: 'Levhalar ve faylar',
  haptics: 'Dokunma titreşimi',
  locationSection: 'Konum ve yerler',
  useLocation: 'Konumumu kullan',
  locationStatus: {
    notRequested: 'Uzaklıklar ve çevrenizdeki uyarılar için',
    off: 'Uzaklıklar ve çevrenizdeki uyarılar için',
    denied: 'İzin verilmedi. Yeniden sorulması için açın',
    blocked: 'Telefonunuzun ayarlarında izin verilmemiş',
    locating: 'Konumunuz aranıyor',
    unavailable: 'Bulunamadı. Konum servislerini kontrol edin',
    active: 'Yaklaşık konum, bu telefonda kalır',
  },
  about: 'Hakkında',
  version: 'Quakeglass {{version}}',
  tagline: 'Depremler, kürede canlı',
};
