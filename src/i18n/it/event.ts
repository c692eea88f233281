import type { Strings } from '../strings';

export const event: Strings['event'] = {
  loading: 'Caricamento del terremoto',
  missing: {
    withdrawn: {
      title: 'Non più in elenco',
      message: 'L’ente ha ritirato questa segnalazione o l’ha rivista sotto M{{magnitude}}.',
    },
    notFound: {
      title: 'Terremoto non trovato',
      message: 'L’ente potrebbe averlo ritirato, oppure risale a più di 30 giorni fa.',
    },
    unreachable: {
      title: 'Impossibile caricare il terremoto',
      message:
        'Non è salvato su questo telefono e non è stato possibile caricare le ultime segnalazioni.',
    },
  },
  depth: {
    label: 'Profondità',
    shallow: 'Superficiale',
    intermediate: 'Intermedio',
    deep: 'Profondo',
    aboveSeaLevel: 'Quota s.l.m.',
    noValue: '–',
    unknown: 'Non nota',
  },
  distance: {
    label: 'Distanza',
    fromUser: 'a {{direction}} di te',
    fromTown: 'a {{direction}} di {{name}}',
    fromLastPosition: 'a {{direction}} dell’ultima posizione',
    fromLocation: '{{distance}} a {{direction}} di {{name}}',
    prompt: 'Quanto dista?',
    enableLocation: 'Usa posizione',
  },
  feltIt: 'L’ho sentito',
  flyTo: 'Centra',
  openAgencyPage: 'Pagina dell’ente',
  share: 'Condividi',
  shareFailed: 'La condivisione non è disponibile al momento.',
  shareHeadline: '{{kind}}: M{{magnitude}}, {{place}}',
  earthquake: 'Terremoto',
  magnitude: 'M{{magnitude}}',
  overlappingEvents: 'Altri qui',
  details: 'Dettagli',
  deviceTime: 'Il tuo orario',
  epicenterTime: 'Ora locale',
  utcTime: 'UTC',
  coordinates: {
    label: 'Coordinate',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° O',
  },
  report: {
    primary: 'Principale',
    onlyReport: 'Unica stima',
    automatic: 'automatica',
    reviewed: 'rivista',
    epicenterOffset: 'L’epicentro differisce di {{distance}}',
    sameEpicenter: 'Stesso epicentro',
    magnitudeDifference:
      'Per questo stesso terremoto l’{{otherAgency}} indica M{{otherMagnitude}} e l’{{agency}} M{{magnitude}}. Ogni ente lo misura separatamente.',
  },
  spokenMagnitudeType: {
    mw: 'magnitudo momento',
    mb: 'magnitudo delle onde di volume',
    ms: 'magnitudo delle onde superficiali',
    ml: 'magnitudo locale',
    md: 'magnitudo durata',
  },
};
