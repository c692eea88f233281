import type { Strings } from '../strings';

export const globe: Strings['globe'] = {
  accessibility: {
    label: 'Globo',
    hint: 'L’Elenco riporta gli stessi terremoti come testo.',
    actionLabels: {
      zoomIn: 'Ingrandisci',
      zoomOut: 'Riduci',
      panNorth: 'Sposta a nord',
      panSouth: 'Sposta a sud',
      panEast: 'Sposta a est',
      panWest: 'Sposta a ovest',
    },
  },
  namedView: {
    empty: 'Globo centrato vicino a {{name}}.',
    events_one:
      'Globo centrato vicino a {{name}}, con {{count, number}} terremoto, di magnitudo {{magnitude}}.',
    events_many:
      'Globo centrato vicino a {{name}}, con {{count, number}} terremoti in tutto, fino a magnitudo {{magnitude}}.',
    events_other:
      'Globo centrato vicino a {{name}}, con {{count, number}} terremoti in tutto, fino a magnitudo {{magnitude}}.',
  },
  unnamedView: {
    events_one: 'Globo con {{count, number}} terremoto, di magnitudo {{magnitude}}.',
    events_many: 'Globo con {{count, number}} terremoti, fino a magnitudo {{magnitude}}.',
    events_other: 'Globo con {{count, number}} terremoti, fino a magnitudo {{magnitude}}.',
  },
  controls: {
    alerts: 'Avvisi',
    settings: 'Impostazioni',
    plates: 'Margini di placca',
    myLocation: 'La mia posizione',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    compass: 'Orienta a nord',
    legend: 'Legenda',
    list: 'Elenco',
    places: 'Luoghi',
    search: 'Cerca',
    filters: 'Filtri',
    playback: 'Replay',
  },
  status: {
    loading: 'Aggiornamento…',
    updated: 'Aggiornato {{age}}',
    offline: 'Offline – dati salvati',
    error: 'Rete assente',
    cacheAge: 'Aggiornato {{age}}',
    sourceDown: '{{agency}} non disponibile',
  },
  loading: 'Caricamento del globo',
  strongest: 'Il più forte',
  unsupported: {
    title: 'Il globo non funziona su questo telefono',
    message:
      'La sua grafica non è supportata. Elenco, ricerca, filtri e avvisi funzionano comunque.',
  },
  dataStatus: {
    title: 'Fonti dei dati',
    agencyNames: {
      US: 'Servizio geologico degli Stati Uniti (USGS)',
      EU: 'Centro sismologico euro-mediterraneo (EMSC)',
    },
    failed: 'Non risponde',
    neverUpdated: 'Ancora nessun dato',
    interval_one: 'Quando è aperto, Quakeglass le controlla entrambe ogni minuto.',
    interval_many:
      'Quando è aperto, Quakeglass le controlla entrambe ogni {{count, number}} minuti.',
    interval_other:
      'Quando è aperto, Quakeglass le controlla entrambe ogni {{count, number}} minuti.',
    refresh: 'Aggiorna ora',
  },
};
