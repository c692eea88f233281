import type { Strings } from '../strings';

export const trends: Strings['trends'] = {
  title: 'Tendenze',
  subtitle: 'Tutto il mondo · M{{magnitude, number}}+ · USGS',
  period: 'Ultimi 30 giorni',
  pastPeriod: '30 giorni (fine: {{date}})',
  outdated: 'L’USGS non è raggiungibile, perciò questi dati si fermano al giorno {{date}}.',
  question: 'È insolito?',
  verdict: {
    normal: 'No, è un mese nella norma',
    busier: 'Sì, è più attivo del solito',
    quieter: 'Sì, è meno attivo del solito',
  },
  count_one:
    '<b>{{count, number}} terremoto</b> di M{{magnitude, number}}+ negli ultimi 30 giorni.',
  count_many:
    '<b>{{count, number}} terremoti</b> di M{{magnitude, number}}+ negli ultimi 30 giorni.',
  count_other:
    '<b>{{count, number}} terremoti</b> di M{{magnitude, number}}+ negli ultimi 30 giorni.',
  pastCount_one:
    '<b>{{count, number}} terremoto</b> di M{{magnitude, number}}+ nei 30 giorni conclusi in data {{date}}.',
  pastCount_many:
    '<b>{{count, number}} terremoti</b> di M{{magnitude, number}}+ nei 30 giorni conclusi in data {{date}}.',
  pastCount_other:
    '<b>{{count, number}} terremoti</b> di M{{magnitude, number}}+ nei 30 giorni conclusi in data {{date}}.',
  dominantArea: 'La maggior parte in una zona: {{area}}.',
  usualRange: 'Di solito {{usualLow, number}}–{{usualHigh, number}}',
  months: {
    title: 'Per mese',
    legend: 'Valori abituali',
    strongest: 'M{{magnitude}} {{area}}',
    chartLabel_one:
      'Grafico dei terremoti per mese; il più attivo è {{month}}, con {{count, number}} terremoto',
    chartLabel_many:
      'Grafico dei terremoti per mese; il più attivo è {{month}}, con {{count, number}} terremoti',
    chartLabel_other:
      'Grafico dei terremoti per mese; il più attivo è {{month}}, con {{count, number}} terremoti',
  },
  byMagnitude: 'Per magnitudo',
  depths: {
    title: 'Per profondità',
    shallow_one: '{{count, number}} superficiale',
    shallow_many: '{{count, number}} superficiali',
    shallow_other: '{{count, number}} superficiali',
    intermediate_one: '{{count, number}} intermedio',
    intermediate_many: '{{count, number}} intermedi',
    intermediate_other: '{{count, number}} intermedi',
    deep_one: '{{count, number}} profondo',
    deep_many: '{{count, number}} profondi',
    deep_other: '{{count, number}} profondi',
  },
  mostActive: 'Zone più attive',
  largest: 'I più forti del {{year}}',
  export: {
    action: 'Esporta CSV',
    failed: 'Impossibile esportare il file. Controlla la memoria del telefono.',
  },
};
