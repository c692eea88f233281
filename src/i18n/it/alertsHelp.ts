import type { Strings } from '../strings';

export const alertsHelp: Strings['alertsHelp'] = {
  title: 'Come funzionano gli avvisi',
  warning: {
    title: 'Non è un’allerta precoce',
    message:
      'Un avviso arriva minuti dopo la scossa e non è mai un’allerta maremoto. Se senti un terremoto, agisci subito e segui le indicazioni delle autorità locali.',
    action: 'Come proteggerti',
  },
  basicsTitle: 'Cosa aspettarsi',
  troubleshootingTitle: 'Se gli avvisi tardano o non arrivano',
  topics: {
    timing: {
      title: 'È il telefono a controllare',
      body: 'Quando è aperto, Quakeglass controlla USGS ed EMSC a ogni aggiornamento. Quando è chiuso, decide il telefono: ogni 15 minuti nel caso migliore, a volte a distanza di ore.',
    },
    once: {
      title: 'Una volta per terremoto',
      body: 'Per un avviso basta la segnalazione di uno dei due enti. Se la magnitudo viene rivista o la segnalazione ritirata, la notifica si corregge senza suono. I tuoi filtri non influiscono sugli avvisi.',
    },
    swarms: {
      title: 'Le repliche vanno in un riepilogo',
      body: 'Un’area genera fino a tre notifiche in sei ore. Gli altri terremoti vanno in un riepilogo silenzioso, a meno che uno sia più forte, molto grande o scuota un luogo che segui.',
    },
    shaking: {
      title: 'Lo scuotimento forte conta anche da lontano',
      body: 'Un terremoto fuori dal raggio o dalla regione di un avviso viene notificato comunque, se lì si stima uno scuotimento forte.',
    },
    quietHours: {
      title: 'Nelle ore di silenzio non perdi nulla',
      body: 'Gli avvisi attendono e arrivano al primo controllo successivo. Un’opzione lascia passare subito quelli di scuotimento forte. In viaggio, gli orari seguono l’orologio del telefono.',
    },
    location: {
      title: 'La tua posizione resta su questo telefono',
      body: '“Vicino a me” usa il luogo in cui hai aperto Quakeglass l’ultima volta. Aprilo dopo un viaggio, oppure segui un luogo salvato.',
    },
    ios: {
      battery: {
        title: 'Consenti Aggiorna app in background',
        body: 'Attiva l’opzione per Quakeglass in Impostazioni. Il Risparmio energetico la sospende.',
      },
      forceQuit: {
        title: 'Lascia Quakeglass tra le app aperte',
        body: 'Se lo chiudi scorrendo, iOS interrompe i controlli finché non lo riapri.',
      },
    },
    android: {
      battery: {
        title: 'Consenti l’uso della batteria in background',
        body: 'Nelle impostazioni dell’app, imposta Batteria su Senza limitazioni. Il Risparmio energetico ritarda i controlli.',
      },
      forceQuit: {
        title: 'Evita Forza interruzione',
        body: 'Sulla maggior parte dei telefoni puoi chiudere Quakeglass scorrendo. Dopo Forza interruzione, i controlli riprendono solo quando lo riapri.',
      },
    },
    doNotDisturb: {
      title: 'Controlla Non disturbare',
      body: 'Silenzia gli avvisi, se non fai un’eccezione per Quakeglass.',
    },
  },
};
