import type { Strings } from '../strings';

export const alerts: Strings['alerts'] = {
  title: 'Avvisi',
  intro: 'Toccane uno per attivarlo. Puoi modificarlo in seguito.',
  lastChecked: 'Ultimo controllo: {{age}}',
  notChecked: 'Ancora nessun controllo',
  noneActive: 'Nessun avviso attivo',
  newRule: 'Nuovo avviso',
  disclaimer:
    'Gli avvisi seguono le segnalazioni degli enti e possono arrivare 15 minuti o più dopo un terremoto. Non sono un’allerta precoce.',
  ruleLimit_one: 'Il limite è di {{count, number}} avviso. Eliminalo per aggiungerne un altro.',
  ruleLimit_many:
    'Il limite è di {{count, number}} avvisi. Eliminane uno per aggiungerne un altro.',
  ruleLimit_other:
    'Il limite è di {{count, number}} avvisi. Eliminane uno per aggiungerne un altro.',
  slotMoved: 'Senza Pro è attivo un avviso alla volta. Ora è “{{name}}”.',
  dismissIssue: 'Nascondi questo messaggio',
  firstMagnitude: 'Prima stima: M{{magnitude}}',
  defaultName: {
    nearMe: 'Vicino a me',
    savedLocation: 'Vicino a un luogo salvato',
    region: 'In una regione',
    anywhere: 'M{{magnitude}}+ ovunque',
    III: 'Tutto ciò che potrei sentire',
    IV: 'Scuotimento leggero',
    V: 'Scuotimento moderato',
    VI: 'Scuotimento forte',
  },
  rule: {
    nearMe: '<strong>M{{magnitude}}+</strong> entro <strong>{{radius}}</strong> da me',
    savedLocation: '<strong>M{{magnitude}}+</strong> entro <strong>{{radius}}</strong> da <place/>',
    region: '<place/>: <strong>M{{magnitude}}+</strong>',
    anywhere: '<strong>M{{magnitude}}+</strong> ovunque',
    shakingNearMe: '<strong>Intensità {{level}}+</strong> dove sono, da M{{magnitude}}',
    shakingAtLocation: '<strong>Intensità {{level}}+</strong> a <place/>, da M{{magnitude}}',
    spoken: {
      shakingNearMe: 'Intensità {{intensity, number}} o più dove sono, da magnitudo {{magnitude}}',
      shakingAtLocation:
        'Intensità {{intensity, number}} o più a {{name}}, da magnitudo {{magnitude}}',
    },
    missingArea: 'Il luogo seguito da questo avviso non è più salvato',
    quietHours: 'Silenzio {{quietStart}}–{{quietEnd}}',
    quietHoursWithException: 'Silenzio {{quietStart}}–{{quietEnd}}, salvo scuotimento forte',
    lockedByMagnitude: 'Disattivato: richiede Pro',
    lockedByCount: 'Disattivato: senza Pro è attivo un avviso alla volta',
    pausedWithoutLocation: 'In pausa: serve la tua posizione',
    pausedWithoutArea: 'In pausa: scegli un’altra area',
    editHint: 'Modifica questo avviso',
  },
  presets: {
    title: 'Avvisi suggeriti',
    felt: 'Scuotimento almeno debole dove sei',
    strongNearMe: 'Dove sei, da M{{magnitude}}',
    strongAtLocation: 'A {{name}}, da M{{magnitude}}',
    strongAtNewLocation: 'In un luogo a tua scelta, da M{{magnitude}}',
    major: 'I grandi terremoti nel mondo',
    needsLocation: 'Serve la tua posizione, disattivata o non consentita',
    addHint: 'Attiva questo avviso',
    matchLabel: 'Terremoti corrispondenti',
    matchCount_one: '{{matchCount, number}} nell’ultimo giorno',
    matchCount_many: '{{matchCount, number}} negli ultimi {{count, number}} giorni',
    matchCount_other: '{{matchCount, number}} negli ultimi {{count, number}} giorni',
    custom: { title: 'Avviso su misura', subtitle: 'Scegli magnitudo, area e orari' },
  },
  issue: {
    rulesUnreadable: {
      title: 'Gli avvisi si sono interrotti',
      message:
        'Non è stato possibile leggere tutti i tuoi avvisi. Controllali e aggiungi quelli mancanti.',
    },
    notificationsOff: {
      title: 'Notifiche disattivate',
      message: 'Gli avvisi restano salvati, ma non ti arrivano finché non consenti le notifiche.',
    },
    checksFailing: {
      title: 'I controlli degli avvisi non riescono',
      message: 'Quakeglass non raggiunge né l’USGS né l’EMSC. Continua a provare.',
    },
    locationMissing: {
      title_one: 'Un avviso si è interrotto',
      title_many: '{{count, number}} avvisi si sono interrotti',
      title_other: '{{count, number}} avvisi si sono interrotti',
      message_one: 'Richiede la tua posizione, che non lascia mai questo telefono.',
      message_many: 'Richiedono la tua posizione, che non lascia mai questo telefono.',
      message_other: 'Richiedono la tua posizione, che non lascia mai questo telefono.',
    },
    areaMissing: {
      title_one: 'Un avviso si è interrotto',
      title_many: '{{count, number}} avvisi si sono interrotti',
      title_other: '{{count, number}} avvisi si sono interrotti',
      message_one: 'Il luogo che seguiva non è più salvato.',
      message_many: 'I luoghi che seguivano non sono più salvati.',
      message_other: 'I luoghi che seguivano non sono più salvati.',
    },
    proRequired: {
      title_one: 'Un avviso si è interrotto',
      title_many: '{{count, number}} avvisi si sono interrotti',
      title_other: '{{count, number}} avvisi si sono interrotti',
      message_one: 'Richiede Pro, che non è più attivo.',
      message_many: 'Richiedono Pro, che non è più attivo.',
      message_other: 'Richiedono Pro, che non è più attivo.',
    },
    backgroundBlocked: {
      title: 'Controlli in background disattivati',
      message: 'Gli avvisi arrivano solo con Quakeglass aperto.',
    },
    timeZoneChanged: {
      title: 'Hai viaggiato?',
      message:
        'Gli avvisi vicino a te usano ancora la tua ultima posizione. Apri Quakeglass per aggiornarla.',
    },
  },
  banner: {
    undetermined: {
      title: 'Consenti le notifiche',
      message: 'A Quakeglass serve il tuo permesso per avvisarti di un terremoto.',
      action: 'Consenti',
    },
    blockedChannel: {
      title: 'Categoria “{{channel}}” disattivata',
      message: 'Queste notifiche sono disattivate nelle impostazioni del telefono.',
    },
    background: {
      ios: {
        title: 'Aggiornamento in background disattivato',
        message: 'Finché non lo attivi, gli avvisi arrivano solo con Quakeglass aperto.',
      },
      android: {
        title: 'Uso della batteria in background limitato',
        message:
          'Finché non lo consenti in Batteria, nelle impostazioni dell’app, gli avvisi arrivano solo con Quakeglass aperto.',
      },
    },
    useLocation: 'Usa la mia posizione',
    failure: {
      title: 'Impossibile mostrare un avviso',
      message: 'Quakeglass riproverà al prossimo controllo.',
    },
  },
  history: {
    title: 'Avvisi recenti',
    empty: 'Qui compariranno i terremoti corrispondenti.',
    otherAgencyMagnitude: '{{agency}} indica M{{magnitude}}',
    status: {
      sent: 'Inviato',
      summarized: 'Nel riepilogo',
      deferred: 'Rinviato',
      unsent: 'Non inviato',
      withdrawn: 'Ritirato',
    },
  },
  delivery: {
    title: 'Verifica gli avvisi',
    backgroundCheck: 'Ultimo controllo in background',
    noBackgroundCheck: 'Nessuno',
    failingSince: 'Non riesce dal giorno {{time}}',
    sendTest: 'Invia una notifica di prova',
    testResult: {
      sent: 'Notifica di prova inviata',
      blocked: 'Le notifiche di Quakeglass sono disattivate.',
      failed: 'Impossibile mostrare la notifica di prova. Riprova.',
    },
  },
};
