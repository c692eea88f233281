import type { Strings } from '../strings';

export const terms: Strings['terms'] = {
  title: 'Términos de uso',
  subtitle: 'Qué esperar de Quakeglass.',
  topics: {
    warning: {
      title: 'No es una alerta temprana',
      body: 'Los sismos y sus avisos aparecen minutos después de que ocurren, y un aviso puede retrasarse o no llegar nunca. En una emergencia, y para las alertas de tsunami, sigue las indicaciones de las autoridades locales.',
    },
    accuracy: {
      title: 'Las cifras pueden cambiar',
      body: 'Las agencias corrigen y retiran reportes. Las estimaciones de sacudida y las líneas del mapa son aproximadas. Todo se ofrece tal cual, con fines informativos, y no para tomar decisiones de seguridad, ingeniería o seguros.',
    },
    renewal: {
      title: 'Pro se renueva automáticamente',
      body: 'El cobro se hace a tu cuenta de la tienda al suscribirte y luego cada mes o cada año. Para evitar el siguiente pago, cancela en tu cuenta de la tienda al menos 24 horas antes de que termine el periodo. Eliminar la app no cancela la suscripción.',
    },
    cancellation: {
      title: 'Si cancelas',
      body: 'Conservas Pro hasta el final del periodo pagado, y tus filtros y avisos no se eliminan. La tienda gestiona los reembolsos.',
    },
    rights: {
      title: 'Tus derechos',
      body: 'También se aplican los términos de licencia estándar de la tienda donde obtuviste Quakeglass. Nada de lo aquí dicho limita tus derechos como consumidor.',
    },
  },
};
