import type { Strings } from '../strings';

export const savedLocations: Strings['savedLocations'] = {
  count_one: '{{count, number}} de {{limit, number}} lugares',
  count_many: '{{count, number}} de {{limit, number}} lugares',
  count_other: '{{count, number}} de {{limit, number}} lugares',
  add: 'Agregar lugar',
  footnote:
    'Los sismos cercanos a estos lugares muestran su distancia y la sacudida estimada, y puedes crear un aviso para cualquiera de ellos. Tus lugares nunca salen de este teléfono.',
  empty: {
    title: 'Sin lugares guardados',
    message: 'Agrega tu casa o la ciudad de tu familia para ver allí la sacudida estimada.',
  },
  deleteLabel: 'Eliminar {{name}}',
  deleteTitle: '¿Eliminar {{name}}?',
  deleteMessage_one:
    'El aviso {{ruleNames}} sigue este lugar. Quedará en pausa hasta que le asignes otra zona.',
  deleteMessage_many:
    'Los avisos {{ruleNames}} siguen este lugar. Quedarán en pausa hasta que les asignes otra zona.',
  deleteMessage_other:
    'Los avisos {{ruleNames}} siguen este lugar. Quedarán en pausa hasta que les asignes otra zona.',
  ruleName: '“{{name}}”',
  deleted: 'Se eliminó {{name}}',
  undo: 'Deshacer',
  searchLabel: 'Buscar una localidad',
  searchPlaceholder: 'Localidad o coordenadas',
  searchPrompt: {
    title: 'Cualquier localidad del mundo',
    message:
      'Escribe el nombre de una localidad o coordenadas como 42.63,\u00a013.29. La búsqueda funciona sin conexión.',
  },
  renameLabel: 'Cambiar el nombre de {{name}}',
  nameDialog: {
    addTitle: 'Nombre del lugar',
    renameTitle: 'Cambiar el nombre',
    field: 'Nombre',
    placeholder: 'Casa',
  },
  saved: 'Guardado',
  errors: {
    duplicate: '{{name}} ya está en tus lugares.',
    limitReached: 'Puedes guardar hasta {{limit, number}} lugares. Elimina uno para agregar otro.',
    emptyName: 'Escribe un nombre.',
    longName: 'Usa {{maxLength, number}} caracteres o menos.',
    duplicateName: 'Otro lugar ya tiene este nombre.',
    readOnly:
      'Tus lugares se guardaron con una versión más reciente de Quakeglass. Actualiza la app para cambiarlos.',
  },
};
