import type { Strings } from '../strings';

export const notifications: Strings['notifications'] = {
  channels: {
    nearby: 'Sismos cercanos',
    distant: 'Sismos lejanos',
    silent: 'Resúmenes silenciosos',
    status: 'Estado de los avisos',
  },
  alertTitle: 'M{{magnitude}} · {{place}}',
  withdrawnTitle: 'Retirado: M{{magnitude}} · {{place}}',
  withdrawnBody: 'El {{agency}} retiró este reporte',
  shaking: {
    user: 'Sacudida estimada donde estás: {{strength}}',
    named: 'Sacudida estimada en {{name}}: {{strength}}',
    lastPosition: 'Sacudida estimada en tu última ubicación: {{strength}}',
  },
  distance: {
    user: '{{distance}} al {{direction}} de ti',
    named: '{{distance}} al {{direction}} de {{name}}',
    lastPosition: '{{distance}} al {{direction}} de tu última ubicación',
  },
  swarmTitle_one: '{{count, number}} sismo más',
  swarmTitle_many: '{{count, number}} sismos más',
  swarmTitle_other: '{{count, number}} sismos más',
  quietHoursTitle_one: '{{count, number}} sismo en las horas de silencio',
  quietHoursTitle_many: '{{count, number}} sismos en las horas de silencio',
  quietHoursTitle_other: '{{count, number}} sismos en las horas de silencio',
  strongest: 'El más fuerte: {{title}}',
  testTitle: 'Notificación de prueba',
  testBody: 'Las notificaciones funcionan. Esto no es un sismo.',
};
