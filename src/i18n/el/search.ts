import type { Strings } from '../strings';

export const search: Strings['search'] = {
  field: 'Αναζήτηση μερών και περιοχών',
  placeholder: 'Μέρος, έτος ή στίγμα',
  correction: 'Αποτελέσματα για «{{correction}}»',
  mostActive: 'Πιο ενεργές περιοχές',
  regions: 'Περιοχές',
  towns: 'Μέρη',
  earthquakes: 'Σεισμοί',
  otherEarthquakes: 'Άλλοι σεισμοί',
  filteredCount_one: '{{count, number}} εντός φίλτρου',
  filteredCount_other: '{{count, number}} εντός φίλτρου',
  hiddenCount_one: '{{count, number}} εκτός φίλτρου',
  hiddenCount_other: '{{count, number}} εκτός φίλτρου',
  upTo: 'έως',
  noEvents: 'Κανένας εντός φίλτρου',
  strongest: 'μέγιστο μέγεθος {{magnitude}}',
  start: {
    title: 'Βρείτε ένα μέρος',
    message: 'Αναζητήστε πόλη, χώρα, ζώνη όπως τα Ιμαλάια ή συντεταγμένες.',
  },
  noResults: {
    title: 'Δεν βρέθηκε κάτι για «{{query}}»',
    message:
      'Ελέγξτε την ορθογραφία ή δοκιμάστε ένα μεγαλύτερο κοντινό μέρος. Για παλαιότερο σεισμό, προσθέστε το έτος.',
    action: 'Νέα αναζήτηση',
  },
  outOfRange: {
    title: 'Οι συντεταγμένες είναι εκτός χάρτη',
    message:
      'Γράψτε πρώτα το γεωγραφικό πλάτος, από −90 έως 90, και μετά το μήκος, από −180 έως 180.',
  },
  townsFailed: 'Η λίστα πόλεων δεν φορτώθηκε',
  regionPicker: { title: 'Περιοχή', field: 'Αναζήτηση περιοχών', worldwide: 'Παγκοσμίως' },
  includesTown: 'Περιέχει: {{townName}}',
};
