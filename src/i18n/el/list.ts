import type { Strings } from '../strings';

export const list: Strings['list'] = {
  title: 'Σεισμοί',
  count_one: 'Βρέθηκε {{count, number}}',
  count_other: 'Βρέθηκαν {{count, number}}',
  sortLabel: 'Ταξινόμηση',
  sort: { newest: 'Νεότεροι', strongest: 'Ισχυρότεροι', nearest: 'Πιο κοντινοί' },
  today: 'Σήμερα',
  yesterday: 'Χθες',
  loading: 'Φόρτωση σεισμών',
  empty: {
    title: 'Κανένας σεισμός με αυτά τα φίλτρα',
    longerPeriod: {
      lowerMagnitude: 'Δοκιμάστε μεγαλύτερη περίοδο ή μικρότερο μέγεθος.',
      sameMagnitude: 'Δοκιμάστε μεγαλύτερη περίοδο.',
    },
    samePeriod: {
      lowerMagnitude: 'Δοκιμάστε μικρότερο μέγεθος.',
      sameMagnitude: 'Δοκιμάστε άλλες ημερομηνίες ή λιγότερα φίλτρα.',
    },
    periodCount: {
      '24h_one': 'Εδώ αναφέρθηκε {{count, number}} το τελευταίο 24ωρο.',
      '24h_other': 'Εδώ αναφέρθηκαν {{count, number}} το τελευταίο 24ωρο.',
      '7d_one': 'Εδώ αναφέρθηκε {{count, number}} τις τελευταίες 7 ημέρες.',
      '7d_other': 'Εδώ αναφέρθηκαν {{count, number}} τις τελευταίες 7 ημέρες.',
      '30d_one': 'Εδώ αναφέρθηκε {{count, number}} τις τελευταίες 30 ημέρες.',
      '30d_other': 'Εδώ αναφέρθηκαν {{count, number}} τις τελευταίες 30 ημέρες.',
    },
    showPeriod: { '24h': 'Δείτε 24ωρο', '7d': 'Δείτε 7ήμερο', '30d': 'Δείτε 30ήμερο' },
  },
  error: {
    title: 'Οι σεισμοί δεν φορτώθηκαν',
    message: 'Ελέγξτε τη σύνδεσή σας και δοκιμάστε ξανά.',
  },
};
