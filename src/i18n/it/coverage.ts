import type { Strings } from '../strings';

export const coverage: Strings['coverage'] = {
  loading: 'Caricamento del periodo',
  percentage: '{{percentage, number}}%',
  failed: { title: 'Impossibile caricare il periodo', message: 'Controlla la connessione.' },
  partial: { title: 'Manca parte di questo periodo', message: 'Impossibile caricare: {{dates}}.' },
  sourceFailed: {
    title: '{{agency}} non ha risposto',
    message: 'Mancano le sue segnalazioni.',
    partialMessage: 'Mancano le sue segnalazioni per queste date: {{dates}}.',
  },
  reduced: 'Completo da M{{magnitude}}. I terremoti più deboli erano troppi per conservarli.',
  chartGap: 'Incompleto',
};
