import type { Strings } from '../strings';

export const search: Strings['search'] = {
  field: 'Buscar lugares y regiones',
  placeholder: 'Lugar, año, coordenadas',
  correction: 'Resultados para “{{correction}}”',
  mostActive: 'Más actividad',
  regions: 'Regiones',
  towns: 'Lugares',
  earthquakes: 'Sismos',
  otherEarthquakes: 'Otros sismos',
  filteredCount_one: '{{count, number}} en este filtro',
  filteredCount_many: '{{count, number}} en este filtro',
  filteredCount_other: '{{count, number}} en este filtro',
  hiddenCount_one: '{{count, number}} fuera del filtro',
  hiddenCount_many: '{{count, number}} fuera del filtro',
  hiddenCount_other: '{{count, number}} fuera del filtro',
  upTo: 'hasta',
  noEvents: 'Ninguno en este filtro',
  strongest: 'magnitud máxima {{magnitude}}',
  start: {
    title: 'Encuentra un lugar',
    message: 'Busca una localidad, un país, una zona como el Himalaya o coordenadas.',
  },
  noResults: {
    title: 'Sin resultados para “{{query}}”',
    message:
      'Revisa la ortografía o prueba con un lugar cercano más grande. Agrega un año para buscar un sismo histórico.',
    action: 'Borrar búsqueda',
  },
  outOfRange: {
    title: 'Esas coordenadas no están en el mapa',
    message: 'Escribe primero la latitud, de −90 a 90, y luego la longitud, de −180 a 180.',
  },
  townsFailed: 'No se pudo cargar la lista de localidades',
  regionPicker: { title: 'Región', field: 'Buscar regiones', worldwide: 'Todo el mundo' },
  includesTown: 'Incluye {{townName}}',
};
