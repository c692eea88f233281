import type { Strings } from '../strings';

export const licenses: Strings['licenses'] = {
  title: 'Licenze open source',
  subtitle_one: 'Quakeglass usa questo pacchetto.',
  subtitle_many: 'Quakeglass usa questi {{count, number}} pacchetti.',
  subtitle_other: 'Quakeglass usa questi {{count, number}} pacchetti.',
  missingText: 'Pubblicato con licenza {{spdxId}}. Il pacchetto non include un file di licenza.',
};
