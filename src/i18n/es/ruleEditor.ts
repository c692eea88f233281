import type { Strings } from '../strings';

export const ruleEditor: Strings['ruleEditor'] = {
  newTitle: 'Nuevo aviso',
  editTitle: 'Editar aviso',
  save: 'Guardar aviso',
  name: { label: 'Nombre', placeholder: 'Casa, Familia…' },
  magnitude: {
    title: 'Magnitud',
    thumb: 'Magnitud mínima',
    value: 'M{{magnitude}} o mayor',
    freeLimit: 'Menos de M{{magnitude}} requiere Pro',
    effects: [
      'Solo se siente cerca del epicentro',
      'Muchos lo sienten; rara vez daña',
      'Puede dañar edificios frágiles',
      'Puede causar daños graves',
      'Puede devastar una gran zona',
    ],
  },
  area: {
    title: 'Zona',
    nearMe: 'Cerca de mí',
    savedLocation: 'Un lugar guardado',
    region: 'En una región',
    anywhere: 'Todo el mundo',
    locating: 'Ubicándote…',
    needsLocation: 'Falta ubicación',
    addLocation: 'Agregar lugar',
  },
  nearMeUnavailable: {
    title: '“Cerca de mí” necesita tu ubicación',
    off: 'La ubicación está desactivada en Quakeglass.',
    denied: 'Se denegó el permiso de ubicación.',
    blocked: 'El permiso de ubicación está denegado en los ajustes del teléfono.',
    unavailable: 'Tu teléfono no pudo obtener su ubicación.',
  },
  reach: {
    title: 'Avisarme por',
    distance: 'Distancia',
    shaking: 'Sacudida',
    distanceFootnote:
      'Un sismo más lejano también se notifica si se estima una sacudida fuerte en el centro.',
    shakingFootnote:
      'La sacudida se estima con la magnitud, la profundidad y la distancia. El suelo blando puede sacudirse mucho más.',
    level: {
      III: {
        title: 'Débil o mayor',
        subtitle:
          'También todo sismo a menos de {{radius}} que muchas personas reporten haber sentido',
      },
      IV: { title: 'Ligera o mayor', subtitle: 'Vibran platos y ventanas' },
      V: { title: 'Moderada o mayor', subtitle: 'La gente se despierta y caen objetos' },
      VI: { title: 'Fuerte o mayor', subtitle: 'Se mueven muebles y puede haber daños' },
    },
  },
  radius: { label: 'Radio' },
  quietHours: {
    title: 'Horas de silencio',
    subtitle: 'Los avisos llegan después',
    quietStart: 'Desde',
    quietEnd: 'Hasta',
    confirm: 'Fijar hora',
    exception: {
      title: 'Avisar si hay sacudida fuerte',
      nearMe: 'Desde intensidad {{level}} donde estás',
      savedLocation: 'Desde intensidad {{level}} en este lugar',
      region: 'Desde intensidad {{level}} en esta región',
      anywhere: 'Desde intensidad {{level}} donde estás o en un lugar guardado',
    },
  },
  matches: {
    count_zero: 'No habría avisado de ningún sismo desde el {{date}}',
    count_one: 'Habría avisado de {{count, number}} sismo desde el {{date}}',
    count_many: 'Habría avisado de {{count, number}} sismos desde el {{date}}',
    count_other: 'Habría avisado de {{count, number}} sismos desde el {{date}}',
    noEvents: 'No hay sismos cargados para probar este aviso',
    noPosition: 'Necesita tu ubicación, que nunca sale de este teléfono',
    noArea: 'Completa la zona para ver coincidencias recientes',
  },
  errors: {
    nameEmpty: 'Ponle un nombre a este aviso.',
    nameTooLong: 'Usa {{maxNameLength, number}} caracteres o menos.',
    nearMeMissing: 'Permite la ubicación o elige otra zona.',
    savedLocationMissing: 'Elige un lugar.',
    regionMissing: 'Elige una región.',
    radiusInvalid: 'Escribe una distancia de {{minRadius}} a {{maxRadius}}.',
    timesEqual: 'El silencio debe empezar y terminar a horas distintas.',
  },
  delete: {
    label: 'Eliminar aviso',
    title: '¿Eliminar “{{name}}”?',
    message: 'Dejarás de recibir notificaciones de este aviso.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'No se han guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
