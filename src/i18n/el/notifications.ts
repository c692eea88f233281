import type { Strings } from '../strings';

export const notifications: Strings['notifications'] = {
  channels: {
    nearby: 'Κοντινοί σεισμοί',
    distant: 'Μακρινοί σεισμοί',
    silent: 'Αθόρυβες συνόψεις',
    status: 'Κατάσταση ειδοποιήσεων',
  },
  alertTitle: 'M{{magnitude}} · {{place}}',
  withdrawnTitle: 'Αποσύρθηκε: M{{magnitude}} · {{place}}',
  withdrawnBody: 'Το {{agency}} απέσυρε αυτή την αναφορά',
  shaking: {
    user: 'Εκτίμηση δόνησης εκεί που είστε: {{strength}}',
    named: 'Εκτίμηση δόνησης ({{name}}): {{strength}}',
    lastPosition: 'Εκτίμηση δόνησης στην τελευταία σας θέση: {{strength}}',
  },
  distance: {
    user: '{{distance}} {{direction}} από εσάς',
    named: '{{distance}} {{direction}} από τη θέση {{name}}',
    lastPosition: '{{distance}} {{direction}} από την τελευταία σας θέση',
  },
  swarmTitle_one: '{{count, number}} ακόμη σεισμός',
  swarmTitle_other: '{{count, number}} ακόμη σεισμοί',
  quietHoursTitle_one: '{{count, number}} σεισμός στις ώρες σίγασης',
  quietHoursTitle_other: '{{count, number}} σεισμοί στις ώρες σίγασης',
  strongest: 'Ισχυρότερος: {{title}}',
  testTitle: 'Δοκιμαστική γνωστοποίηση',
  testBody: 'Οι γνωστοποιήσεις λειτουργούν. Δεν πρόκειται για σεισμό.',
};
