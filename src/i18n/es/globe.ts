import type { Strings } from '../strings';

export const globe: Strings['globe'] = {
  accessibility: {
    label: 'Globo',
    hint: 'La Lista tiene los mismos sismos en texto.',
    actionLabels: {
      zoomIn: 'Acercar',
      zoomOut: 'Alejar',
      panNorth: 'Mover al norte',
      panSouth: 'Mover al sur',
      panEast: 'Mover al este',
      panWest: 'Mover al oeste',
    },
  },
  namedView: {
    empty: 'Globo centrado cerca de {{name}}.',
    events_one:
      'Globo centrado cerca de {{name}}, con {{count, number}} sismo, de magnitud {{magnitude}}.',
    events_many:
      'Globo centrado cerca de {{name}}, con {{count, number}} sismos en total, de magnitud hasta {{magnitude}}.',
    events_other:
      'Globo centrado cerca de {{name}}, con {{count, number}} sismos en total, de magnitud hasta {{magnitude}}.',
  },
  unnamedView: {
    events_one: 'Globo con {{count, number}} sismo, de magnitud {{magnitude}}.',
    events_many: 'Globo con {{count, number}} sismos, de magnitud hasta {{magnitude}}.',
    events_other: 'Globo con {{count, number}} sismos, de magnitud hasta {{magnitude}}.',
  },
  controls: {
    alerts: 'Avisos',
    settings: 'Ajustes',
    plates: 'Límites de placas',
    myLocation: 'Mi ubicación',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    compass: 'Orientar al norte',
    legend: 'Leyenda',
    list: 'Lista',
    places: 'Lugares',
    search: 'Buscar',
    filters: 'Filtros',
    playback: 'Animación',
  },
  status: {
    loading: 'Actualizando…',
    updated: 'Actualizado {{age}}',
    offline: 'Sin red – datos previos',
    error: 'Sin conexión',
    cacheAge: 'Actualizado {{age}}',
    sourceDown: '{{agency}} no disponible',
  },
  loading: 'Cargando el globo',
  strongest: 'Más fuerte',
  unsupported: {
    title: 'El globo no funciona en este teléfono',
    message:
      'Sus gráficos no son compatibles. La lista, la búsqueda, los filtros y los avisos sí funcionan.',
  },
  dataStatus: {
    title: 'Fuentes de datos',
    agencyNames: {
      US: 'Servicio Geológico de EE. UU. (USGS)',
      EU: 'Centro Sismológico Euromediterráneo (EMSC)',
    },
    failed: 'No responde',
    neverUpdated: 'Aún sin datos',
    interval_one: 'Mientras está abierto, Quakeglass consulta ambas cada minuto.',
    interval_many:
      'Mientras está abierto, Quakeglass consulta ambas cada {{count, number}} minutos.',
    interval_other:
      'Mientras está abierto, Quakeglass consulta ambas cada {{count, number}} minutos.',
    refresh: 'Actualizar',
  },
};
