import type { Strings } from '../strings';

export const savedLocations: Strings['savedLocations'] = {
  count_one: '{{count, number}} / {{limit, number}} yer',
  count_other: '{{count, number}} / {{limit, number}} yer',
  add: 'Yer ekle',
  footnote:
    'Bu yerlerin yakınındaki depremlerde uzaklık ve tahmini sarsıntı gösterilir; her biri için uyarı kurabilirsiniz. Yerleriniz bu telefondan çıkmaz.',
  empty: {
    title: 'Kayıtlı yer yok',
    message: 'Tahmini sarsıntıyı görmek için evinizi ya da ailenizin yaşadığı şehri ekleyin.',
  },
  deleteLabel: 'Sil: {{name}}',
  deleteTitle: '{{name}} silinsin mi?',
  deleteMessage_one:
    '{{ruleNames}} uyarısı bu yeri izliyor. Başka bir alan seçene kadar duraklatılacak.',
  deleteMessage_other:
    '{{ruleNames}} uyarıları bu yeri izliyor. Başka bir alan seçene kadar duraklatılacak.',
  ruleName: '“{{name}}”',
  deleted: '{{name}} silindi',
  undo: 'Geri al',
  searchLabel: 'Şehir ara',
  searchPlaceholder: 'Yerleşim ya da koordinat',
  searchPrompt: {
    title: 'Dünyanın her yeri',
    message:
      'Bir yerleşim adı ya da 42.63,\u00a013.29 gibi koordinatlar yazın. Arama çevrimdışı da çalışır.',
  },
  renameLabel: 'Yeniden adlandır: {{name}}',
  nameDialog: {
    addTitle: 'Bu yere ad verin',
    renameTitle: 'Bu yerin adını değiştirin',
    field: 'Ad',
    placeholder: 'Ev',
  },
  saved: 'Kayıtlı',
  errors: {
    duplicate: '{{name}} zaten kayıtlı.',
    limitReached:
      'En çok {{limit, number}} yer kaydedebilirsiniz. Yenisini eklemek için birini silin.',
    emptyName: 'Bir ad girin.',
    longName: 'En çok {{maxLength, number}} karakter kullanın.',
    duplicateName: 'Bu adla başka bir yer var.',
    readOnly:
      'Yerleriniz Quakeglass’ın daha yeni bir sürümüyle kaydedilmiş. Değiştirmek için uygulamayı güncelleyin.',
  },
};
