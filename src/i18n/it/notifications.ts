import type { Strings } from '../strings';

export const notifications: Strings['notifications'] = {
  channels: {
    nearby: 'Terremoti vicini',
    distant: 'Terremoti lontani',
    silent: 'Riepiloghi silenziosi',
    status: 'Stato degli avvisi',
  },
  alertTitle: 'M{{magnitude}} · {{place}}',
  withdrawnTitle: 'Ritirato: M{{magnitude}} · {{place}}',
  withdrawnBody: 'L’{{agency}} ha ritirato questa segnalazione',
  shaking: {
    user: 'Scuotimento stimato dove sei: {{strength}}',
    named: 'Scuotimento stimato a {{name}}: {{strength}}',
    lastPosition: 'Scuotimento stimato nella tua ultima posizione: {{strength}}',
  },
  distance: {
    user: '{{distance}} a {{direction}} di te',
    named: '{{distance}} a {{direction}} di {{name}}',
    lastPosition: '{{distance}} a {{direction}} della tua ultima posizione',
  },
  swarmTitle_one: 'Un altro terremoto',
  swarmTitle_many: 'Altri {{count, number}} terremoti',
  swarmTitle_other: 'Altri {{count, number}} terremoti',
  quietHoursTitle_one: '{{count, number}} terremoto nelle ore di silenzio',
  quietHoursTitle_many: '{{count, number}} terremoti nelle ore di silenzio',
  quietHoursTitle_other: '{{count, number}} terremoti nelle ore di silenzio',
  strongest: 'Il più forte: {{title}}',
  testTitle: 'Notifica di prova',
  testBody: 'Le notifiche funzionano. Questo non è un terremoto.',
};
