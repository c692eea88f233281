import type { Strings } from '../strings';

export const list: Strings['list'] = {
  title: 'Sismos',
  count_one: '{{count, number}} resultado',
  count_many: '{{count, number}} resultados',
  count_other: '{{count, number}} resultados',
  sortLabel: 'Ordenar por',
  sort: { newest: 'Recientes', strongest: 'Mayores', nearest: 'Cercanos' },
  today: 'Hoy',
  yesterday: 'Ayer',
  loading: 'Cargando sismos',
  empty: {
    title: 'Ningún sismo coincide con tus filtros',
    longerPeriod: {
      lowerMagnitude: 'Prueba con un periodo más largo o una magnitud menor.',
      sameMagnitude: 'Prueba con un periodo más largo.',
    },
    samePeriod: {
      lowerMagnitude: 'Prueba con una magnitud menor.',
      sameMagnitude: 'Prueba con otras fechas o menos filtros.',
    },
    periodCount: {
      '24h_one': 'Aquí se reportó {{count, number}} en las últimas 24 horas.',
      '24h_many': 'Aquí se reportaron {{count, number}} en las últimas 24 horas.',
      '24h_other': 'Aquí se reportaron {{count, number}} en las últimas 24 horas.',
      '7d_one': 'Aquí se reportó {{count, number}} en los últimos 7 días.',
      '7d_many': 'Aquí se reportaron {{count, number}} en los últimos 7 días.',
      '7d_other': 'Aquí se reportaron {{count, number}} en los últimos 7 días.',
      '30d_one': 'Aquí se reportó {{count, number}} en los últimos 30 días.',
      '30d_many': 'Aquí se reportaron {{count, number}} en los últimos 30 días.',
      '30d_other': 'Aquí se reportaron {{count, number}} en los últimos 30 días.',
    },
    showPeriod: { '24h': 'Ver 24 horas', '7d': 'Ver 7 días', '30d': 'Ver 30 días' },
  },
  error: {
    title: 'No se pudieron cargar los sismos',
    message: 'Revisa tu conexión e inténtalo de nuevo.',
  },
};
