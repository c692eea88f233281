import type { Strings } from '../strings';

export const alertsHelp: Strings['alertsHelp'] = {
  title: 'Cómo funcionan los avisos',
  warning: {
    title: 'No es una alerta temprana',
    message:
      'Un aviso llega minutos después de la sacudida y nunca es una alerta de tsunami. Si sientes un sismo, actúa de inmediato y sigue las indicaciones de las autoridades locales.',
    action: 'Cómo protegerte',
  },
  basicsTitle: 'Qué esperar',
  troubleshootingTitle: 'Si los avisos tardan o no llegan',
  topics: {
    timing: {
      title: 'Tu teléfono hace las consultas',
      body: 'Mientras está abierto, Quakeglass consulta al USGS y al EMSC en cada actualización. Si está cerrado, tu teléfono decide cuándo: cada 15 minutos en el mejor caso y, a veces, con horas de diferencia.',
    },
    once: {
      title: 'Una vez por sismo',
      body: 'El reporte de cualquiera de las dos agencias puede generar un aviso. Si cambia la magnitud o se retira el reporte, la notificación se corrige sin sonar. Tus filtros no afectan a los avisos.',
    },
    swarms: {
      title: 'Las réplicas van a un resumen',
      body: 'Una zona genera hasta tres notificaciones en seis horas. Los demás sismos van a un resumen silencioso, salvo que uno sea más fuerte, muy grande o sacuda un lugar que sigues.',
    },
    shaking: {
      title: 'Una sacudida fuerte cuenta desde más lejos',
      body: 'Un sismo fuera del radio o la región de un aviso también se notifica si allí se estima una sacudida fuerte.',
    },
    quietHours: {
      title: 'Nada se pierde en las horas de silencio',
      body: 'Los avisos esperan y llegan con la primera consulta posterior. Una opción deja pasar de inmediato las sacudidas fuertes. Si viajas, el horario sigue el reloj del teléfono.',
    },
    location: {
      title: 'Tu ubicación se queda en este teléfono',
      body: '“Cerca de mí” usa el lugar donde abriste Quakeglass por última vez. Ábrelo después de un viaje o sigue un lugar guardado.',
    },
    ios: {
      battery: {
        title: 'Permite la actualización en segundo plano',
        body: 'Actívala para Quakeglass en los ajustes del iPhone. El modo de bajo consumo la pone en pausa.',
      },
      forceQuit: {
        title: 'Deja Quakeglass en el selector de apps',
        body: 'Si lo deslizas para cerrarlo, iOS detiene las consultas hasta que vuelvas a abrirlo.',
      },
    },
    android: {
      battery: {
        title: 'Permite el uso de batería en segundo plano',
        body: 'En los ajustes de la app, ve a Batería y elige Sin restricciones. El ahorro de batería retrasa las consultas.',
      },
      forceQuit: {
        title: 'Evita Forzar detención',
        body: 'En la mayoría de los teléfonos puedes deslizar Quakeglass para cerrarlo. Tras Forzar detención, las consultas solo se reanudan cuando vuelves a abrirlo.',
      },
    },
    doNotDisturb: {
      title: 'Revisa No molestar',
      body: 'Silencia los avisos, salvo que hagas una excepción para Quakeglass.',
    },
  },
};
