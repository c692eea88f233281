import type { Strings } from '../strings';

export const trends: Strings['trends'] = {
  title: 'Tendencias',
  subtitle: 'Todo el mundo · M{{magnitude, number}}+ · USGS',
  period: 'Últimos 30 días',
  pastPeriod: '30 días hasta el {{date}}',
  outdated: 'No hay conexión con el USGS, por lo que estas cifras llegan hasta el {{date}}.',
  question: '¿Es inusual?',
  verdict: {
    normal: 'No, es un mes normal',
    busier: 'Sí, hay más de lo habitual',
    quieter: 'Sí, hay menos de lo habitual',
  },
  count_one: '<b>{{count, number}} sismo</b> de M{{magnitude, number}}+ en los últimos 30 días.',
  count_many: '<b>{{count, number}} sismos</b> de M{{magnitude, number}}+ en los últimos 30 días.',
  count_other: '<b>{{count, number}} sismos</b> de M{{magnitude, number}}+ en los últimos 30 días.',
  pastCount_one:
    '<b>{{count, number}} sismo</b> de M{{magnitude, number}}+ en los 30 días hasta el {{date}}.',
  pastCount_many:
    '<b>{{count, number}} sismos</b> de M{{magnitude, number}}+ en los 30 días hasta el {{date}}.',
  pastCount_other:
    '<b>{{count, number}} sismos</b> de M{{magnitude, number}}+ en los 30 días hasta el {{date}}.',
  dominantArea: 'La mayoría ocurrió cerca de {{area}}.',
  usualRange: 'Habitual: {{usualLow, number}}–{{usualHigh, number}}',
  months: {
    title: 'Por mes',
    legend: 'Rango habitual',
    strongest: 'M{{magnitude}} {{area}}',
    chartLabel_one:
      'Gráfico de sismos por mes; el más activo es {{month}}, con {{count, number}} sismo',
    chartLabel_many:
      'Gráfico de sismos por mes; el más activo es {{month}}, con {{count, number}} sismos',
    chartLabel_other:
      'Gráfico de sismos por mes; el más activo es {{month}}, con {{count, number}} sismos',
  },
  byMagnitude: 'Por magnitud',
  depths: {
    title: 'Por profundidad',
    shallow_one: '{{count, number}} superficial',
    shallow_many: '{{count, number}} superficiales',
    shallow_other: '{{count, number}} superficiales',
    intermediate_one: '{{count, number}} intermedio',
    intermediate_many: '{{count, number}} intermedios',
    intermediate_other: '{{count, number}} intermedios',
    deep_one: '{{count, number}} profundo',
    deep_many: '{{count, number}} profundos',
    deep_other: '{{count, number}} profundos',
  },
  mostActive: 'Más actividad',
  largest: 'Los mayores de {{year}}',
  export: {
    action: 'Exportar CSV',
    failed: 'No se pudo exportar el archivo. Revisa el almacenamiento del teléfono.',
  },
};
