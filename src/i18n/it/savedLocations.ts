import type { Strings } from '../strings';

export const savedLocations: Strings['savedLocations'] = {
  count_one: '{{count, number}} di {{limit, number}} luoghi',
  count_many: '{{count, number}} di {{limit, number}} luoghi',
  count_other: '{{count, number}} di {{limit, number}} luoghi',
  add: 'Aggiungi luogo',
  footnote:
    'Per i terremoti vicini a questi luoghi vedi distanza e scuotimento stimato, e puoi seguire ogni luogo con un avviso. I tuoi luoghi non lasciano mai questo telefono.',
  empty: {
    title: 'Nessun luogo salvato',
    message:
      'Aggiungi casa tua o la città dei tuoi familiari per vedere lì lo scuotimento stimato.',
  },
  deleteLabel: 'Elimina {{name}}',
  deleteTitle: 'Eliminare {{name}}?',
  deleteMessage_one:
    'L’avviso {{ruleNames}} segue questo luogo. Resterà in pausa finché non scegli un’altra area.',
  deleteMessage_many:
    'Gli avvisi {{ruleNames}} seguono questo luogo. Resteranno in pausa finché non scegli un’altra area.',
  deleteMessage_other:
    'Gli avvisi {{ruleNames}} seguono questo luogo. Resteranno in pausa finché non scegli un’altra area.',
  ruleName: '“{{name}}”',
  deleted: 'Hai eliminato {{name}}',
  undo: 'Annulla',
  searchLabel: 'Cerca una località',
  searchPlaceholder: 'Località o coordinate',
  searchPrompt: {
    title: 'Qualsiasi località, ovunque',
    message:
      'Digita il nome di una località o coordinate come 42.63,\u00a013.29. La ricerca funziona offline.',
  },
  renameLabel: 'Rinomina {{name}}',
  nameDialog: {
    addTitle: 'Dai un nome al luogo',
    renameTitle: 'Rinomina il luogo',
    field: 'Nome',
    placeholder: 'Casa',
  },
  saved: 'Salvato',
  errors: {
    duplicate: '{{name}} è già tra i tuoi luoghi.',
    limitReached:
      'Puoi salvare fino a {{limit, number}} luoghi. Eliminane uno per aggiungerne un altro.',
    emptyName: 'Inserisci un nome.',
    longName: 'Usa al massimo {{maxLength, number}} caratteri.',
    duplicateName: 'Un altro luogo ha già questo nome.',
    readOnly:
      'I tuoi luoghi sono stati salvati da una versione più recente di Quakeglass. Aggiorna l’app per modificarli.',
  },
};
