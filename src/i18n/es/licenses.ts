import type { Strings } from '../strings';

export const licenses: Strings['licenses'] = {
  title: 'Licencias de código abierto',
  subtitle_one: 'Quakeglass usa este paquete.',
  subtitle_many: 'Quakeglass usa estos {{count, number}} paquetes.',
  subtitle_other: 'Quakeglass usa estos {{count, number}} paquetes.',
  missingText:
    'Publicado con la licencia {{spdxId}}. El paquete no incluye un archivo de licencia.',
};
