import type { Strings } from '../strings';

export const coverage: Strings['coverage'] = {
  loading: 'Φόρτωση περιόδου',
  percentage: '{{percentage, number}}%',
  failed: { title: 'Η περίοδος δεν φορτώθηκε', message: 'Ελέγξτε τη σύνδεσή σας.' },
  partial: { title: 'Ελλιπή στοιχεία', message: 'Λείπει: {{dates}}' },
  sourceFailed: {
    title: 'Το {{agency}} δεν απάντησε',
    message: 'Λείπουν οι αναφορές του.',
    partialMessage: 'Λείπουν οι αναφορές του για {{dates}}.',
  },
  reduced:
    'Πλήρη στοιχεία από M{{magnitude}} και άνω. Οι μικρότεροι σεισμοί ήταν πάρα πολλοί για να διατηρηθούν.',
  chartGap: 'Ελλιπή',
};
