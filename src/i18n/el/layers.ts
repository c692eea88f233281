import type { Strings } from '../strings';

export const layers: Strings['layers'] = {
  title: 'Επίπεδα',
  colorBy: 'Χρώμα σημείων',
  modes: { magnitude: 'Μέγεθος', depth: 'Βάθος', age: 'Χρόνος' },
  scale: {
    range: '{{from}}–{{to}}',
    andAbove: '{{value}}+',
    ages: ['Έως 1 ώρα', 'Έως 1 ημ.', 'Έως 7 ημ.', 'Πιο παλιά'],
    shortAges: ['1 ώρ.', '1 ημ.', '7 ημ.', '>7 ημ.'],
  },
  plates: 'Πλάκες και ρήγματα',
  types: { convergent: 'Σύγκλιση', divergent: 'Απόκλιση', transform: 'Ολίσθηση' },
  motion: { title: 'Κίνηση πλακών', subtitle: 'Μακρύτερο βέλος, ταχύτερη κίνηση' },
  lookBeneath: 'Δείτε σε βάθος',
  legend: {
    title: 'Υπόμνημα',
    magnitudeClasses: ['Μικρός', 'Ελαφρύς', 'Μέτριος', 'Ισχυρός', 'Μεγάλος'],
    notes: {
      magnitude:
        'Με κάθε μονάδα μεγέθους εκλύεται περίπου 32 φορές περισσότερη ενέργεια. Όπου τα σημεία πυκνώνουν, οι μικρότεροι σεισμοί γίνονται κουκκίδες.',
      depth:
        'Οι σεισμοί μεγάλου βάθους δείχνουν μια πλάκα που βυθίζεται. Το γκρι σημαίνει άγνωστο βάθος.',
      age: 'Στην Αναπαραγωγή, ο χρόνος μετρά από τη στιγμή που προβάλλεται.',
    },
    lines: 'Στον χάρτη',
    convergent: { title: 'Όριο σύγκλισης', subtitle: 'Οι πλάκες πιέζουν η μία την άλλη' },
    subduction: {
      title: 'Ζώνη υποβύθισης',
      subtitle: 'Μία πλάκα βυθίζεται προς τα εκεί που δείχνουν τα τρίγωνα',
    },
    divergent: {
      title: 'Όριο απόκλισης',
      subtitle: 'Οι πλάκες απομακρύνονται και σχηματίζεται νέος φλοιός',
    },
    transform: {
      title: 'Όριο μετασχηματισμού',
      subtitle: 'Οι πλάκες ολισθαίνουν η μία δίπλα στην άλλη',
    },
    band: {
      title: 'Διαγραμμισμένη ζώνη',
      subtitle: 'Από κοντά: κάπου μέσα της περνά όριο ή ρήγμα',
    },
    motion: {
      title: 'Κίνηση πλακών',
      subtitle: 'Ως προς τον μέσο όρο όλων των πλακών. Μακρύτερο βέλος, ταχύτερη κίνηση',
    },
    user: { title: 'Η τοποθεσία σας', subtitle: 'Κατά προσέγγιση και μόνο αν το επιτρέψετε' },
    linesNote:
      'Τα μεγάλα ρήγματα εμφανίζονται με τη μεγέθυνση, με τα ίδια σύμβολα. Πατήστε μια γραμμή για να μάθετε περισσότερα.',
  },
  boundary: {
    kinds: {
      subduction: 'Όριο σύγκλισης · Ζώνη υποβύθισης',
      convergent: 'Όριο σύγκλισης',
      divergent: 'Όριο απόκλισης',
      transform: 'Όριο μετασχηματισμού',
    },
    faultKinds: {
      convergent: 'Ανάστροφο ρήγμα',
      divergent: 'Κανονικό ρήγμα',
      transform: 'Ρήγμα οριζόντιας ολίσθησης',
    },
    approximate: 'Ίχνος κατά προσέγγιση',
    descriptions: {
      subduction: 'Η {{second}} βυθίζεται κάτω από την {{first}}.',
      convergent: 'Η {{first}} και η {{second}} συγκρούονται.',
      divergent: 'Η {{first}} και η {{second}} απομακρύνονται.',
      transform: 'Η {{first}} και η {{second}} ολισθαίνουν η μία δίπλα στην άλλη.',
    },
    faultDescriptions: {
      convergent: 'Οι δύο πλευρές συμπιέζονται και η μία ανεβαίνει πάνω στην άλλη.',
      divergent: 'Οι δύο πλευρές απομακρύνονται και η μία κατεβαίνει.',
      transform: 'Οι δύο πλευρές ολισθαίνουν η μία δίπλα στην άλλη.',
    },
    trench: 'Τάφρος',
    sides: {
      N: 'Βόρεια',
      NE: 'ΒΑ',
      E: 'Ανατολικά',
      SE: 'ΝΑ',
      S: 'Νότια',
      SW: 'ΝΔ',
      W: 'Δυτικά',
      NW: 'ΒΔ',
    },
    rates: { convergent: 'Σύγκλιση', divergent: 'Απόκλιση', transform: 'Ολίσθηση' },
    rateUnit: 'mm',
    perYear: 'το έτος',
    activity: '30 ημέρες',
    within: 'εντός {{distance}}',
    largest: 'Μεγαλύτερος',
    magnitude: 'M{{magnitude}}',
    noValue: '–',
    noneReported: 'Καμία αναφορά',
    notLoaded: 'Δεν φορτώθηκε',
    incomplete: 'Τμήμα των τελευταίων 30 ημερών δεν φορτώθηκε.',
  },
  nearest: {
    within: 'Έως περίπου {{distance}}',
    offsets: {
      N: 'Περίπου {{distance}} βόρεια',
      NE: 'Περίπου {{distance}} βορειοανατολικά',
      E: 'Περίπου {{distance}} ανατολικά',
      SE: 'Περίπου {{distance}} νοτιοανατολικά',
      S: 'Περίπου {{distance}} νότια',
      SW: 'Περίπου {{distance}} νοτιοδυτικά',
      W: 'Περίπου {{distance}} δυτικά',
      NW: 'Περίπου {{distance}} βορειοδυτικά',
    },
    rates: {
      convergent: 'Σύγκλιση {{speed, number}} mm το έτος',
      divergent: 'Απόκλιση {{speed, number}} mm το έτος',
      transform: 'Ολίσθηση {{speed, number}} mm το έτος',
    },
  },
};
