import type { Strings } from '../strings';

export const impact: Strings['impact'] = {
  title: 'Impatto',
  source: 'Stima USGS, solo scuotimento',
  level: {
    green: { title: 'Livello di impatto verde', meaning: 'Vittime e danni poco probabili.' },
    yellow: { title: 'Livello di impatto giallo', meaning: 'Possibili alcune vittime o danni.' },
    orange: {
      title: 'Livello di impatto arancione',
      meaning: 'Probabili vittime o danni in misura significativa.',
    },
    red: { title: 'Livello di impatto rosso', meaning: 'Probabili molte vittime o danni estesi.' },
    pending: { title: 'Impatto in revisione', meaning: 'L’USGS sta verificando la sua stima.' },
  },
  exposure: {
    about: {
      VI: 'Persone esposte a scuotimento forte o superiore: circa {{people}}',
      V: 'Persone esposte a scuotimento moderato: circa {{people}}',
      IV: 'Persone esposte a scuotimento leggero: circa {{people}}',
    },
    atLeast: {
      VI: 'Persone esposte a scuotimento forte o superiore: almeno {{people}}',
      V: 'Persone esposte a scuotimento moderato: almeno {{people}}',
      IV: 'Persone esposte a scuotimento leggero: almeno {{people}}',
    },
    lowerBound: 'almeno {{people}}',
  },
  millions_one: '{{millions}} milione',
  millions_many: '{{millions}} milioni',
  millions_other: '{{millions}} milioni',
  spokenPeople: 'Persone: {{people}}',
  towns: { title: 'Località', distance: 'Distanza', people: 'Abitanti' },
  feltReports: {
    title_one: '{{count, number}} testimonianza',
    title_many: '{{count, number}} testimonianze',
    title_other: '{{count, number}} testimonianze',
    strongest: 'Massimo riferito: {{strength}}',
    source: 'Inviate all’USGS dai cittadini',
  },
  legend: {
    shakeMap: 'ShakeMap USGS',
    estimated: 'Scuotimento stimato',
    rupture: 'Rottura',
    summary:
      'La mappa mostra lo scuotimento secondo l’USGS, da intensità {{minimum, number}} a {{maximum, number}} su 10.',
    estimatedSummary:
      'La mappa mostra lo scuotimento stimato, da intensità {{minimum, number}} a {{maximum, number}} su 10.',
  },
  status: {
    noMapYet: 'Ancora nessuna mappa di scuotimento',
    usualDelay: 'Di solito all’USGS serve circa mezz’ora',
    failed: 'Impossibile caricare altri dettagli',
    estimatedForNow: 'Per ora lo scuotimento è stimato',
    incomplete: 'Alcuni potrebbero mancare o non essere aggiornati',
  },
  mechanism: {
    title: 'Tipo di terremoto',
    beachball: 'Meccanismo focale',
    motion: 'Il movimento',
    strikeSlip: {
      name: 'Faglia trascorrente',
      description: 'I due lati di una faglia sono scivolati in orizzontale',
    },
    reverse: {
      name: 'Faglia inversa',
      description: 'Un lato di una faglia è stato spinto sopra l’altro',
    },
    normal: {
      name: 'Faglia normale',
      description: 'Le rocce si sono allontanate e un lato si è abbassato',
    },
  },
  coast: {
    title: 'Hai sentito una scossa lunga o forte vicino alla costa?',
    advice:
      'Raggiungi subito un’area elevata o l’entroterra. Non aspettare un messaggio ufficiale.',
    bulletins: 'Bollettini ufficiali di maremoto',
    disclaimer: 'Quakeglass non può sapere se c’è un maremoto.',
    noCenter: 'Segui le indicazioni delle autorità locali.',
    steps: 'Cosa fare sulla costa',
    center: {
      noaa: 'Centri di allerta tsunami degli Stati Uniti (NOAA)',
      jma: 'Agenzia meteorologica giapponese, per le coste del Giappone',
      bmkg: 'BMKG, per le coste dell’Indonesia',
      phivolcs: 'PHIVOLCS, per le coste delle Filippine',
      incois: 'Centro indiano di allerta tsunami (INCOIS)',
      ingv: 'Centro Allerta Tsunami dell’INGV, Italia',
      koeri: 'Osservatorio di Kandilli, Turchia',
      ipma: 'IPMA, Portogallo',
    },
  },
  about: {
    title: 'Informazioni sui dati',
    magnitude: {
      title: 'Magnitudo',
      body: 'La grandezza del terremoto in sé. Ogni ente la misura separatamente e la rivede quando arrivano nuovi dati, perciò i valori possono differire di qualche decimo.',
    },
    defaultDepth: {
      title: 'Profondità',
      body: 'Una profondità di {{depth}} è spesso un valore fissato dall’ente, non una misura.',
    },
    shaking: {
      title: 'Scuotimento',
      body: 'Quanto forte si è mosso il suolo in un luogo, sulla scala Mercalli modificata. La ShakeMap dell’USGS combina strumenti, testimonianze e modelli. In sua assenza, Quakeglass lo stima da magnitudo e distanza e può sbagliare di un grado o più. I terreni soffici possono tremare molto più di quanto stimato.',
    },
    rupture: {
      title: 'Rottura',
      body: 'Il contorno bianco sulla mappa è il modello USGS della parte di faglia che si è mossa, vista dall’alto. Lo scuotimento è forte per tutta la sua estensione, non solo all’epicentro.',
    },
    impact: {
      title: 'Impatto',
      body: 'La stima dell’USGS per il solo scuotimento. Esclude maremoti e frane. “Almeno” indica un grado che si estende oltre la mappa. La popolazione delle località proviene da GeoNames.',
    },
    sequence: {
      title: 'Repliche',
      body: 'Raggruppate per distanza e tempo tra i terremoti caricati. Agli enti ne sfuggono molte sotto M{{magnitude}}. Una tendenza non è una previsione, e può ancora seguire un terremoto più forte.',
    },
    forecast: {
      title: 'Previsione probabilistica',
      body: 'Le probabilità dell’USGS valgono per le date indicate, a partire da quando sono state calcolate. Nessuno può prevedere quando o dove avverrà un terremoto.',
    },
    mechanism: {
      title: 'Meccanismo focale',
      body: 'La sorgente vista dall’alto, con il nord in cima. Il primo movimento della roccia è stato verso l’esterno nei quadranti scuri e verso l’interno in quelli chiari. La faglia può essere l’una o l’altra linea che li separa. I blocchi mostrano solo il tipo di movimento.',
    },
  },
};
