import type { Strings } from '../strings';

export const settings: Strings['settings'] = {
  title: 'Ρυθμίσεις',
  subscription: {
    label: 'Συνδρομή',
    none: 'Αναπαραγωγή, αναζήτηση, χωρίς διαφημίσεις κ.ά.',
    active: 'Ενεργή. Προβολή ή ακύρωση',
    expired: 'Έληξε. Ανανεώστε για ξεκλείδωμα',
    unverified: 'Σε παύση μέχρι να την επιβεβαιώσει το κατάστημα',
    pending: 'Αναμονή έγκρισης',
  },
  restoreResult: {
    restored: 'Το Quakeglass Pro επανήλθε.',
    nothingToRestore:
      'Καμία αγορά για επαναφορά. Αυτός ο λογαριασμός καταστήματος δεν έχει ενεργή συνδρομή.',
    unreachable: 'Το κατάστημα δεν απαντά. Ελέγξτε τη σύνδεσή σας και δοκιμάστε ξανά.',
  },
  display: 'Εμφάνιση',
  language: { title: 'Γλώσσα', system: 'Του τηλεφώνου' },
  units: { title: 'Μονάδες', km: 'Χιλιόμετρα', mi: 'Μίλια' },
  theme: { title: 'Θέμα', system: 'Αυτόμ.', light: 'Φωτεινό', dark: 'Σκούρο' },
  plates: 'Πλάκες και ρήγματα',
  haptics: 'Απτική ανάδραση',
  locationSection: 'Τοποθεσία και μέρη',
  useLocation: 'Χρήση τοποθεσίας',
  locationStatus: {
    notRequested: 'Για αποστάσεις και ειδοποιήσεις κοντά σας',
    off: 'Για αποστάσεις και ειδοποιήσεις κοντά σας',
    denied: 'Δεν επιτρέπεται. Ενεργοποιήστε για να ερωτηθείτε ξανά',
    blocked: 'Δεν επιτρέπεται στις ρυθμίσεις του τηλεφώνου',
    locating: 'Εντοπισμός τοποθεσίας',
    unavailable: 'Δεν βρέθηκε. Ελέγξτε τις υπηρεσίες τοποθεσίας',
    active: 'Κατά προσέγγιση, μένει στο τηλέφωνο',
  },
  about: 'Σχετικά',
  version: 'Quakeglass {{version}}',
  tagline: 'Σεισμοί, ζωντανά στην υδρόγειο',
};
