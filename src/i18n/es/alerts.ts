import type { Strings } from '../strings';

export const alerts: Strings['alerts'] = {
  title: 'Avisos',
  intro: 'Toca uno para activarlo. Puedes cambiarlo después.',
  lastChecked: 'Última consulta: {{age}}',
  notChecked: 'Aún sin consultar',
  noneActive: 'No hay avisos activos',
  newRule: 'Nuevo aviso',
  disclaimer:
    'Los avisos se basan en los reportes de las agencias y pueden llegar 15 minutos o más después de un sismo. No son una alerta temprana.',
  ruleLimit_one: 'El límite es de {{count, number}} aviso. Elimínalo para agregar otro.',
  ruleLimit_many: 'El límite es de {{count, number}} avisos. Elimina uno para agregar otro.',
  ruleLimit_other: 'El límite es de {{count, number}} avisos. Elimina uno para agregar otro.',
  slotMoved: 'Sin Pro, funciona un aviso a la vez. Ahora es “{{name}}”.',
  dismissIssue: 'Ocultar este mensaje',
  firstMagnitude: 'Primer reporte: M{{magnitude}}',
  defaultName: {
    nearMe: 'Cerca de mí',
    savedLocation: 'Cerca de un lugar guardado',
    region: 'En una región',
    anywhere: 'M{{magnitude}}+ en el mundo',
    III: 'Todo lo que pueda sentir',
    IV: 'Sacudida ligera',
    V: 'Sacudida moderada',
    VI: 'Sacudida fuerte',
  },
  rule: {
    nearMe: '<strong>M{{magnitude}}+</strong> a menos de <strong>{{radius}}</strong> de mí',
    savedLocation:
      '<strong>M{{magnitude}}+</strong> a menos de <strong>{{radius}}</strong> de <place/>',
    region: '<strong>M{{magnitude}}+</strong> en <place/>',
    anywhere: '<strong>M{{magnitude}}+</strong> en todo el mundo',
    shakingNearMe: '<strong>Intensidad {{level}}+</strong> donde estoy, desde M{{magnitude}}',
    shakingAtLocation: '<strong>Intensidad {{level}}+</strong> en <place/>, desde M{{magnitude}}',
    spoken: {
      shakingNearMe:
        'Intensidad {{intensity, number}} o más donde estoy, desde magnitud {{magnitude}}',
      shakingAtLocation:
        'Intensidad {{intensity, number}} o más en {{name}}, desde magnitud {{magnitude}}',
    },
    missingArea: 'El lugar que seguía este aviso ya no está guardado',
    quietHours: 'Silencio {{quietStart}}–{{quietEnd}}',
    quietHoursWithException: 'Silencio {{quietStart}}–{{quietEnd}}, salvo sacudida fuerte',
    lockedByMagnitude: 'Desactivado: requiere Pro',
    lockedByCount: 'Desactivado: sin Pro, funciona un aviso a la vez',
    pausedWithoutLocation: 'En pausa: necesita tu ubicación',
    pausedWithoutArea: 'En pausa: elige otra zona',
    editHint: 'Edita este aviso',
  },
  presets: {
    title: 'Avisos sugeridos',
    felt: 'Sacudida débil o mayor donde estás',
    strongNearMe: 'Donde estás, desde M{{magnitude}}',
    strongAtLocation: 'En {{name}}, desde M{{magnitude}}',
    strongAtNewLocation: 'En el lugar que elijas, desde M{{magnitude}}',
    major: 'Los grandes sismos del mundo',
    needsLocation: 'Necesita tu ubicación, desactivada o sin permiso',
    addHint: 'Activa este aviso',
    matchLabel: 'Habría avisado de',
    matchCount_one: '{{matchCount, number}} en el último día',
    matchCount_many: '{{matchCount, number}} en los últimos {{count, number}} días',
    matchCount_other: '{{matchCount, number}} en los últimos {{count, number}} días',
    custom: { title: 'Aviso a tu medida', subtitle: 'Elige magnitud, zona y horario' },
  },
  issue: {
    rulesUnreadable: {
      title: 'Los avisos se detuvieron',
      message: 'No se pudieron leer todos tus avisos. Revísalos y agrega los que falten.',
    },
    notificationsOff: {
      title: 'Notificaciones desactivadas',
      message:
        'Tus avisos siguen guardados, pero no te llegarán hasta que permitas las notificaciones.',
    },
    checksFailing: {
      title: 'Las consultas de avisos están fallando',
      message: 'Quakeglass no logra conectarse con el USGS ni con el EMSC. Sigue intentándolo.',
    },
    locationMissing: {
      title_one: 'Un aviso se detuvo',
      title_many: '{{count, number}} avisos se detuvieron',
      title_other: '{{count, number}} avisos se detuvieron',
      message_one: 'Necesita tu ubicación, que nunca sale de este teléfono.',
      message_many: 'Necesitan tu ubicación, que nunca sale de este teléfono.',
      message_other: 'Necesitan tu ubicación, que nunca sale de este teléfono.',
    },
    areaMissing: {
      title_one: 'Un aviso se detuvo',
      title_many: '{{count, number}} avisos se detuvieron',
      title_other: '{{count, number}} avisos se detuvieron',
      message_one: 'El lugar que seguía ya no está guardado.',
      message_many: 'Los lugares que seguían ya no están guardados.',
      message_other: 'Los lugares que seguían ya no están guardados.',
    },
    proRequired: {
      title_one: 'Un aviso se detuvo',
      title_many: '{{count, number}} avisos se detuvieron',
      title_other: '{{count, number}} avisos se detuvieron',
      message_one: 'Requiere Pro, que ya no está activo.',
      message_many: 'Requieren Pro, que ya no está activo.',
      message_other: 'Requieren Pro, que ya no está activo.',
    },
    backgroundBlocked: {
      title: 'Sin consultas en segundo plano',
      message: 'Los avisos solo llegan con Quakeglass abierto.',
    },
    timeZoneChanged: {
      title: '¿Has viajado?',
      message:
        'Los avisos cerca de ti aún usan tu última ubicación. Abre Quakeglass para actualizarla.',
    },
  },
  banner: {
    undetermined: {
      title: 'Permite las notificaciones',
      message: 'Quakeglass necesita tu permiso para avisarte de un sismo.',
      action: 'Permitir',
    },
    blockedChannel: {
      title: 'Se desactivó “{{channel}}”',
      message: 'Estas notificaciones están desactivadas en los ajustes del teléfono.',
    },
    background: {
      ios: {
        title: 'Actualización en segundo plano desactivada',
        message: 'Hasta que la actives, los avisos solo llegan con Quakeglass abierto.',
      },
      android: {
        title: 'Uso de batería en segundo plano restringido',
        message:
          'Hasta que lo permitas en Batería, en los ajustes de la app, los avisos solo llegan con Quakeglass abierto.',
      },
    },
    useLocation: 'Usar mi ubicación',
    failure: {
      title: 'No se pudo mostrar un aviso',
      message: 'Quakeglass lo intentará de nuevo en la próxima consulta.',
    },
  },
  history: {
    title: 'Avisos recientes',
    empty: 'Aquí aparecerán los sismos que coincidan.',
    otherAgencyMagnitude: '{{agency}} indica M{{magnitude}}',
    status: {
      sent: 'Enviado',
      summarized: 'En resumen',
      deferred: 'Aplazado',
      unsent: 'No enviado',
      withdrawn: 'Retirado',
    },
  },
  delivery: {
    title: 'Comprueba los avisos',
    backgroundCheck: 'Última consulta en segundo plano',
    noBackgroundCheck: 'Ninguna',
    failingSince: 'Con errores desde el {{time}}',
    sendTest: 'Enviar notificación de prueba',
    testResult: {
      sent: 'Notificación de prueba enviada',
      blocked: 'Las notificaciones de Quakeglass están desactivadas.',
      failed: 'No se pudo mostrar la notificación de prueba. Inténtalo de nuevo.',
    },
  },
};
