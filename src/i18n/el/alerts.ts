import type { Strings } from '../strings';

export const alerts: Strings['alerts'] = {
  title: 'Ειδοποιήσεις',
  intro: 'Πατήστε μία για να την ενεργοποιήσετε. Μπορείτε να την αλλάξετε αργότερα.',
  lastChecked: 'Τελευταίος έλεγχος: {{age}}',
  notChecked: 'Δεν έγινε ακόμη έλεγχος',
  noneActive: 'Καμία ενεργή ειδοποίηση',
  newRule: 'Νέα ειδοποίηση',
  disclaimer:
    'Οι ειδοποιήσεις ακολουθούν τις αναφορές των σεισμολογικών κέντρων και μπορεί να φτάσουν 15 λεπτά ή και περισσότερο μετά τον σεισμό. Δεν αποτελούν σύστημα έγκαιρης προειδοποίησης.',
  ruleLimit_one: 'Το όριο είναι {{count, number}} ειδοποίηση. Διαγράψτε τη για να προσθέσετε άλλη.',
  ruleLimit_other:
    'Το όριο είναι {{count, number}} ειδοποιήσεις. Διαγράψτε μία για να προσθέσετε άλλη.',
  slotMoved:
    'Χωρίς Pro λειτουργεί μία ειδοποίηση τη φορά. Τώρα λειτουργεί η ειδοποίηση «{{name}}».',
  dismissIssue: 'Απόκρυψη μηνύματος',
  firstMagnitude: 'Αρχική αναφορά: M{{magnitude}}',
  defaultName: {
    nearMe: 'Κοντά μου',
    savedLocation: 'Κοντά σε αποθηκευμένο μέρος',
    region: 'Σε χώρα ή ζώνη',
    anywhere: 'M{{magnitude}}+ οπουδήποτε',
    III: 'Ό,τι μπορεί να νιώσω',
    IV: 'Ελαφριά δόνηση',
    V: 'Μέτρια δόνηση',
    VI: 'Ισχυρή δόνηση',
  },
  rule: {
    nearMe: '<strong>M{{magnitude}}+</strong> σε ακτίνα <strong>{{radius}}</strong> από εμένα',
    savedLocation:
      '<place/>: <strong>M{{magnitude}}+</strong> σε ακτίνα <strong>{{radius}}</strong>',
    region: '<place/>: <strong>M{{magnitude}}+</strong>',
    anywhere: '<strong>M{{magnitude}}+</strong> οπουδήποτε',
    shakingNearMe: '<strong>Ένταση {{level}}+</strong> εκεί που είμαι, για M{{magnitude}}+',
    shakingAtLocation: '<place/>: <strong>ένταση {{level}}+</strong>, για M{{magnitude}}+',
    spoken: {
      shakingNearMe:
        'Ένταση {{intensity, number}} και άνω εκεί που είμαι, για μέγεθος {{magnitude}} και άνω',
      shakingAtLocation:
        '{{name}}: ένταση {{intensity, number}} και άνω, για μέγεθος {{magnitude}} και άνω',
    },
    missingArea: 'Το μέρος αυτής της ειδοποίησης δεν είναι πια αποθηκευμένο',
    quietHours: 'Σίγαση {{quietStart}} έως {{quietEnd}}',
    quietHoursWithException: 'Σίγαση {{quietStart}} έως {{quietEnd}}, εκτός από ισχυρή δόνηση',
    lockedByMagnitude: 'Ανενεργή: απαιτεί Pro',
    lockedByCount: 'Ανενεργή: χωρίς Pro λειτουργεί μία ειδοποίηση τη φορά',
    pausedWithoutLocation: 'Σε παύση: χρειάζεται την τοποθεσία σας',
    pausedWithoutArea: 'Σε παύση: επιλέξτε άλλη περιοχή',
    editHint: 'Ανοίγει την επεξεργασία της ειδοποίησης',
  },
  presets: {
    title: 'Προτεινόμενες ειδοποιήσεις',
    felt: 'Ασθενής δόνηση και άνω εκεί που είστε',
    strongNearMe: 'Εκεί που είστε, για M{{magnitude}}+',
    strongAtLocation: '{{name}}, για M{{magnitude}}+',
    strongAtNewLocation: 'Σε μέρος που επιλέγετε, για M{{magnitude}}+',
    major: 'Οι μεγάλοι σεισμοί του κόσμου',
    needsLocation: 'Χρειάζεται πρόσβαση στην τοποθεσία, που είναι ανενεργή ή δεν επιτρέπεται',
    addHint: 'Ενεργοποιεί την ειδοποίηση',
    matchLabel: 'Σεισμοί που ταιριάζουν',
    matchCount_one: '{{matchCount, number}} το τελευταίο 24ωρο',
    matchCount_other: '{{matchCount, number}} τις τελευταίες {{count, number}} ημέρες',
    custom: { title: 'Δική σας ειδοποίηση', subtitle: 'Ορίστε μέγεθος, περιοχή και ώρες' },
  },
  issue: {
    rulesUnreadable: {
      title: 'Οι ειδοποιήσεις σταμάτησαν',
      message:
        'Κάποιες αποθηκευμένες ειδοποιήσεις δεν ήταν δυνατό να ανακτηθούν. Ελέγξτε τις και προσθέστε όσες λείπουν.',
    },
    notificationsOff: {
      title: 'Οι γνωστοποιήσεις είναι ανενεργές',
      message:
        'Οι ειδοποιήσεις μένουν αποθηκευμένες, αλλά δεν θα τις λαμβάνετε μέχρι να επιτρέψετε τις γνωστοποιήσεις.',
    },
    checksFailing: {
      title: 'Οι έλεγχοι για σεισμούς αποτυγχάνουν',
      message:
        'Το Quakeglass δεν μπορεί να συνδεθεί ούτε με το USGS ούτε με το EMSC. Συνεχίζει να προσπαθεί.',
    },
    locationMissing: {
      title_one: 'Μία ειδοποίηση σταμάτησε',
      title_other: '{{count, number}} ειδοποιήσεις σταμάτησαν',
      message_one: 'Χρειάζεται την τοποθεσία σας, που δεν φεύγει ποτέ από το τηλέφωνο.',
      message_other: 'Χρειάζονται την τοποθεσία σας, που δεν φεύγει ποτέ από το τηλέφωνο.',
    },
    areaMissing: {
      title_one: 'Μία ειδοποίηση σταμάτησε',
      title_other: '{{count, number}} ειδοποιήσεις σταμάτησαν',
      message_one: 'Το μέρος που παρακολουθούσε δεν είναι πια αποθηκευμένο.',
      message_other: 'Τα μέρη που παρακολουθούσαν δεν είναι πια αποθηκευμένα.',
    },
    proRequired: {
      title_one: 'Μία ειδοποίηση σταμάτησε',
      title_other: '{{count, number}} ειδοποιήσεις σταμάτησαν',
      message_one: 'Απαιτεί το Pro, που δεν είναι πια ενεργό.',
      message_other: 'Απαιτούν το Pro, που δεν είναι πια ενεργό.',
    },
    backgroundBlocked: {
      title: 'Δεν γίνονται έλεγχοι στο παρασκήνιο',
      message: 'Οι ειδοποιήσεις φτάνουν μόνο όσο το Quakeglass είναι ανοιχτό.',
    },
    timeZoneChanged: {
      title: 'Ταξιδέψατε;',
      message:
        'Οι ειδοποιήσεις κοντά σας βασίζονται ακόμη στην τελευταία σας θέση. Ανοίξτε το Quakeglass για να ενημερωθεί.',
    },
  },
  banner: {
    undetermined: {
      title: 'Επιτρέψτε τις γνωστοποιήσεις',
      message: 'Το Quakeglass χρειάζεται την άδειά σας για να σας ενημερώνει για σεισμούς.',
      action: 'Να επιτρέπονται',
    },
    blockedChannel: {
      title: 'Ανενεργή κατηγορία: «{{channel}}»',
      message: 'Αυτές οι γνωστοποιήσεις είναι ανενεργές στις ρυθμίσεις του τηλεφώνου.',
    },
    background: {
      ios: {
        title: 'Η Ανανέωση στο παρασκήνιο είναι ανενεργή',
        message:
          'Μέχρι να την ενεργοποιήσετε, οι ειδοποιήσεις φτάνουν μόνο όσο το Quakeglass είναι ανοιχτό.',
      },
      android: {
        title: 'Περιορισμένη χρήση μπαταρίας στο παρασκήνιο',
        message:
          'Μέχρι να την επιτρέψετε στις ρυθμίσεις της εφαρμογής, στην ενότητα «Μπαταρία», οι ειδοποιήσεις φτάνουν μόνο όσο το Quakeglass είναι ανοιχτό.',
      },
    },
    useLocation: 'Χρήση τοποθεσίας',
    failure: {
      title: 'Μία ειδοποίηση δεν εμφανίστηκε',
      message: 'Το Quakeglass θα δοκιμάσει ξανά στον επόμενο έλεγχο.',
    },
  },
  history: {
    title: 'Πρόσφατες ειδοποιήσεις',
    empty: 'Εδώ θα εμφανίζονται οι σεισμοί που πληρούν τα κριτήρια.',
    otherAgencyMagnitude: 'Το {{agency}} δίνει M{{magnitude}}',
    status: {
      sent: 'Στάλθηκε',
      summarized: 'Σε σύνοψη',
      deferred: 'Σε αναμονή',
      unsent: 'Δεν στάλθηκε',
      withdrawn: 'Αποσύρθηκε',
    },
  },
  delivery: {
    title: 'Δοκιμή ειδοποιήσεων',
    backgroundCheck: 'Τελευταίος έλεγχος στο παρασκήνιο',
    noBackgroundCheck: 'Κανένας ακόμη',
    failingSince: 'Αποτυγχάνει από {{time}}',
    sendTest: 'Δοκιμαστική γνωστοποίηση',
    testResult: {
      sent: 'Η δοκιμαστική γνωστοποίηση στάλθηκε',
      blocked: 'Οι γνωστοποιήσεις του Quakeglass είναι ανενεργές.',
      failed: 'Η δοκιμαστική γνωστοποίηση δεν εμφανίστηκε. Δοκιμάστε ξανά.',
    },
  },
};
