import type { Strings } from '../strings';

export const paywall: Strings['paywall'] = {
  title: 'Quakeglass Pro',
  tagline: 'Guarda muoversi tutto il pianeta.',
  activeTagline: 'Il tuo abbonamento è attivo.',
  welcomeTitle: 'Ora hai Pro',
  welcomeTagline: 'È tutto sbloccato. Grazie.',
  feature: {
    longPeriod: {
      title: 'Guarda tutto il mese',
      message: 'Mostra gli ultimi 7 o 30 giorni sul globo e nell’elenco.',
    },
    customRange: {
      title: 'Scegli qualsiasi data',
      message: 'Consulta i terremoti di un giorno, una settimana o un mese del passato.',
    },
    lowMagnitude: {
      title: 'Scegli tu il minimo',
      message: 'Filtra per qualsiasi magnitudo da M{{magnitude}}, a passi di {{step}}.',
    },
    regionFilter: {
      title: 'Segui una regione',
      message: 'Limita il globo e l’elenco a un Paese o a una zona sismica.',
    },
    search: {
      title: 'Cerca in tutto il pianeta',
      message: 'Trova per nome una località, una regione o un terremoto.',
    },
    playback: {
      title: 'Guarda scorrere il tempo',
      message: 'Rivedi sul globo un giorno, un mese o un secolo di terremoti.',
    },
    sequenceReplay: {
      title: 'Rivedi la sequenza',
      message: 'Guarda come si estende una sequenza, un terremoto dopo l’altro.',
    },
    tilt: { title: 'Inclina il globo', message: 'Abbassa la visuale e percorri montagne e fosse.' },
    depthView: {
      title: 'Guarda sotto la superficie',
      message: 'Osserva i terremoti, alla profondità reale, disegnare una placca che sprofonda.',
    },
    history: {
      title: 'Il suo posto nella storia',
      message: 'Confronta questo terremoto con i più forti registrati nei dintorni dal 1900.',
    },
    placeHistory: {
      title: 'Scopri il passato di un luogo',
      message: 'Guarda tutto il mese e i terremoti più forti nei dintorni dal 1900.',
    },
    townPage: {
      title: 'Controlla qualsiasi località',
      message: 'Guarda i terremoti recenti e passati vicino a ogni località che cerchi.',
    },
    trends: {
      title: 'È un mese insolito?',
      message: 'Confronta il numero dei terremoti recenti con i valori abituali.',
    },
    export: {
      title: 'Porta i dati con te',
      message: 'Esporta l’elenco o le Tendenze in CSV per qualsiasi foglio di calcolo.',
    },
    moreRules: {
      title: 'Segui più luoghi',
      message: 'Fino a 10 avvisi: per casa, per la famiglia e per i grandi terremoti.',
    },
    lowAlertMagnitude: {
      title: 'Anche i più piccoli',
      message: 'Crea avvisi per qualsiasi magnitudo da M{{magnitude}}.',
    },
    feltAlerts: {
      title: 'Tutto ciò che potresti sentire',
      message: 'Ricevi un avviso quando dove sei si stima uno scuotimento anche debole.',
    },
    noAds: {
      title: 'Solo tu e il pianeta',
      message: 'Togli gli annunci e ricevi i nuovi terremoti ogni minuto.',
    },
  },
  benefit: {
    playback: 'Rivedi un giorno, un mese o un secolo',
    depth: 'Inclina il globo e guardaci dentro',
    history: 'Ogni località, con lo storico dal 1900',
    trends: 'Tendenze ed esportazione dei dati',
    filters: 'Tutti i filtri e la ricerca',
    alerts: '10 avvisi, per ciò che potresti sentire',
    noAds: 'Niente annunci, dati più frequenti, effetto vetro',
  },
  plansLabel: 'Piani',
  loadingPlans: 'Caricamento dei prezzi',
  saving: '−{{percent, number}}%',
  pricePerMonth: '{{price}} al mese',
  billedMonthly: 'Addebito mensile',
  plan: {
    yearly: {
      name: 'Annuale',
      subscribe: 'Abbonati a {{price}} all’anno',
      renewal: 'Si rinnova ogni anno finché non disdici nello store.',
    },
    monthly: {
      name: 'Mensile',
      subscribe: 'Abbonati a {{price}} al mese',
      renewal: 'Si rinnova ogni mese finché non disdici nello store.',
    },
  },
  purchasing: 'In attesa dello store',
  restore: 'Ripristina acquisti',
  restoring: 'Ripristino…',
  terms: 'Termini',
  privacy: 'Privacy',
  notice: {
    unreachable: {
      title: 'Store non raggiungibile',
      message: 'Controlla la connessione e di aver eseguito l’accesso al tuo account dello store.',
    },
    pending: {
      title: 'In attesa di approvazione',
      message: 'Pro si sblocca da solo appena il pagamento viene approvato.',
    },
    canceled: { title: 'Acquisto annullato', message: 'Non ti è stato addebitato nulla.' },
    refused: {
      title: 'Lo store ha rifiutato l’acquisto',
      message: 'Controlla il metodo di pagamento nel tuo account dello store e riprova.',
    },
    nothingToRestore: {
      title: 'Niente da ripristinare',
      message: 'Questo account dello store non ha abbonamenti attivi.',
    },
    expired: {
      title: 'Il tuo abbonamento è scaduto',
      message: 'Filtri e avvisi restano salvati. Abbonati per riattivarli.',
    },
    unverified: {
      title: 'Pro è in pausa',
      message: 'Lo store non lo conferma da 7 giorni. Connettiti e tocca Ripristina acquisti.',
    },
  },
  status: {
    plan: 'Piano',
    paidUntil: 'Fine del periodo',
    lastVerified: 'Confermato dallo store',
    manage: 'Gestisci o disdici',
    done: 'Fine',
  },
  houseAd: { badge: 'Promo', message: 'Rivedi 30 gg, zero annunci', action: 'Vedi Pro' },
};
