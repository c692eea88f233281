import type { Strings } from '../strings';

export const privacy: Strings['privacy'] = {
  title: 'Privacy',
  subtitle: 'Quakeglass non raccoglie dati personali.',
  topics: {
    tracking: {
      title: 'Niente account né tracciamento',
      body: 'Non ci sono registrazione, statistiche d’uso né reti pubblicitarie. L’unico annuncio è il nostro, per Pro.',
    },
    location: {
      title: 'La tua posizione resta qui',
      body: 'Se lo consenti, l’app legge la tua posizione approssimativa mentre è aperta e conserva l’ultima per distanze e avvisi. Non viene mai inviata a nessuno. Disattiva “Usa la mia posizione” per cancellarla.',
    },
    records: {
      title: 'Anche ciò che salvi',
      body: 'Avvisi, luoghi, filtri e impostazioni sono salvati su questo telefono ed esclusi dai backup nel cloud. Se elimini l’app, vengono eliminati.',
    },
    agencies: {
      title: 'Cosa vedono gli enti',
      body: 'I dati dei terremoti arrivano direttamente da USGS ed EMSC. Come ogni sito web, vedono il tuo indirizzo IP e ciò che viene richiesto: un periodo e una magnitudo. Storico, Tendenze e vista in profondità scaricano tutto il mondo e selezionano la tua area su questo telefono, da cui le ricerche non escono mai.',
    },
    details: {
      title: 'Quando apri un terremoto',
      body: 'La mappa di scuotimento e l’impatto arrivano dall’USGS, che così vede quale terremoto hai aperto. Per quelli che non apri non viene richiesto nulla. Si scarica l’intera mappa e lo scuotimento nei tuoi luoghi è calcolato su questo telefono.',
    },
    purchases: {
      title: 'Acquisti',
      body: 'Lo store del telefono gestisce il pagamento secondo la propria informativa sulla privacy. Quakeglass sa se hai un abbonamento, ma non conosce il tuo nome né i dati della carta.',
    },
  },
};
