import type { Strings } from '../strings';

export const event: Strings['event'] = {
  loading: 'Cargando el sismo',
  missing: {
    withdrawn: {
      title: 'Ya no figura',
      message: 'La agencia retiró este reporte o lo corrigió a menos de M{{magnitude}}.',
    },
    notFound: {
      title: 'No se encontró el sismo',
      message: 'Puede que la agencia lo haya retirado o que tenga más de 30 días.',
    },
    unreachable: {
      title: 'No se pudo cargar este sismo',
      message: 'No está guardado en este teléfono y no se pudieron cargar los últimos reportes.',
    },
  },
  depth: {
    label: 'Profundidad',
    shallow: 'Superficial',
    intermediate: 'Intermedio',
    deep: 'Profundo',
    aboveSeaLevel: 'De altitud',
    noValue: '–',
    unknown: 'Sin dato',
  },
  distance: {
    label: 'Distancia',
    fromUser: 'al {{direction}} de ti',
    fromTown: 'al {{direction}} de {{name}}',
    fromLastPosition: 'al {{direction}} de tu última ubicación',
    fromLocation: '{{distance}} al {{direction}} de {{name}}',
    prompt: '¿Distancia?',
    enableLocation: 'Usar ubicación',
  },
  feltIt: 'Lo sentí',
  flyTo: 'Centrar',
  openAgencyPage: 'Ver la fuente',
  share: 'Compartir',
  shareFailed: 'No se puede compartir en este momento.',
  shareHeadline: '{{kind}}: M{{magnitude}}, {{place}}',
  earthquake: 'Sismo',
  magnitude: 'M{{magnitude}}',
  overlappingEvents: 'También aquí',
  details: 'Detalles',
  deviceTime: 'Tu hora',
  epicenterTime: 'Hora local',
  utcTime: 'UTC',
  coordinates: {
    label: 'Coordenadas',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° O',
  },
  report: {
    primary: 'Principal',
    onlyReport: 'Único reporte',
    automatic: 'automático',
    reviewed: 'revisado',
    epicenterOffset: 'El epicentro difiere en {{distance}}',
    sameEpicenter: 'Mismo epicentro',
    magnitudeDifference:
      'El {{otherAgency}} indica M{{otherMagnitude}} y el {{agency}}, M{{magnitude}} para este mismo sismo. Cada agencia lo mide por separado.',
  },
  spokenMagnitudeType: {
    mw: 'magnitud de momento',
    mb: 'magnitud de ondas de cuerpo',
    ms: 'magnitud de ondas superficiales',
    ml: 'magnitud local',
    md: 'magnitud de duración',
  },
};
