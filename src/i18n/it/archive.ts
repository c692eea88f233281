import type { Strings } from '../strings';

export const archive: Strings['archive'] = {
  loading: 'Caricamento dello storico',
  failed: {
    title: 'Impossibile caricare lo storico',
    message: 'Controlla la connessione.',
    action: 'Riprova',
  },
  paused: {
    title: 'Download interrotto',
    message: 'Storico scaricato: {{percentage, number}}%.',
    action: 'Riprendi',
  },
  storage: {
    section: 'Memoria',
    title: 'Storico dei terremoti',
    empty: 'Ancora nessun download',
    size: '{{megabytes}} MB, per l’uso offline',
    clearTitle: 'Cancellare lo storico dei terremoti?',
    clearMessage:
      'Verrà scaricato di nuovo quando servirà. Restano i tuoi avvisi, i tuoi luoghi e gli ultimi 30 giorni.',
    clearFailed: 'Impossibile cancellare lo storico dei terremoti.',
  },
};
