import type { Strings } from '../strings';

export const privacy: Strings['privacy'] = {
  title: 'Privacidad',
  subtitle: 'Quakeglass no recopila datos personales.',
  topics: {
    tracking: {
      title: 'Sin cuenta ni rastreo',
      body: 'No hay inicio de sesión, estadísticas de uso ni redes de publicidad. El único anuncio es el nuestro, de Pro.',
    },
    location: {
      title: 'Tu ubicación se queda aquí',
      body: 'Si lo permites, la app lee tu ubicación aproximada mientras está abierta y guarda la última para distancias y avisos. Nunca se envía a ninguna parte. Desactiva “Usar mi ubicación” para borrarla.',
    },
    records: {
      title: 'Lo que guardas, también',
      body: 'Los avisos, lugares, filtros y ajustes se guardan en este teléfono y quedan fuera de las copias en la nube. Si eliminas la app, se eliminan con ella.',
    },
    agencies: {
      title: 'Qué ven las agencias',
      body: 'Los sismos llegan directamente del USGS y el EMSC. Como cualquier sitio web, ven tu dirección IP y lo que se solicita: un periodo y una magnitud. El historial, Tendencias y la vista en profundidad descargan el mundo entero y seleccionan tu zona en este teléfono, del que nunca salen tus búsquedas.',
    },
    details: {
      title: 'Cuando abres un sismo',
      body: 'Su mapa de sacudida y su impacto vienen del USGS, que ve así qué sismo abriste. No se solicita nada sobre los que no abres. Se descarga el mapa completo y la sacudida en tus lugares se calcula en este teléfono.',
    },
    purchases: {
      title: 'Compras',
      body: 'La tienda de apps de tu teléfono gestiona el pago según su propia política de privacidad. Quakeglass sabe si tienes una suscripción, pero no tu nombre ni los datos de tu tarjeta.',
    },
  },
};
