import type { Strings } from '../strings';

export const settings: Strings['settings'] = {
  title: 'Ajustes',
  subscription: {
    label: 'Suscripción',
    none: 'Animación, búsqueda, sin anuncios y más',
    active: 'Activa. Consulta o cancela tu plan',
    expired: 'Terminó. Renuévala para recuperar Pro',
    unverified: 'En pausa hasta que la tienda la confirme',
    pending: 'Esperando aprobación',
  },
  restoreResult: {
    restored: 'Se restauró Quakeglass Pro.',
    nothingToRestore:
      'Nada que restaurar. Esta cuenta de la tienda no tiene una suscripción activa.',
    unreachable: 'Sin conexión con la tienda. Revisa tu conexión e inténtalo de nuevo.',
  },
  display: 'Pantalla',
  language: { title: 'Idioma', system: 'El del teléfono' },
  units: { title: 'Unidad', km: 'Kilómetros', mi: 'Millas' },
  theme: { title: 'Tema', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  plates: 'Placas y fallas',
  haptics: 'Vibración al tocar',
  locationSection: 'Ubicación y lugares',
  useLocation: 'Usar mi ubicación',
  locationStatus: {
    notRequested: 'Para distancias y avisos cerca de ti',
    off: 'Para distancias y avisos cerca de ti',
    denied: 'Sin permiso. Actívala para pedirlo de nuevo',
    blocked: 'Sin permiso en los ajustes del teléfono',
    locating: 'Buscando tu ubicación',
    unavailable: 'No disponible. Revisa los servicios de ubicación',
    active: 'Aproximada, y solo en este teléfono',
  },
  about: 'Acerca de',
  version: 'Quakeglass {{version}}',
  tagline: 'Sismos en vivo, sobre un globo',
};
