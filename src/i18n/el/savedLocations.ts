import type { Strings } from '../strings';

export const savedLocations: Strings['savedLocations'] = {
  count_one: '{{count, number}} από {{limit, number}} μέρη',
  count_other: '{{count, number}} από {{limit, number}} μέρη',
  add: 'Προσθήκη μέρους',
  footnote:
    'Για σεισμούς κοντά σε αυτά τα μέρη βλέπετε απόσταση και εκτίμηση δόνησης, και μπορείτε να ορίσετε ειδοποίηση για όποιο θέλετε. Τα μέρη σας δεν φεύγουν ποτέ από το τηλέφωνο.',
  empty: {
    title: 'Κανένα αποθηκευμένο μέρος',
    message:
      'Προσθέστε το σπίτι σας ή την πόλη των δικών σας, για να βλέπετε την εκτίμηση δόνησης εκεί.',
  },
  deleteLabel: 'Διαγραφή: {{name}}',
  deleteTitle: 'Διαγραφή του μέρους «{{name}}»;',
  deleteMessage_one:
    'Η ειδοποίηση {{ruleNames}} παρακολουθεί αυτό το μέρος. Θα μείνει σε παύση μέχρι να ορίσετε άλλη περιοχή.',
  deleteMessage_other:
    'Οι ειδοποιήσεις {{ruleNames}} παρακολουθούν αυτό το μέρος. Θα μείνουν σε παύση μέχρι να ορίσετε άλλη περιοχή.',
  ruleName: '«{{name}}»',
  deleted: 'Διαγράφηκε: {{name}}',
  undo: 'Αναίρεση',
  searchLabel: 'Αναζήτηση πόλης',
  searchPlaceholder: 'Πόλη ή συντεταγμένες',
  searchPrompt: {
    title: 'Κάθε πόλη, οπουδήποτε',
    message:
      'Γράψτε όνομα πόλης ή συντεταγμένες, όπως 37.98,\u00a023.73. Η αναζήτηση λειτουργεί και εκτός σύνδεσης.',
  },
  renameLabel: 'Μετονομασία: {{name}}',
  nameDialog: {
    addTitle: 'Ονομάστε το μέρος',
    renameTitle: 'Μετονομασία μέρους',
    field: 'Όνομα',
    placeholder: 'Σπίτι',
  },
  saved: 'Αποθηκεύτηκε',
  errors: {
    duplicate: 'Το μέρος «{{name}}» είναι ήδη αποθηκευμένο.',
    limitReached:
      'Μπορείτε να αποθηκεύσετε έως {{limit, number}} μέρη. Διαγράψτε ένα για να προσθέσετε άλλο.',
    emptyName: 'Δώστε ένα όνομα.',
    longName: 'Χρησιμοποιήστε έως {{maxLength, number}} χαρακτήρες.',
    duplicateName: 'Υπάρχει ήδη μέρος με αυτό το όνομα.',
    readOnly:
      'Τα μέρη σας αποθηκεύτηκαν από νεότερο Quakeglass. Ενημερώστε την εφαρμογή για να τα αλλάξετε.',
  },
};
