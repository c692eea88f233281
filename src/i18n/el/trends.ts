import type { Strings } from '../strings';

export const trends: Strings['trends'] = {
  title: 'Τάσεις',
  subtitle: 'Παγκοσμίως · M{{magnitude, number}}+ · USGS',
  period: 'Τελευταίο 30ήμερο',
  pastPeriod: '30 ημέρες έως {{date}}',
  outdated: 'Το USGS δεν απαντά, οπότε τα στοιχεία φτάνουν έως {{date}}.',
  question: 'Είναι ασυνήθιστο;',
  verdict: {
    normal: 'Όχι, είναι συνηθισμένος μήνας',
    busier: 'Ναι, περισσότεροι σεισμοί απ’ ό,τι συνήθως',
    quieter: 'Ναι, λιγότεροι σεισμοί απ’ ό,τι συνήθως',
  },
  count_one: '<b>{{count, number}} σεισμός</b> M{{magnitude, number}}+ τις τελευταίες 30 ημέρες.',
  count_other: '<b>{{count, number}} σεισμοί</b> M{{magnitude, number}}+ τις τελευταίες 30 ημέρες.',
  pastCount_one:
    '<b>{{count, number}} σεισμός</b> M{{magnitude, number}}+ στις 30 ημέρες έως {{date}}.',
  pastCount_other:
    '<b>{{count, number}} σεισμοί</b> M{{magnitude, number}}+ στις 30 ημέρες έως {{date}}.',
  dominantArea: 'Περιοχή με τους περισσότερους: {{area}}.',
  usualRange: 'Συνήθως {{usualLow, number}}–{{usualHigh, number}}',
  months: {
    title: 'Ανά μήνα',
    legend: 'Συνηθισμένο εύρος',
    strongest: '{{area}} M{{magnitude}}',
    chartLabel_one:
      'Γράφημα σεισμών ανά μήνα. Πιο ενεργός μήνας: {{month}}, με {{count, number}} σεισμό',
    chartLabel_other:
      'Γράφημα σεισμών ανά μήνα. Πιο ενεργός μήνας: {{month}}, με {{count, number}} σεισμούς',
  },
  byMagnitude: 'Ανά μέγεθος',
  depths: {
    title: 'Ανά βάθος',
    shallow_one: '{{count, number}} επιφανειακός',
    shallow_other: '{{count, number}} επιφανειακοί',
    intermediate_one: '{{count, number}} ενδιάμεσου βάθους',
    intermediate_other: '{{count, number}} ενδιάμεσου βάθους',
    deep_one: '{{count, number}} μεγάλου βάθους',
    deep_other: '{{count, number}} μεγάλου βάθους',
  },
  mostActive: 'Πιο ενεργές περιοχές',
  largest: 'Οι μεγαλύτεροι του {{year}}',
  export: {
    action: 'Εξαγωγή',
    failed: 'Η εξαγωγή του αρχείου απέτυχε. Ελέγξτε τον χώρο στο τηλέφωνο.',
  },
};
