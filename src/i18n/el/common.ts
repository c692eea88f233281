import type { Strings } from '../strings';

export const common: Strings['common'] = {
  back: 'Πίσω',
  cancel: 'Άκυρο',
  clear: 'Διαγραφή',
  close: 'Κλείσιμο',
  collapse: 'Λιγότερα',
  delete: 'Διαγραφή',
  dismiss: 'Απόκρυψη',
  expand: 'Περισσότερα',
  loading: 'Φόρτωση',
  lockedLabel: '{{label}}, απαιτεί Pro',
  openSettings: 'Άνοιγμα ρυθμίσεων',
  reset: 'Επαναφορά',
  retry: 'Επανάληψη',
  save: 'Αποθήκευση',
  agency: { US: 'USGS', EU: 'EMSC' },
  eventCount_one: '{{count, number}} σεισμός',
  eventCount_other: '{{count, number}} σεισμοί',
  eventKind: {
    explosion: 'Έκρηξη',
    landslide: 'Κατολίσθηση',
    iceQuake: 'Παγοσεισμός',
    eruption: 'Ηφαιστειακή έκρηξη',
    other: 'Άλλο σεισμικό γεγονός',
  },
  magnitudeLabel: 'Μέγεθος {{magnitude}}',
};
