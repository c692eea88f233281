import type { Strings } from '../strings';

export const archive: Strings['archive'] = {
  loading: 'Cargando el historial',
  failed: {
    title: 'No se pudo cargar el historial',
    message: 'Revisa tu conexión.',
    action: 'Reintentar',
  },
  paused: {
    title: 'Descarga detenida',
    message: 'Tienes el {{percentage, number}}% del historial.',
    action: 'Reanudar',
  },
  storage: {
    section: 'Almacenamiento',
    title: 'Historial sísmico',
    empty: 'Aún no hay descargas',
    size: '{{megabytes}} MB, para usar sin conexión',
    clearTitle: '¿Borrar el historial sísmico?',
    clearMessage:
      'Se descargará de nuevo cuando lo necesites. Se conservan tus avisos, tus lugares y los últimos 30 días.',
    clearFailed: 'No se pudo borrar el historial sísmico.',
  },
};
