import type { Strings } from '../strings';

export const ruleEditor: Strings['ruleEditor'] = {
  newTitle: 'Nuovo avviso',
  editTitle: 'Modifica avviso',
  save: 'Salva avviso',
  name: { label: 'Nome', placeholder: 'Casa, Famiglia…' },
  magnitude: {
    title: 'Magnitudo',
    thumb: 'Magnitudo minima',
    value: 'M{{magnitude}} o superiore',
    freeLimit: 'Sotto M{{magnitude}} serve Pro',
    effects: [
      'Si sente solo vicino all’epicentro',
      'Molti lo sentono, rari i danni',
      'Può danneggiare edifici fragili',
      'Può causare danni gravi',
      'Può devastare una vasta area',
    ],
  },
  area: {
    title: 'Area',
    nearMe: 'Vicino a me',
    savedLocation: 'Un luogo salvato',
    region: 'In una regione',
    anywhere: 'Ovunque',
    locating: 'Localizzazione…',
    needsLocation: 'Serve la posizione',
    addLocation: 'Aggiungi luogo',
  },
  nearMeUnavailable: {
    title: '“Vicino a me” richiede la tua posizione',
    off: 'La posizione è disattivata in Quakeglass.',
    denied: 'L’accesso alla posizione è stato negato.',
    blocked: 'L’accesso alla posizione è negato nelle impostazioni del telefono.',
    unavailable: 'Il telefono non ha trovato la sua posizione.',
  },
  reach: {
    title: 'Avvisami in base a',
    distance: 'Distanza',
    shaking: 'Scuotimento',
    distanceFootnote:
      'Anche un terremoto più lontano viene notificato, se al centro si stima uno scuotimento forte.',
    shakingFootnote:
      'Lo scuotimento è stimato da magnitudo, profondità e distanza. I terreni soffici possono tremare molto di più.',
    level: {
      III: {
        title: 'Almeno debole',
        subtitle:
          'Anche ogni terremoto entro {{radius}} che molte persone riferiscono di aver sentito',
      },
      IV: { title: 'Almeno leggero', subtitle: 'Vibrano piatti e finestre' },
      V: { title: 'Almeno moderato', subtitle: 'Chi dorme si sveglia e cadono oggetti' },
      VI: { title: 'Almeno forte', subtitle: 'I mobili si spostano, possibili i primi danni' },
    },
  },
  radius: { label: 'Raggio' },
  quietHours: {
    title: 'Ore di silenzio',
    subtitle: 'Gli avvisi arrivano dopo',
    quietStart: 'Dalle',
    quietEnd: 'Alle',
    confirm: 'Imposta',
    exception: {
      title: 'Avvisa se lo scuotimento è forte',
      nearMe: 'Da intensità {{level}} dove sei',
      savedLocation: 'Da intensità {{level}} in questo luogo',
      region: 'Da intensità {{level}} in questa regione',
      anywhere: 'Da intensità {{level}} dove sei o in un luogo salvato',
    },
  },
  matches: {
    count_zero: 'Non avrebbe segnalato terremoti dal giorno {{date}}',
    count_one: 'Avrebbe segnalato {{count, number}} terremoto dal giorno {{date}}',
    count_many: 'Avrebbe segnalato {{count, number}} terremoti dal giorno {{date}}',
    count_other: 'Avrebbe segnalato {{count, number}} terremoti dal giorno {{date}}',
    noEvents: 'Nessun terremoto caricato per provare questo avviso',
    noPosition: 'Serve la tua posizione, che non lascia mai questo telefono',
    noArea: 'Completa l’area per vedere le corrispondenze recenti',
  },
  errors: {
    nameEmpty: 'Dai un nome a questo avviso.',
    nameTooLong: 'Usa al massimo {{maxNameLength, number}} caratteri.',
    nearMeMissing: 'Consenti la posizione o scegli un’altra area.',
    savedLocationMissing: 'Scegli un luogo.',
    regionMissing: 'Scegli una regione.',
    radiusInvalid: 'Inserisci una distanza da {{minRadius}} a {{maxRadius}}.',
    timesEqual: 'Il silenzio deve iniziare e finire a orari diversi.',
  },
  delete: {
    label: 'Elimina avviso',
    title: 'Eliminare “{{name}}”?',
    message: 'Non riceverai più notifiche da questo avviso.',
  },
  discard: {
    title: 'Scartare le modifiche?',
    message: 'Non sono state salvate.',
    confirm: 'Scarta',
    cancel: 'Resta qui',
  },
};
