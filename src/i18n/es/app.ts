import type { Strings } from '../strings';

export const app: Strings['app'] = {
  openUrlFailed: 'No se pudo abrir la página.',
  proEnded: 'Tu suscripción a Pro terminó.',
  proPaused: 'Pro está en pausa hasta que la tienda confirme tu suscripción.',
  crash: {
    title: 'Algo salió mal',
    message: 'Tus avisos, lugares y ajustes siguen guardados.',
    action: 'Volver al globo',
  },
  storageIssue: {
    writeFailed: 'Tus cambios aún no se han guardado. Libera espacio en el teléfono.',
    unreadable: 'No se pudieron leer algunos datos guardados. Revisa tus avisos y lugares.',
    newerFormat:
      'Algunos datos se guardaron con una versión más reciente de Quakeglass. Actualiza la app para verlos o cambiarlos.',
  },
  locationPrompt:
    'Tu ubicación aproximada permite mostrar a qué distancia está cada sismo y crear avisos cerca de ti. Nunca sale de este dispositivo.',
  locationIssue: {
    denied:
      'Para calcular distancias hace falta tu ubicación aproximada. Nunca sale de tu teléfono.',
    blocked: 'La ubicación está desactivada para Quakeglass en los ajustes del teléfono.',
    unavailable:
      'No se encontró tu ubicación. Revisa que los servicios de ubicación estén activados.',
  },
};
