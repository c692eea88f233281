import type { Strings } from '../strings';

export const coverage: Strings['coverage'] = {
  loading: 'Cargando este periodo',
  percentage: '{{percentage, number}}%',
  failed: { title: 'No se pudo cargar este periodo', message: 'Revisa tu conexión.' },
  partial: { title: 'Falta parte de este periodo', message: 'No se pudo cargar: {{dates}}.' },
  sourceFailed: {
    title: '{{agency}} no respondió',
    message: 'Faltan sus reportes.',
    partialMessage: 'Faltan sus reportes de estas fechas: {{dates}}.',
  },
  reduced: 'Completo desde M{{magnitude}}. Había demasiados sismos menores para guardarlos.',
  chartGap: 'Incompleto',
};
