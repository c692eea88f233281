import type { Strings } from '../strings';

export const search: Strings['search'] = {
  field: 'Yer ve bölge ara',
  placeholder: 'Yer, yıl ya da koordinat',
  correction: '“{{correction}}” için sonuçlar',
  mostActive: 'En hareketli',
  regions: 'Bölgeler',
  towns: 'Yerler',
  earthquakes: 'Depremler',
  otherEarthquakes: 'Diğer depremler',
  filteredCount_one: 'Bu filtrede {{count, number}}',
  filteredCount_other: 'Bu filtrede {{count, number}}',
  hiddenCount_one: 'Filtre dışında {{count, number}}',
  hiddenCount_other: 'Filtre dışında {{count, number}}',
  upTo: 'en büyük',
  noEvents: 'Bu filtrede yok',
  strongest: 'en yüksek büyüklük {{magnitude}}',
  start: {
    title: 'Bir yer bulun',
    message: 'Yerleşim, ülke, Himalaya gibi bir kuşak ya da koordinat arayın.',
  },
  noResults: {
    title: '“{{query}}” için sonuç yok',
    message:
      'Yazımı kontrol edin ya da yakındaki daha büyük bir yeri deneyin. Geçmiş bir deprem için yıl ekleyin.',
    action: 'Aramayı temizle',
  },
  outOfRange: {
    title: 'Bu koordinatlar haritada yok',
    message: 'Önce enlemi (−90 ile 90 arası), sonra boylamı (−180 ile 180 arası) yazın.',
  },
  townsFailed: 'Yerleşim listesi yüklenemedi',
  regionPicker: { title: 'Bölge', field: 'Bölge ara', worldwide: 'Tüm dünya' },
  includesTown: '{{townName}} bu bölgede',
};
