import type { Strings } from '../strings';

export const event: Strings['event'] = {
  loading: 'Φόρτωση σεισμού',
  missing: {
    withdrawn: {
      title: 'Δεν είναι πια στον κατάλογο',
      message:
        'Το σεισμολογικό κέντρο απέσυρε την αναφορά ή αναθεώρησε το μέγεθος κάτω από M{{magnitude}}.',
    },
    notFound: {
      title: 'Ο σεισμός δεν βρέθηκε',
      message: 'Ίσως το σεισμολογικό κέντρο απέσυρε την αναφορά ή πέρασαν πάνω από 30 ημέρες.',
    },
    unreachable: {
      title: 'Ο σεισμός δεν φορτώνει',
      message: 'Δεν είναι αποθηκευμένος στο τηλέφωνο και οι τελευταίες αναφορές δεν φορτώθηκαν.',
    },
  },
  depth: {
    label: 'Βάθος',
    shallow: 'Επιφανειακό',
    intermediate: 'Ενδιάμεσο',
    deep: 'Μεγάλο',
    aboveSeaLevel: 'Σε υψόμετρο',
    noValue: '–',
    unknown: 'Άγνωστο',
  },
  distance: {
    label: 'Απόσταση',
    fromUser: '{{direction}} από εσάς',
    fromTown: '{{direction}} από τη θέση {{name}}',
    fromLastPosition: '{{direction}} από την τελευταία θέση',
    fromLocation: '{{distance}} {{direction}} από τη θέση {{name}}',
    prompt: 'Πόσο απέχει;',
    enableLocation: 'Χρήση τοποθεσίας',
  },
  feltIt: 'Τον ένιωσα',
  flyTo: 'Μετάβαση',
  openAgencyPage: 'Σελίδα πηγής',
  share: 'Κοινοποίηση',
  shareFailed: 'Η κοινοποίηση δεν είναι διαθέσιμη τώρα.',
  shareHeadline: '{{kind}}: M{{magnitude}}, {{place}}',
  earthquake: 'Σεισμός',
  magnitude: 'M{{magnitude}}',
  overlappingEvents: 'Επίσης εδώ',
  details: 'Λεπτομέρειες',
  deviceTime: 'Η ώρα σας',
  epicenterTime: 'Τοπική ώρα',
  utcTime: 'UTC',
  coordinates: {
    label: 'Συντεταγμένες',
    north: '{{degrees}}° Β',
    south: '{{degrees}}° Ν',
    east: '{{degrees}}° Α',
    west: '{{degrees}}° Δ',
  },
  report: {
    primary: 'Κύρια',
    onlyReport: 'Μόνη αναφορά',
    automatic: 'αυτόματη',
    reviewed: 'ελεγμένη',
    epicenterOffset: 'Το επίκεντρο διαφέρει κατά {{distance}}',
    sameEpicenter: 'Ίδιο επίκεντρο',
    magnitudeDifference:
      'Για τον ίδιο σεισμό, το {{otherAgency}} δίνει M{{otherMagnitude}} και το {{agency}} M{{magnitude}}. Κάθε κέντρο τον μετρά χωριστά.',
  },
  spokenMagnitudeType: {
    mw: 'μέγεθος σεισμικής ροπής',
    mb: 'μέγεθος κυμάτων χώρου',
    ms: 'επιφανειακό μέγεθος',
    ml: 'τοπικό μέγεθος',
    md: 'μέγεθος διάρκειας',
  },
};
