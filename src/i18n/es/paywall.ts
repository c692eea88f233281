import type { Strings } from '../strings';

export const paywall: Strings['paywall'] = {
  title: 'Quakeglass Pro',
  tagline: 'Mira cómo se mueve el planeta.',
  activeTagline: 'Tu suscripción está activa.',
  welcomeTitle: 'Ya tienes Pro',
  welcomeTagline: 'Todo está desbloqueado. Gracias.',
  feature: {
    longPeriod: {
      title: 'Mira el mes completo',
      message: 'Muestra los últimos 7 o 30 días en el globo y en la lista.',
    },
    customRange: {
      title: 'Elige cualquier fecha',
      message: 'Consulta los sismos de un día, una semana o un mes del pasado.',
    },
    lowMagnitude: {
      title: 'Elige tu propio mínimo',
      message: 'Filtra por cualquier magnitud desde M{{magnitude}}, en pasos de {{step}}.',
    },
    regionFilter: {
      title: 'Sigue una región',
      message: 'Limita el globo y la lista a un país o una zona sísmica.',
    },
    search: {
      title: 'Busca en todo el planeta',
      message: 'Encuentra una localidad, una región o un sismo por su nombre.',
    },
    playback: {
      title: 'Mira pasar el tiempo',
      message: 'Reproduce un día, un mes o un siglo de sismos en el globo.',
    },
    sequenceReplay: {
      title: 'Reproduce las réplicas',
      message: 'Mira cómo se extiende una secuencia, sismo a sismo.',
    },
    tilt: { title: 'Inclina el globo', message: 'Baja la cámara y recorre montañas y fosas.' },
    depthView: {
      title: 'Mira bajo la superficie',
      message: 'A su profundidad real, los sismos dibujan una placa que se hunde.',
    },
    history: {
      title: 'Su lugar en la historia',
      message: 'Compara este sismo con los mayores registrados cerca desde 1900.',
    },
    placeHistory: {
      title: 'Conoce el pasado de un lugar',
      message: 'Mira su mes completo y los mayores sismos cercanos desde 1900.',
    },
    townPage: {
      title: 'Consulta cualquier localidad',
      message: 'Mira los sismos recientes e históricos cerca de la localidad que busques.',
    },
    trends: {
      title: '¿Es un mes inusual?',
      message: 'Compara el número de sismos recientes con su rango habitual.',
    },
    export: {
      title: 'Llévate los datos',
      message: 'Exporta la lista o Tendencias en CSV para cualquier hoja de cálculo.',
    },
    moreRules: {
      title: 'Sigue más lugares',
      message: 'Ten hasta 10 avisos: para tu casa, tu familia y los grandes sismos.',
    },
    lowAlertMagnitude: {
      title: 'Entérate de los más pequeños',
      message: 'Crea avisos para cualquier magnitud desde M{{magnitude}}.',
    },
    feltAlerts: {
      title: 'Todo lo que puedas sentir',
      message: 'Recibe un aviso cuando se estime una sacudida donde estás, aunque sea débil.',
    },
    noAds: {
      title: 'Solo tú y el planeta',
      message: 'Quita los anuncios y recibe los sismos nuevos cada minuto.',
    },
  },
  benefit: {
    playback: 'Reproduce un día, un mes o un siglo',
    depth: 'Inclina el globo y mira su interior',
    history: 'Toda localidad, con datos desde 1900',
    trends: 'Tendencias y exportación de datos',
    filters: 'Todos los filtros y la búsqueda',
    alerts: '10 avisos, para lo que puedas sentir',
    noAds: 'Sin anuncios, datos más frecuentes, diseño de cristal',
  },
  plansLabel: 'Planes',
  loadingPlans: 'Cargando precios',
  saving: 'Ahorra {{percent, number}}%',
  pricePerMonth: '{{price}} al mes',
  billedMonthly: 'Cobro mensual',
  plan: {
    yearly: {
      name: 'Anual',
      subscribe: 'Suscríbete por {{price}} al año',
      renewal: 'Se renueva cada año hasta que canceles en la tienda.',
    },
    monthly: {
      name: 'Mensual',
      subscribe: 'Suscríbete por {{price}} al mes',
      renewal: 'Se renueva cada mes hasta que canceles en la tienda.',
    },
  },
  purchasing: 'Esperando a la tienda',
  restore: 'Restaurar compras',
  restoring: 'Restaurando…',
  terms: 'Términos',
  privacy: 'Privacidad',
  notice: {
    unreachable: {
      title: 'Sin conexión con la tienda',
      message: 'Revisa tu conexión y que hayas iniciado sesión en tu cuenta de la tienda.',
    },
    pending: {
      title: 'Esperando aprobación',
      message: 'Pro se activará automáticamente cuando se apruebe el pago.',
    },
    canceled: { title: 'Compra cancelada', message: 'No se hizo ningún cobro.' },
    refused: {
      title: 'La tienda rechazó la compra',
      message: 'Revisa el método de pago de tu cuenta de la tienda e inténtalo de nuevo.',
    },
    nothingToRestore: {
      title: 'Nada que restaurar',
      message: 'Esta cuenta de la tienda no tiene una suscripción activa.',
    },
    expired: {
      title: 'Tu suscripción terminó',
      message: 'Tus filtros y avisos se conservan. Suscríbete para recuperarlos.',
    },
    unverified: {
      title: 'Pro está en pausa',
      message: 'La tienda lleva 7 días sin confirmarlo. Conéctate y toca Restaurar compras.',
    },
  },
  status: {
    plan: 'Plan',
    paidUntil: 'Pagado hasta',
    lastVerified: 'Confirmado por la tienda',
    manage: 'Gestionar o cancelar',
    done: 'Listo',
  },
  houseAd: { badge: 'Anuncio', message: 'Mira 30 días, sin anuncios', action: 'Ver Pro' },
};
