import type { Strings } from '../strings';

export const settings: Strings['settings'] = {
  title: 'Impostazioni',
  subscription: {
    label: 'Abbonamento',
    none: 'Replay, ricerca, niente annunci e altro',
    active: 'Attivo. Vedi o disdici il tuo piano',
    expired: 'Scaduto. Rinnovalo per riavere Pro',
    unverified: 'In pausa finché lo store non lo conferma',
    pending: 'In attesa di approvazione',
  },
  restoreResult: {
    restored: 'Quakeglass Pro è stato ripristinato.',
    nothingToRestore:
      'Niente da ripristinare. Questo account dello store non ha abbonamenti attivi.',
    unreachable: 'Store non raggiungibile. Controlla la connessione e riprova.',
  },
  display: 'Aspetto',
  language: { title: 'Lingua', system: 'Come il telefono' },
  units: { title: 'Unità', km: 'Chilometri', mi: 'Miglia' },
  theme: { title: 'Tema', system: 'Sistema', light: 'Chiaro', dark: 'Scuro' },
  plates: 'Placche e faglie',
  haptics: 'Vibrazione al tocco',
  locationSection: 'Posizione e luoghi',
  useLocation: 'Usa la mia posizione',
  locationStatus: {
    notRequested: 'Per distanze e avvisi vicino a te',
    off: 'Per distanze e avvisi vicino a te',
    denied: 'Non consentita. Attivala per una nuova richiesta',
    blocked: 'Non consentita nelle impostazioni del telefono',
    locating: 'Ricerca della posizione',
    unavailable: 'Non trovata. Controlla la localizzazione',
    active: 'Approssimativa, e solo su questo telefono',
  },
  about: 'Informazioni',
  version: 'Quakeglass {{version}}',
  tagline: 'I terremoti in diretta su un globo',
};
