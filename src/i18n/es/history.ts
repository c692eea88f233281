import type { Strings } from '../strings';

export const history: Strings['history'] = {
  seeAll_one: 'Ver {{count, number}}',
  seeAll_many: 'Ver los {{count, number}}',
  seeAll_other: 'Ver los {{count, number}}',
  scope: 'M{{magnitude, number}}+ a menos de {{distance}}',
  footnote: 'El registro del USGS de las primeras décadas está incompleto.',
  event: {
    title: 'En la historia',
    radius: 'A menos de {{distance}}',
    locked: 'Compara con un siglo de sismos',
    rank: {
      largest: 'El mayor registrado aquí',
      jointLargest: 'Iguala al mayor registrado aquí',
      largestSince: 'El mayor aquí desde {{year}}',
      exceeded_one: 'Aquí se registró {{count, number}} mayor',
      exceeded_many: 'Aquí se registraron {{count, number}} mayores',
      exceeded_other: 'Aquí se registraron {{count, number}} mayores',
    },
    thisOne: 'Este sismo',
    offset: '{{distance}} al {{direction}} de este sismo',
    chartLabel: 'Línea de tiempo desde 1900 con este sismo y los mayores cercanos',
  },
  place: {
    title: 'Desde 1900',
    locked: 'Mira los mayores sismos registrados aquí',
    none: 'Ninguno de M{{magnitude, number}}+ registrado aquí',
    now: 'Hoy',
    chartLabel_one: 'Gráfico de {{count, number}} sismo desde 1900: M{{magnitude}} en {{year}}',
    chartLabel_many:
      'Gráfico de {{count, number}} sismos desde 1900; el mayor fue de M{{magnitude}} en {{year}}',
    chartLabel_other:
      'Gráfico de {{count, number}} sismos desde 1900; el mayor fue de M{{magnitude}} en {{year}}',
  },
  search: {
    title: 'Sismos de {{year}}',
    count_one: '{{count, number}} de M{{magnitude, number}}+',
    count_many: '{{count, number}} de M{{magnitude, number}}+',
    count_other: '{{count, number}} de M{{magnitude, number}}+',
    noResults:
      'Los sismos históricos figuran desde M{{magnitude, number}}. Prueba con el país o solo con el año.',
  },
};
