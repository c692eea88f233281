import type { Strings } from '../strings';

export const list: Strings['list'] = {
  title: 'Terremoti',
  count_one: '{{count, number}} trovato',
  count_many: '{{count, number}} trovati',
  count_other: '{{count, number}} trovati',
  sortLabel: 'Ordina per',
  sort: { newest: 'Recenti', strongest: 'Più forti', nearest: 'Più vicini' },
  today: 'Oggi',
  yesterday: 'Ieri',
  loading: 'Caricamento dei terremoti',
  empty: {
    title: 'Nessun terremoto corrisponde ai filtri',
    longerPeriod: {
      lowerMagnitude: 'Prova un periodo più lungo o una magnitudo più bassa.',
      sameMagnitude: 'Prova un periodo più lungo.',
    },
    samePeriod: {
      lowerMagnitude: 'Prova una magnitudo più bassa.',
      sameMagnitude: 'Prova altre date o meno filtri.',
    },
    periodCount: {
      '24h_one': '{{count, number}} segnalato qui nelle ultime 24 ore.',
      '24h_many': '{{count, number}} segnalati qui nelle ultime 24 ore.',
      '24h_other': '{{count, number}} segnalati qui nelle ultime 24 ore.',
      '7d_one': '{{count, number}} segnalato qui negli ultimi 7 giorni.',
      '7d_many': '{{count, number}} segnalati qui negli ultimi 7 giorni.',
      '7d_other': '{{count, number}} segnalati qui negli ultimi 7 giorni.',
      '30d_one': '{{count, number}} segnalato qui negli ultimi 30 giorni.',
      '30d_many': '{{count, number}} segnalati qui negli ultimi 30 giorni.',
      '30d_other': '{{count, number}} segnalati qui negli ultimi 30 giorni.',
    },
    showPeriod: { '24h': 'Mostra 24 ore', '7d': 'Mostra 7 giorni', '30d': 'Mostra 30 giorni' },
  },
  error: {
    title: 'Impossibile caricare i terremoti',
    message: 'Controlla la connessione e riprova.',
  },
};
