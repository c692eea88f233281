import type { Strings } from '../strings';

export const app: Strings['app'] = {
  openUrlFailed: 'Impossibile aprire la pagina.',
  proEnded: 'Il tuo abbonamento Pro è scaduto.',
  proPaused: 'Pro è in pausa finché lo store non conferma il tuo abbonamento.',
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'Avvisi, luoghi e impostazioni restano salvati.',
    action: 'Torna al globo',
  },
  storageIssue: {
    writeFailed: 'Le modifiche non sono ancora salvate. Libera spazio sul telefono.',
    unreadable: 'Impossibile leggere alcuni dati salvati. Controlla i tuoi avvisi e luoghi.',
    newerFormat:
      'Alcuni dati sono stati salvati da una versione più recente di Quakeglass. Aggiorna l’app per vederli o modificarli.',
  },
  locationPrompt:
    'La tua posizione approssimativa serve a mostrare quanto dista ogni terremoto e a creare avvisi vicino a te. Non lascia mai questo dispositivo.',
  locationIssue: {
    denied: 'Per le distanze serve la tua posizione approssimativa. Non lascia mai il telefono.',
    blocked: 'La posizione è disattivata per Quakeglass nelle impostazioni del telefono.',
    unavailable: 'Posizione non trovata. Controlla che la localizzazione sia attiva.',
  },
};
