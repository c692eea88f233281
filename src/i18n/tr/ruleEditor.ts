import type { Strings } from '../strings';

export const ruleEditor: Strings['ruleEditor'] = {
  newTitle: 'Yeni uyarı',
  editTitle: 'Uyarıyı düzenle',
  save: 'Uyarıyı kaydet',
  name: { label: 'Ad', placeholder: 'Ev, Aile…' },
  magnitude: {
    title: 'Büyüklük',
    thumb: 'En düşük büyüklük',
    value: 'M{{magnitude}} ve üzeri',
    freeLimit: 'M{{magnitude}} altı için Pro gerekir',
    effects: [
      'Yalnız merkez üssüne yakın hissedilir',
      'Yaygın hissedilir, hasar nadirdir',
      'Zayıf binalara hasar verebilir',
      'Ciddi hasara yol açabilir',
      'Geniş bir alanı yıkabilir',
    ],
  },
  area: {
    title: 'Alan',
    nearMe: 'Yakınımda',
    savedLocation: 'Kayıtlı bir yerin yakınında',
    region: 'Bir bölgede',
    anywhere: 'Her yerde',
    locating: 'Konum aranıyor…',
    needsLocation: 'Konum gerekli',
    addLocation: 'Yer ekle',
  },
  nearMeUnavailable: {
    title: '“Yakınımda” için konumunuz gerekli',
    off: 'Quakeglass’ta konum kapalı.',
    denied: 'Konum izni verilmedi.',
    blocked: 'Konum izni telefonunuzun ayarlarında kapalı.',
    unavailable: 'Telefonunuz konumunu bulamadı.',
  },
  reach: {
    title: 'Uyarı ölçütü',
    distance: 'Uzaklık',
    shaking: 'Sarsıntı',
    distanceFootnote:
      'Alanın merkezinde güçlü sarsıntı tahmin ediliyorsa daha uzaktaki depremler de bildirilir.',
    shakingFootnote:
      'Sarsıntı; büyüklük, derinlik ve uzaklığa göre tahmin edilir. Yumuşak zemin çok daha fazla sarsılabilir.',
    level: {
      III: {
        title: 'Zayıf ve üzeri',
        subtitle: 'Ayrıca {{radius}} içinde birçok kişinin hissettiğini bildirdiği her deprem',
      },
      IV: { title: 'Hafif ve üzeri', subtitle: 'Tabaklar ve pencereler tıkırdar' },
      V: { title: 'Orta ve üzeri', subtitle: 'Uyuyanlar uyanır, eşyalar devrilir' },
      VI: { title: 'Güçlü ve üzeri', subtitle: 'Mobilyalar kayar, hasar başlayabilir' },
    },
  },
  radius: { label: 'Yarıçap' },
  quietHours: {
    title: 'Sessiz saatler',
    subtitle: 'Uyarılar sonradan gelir',
    quietStart: 'Başlangıç',
    quietEnd: 'Bitiş',
    confirm: 'Saati ayarla',
    exception: {
      title: 'Güçlü sarsıntıyı hemen bildir',
      nearMe: 'Konumunuzda şiddet {{level}} ve üzeri',
      savedLocation: 'Bu yerde şiddet {{level}} ve üzeri',
      region: 'Bu bölgede şiddet {{level}} ve üzeri',
      anywhere: 'Konumunuzda ya da kayıtlı bir yerde şiddet {{level}} ve üzeri',
    },
  },
  matches: {
    count_zero: '{{date}} tarihinden beri hiçbir depremle eşleşmezdi',
    count_one: '{{date}} tarihinden beri {{count, number}} depremle eşleşirdi',
    count_other: '{{date}} tarihinden beri {{count, number}} depremle eşleşirdi',
    noEvents: 'Bu uyarıyı denemek için yüklenmiş deprem yok',
    noPosition: 'Konumunuz gerekli; bu telefondan asla çıkmaz',
    noArea: 'Son eşleşmeleri görmek için alanı tamamlayın',
  },
  errors: {
    nameEmpty: 'Bu uyarıya bir ad verin.',
    nameTooLong: 'En çok {{maxNameLength, number}} karakter kullanın.',
    nearMeMissing: 'Konuma izin verin ya da başka bir alan seçin.',
    savedLocationMissing: 'Bir yer seçin.',
    regionMissing: 'Bir bölge seçin.',
    radiusInvalid: '{{minRadius}} ile {{maxRadius}} arasında bir uzaklık girin.',
    timesEqual: 'Sessiz saatlerin başlangıcı ve bitişi farklı olmalı.',
  },
  delete: {
    label: 'Uyarıyı sil',
    title: '“{{name}}” silinsin mi?',
    message: 'Bu uyarıdan artık bildirim almayacaksınız.',
  },
  discard: {
    title: 'Değişiklikler silinsin mi?',
    message: 'Henüz kaydedilmedi.',
    confirm: 'Sil',
    cancel: 'Düzenlemeye dön',
  },
};
