import type { Strings } from '../strings';

export const terms: Strings['terms'] = {
  title: 'Termini d’uso',
  subtitle: 'Cosa aspettarsi da Quakeglass.',
  topics: {
    warning: {
      title: 'Non è un’allerta precoce',
      body: 'Terremoti e avvisi compaiono minuti dopo l’evento, e un avviso può tardare o non arrivare mai. In emergenza, e per le allerte maremoto, segui le indicazioni delle autorità locali.',
    },
    accuracy: {
      title: 'I dati possono cambiare',
      body: 'Gli enti rivedono e ritirano le segnalazioni. Le stime di scuotimento e le linee sulla mappa sono approssimative. Tutto è fornito così com’è, a scopo informativo, e non per decisioni di sicurezza, ingegneristiche o assicurative.',
    },
    renewal: {
      title: 'Pro si rinnova automaticamente',
      body: 'L’addebito sul tuo account dello store avviene quando ti abboni, poi ogni mese o anno. Per evitare il pagamento successivo, disdici dal tuo account dello store almeno 24 ore prima della fine del periodo. Eliminare l’app non disdice l’abbonamento.',
    },
    cancellation: {
      title: 'Se disdici',
      body: 'Mantieni Pro fino alla fine del periodo pagato, e i tuoi filtri e avvisi non vengono eliminati. I rimborsi sono gestiti dallo store.',
    },
    rights: {
      title: 'I tuoi diritti',
      body: 'Si applicano anche i termini di licenza standard dello store da cui hai ottenuto Quakeglass. Nulla di quanto qui scritto limita i tuoi diritti di consumatore.',
    },
  },
};
