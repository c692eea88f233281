import type { Strings } from '../strings';

export const globe: Strings['globe'] = {
  accessibility: {
    label: 'Υδρόγειος',
    hint: 'Η Λίστα έχει τους ίδιους σεισμούς σε κείμενο.',
    actionLabels: {
      zoomIn: 'Μεγέθυνση',
      zoomOut: 'Σμίκρυνση',
      panNorth: 'Μετακίνηση βόρεια',
      panSouth: 'Μετακίνηση νότια',
      panEast: 'Μετακίνηση ανατολικά',
      panWest: 'Μετακίνηση δυτικά',
    },
  },
  namedView: {
    empty: 'Υδρόγειος. Κοντά στο κέντρο: {{name}}.',
    events_one:
      'Υδρόγειος με {{count, number}} σεισμό, μεγέθους {{magnitude}}. Κοντά στο κέντρο: {{name}}.',
    events_other:
      'Υδρόγειος με {{count, number}} σεισμούς συνολικά, μεγέθους έως {{magnitude}}. Κοντά στο κέντρο: {{name}}.',
  },
  unnamedView: {
    events_one: 'Υδρόγειος με {{count, number}} σεισμό, μεγέθους {{magnitude}}.',
    events_other: 'Υδρόγειος με {{count, number}} σεισμούς, μεγέθους έως {{magnitude}}.',
  },
  controls: {
    alerts: 'Ειδοποιήσεις',
    settings: 'Ρυθμίσεις',
    plates: 'Όρια πλακών',
    myLocation: 'Η τοποθεσία μου',
    zoomIn: 'Μεγέθυνση',
    zoomOut: 'Σμίκρυνση',
    compass: 'Επαναφορά στον βορρά',
    legend: 'Υπόμνημα',
    list: 'Λίστα',
    places: 'Μέρη',
    search: 'Αναζήτηση',
    filters: 'Φίλτρα',
    playback: 'Αναπαραγωγή',
  },
  status: {
    loading: 'Ενημέρωση…',
    updated: 'Λήψη {{age}}',
    offline: 'Εκτός σύνδεσης',
    error: 'Χωρίς σύνδεση',
    cacheAge: 'Λήψη {{age}}',
    sourceDown: '{{agency}}: μη διαθέσιμο',
  },
  loading: 'Φόρτωση υδρογείου',
  strongest: 'Ισχυρότερος',
  unsupported: {
    title: 'Η υδρόγειος δεν λειτουργεί σε αυτό το τηλέφωνο',
    message:
      'Τα γραφικά του δεν υποστηρίζονται. Η λίστα, η αναζήτηση, τα φίλτρα και οι ειδοποιήσεις λειτουργούν κανονικά.',
  },
  dataStatus: {
    title: 'Πηγές δεδομένων',
    agencyNames: {
      US: 'Γεωλογική Υπηρεσία των ΗΠΑ (USGS)',
      EU: 'Ευρωμεσογειακό Σεισμολογικό Κέντρο (EMSC)',
    },
    failed: 'Δεν απαντά',
    neverUpdated: 'Δεν φορτώθηκε τίποτα ακόμη',
    interval_one: 'Όσο είναι ανοιχτό, το Quakeglass ελέγχει και τις δύο πηγές κάθε λεπτό.',
    interval_other:
      'Όσο είναι ανοιχτό, το Quakeglass ελέγχει και τις δύο πηγές κάθε {{count, number}} λεπτά.',
    refresh: 'Ανανέωση τώρα',
  },
};
