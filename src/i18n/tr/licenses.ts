import type { Strings } from '../strings';

export const licenses: Strings['licenses'] = {
  title: 'Açık kaynak lisansları',
  subtitle_one: 'Quakeglass bu paketle geliştirildi.',
  subtitle_other: 'Quakeglass bu {{count, number}} paketle geliştirildi.',
  missingText: '{{spdxId}} lisansıyla yayımlanmıştır. Pakette lisans dosyası yok.',
};
