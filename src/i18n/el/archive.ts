import type { Strings } from '../strings';

export const archive: Strings['archive'] = {
  loading: 'Φόρτωση ιστορικού',
  failed: {
    title: 'Το ιστορικό δεν φορτώθηκε',
    message: 'Ελέγξτε τη σύνδεσή σας.',
    action: 'Επανάληψη',
  },
  paused: {
    title: 'Η λήψη σταμάτησε',
    message: 'Έχει ληφθεί το {{percentage, number}}% του ιστορικού.',
    action: 'Συνέχεια',
  },
  storage: {
    section: 'Χώρος αποθήκευσης',
    title: 'Ιστορικό σεισμών',
    empty: 'Καμία λήψη ακόμη',
    size: '{{megabytes}} MB, για χρήση εκτός σύνδεσης',
    clearTitle: 'Διαγραφή του ιστορικού σεισμών;',
    clearMessage:
      'Θα ληφθεί ξανά όταν το χρειαστείτε. Οι ειδοποιήσεις, τα μέρη σας και οι τελευταίες 30 ημέρες παραμένουν.',
    clearFailed: 'Η διαγραφή του ιστορικού σεισμών απέτυχε.',
  },
};
